import type { TFunction } from 'i18next';
import { twoDigits } from '../common/time/dates';
import { minuteOfDay, utcOffsetMinutes } from '../common/time/zones';
import type { Instant } from '../common/types/time';
import { inDigits, type Locale } from './locale';

export interface QuantityFormat {
  /** Rewrites the digits in a text. */
  digits(text: string): string;
  /** To at most one decimal place. */
  number(value: number): string;
  signed(value: number): string;
  degrees(value: number): string;
  distance(km: number): string;
  /** 17:05 or 5:05 PM, as the phone prefers. */
  clock(instant: Instant, tz: string): string;
  clockAtMinute(minute: number): string;
  /** Without AM or PM, for columns whose heading tells the time of day. */
  bareClock(instant: Instant, tz: string): string;
  countdown(seconds: number): string;
  /** 7 hours and 1 minute */
  duration(minutes: number): string;
  utcOffset(instant: Instant, tz: string): string;
}

export function buildQuantityFormat(
  t: TFunction,
  locale: Locale,
): QuantityFormat {
  const halves = [t('units.am'), t('units.pm')];
  const digits = (text: string): string => inDigits(text, locale.digits);
  const decimalMark = locale.digits[0] === '0' ? t('units.decimalMark') : '٫';

  const number = (value: number): string =>
    digits(String(Math.round(value * 10) / 10).replace('.', decimalMark));

  function bare(minute: number): string {
    const hour = Math.floor(minute / 60);
    const shown = locale.uses24HourClock ? twoDigits(hour) : hour % 12 || 12;
    return digits(`${shown}:${twoDigits(minute % 60)}`);
  }

  const clockAtMinute = (minute: number): string =>
    locale.uses24HourClock
      ? bare(minute)
      : `${bare(minute)}\u00A0${halves[Math.floor(minute / 720)]}`;

  return {
    digits,
    number,
    clockAtMinute,
    signed: value =>
      ['−', '', '+'][Math.sign(value) + 1] + number(Math.abs(value)),
    // The mark keeps the sign after Arabic digits, where a reader meets it last.
    degrees: value =>
      `${locale.digits[0] === '0' ? '' : '\u200F'}${number(value)}°`,
    distance: km =>
      km < 0.995
        ? t('units.metres', { value: Math.round(km * 100) * 10 })
        : t('units.kilometres', {
            value: number(km < 100 ? km : Math.round(km)),
          }),
    clock: (instant, tz) => clockAtMinute(minuteOfDay(instant, tz)),
    bareClock: (instant, tz) => bare(minuteOfDay(instant, tz)),
    countdown: seconds =>
      digits(
        [seconds / 3600, (seconds / 60) % 60, seconds % 60]
          .map(part => twoDigits(Math.floor(part)))
          .join(':'),
      ),
    duration(total) {
      const hours = t('units.hours', { count: Math.floor(total / 60) });
      const minutes = t('units.minutes', { count: total % 60 });
      if (total < 60) {
        return minutes;
      }
      return total % 60 === 0
        ? hours
        : t('units.hoursAndMinutes', { hours, minutes });
    },
    utcOffset(instant, tz) {
      const offset = utcOffsetMinutes(instant, tz);
      const size = Math.abs(offset);
      const minutes = size % 60 === 0 ? '' : `:${twoDigits(size % 60)}`;
      return `UTC${offset < 0 ? '−' : '+'}${Math.floor(size / 60)}${minutes}`;
    },
  };
}
