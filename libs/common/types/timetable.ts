import type { HighLatRule, Madhab, Method } from '../constants/calculation';
import type { DayTime } from '../constants/prayers';
import type { GeoPoint } from './geo';
import type { DateKey, Instant } from './time';

export interface Site extends GeoPoint {
  tz: string;
  country?: string;
  groundM?: number;
}

export interface Calculation {
  method: Method;
  /** Read only by the `Custom` method. */
  customAngles: { fajr: number; isha: number };
  madhab: Madhab;
  highLatRule: HighLatRule;
  /** Height above the visible horizon, not above the sea. */
  elevationM: number;
  offsets: Record<DayTime, number>;
}

/** The rule that decided a time on one day. */
export type TimeRule =
  | { kind: 'angle'; degrees: number }
  | { kind: 'horizon' }
  | { kind: 'noon' }
  | { kind: 'shadow'; lengths: 1 | 2 }
  | { kind: 'afterMaghrib'; minutes: number; ramadan: boolean }
  | { kind: 'seasonal' }
  | { kind: 'nightShare'; share: HighLatRule }
  | { kind: 'authoritySummer' };

export interface TimeBasis {
  rule: TimeRule;
  /** Set where the sun gives no usable day and this latitude stands in. */
  standInLatitude?: number;
  /** The method's own margin. */
  marginMinutes: number;
  /** How far the user's elevation moved the time. */
  elevationMinutes: number;
  /** The part of the user's offset that fits between the neighbouring times. */
  offsetMinutes: number;
}

export interface PrayerTime {
  /** The printed minute. */
  at: Instant;
  /** When to alert: not before the sun has passed the zenith or set, unless the user's offset asks it. */
  alertAt: Instant;
  estimated: boolean;
  basis: TimeBasis;
}

export type DayTimes = Record<DayTime, PrayerTime>;

export interface Timetable {
  tz: string;
  /** The times of a calendar day of the place. */
  on(date: DateKey): DayTimes;
}
