import { useMinute } from '../../core/hooks/useNow';
import { nextPrayer } from '../../core/rules/prayerDay';
import { useWording } from '../../localization/WordingScope';
import { selectTimetable } from '../selectors/times';
import { useAppSelector } from './useStore';

export function useNextPrayer(): ReturnType<typeof nextPrayer> & {
  label: string;
} {
  const { t, format } = useWording();
  const timetable = useAppSelector(selectTimetable);
  const next = nextPrayer(timetable, useMinute());
  const label = t('today.prayerAt', {
    prayer: t(`prayers.${next.prayer}`),
    time: format.clock(next.at, timetable.tz),
  });
  return { ...next, label };
}
