import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recitation } from '../../../../libs/common/types/recordings';
import { Button, Note, Section } from '../../../../libs/components';
import { useLoaded } from '../../../../libs/core/hooks/useLoaded';
import { usePlayer } from '../../../../libs/core/hooks/usePlayer';
import { useServices } from '../../../../libs/core/hooks/useServices';

export function RecitationButton({
  recitation: { key, credit },
}: {
  recitation: Recitation;
}): ReactNode {
  const { t } = useTranslation();
  const { contentCache } = useServices();
  const { playingId, failed, toggle, stop } = usePlayer();
  const available = useLoaded(
    useCallback(() => contentCache.isAvailable(key), [contentCache, key]),
  );
  const missing = available.status !== 'loading' && !available.value;

  useFocusEffect(useCallback(() => stop, [stop]));

  return (
    <>
      <Section
        footnote={
          missing
            ? t('duaas.playOnceOnline')
            : t('duaas.recitedBy', { name: credit })
        }
      >
        <Button
          icon={playingId ? 'stop' : 'play'}
          label={t(playingId ? 'audio.stop' : 'audio.play')}
          disabled={missing}
          onPress={() =>
            toggle(key, async () => ({ path: await contentCache.pathOf(key) }))
          }
        />
      </Section>
      {failed && <Note kind="failure" text={t('audio.failed')} />}
    </>
  );
}
