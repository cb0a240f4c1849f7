import {
  PRAYERS,
  type Prayer,
  type TrackedPrayer,
} from '../../common/constants/prayers';
import type {
  DayMarks,
  MarkStatus,
  PeriodRange,
} from '../../common/records/journal';
import { addDays, datesFrom, daysBetween } from '../../common/time/dates';
import { dateOfMoment, instantOfMoment } from '../../common/time/wallMoments';
import { dateInZone } from '../../common/time/zones';
import type { HijriCalendar } from '../../common/types/hijri';
import type { DateKey, Instant, Span } from '../../common/types/time';
import type { Timetable } from '../../common/types/timetable';
import { RAMADAN, SHAWWAL } from './hijri';
import { prayerSpan } from './prayerDay';

/** `inPeriod` shows as excused, and is never stored. A prayer marked as prayed stays so. */
export type PrayerStanding =
  | MarkStatus
  | 'inPeriod'
  | 'prayedInPeriod'
  | 'unmarked';

function spanOf({ start, end }: PeriodRange, tz: string): Span {
  return {
    start: instantOfMoment(start, tz),
    end: end === null ? Infinity : instantOfMoment(end, tz),
  };
}

/** From the evening before it starts, whose Isha it may cut short. */
function datesOf(range: PeriodRange, today: DateKey): DateKey[] {
  const first = addDays(dateOfMoment(range.start), -1);
  const last = range.end === null ? today : dateOfMoment(range.end);
  return datesFrom(first, daysBetween(first, last) + 1);
}

/** A prayer is excused when its time runs out inside a range, so the one running at the end is due again. */
function excuses(range: Span, prayerTime: Span): boolean {
  return range.start < prayerTime.end && prayerTime.end <= range.end;
}

export function prayerStandings(
  timetable: Timetable,
  periods: PeriodRange[],
  date: DateKey,
  marks: DayMarks = {},
): (prayer: TrackedPrayer) => PrayerStanding {
  const [from, to] = [addDays(date, -1), addDays(date, 2)];
  const near = periods
    .filter(({ start, end }) => start < to && (end === null || end >= from))
    .map(range => spanOf(range, timetable.tz));

  return prayer => {
    const status = marks[prayer]?.status;
    if (
      near.some(range => excuses(range, prayerSpan(timetable, date, prayer)))
    ) {
      return status === 'prayed' ? 'prayedInPeriod' : 'inPeriod';
    }
    return status ?? 'unmarked';
  };
}

/** Every prayer so far that falls inside a range, whatever its mark. */
export function prayersInPeriods(
  timetable: Timetable,
  periods: PeriodRange[],
  now: Instant,
): { date: DateKey; prayer: Prayer }[] {
  const today = dateInZone(now, timetable.tz);
  return periods.flatMap(period => {
    const range = spanOf(period, timetable.tz);
    return datesOf(period, today).flatMap(date =>
      PRAYERS.filter(prayer => {
        const time = prayerSpan(timetable, date, prayer);
        return time.start <= now && excuses(range, time);
      }).map(prayer => ({ date, prayer })),
    );
  });
}

/** The Ramadan days so far on which a range overlaps Fajr to Maghrib. */
export function fastsInPeriods(
  timetable: Timetable,
  hijri: HijriCalendar,
  periods: PeriodRange[],
  now: Instant,
): Set<DateKey> {
  const today = dateInZone(now, timetable.tz);
  const overlapsFast = (period: PeriodRange, date: DateKey): boolean => {
    const { start, end } = spanOf(period, timetable.tz);
    const { fajr, maghrib } = timetable.on(date);
    return (
      fajr.at <= now && Math.max(start, fajr.at) < Math.min(end, maghrib.at)
    );
  };
  function nearRamadan({ start, end }: PeriodRange): boolean {
    const [from, to] = [start, end ?? today]
      .map(dateOfMoment)
      .map(hijri.dateOf);
    return (
      from.year !== to.year || (from.month <= SHAWWAL && to.month >= RAMADAN)
    );
  }
  return new Set(
    periods
      .filter(nearRamadan)
      .flatMap(period =>
        datesOf(period, today).filter(
          date =>
            hijri.dateOf(date).month === RAMADAN && overlapsFast(period, date),
        ),
      ),
  );
}
