import { DAY_TIMES, PRAYERS } from '../../common/constants/prayers';
import type { Prayer, TrackedPrayer } from '../../common/constants/prayers';
import type { DateKey, Instant, Span } from '../../common/types/time';
import type { Timetable } from '../../common/types/timetable';
import { addDays } from '../../common/time/dates';
import { tahajjudWindow } from './tahajjud';
import { dateInZone } from '../../common/time/zones';

/** The day that lasts from its Fajr to the next. Far north, a Fajr can come before midnight. */
export function prayerDate(timetable: Timetable, now: Instant): DateKey {
  let date = addDays(dateInZone(now, timetable.tz), 1);
  while (timetable.on(date).fajr.at > now) {
    date = addDays(date, -1);
  }
  return date;
}

export function nextPrayer(
  timetable: Timetable,
  now: Instant,
): { prayer: Prayer; date: DateKey; at: Instant } {
  for (let date = prayerDate(timetable, now); ; date = addDays(date, 1)) {
    const times = timetable.on(date);
    const prayer = PRAYERS.find(name => times[name].at > now);
    if (prayer) {
      return { prayer, date, at: times[prayer].at };
    }
  }
}

/** While a prayer of this date can be prayed. */
export function prayerSpan(
  timetable: Timetable,
  date: DateKey,
  prayer: TrackedPrayer,
): Span {
  if (prayer === 'tahajjud') {
    return tahajjudWindow(timetable, date);
  }
  const times = timetable.on(date);
  const next =
    prayer === 'isha'
      ? timetable.on(addDays(date, 1)).fajr
      : times[DAY_TIMES[DAY_TIMES.indexOf(prayer) + 1]];
  return { start: times[prayer].at, end: next.at };
}
