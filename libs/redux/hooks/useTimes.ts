import { dateInZone } from '../../common/time/zones';
import type { DateKey } from '../../common/types/time';
import { useNow } from '../../core/hooks/useNow';
import { prayerDate } from '../../core/rules/prayerDay';
import { selectTimetable } from '../selectors/times';
import { useAppSelector } from './useStore';

/** The calendar date at the saved place. */
export function useToday(): DateKey {
  const { tz } = useAppSelector(selectTimetable);
  return useNow(now => dateInZone(now, tz));
}

/** The day that is being lived, which lasts until Fajr. */
export function useCurrentDay(): DateKey {
  const timetable = useAppSelector(selectTimetable);
  return useNow(now => prayerDate(timetable, now));
}
