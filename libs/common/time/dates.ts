import { DAY_MS } from '../constants/durations';
import type { CalendarDate, DateKey, MonthKey } from '../types/time';

/** From 1900 to 2150, which the Hijri table covers, with each month's own length. */
const LEADING_DATE =
  /^(?:(?:19|20)\d\d|21[0-4]\d|2150)-(?!02-3|(?:0[469]|11)-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/;

export const twoDigits = (value: number): string =>
  value < 10 ? `0${value}` : `${value}`;

export function dateParts(date: DateKey): CalendarDate {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Days since 1970-01-01. */
export function dayNumber(date: DateKey): number {
  const { year, month, day } = dateParts(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function dateOfDayNumber(days: number): DateKey {
  return new Date(days * DAY_MS).toISOString().slice(0, 10);
}

export const startsWithDate = (text: string): boolean =>
  LEADING_DATE.test(text) &&
  (!text.startsWith('02-29', 5) ||
    text.startsWith(dateOfDayNumber(dayNumber(text))));

export const isDateKey = (text: string): boolean =>
  text.length === 10 && startsWithDate(text);

export const addDays = (date: DateKey, days: number): DateKey =>
  dateOfDayNumber(dayNumber(date) + days);

export const daysBetween = (from: DateKey, to: DateKey): number =>
  dayNumber(to) - dayNumber(from);

/** 0 is Sunday. */
export const weekdayOf = (date: DateKey): number =>
  new Date(dayNumber(date) * DAY_MS).getUTCDay();

export function datesFrom(first: DateKey, count: number): DateKey[] {
  const start = dayNumber(first);
  return Array.from({ length: count }, (_, i) => dateOfDayNumber(start + i));
}

export const yearOf = (date: DateKey): number => Number(date.slice(0, 4));

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export const firstOfMonth = (month: MonthKey): DateKey => `${month}-01`;

export function addMonths(from: MonthKey, months: number): MonthKey {
  const { year, month } = dateParts(firstOfMonth(from));
  return monthOf(dateOfDayNumber(Date.UTC(year, month - 1 + months) / DAY_MS));
}

export function datesOfMonth(month: MonthKey): DateKey[] {
  const first = firstOfMonth(month);
  const next = firstOfMonth(addMonths(month, 1));
  return datesFrom(first, daysBetween(first, next));
}

/** A month as a wall calendar has it: rows of seven, with gaps before its first day and after its last. */
export function weeksOfMonth(
  month: MonthKey,
  firstWeekday: number,
): (DateKey | undefined)[][] {
  const dates = datesOfMonth(month);
  const gaps = (weekdayOf(dates[0]) - firstWeekday + 7) % 7;
  return Array.from(
    { length: Math.ceil((gaps + dates.length) / 7) },
    (_, row) =>
      Array.from({ length: 7 }, (__, column) => dates[row * 7 + column - gaps]),
  );
}
