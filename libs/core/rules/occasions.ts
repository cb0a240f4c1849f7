import { addDays, daysBetween } from '../../common/time/dates';
import type { HijriCalendar } from '../../common/types/hijri';
import type { CalendarDate, DateKey } from '../../common/types/time';
import { RAMADAN, SHAWWAL } from './hijri';

export const MUHARRAM = 1;

export const DHU_AL_HIJJAH = 12;

const OCCASIONS = [
  { id: 'newYear', month: MUHARRAM, day: 1 },
  { id: 'ashura', month: MUHARRAM, day: 10 },
  { id: 'ramadan', month: RAMADAN, day: 1 },
  { id: 'eidAlFitr', month: SHAWWAL, day: 1 },
  { id: 'arafah', month: DHU_AL_HIJJAH, day: 9 },
  { id: 'eidAlAdha', month: DHU_AL_HIJJAH, day: 10 },
] as const;

export type Occasion = (typeof OCCASIONS)[number]['id'];

export interface UpcomingOccasion {
  id: Occasion;
  date: DateKey;
  daysLeft: number;
}

export const occasionOn = (hijri: CalendarDate): Occasion | undefined =>
  OCCASIONS.find(({ month, day }) => month === hijri.month && day === hijri.day)
    ?.id;

/** The next time that each falls, today included, soonest first. */
export function upcomingOccasions(
  calendar: HijriCalendar,
  today: DateKey,
): UpcomingOccasion[] {
  const { year } = calendar.dateOf(today);
  return OCCASIONS.map(({ id, month, day }) => {
    const dateIn = (hijriYear: number): DateKey =>
      addDays(calendar.monthStart(hijriYear, month), day - 1);
    const date = dateIn(year) >= today ? dateIn(year) : dateIn(year + 1);
    return { id, date, daysLeft: daysBetween(today, date) };
  }).sort((a, b) => a.daysLeft - b.daysLeft);
}
