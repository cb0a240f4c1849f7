import { MAX_HIJRI_SHIFT_DAYS } from '../../common/constants/calculation';
import type { HijriCalendar, HijriCorrection } from '../../common/types/hijri';
import type { CalendarDate, DateKey } from '../../common/types/time';
import { dateOfDayNumber, dayNumber } from '../../common/time/dates';
import { monthIndex, nearestMonthIndex, tableStart } from './ummAlQura';

export const RAMADAN = 9;
export const SHAWWAL = 10;

type HijriMonth = Pick<CalendarDate, 'year' | 'month'>;

/** From the month at `index` on, months start `shift` days after the table's. */
interface Step {
  index: number;
  shift: number;
}

const SHIFTS = Array.from(
  { length: 2 * MAX_HIJRI_SHIFT_DAYS + 1 },
  (_, i) => i - MAX_HIJRI_SHIFT_DAYS,
);

const indexOf = ({ year, month }: HijriMonth): number =>
  monthIndex(year, month);

function monthAt(index: number): HijriMonth {
  const year = Math.floor(index / 12);
  return { year, month: index - year * 12 + 1 };
}

export const addHijriMonths = (from: HijriMonth, months: number): HijriMonth =>
  monthAt(indexOf(from) + months);

const inMonthOrder = (list: readonly HijriCorrection[]): HijriCorrection[] =>
  [...list].sort((a, b) => indexOf(a) - indexOf(b));

/** The first step that reaches back to a month decides it. */
const startOf = (steps: readonly Step[], index: number): number =>
  tableStart(index) + (steps.find(step => step.index <= index)?.shift ?? 0);

function indexOn(steps: readonly Step[], day: number): number {
  const nearest = nearestMonthIndex(day);
  return startOf(steps, nearest) <= day ? nearest : nearest - 1;
}

/** Whether a day number is in Ramadan by the uncorrected table, which is what authorities print by. */
export const isTableRamadan = (day: number): boolean =>
  monthAt(indexOn([], day)).month === RAMADAN;

/** The day nearest to `wanted` that lies `months` months of 29 or 30 days after `from`. */
function reachable(wanted: number, from: number, months: number): number {
  const ends = [from + 29 * months, from + 30 * months];
  return Math.min(Math.max(wanted, Math.min(...ends)), Math.max(...ends));
}

/** Fasts are filed by Ramadan's days, so its start and its end stay put once they are behind. */
const monthsSinceFixedStart = (month: number): number =>
  month === SHAWWAL ? 1 : (month - SHAWWAL + 12) % 12;

function withCorrection(steps: Step[], correction: HijriCorrection): Step[] {
  let index = indexOf(correction);
  const months = monthsSinceFixedStart(correction.month);
  let start = reachable(
    tableStart(index) + correction.shift,
    startOf(steps, index - months),
    months,
  );
  const moved: Step[] = [];
  while (start !== startOf(steps, index)) {
    moved.push({ index, shift: start - tableStart(index) });
    index -= 1;
    start = reachable(startOf(steps, index), start, -1);
  }
  return [...moved, ...steps];
}

export function buildHijriCalendar(
  corrections: readonly HijriCorrection[],
): HijriCalendar {
  const steps = inMonthOrder(corrections).reduce(withCorrection, []);
  return {
    dateOf(date: DateKey): CalendarDate {
      const day = dayNumber(date);
      const index = indexOn(steps, day);
      const { year, month } = monthAt(index);
      return { year, month, day: day - startOf(steps, index) + 1 };
    },
    monthStart: (year: number, month: number): DateKey =>
      dateOfDayNumber(startOf(steps, monthIndex(year, month))),
    monthLength(year: number, month: number): number {
      const index = monthIndex(year, month);
      return startOf(steps, index + 1) - startOf(steps, index);
    },
  };
}

/** How many days after the table's start this month starts. */
export const monthShift = (
  calendar: HijriCalendar,
  year: number,
  month: number,
): number =>
  dayNumber(calendar.monthStart(year, month)) -
  tableStart(monthIndex(year, month));

const shiftUnder = (
  corrections: readonly HijriCorrection[],
  { year, month }: HijriMonth,
): number => monthShift(buildHijriCalendar(corrections), year, month);

/** The corrections to store once this month is said to start `shift` days after the table's. */
export function correctMonth(
  corrections: readonly HijriCorrection[],
  year: number,
  month: number,
  shift: number,
): HijriCorrection[] {
  const wanted = { year, month, shift };
  const sorted = inMonthOrder(corrections);
  const earlier = sorted.filter(other => indexOf(other) < indexOf(wanted));
  const later = sorted.filter(other => indexOf(other) > indexOf(wanted));
  const made = { ...wanted, shift: shiftUnder([...earlier, wanted], wanted) };
  const isNeeded = made.shift !== 0 || shiftUnder(earlier, made) !== 0;

  // The newest word wins: a later month's correction stays only if both can hold.
  return later.reduce(
    (kept, next) => {
      const tried = [...kept, next];
      return [made, next].every(one => shiftUnder(tried, one) === one.shift)
        ? tried
        : kept;
    },
    isNeeded ? [...earlier, made] : earlier,
  );
}

/** The shifts that this month can take without moving an earlier Ramadan. */
export const possibleShifts = (
  corrections: readonly HijriCorrection[],
  year: number,
  month: number,
): number[] =>
  SHIFTS.filter(
    shift =>
      shift ===
      shiftUnder(correctMonth(corrections, year, month, shift), {
        year,
        month,
      }),
  );
