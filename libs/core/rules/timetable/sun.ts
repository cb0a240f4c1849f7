import {
  CalculationParameters,
  Coordinates,
  PrayerTimes,
  Rounding,
} from 'adhan';
import { DAY_MS } from '../../../common/constants/durations';
import type { DayTime } from '../../../common/constants/prayers';
import type { GeoPoint } from '../../../common/types/geo';
import type { Instant } from '../../../common/types/time';
import { eachTime } from './eachTime';

/** A point on Earth, and which moments of the sun's day are asked for there. */
export interface Sky extends GeoPoint {
  fajrAngle: number;
  ishaAngle: number;
  shadows: 1 | 2;
}

/** Unrounded and without margins. `NaN` where the sun never gets there that day. */
export type SunTimes = Record<DayTime, Instant>;

/** `adhan` cuts off fractions of a second. */
const HALF_SECOND_MS = 500;

/** `adhan` would swap a missing twilight for a share of the night without saying so. */
class PlainAngles extends CalculationParameters {
  nightPortions(): { fajr: number; isha: number } {
    return { fajr: NaN, isha: NaN };
  }
}

function ask(
  sky: Sky,
  day: number,
  parameters: CalculationParameters,
): SunTimes {
  parameters.rounding = Rounding.None;
  parameters.madhab = sky.shadows === 2 ? 'hanafi' : 'shafi';
  // `adhan` reads the day in the phone's own zone.
  const utc = new Date(day * DAY_MS);
  const phoneNoon = new Date(
    utc.getUTCFullYear(),
    utc.getUTCMonth(),
    utc.getUTCDate(),
    12,
  );
  const times = new PrayerTimes(
    new Coordinates(sky.lat, sky.lon),
    phoneNoon,
    parameters,
  );
  return eachTime(name => times[name].getTime() + HALF_SECOND_MS);
}

/** The sun's day whose mean noon falls on this day number in UTC. */
export const sunTimes = (sky: Sky, day: number): SunTimes =>
  ask(sky, day, new PlainAngles('Other', sky.fajrAngle, sky.ishaAngle));

/** Given no angles, `adhan` answers with the Moonsighting Committee's seasonal limits alone. */
export const seasonalLimits = (sky: Sky, day: number): SunTimes =>
  ask(sky, day, new CalculationParameters('MoonsightingCommittee', NaN, NaN));
