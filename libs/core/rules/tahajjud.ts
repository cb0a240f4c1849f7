import { MINUTE_MS } from '../../common/constants/durations';
import type { DateKey, Instant, Span } from '../../common/types/time';
import type { Timetable } from '../../common/types/timetable';
import { addDays } from '../../common/time/dates';

/** The start is rounded up, so that the minute shown is inside the last third. */
export function lastThird(maghrib: Instant, nextFajr: Instant): Span {
  const start = maghrib + (2 * (nextFajr - maghrib)) / 3;
  const minute = Math.ceil(start / MINUTE_MS) * MINUTE_MS;
  return { start: Math.min(minute, nextFajr - MINUTE_MS), end: nextFajr };
}

export const tahajjudWindow = (timetable: Timetable, evening: DateKey): Span =>
  lastThird(
    timetable.on(evening).maghrib.at,
    timetable.on(addDays(evening, 1)).fajr.at,
  );
