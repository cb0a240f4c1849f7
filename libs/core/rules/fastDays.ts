import {
  FAST_STATUSES,
  type FastStatus,
  type FastType,
} from '../../common/constants/fasting';
import type { Fast } from '../../common/records/fasts';
import { weekdayOf } from '../../common/time/dates';
import type { HijriCalendar } from '../../common/types/hijri';
import type { CalendarDate, DateKey } from '../../common/types/time';
import { RAMADAN, SHAWWAL } from './hijri';
import { DHU_AL_HIJJAH, MUHARRAM, occasionOn } from './occasions';

const MONDAY = 1;
const THURSDAY = 4;

export function whyNoFast(
  hijri: CalendarDate,
  allowTashriq: boolean,
): 'eid' | 'tashriq' | null {
  const occasion = occasionOn(hijri);
  if (occasion === 'eidAlFitr' || occasion === 'eidAlAdha') {
    return 'eid';
  }
  const tashriq =
    hijri.month === DHU_AL_HIJJAH && hijri.day >= 11 && hijri.day <= 13;
  return tashriq && !allowTashriq ? 'tashriq' : null;
}

function isSunnahDay(date: DateKey, hijri: CalendarDate): boolean {
  const { month, day } = hijri;
  return (
    !whyNoFast(hijri, false) &&
    ([MONDAY, THURSDAY].includes(weekdayOf(date)) ||
      (day >= 13 && day <= 15) ||
      (month === MUHARRAM && day >= 9 && day <= 11) ||
      month === SHAWWAL ||
      (month === DHU_AL_HIJJAH && day <= 9))
  );
}

/** The types that fit a date, likeliest first. */
export function fastTypesOn(
  date: DateKey,
  calendar: HijriCalendar,
  allowTashriq: boolean,
): FastType[] {
  const hijri = calendar.dateOf(date);
  if (hijri.month === RAMADAN) {
    return ['ramadan'];
  }
  if (whyNoFast(hijri, allowTashriq)) {
    return [];
  }
  return isSunnahDay(date, hijri)
    ? ['sunnah', 'voluntary', 'makeup']
    : ['voluntary', 'makeup'];
}

export const fastStatusesOn = (date: DateKey, today: DateKey): FastStatus[] =>
  FAST_STATUSES.filter(status =>
    status === 'planned' ? date >= today : date <= today,
  );

export const isMeant = (fast: Fast | undefined): boolean =>
  fast?.status === 'planned' || fast?.status === 'kept';

/**
 * Whether a day has a suhoor and an iftar: every day of Ramadan, whatever is
 * logged, so that alerts give nothing away, and any other fast that is meant.
 */
export function hasSuhoorAndIftar(
  hijri: CalendarDate,
  fast: Fast | undefined,
  allowTashriq: boolean,
): boolean {
  return (
    hijri.month === RAMADAN ||
    (isMeant(fast) && !whyNoFast(hijri, allowTashriq))
  );
}
