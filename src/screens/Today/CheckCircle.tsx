import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackedPrayer } from '../../../libs/common/constants/prayers';
import type { DateKey } from '../../../libs/common/types/time';
import { Icon, Tap } from '../../../libs/components';
import { useServices } from '../../../libs/core/hooks/useServices';
import type { PrayerStanding } from '../../../libs/core/rules/excused';
import { markPrayer } from '../../../libs/redux/actions/journal';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { layout } from '../../../libs/styles/metrics';
import { STANDINGS } from '../../sections/marks/standings';

interface Props {
  date: DateKey;
  prayer: TrackedPrayer;
  standing: PrayerStanding;
  onHero: boolean;
  onLongPress(): void;
}

export function CheckCircle({
  date,
  prayer,
  standing,
  onHero,
  onLongPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const dispatch = useAppDispatch();
  const { icon, tone, status } = STANDINGS[standing];
  const prayed = status === 'prayed';

  function toggle(): void {
    phone.haptic('tick');
    dispatch(markPrayer(date, prayer, prayed ? null : 'prayed'));
  }

  return (
    <Tap
      role="checkbox"
      aria-checked={prayed}
      aria-label={t('marks.prayedLabel', { prayer: t(`prayers.${prayer}`) })}
      disabled={standing === 'inPeriod' || standing === 'prayedInPeriod'}
      onPress={toggle}
      onLongPress={onLongPress}
      style={layout.centre}
    >
      <Icon name={icon} size={26} tone={onHero ? 'onHero' : tone} />
    </Tap>
  );
}
