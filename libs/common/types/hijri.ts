import type { CalendarDate, DateKey } from './time';

/** This Hijri month began `shift` days after the Umm al-Qura table says. */
export interface HijriCorrection {
  year: number;
  month: number;
  shift: number;
}

export interface HijriCalendar {
  dateOf(date: DateKey): CalendarDate;
  monthStart(year: number, month: number): DateKey;
  monthLength(year: number, month: number): number;
}
