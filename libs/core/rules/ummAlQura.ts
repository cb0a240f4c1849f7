import {
  HIJRI_LONG_MONTHS,
  HIJRI_TABLE_START,
} from '../../common/constants/hijriMonths';
import { dayNumber } from '../../common/time/dates';

const MEAN_MONTH_DAYS = 29.530588;
const FIRST_INDEX = HIJRI_TABLE_START.year * 12;
const FIRST_DAY = dayNumber(HIJRI_TABLE_START.date);

let starts: number[] | undefined;

function unpackStarts(): number[] {
  const days = [FIRST_DAY];
  for (const digit of HIJRI_LONG_MONTHS) {
    const bits = parseInt(digit, 16);
    for (let weight = 8; weight >= 1; weight /= 2) {
      days.push(days[days.length - 1] + 29 + (Math.floor(bits / weight) % 2));
    }
  }
  return days;
}

/** Hijri months counted without a break, so that they can be added and compared. */
export const monthIndex = (year: number, month: number): number =>
  year * 12 + month - 1;

/** The day number on which a month starts. Mean months continue the table at both ends. */
export function tableStart(index: number): number {
  starts ??= unpackStarts();
  const row = index - FIRST_INDEX;
  const nearest = Math.min(Math.max(row, 0), starts.length - 1);
  return starts[nearest] + Math.round((row - nearest) * MEAN_MONTH_DAYS);
}

/** The month whose start is nearest to a day number, before or after it. */
export const nearestMonthIndex = (day: number): number =>
  FIRST_INDEX + Math.round((day - FIRST_DAY) / MEAN_MONTH_DAYS);
