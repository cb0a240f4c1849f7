import type {
  AzkarProgress,
  AzkarSession,
} from '../../common/records/remembrance';
import { addDays } from '../../common/time/dates';
import type { DateKey, Instant } from '../../common/types/time';
import type { Timetable } from '../../common/types/timetable';
import { prayerDate } from './prayerDay';

export function countsOn(
  progress: AzkarProgress,
  session: AzkarSession,
  date: DateKey,
): Record<string, number> {
  const stored = progress[session];
  return stored?.date === date ? stored.counts : {};
}

/** The day whose progress counts: the morning's turns at Fajr, the evening's at Maghrib. */
export function azkarDay(
  session: AzkarSession,
  timetable: Timetable,
  now: Instant,
): DateKey {
  const date = prayerDate(timetable, now);
  const beforeMaghrib = now < timetable.on(date).maghrib.at;
  return session === 'evening' && beforeMaghrib ? addDays(date, -1) : date;
}
