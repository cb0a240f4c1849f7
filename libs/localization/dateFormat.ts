import type { TFunction } from 'i18next';
import { dateParts, firstOfMonth, weekdayOf } from '../common/time/dates';
import type { CalendarDate, DateKey, MonthKey } from '../common/types/time';

export interface DateFormat {
  /** 7 January 2027 */
  date(date: DateKey): string;
  /** Thursday 7 January 2027 */
  fullDate(date: DateKey): string;
  /** Thursday 7 January */
  dayOfYear(date: DateKey): string;
  /** January 2027 */
  month(month: MonthKey): string;
  shortMonth(month: MonthKey): string;
  /** 0 is Sunday. */
  shortWeekday(weekday: number): string;
  /** 29 Rajab 1448 */
  hijriDate(date: CalendarDate): string;
  /** Sha’ban – Ramadan 1448 */
  hijriMonths(months: Omit<CalendarDate, 'day'>[]): string;
}

export function buildDateFormat(t: TFunction): DateFormat {
  const names = t('dates.names', { returnObjects: true });

  function fields(date: DateKey) {
    const { year, month, day } = dateParts(date);
    const weekday = names.weekdays[weekdayOf(date)];
    return {
      year,
      month: names.months[month - 1],
      day: day === 1 ? t('dates.firstDay') : day,
      weekday,
    };
  }

  return {
    date: date => t('dates.date', fields(date)),
    fullDate: date => t('dates.fullDate', fields(date)),
    dayOfYear: date => t('dates.dayOfYear', fields(date)),
    month: month => t('dates.month', fields(firstOfMonth(month))),
    shortMonth: month =>
      names.shortMonths[dateParts(firstOfMonth(month)).month - 1],
    shortWeekday: weekday => names.shortWeekdays[weekday],
    hijriDate: ({ year, month, day }) =>
      t('dates.hijriDate', { year, month: names.hijriMonths[month - 1], day }),
    hijriMonths: months =>
      months
        .map(({ year, month }, index) => {
          const name = names.hijriMonths[month - 1];
          return year === months[index + 1]?.year
            ? name
            : t('dates.month', { year, month: name });
        })
        .join(' – '),
  };
}
