import { useState, type ReactNode } from 'react';
import { PRAYERS, type Prayer } from '../../../libs/common/constants/prayers';
import { ADHAN } from '../../../libs/common/records/catalogue';
import { ADHAN_ICONS, ListRow, RowGroup } from '../../../libs/components';
import { useServices } from '../../../libs/core/hooks/useServices';
import { soundOf } from '../../../libs/core/rules/alertSounds';
import { useWording } from '../../../libs/localization/WordingScope';
import { soundName } from '../../../libs/redux/alerts/alertTexts';
import { useSetting } from '../../../libs/redux/hooks/useStore';
import { SoundSheet } from './SoundSheet';

export function AdhanRows(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { voices } = useServices().recordings;
  const adhan = useSetting(ADHAN);
  const [opened, setOpened] = useState<Prayer>();
  return (
    <>
      <RowGroup
        heading={t('adhan.title')}
        footnote={voices.length === 0 ? t('adhan.hints.system') : undefined}
      >
        {PRAYERS.map(prayer => (
          <ListRow
            key={prayer}
            icon={ADHAN_ICONS[adhan[prayer].mode]}
            title={t(`prayers.${prayer}`)}
            value={soundName(
              soundOf(prayer, adhan[prayer], voices),
              voices,
              wording,
            )}
            onPress={() => setOpened(prayer)}
          />
        ))}
      </RowGroup>
      {opened && (
        <SoundSheet prayer={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
