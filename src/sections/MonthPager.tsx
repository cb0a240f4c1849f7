import type { ReactNode } from 'react';
import { addMonths, datesOfMonth } from '../../libs/common/time/dates';
import type { MonthKey } from '../../libs/common/types/time';
import { Pager } from '../../libs/components';
import { useWording } from '../../libs/localization/WordingScope';
import { useAppSelector } from '../../libs/redux/hooks/useStore';
import { selectHijri } from '../../libs/redux/selectors/times';

interface Props {
  month: MonthKey;
  onChange(month: MonthKey): void;
}

export function MonthPager({ month, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const hijri = useAppSelector(selectHijri);
  const hijriMonths = datesOfMonth(month)
    .map(hijri.dateOf)
    .filter(({ day }, index) => index === 0 || day === 1);
  return (
    <Pager
      title={format.month(month)}
      caption={format.hijriMonths(hijriMonths)}
      previousLabel={t('dates.previousMonth')}
      nextLabel={t('dates.nextMonth')}
      onStep={direction => onChange(addMonths(month, direction))}
    />
  );
}
