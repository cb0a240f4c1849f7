import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../libs/common/types/screens';
import { Await, Copy, Note, Page } from '../../../../libs/components';
import { AZKAR, type Zikr } from '../../../../libs/content/azkar/azkar';
import { loadDuaaReader } from '../../../../libs/content/duaas/duaaReader';
import { bothLoaded } from '../../../../libs/core/hooks/useLoaded';
import { useContent } from '../../../sections/useContent';
import { useAzkarCounts } from './useAzkarCounts';
import { ZikrCard } from './ZikrCard';

export function AzkarScreen({ route }: ScreenProps<'Azkar'>): ReactNode {
  const { session } = route.params;
  const { t } = useTranslation();
  const [loadedCounts, changeCounts] = useAzkarCounts(session);
  const content = bothLoaded(useContent(loadDuaaReader), loadedCounts);

  const say = ({ duaaId, times }: Zikr): void =>
    changeCounts(counts => ({
      ...counts,
      [duaaId]: Math.min(times, (counts[duaaId] ?? 0) + 1),
    }));
  const leftOf = ({ duaaId, times }: Zikr): number =>
    Math.max(0, times - (loadedCounts.value?.[duaaId] ?? 0));

  return (
    <Page title={t(`azkar.${session}.title`)}>
      <Copy variant="caption" tone="muted">
        {t(`azkar.${session}.guide`)}
      </Copy>
      <Await loaded={content}>
        {([reader]) =>
          AZKAR[session].map(zikr => (
            <ZikrCard
              key={zikr.duaaId}
              zikr={zikr}
              reader={reader}
              left={leftOf(zikr)}
              onSay={() => say(zikr)}
            />
          ))
        }
      </Await>
      {AZKAR[session].every(zikr => leftOf(zikr) === 0) && (
        <Note
          kind="done"
          text={t('azkar.finished')}
          actions={[
            {
              label: t('azkar.again'),
              onPress: () => changeCounts(() => ({})),
            },
          ]}
        />
      )}
    </Page>
  );
}
