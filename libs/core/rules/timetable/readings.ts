import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../common/constants/durations';
import { eachTime } from './eachTime';
import { sunTimes } from './sun';
import type { Sky, SunTimes } from './sun';
import {
  SUNSET_ALTITUDE,
  asrAltitude,
  meanNoon,
  msFromNoon,
  noonAltitude,
  refraction,
  sunAt,
} from './sunGeometry';

/** How an authority's program reads the sun, given how `adhan` does. */
export type Reading = (times: SunTimes, sky: Sky, day: number) => SunTimes;

/** `adhan` takes the noon shadow from the sun of 00:00 UTC, as an almanac lists it. */
export const almanacShadow: Reading = (times: SunTimes): SunTimes => times;

const shadowReading =
  (altitudeFor: typeof asrAltitude): Reading =>
  (times: SunTimes, { lat, shadows }: Sky, day: number): SunTimes => {
    const listed = noonAltitude(lat, sunAt(day * DAY_MS).declination);
    const { declination } = sunAt(times.asr);
    const wanted = altitudeFor(noonAltitude(lat, declination), shadows);
    const change =
      msFromNoon(lat, declination, wanted) -
      msFromNoon(lat, declination, asrAltitude(listed, shadows));
    return { ...times, asr: times.asr + change };
  };

/** The noon shadow too by the sun of Asr's own moment, which fits most tables. */
export const ownMoment = shadowReading(asrAltitude);

/** Shadows as the air bends them, at noon and at Asr. */
export const refractedShadow = shadowReading((atNoon, lengths) => {
  const seen = asrAltitude(atNoon + refraction(atNoon), lengths);
  return seen - refraction(seen);
});

/** Fajr and Asr by the declination at the end of the Saudi day, 21:00 UTC. */
export const endOfDaySun: Reading = (
  times: SunTimes,
  { lat, fajrAngle, shadows }: Sky,
  day: number,
): SunTimes => {
  const { declination } = sunAt(day * DAY_MS + 21 * HOUR_MS);
  const asr = asrAltitude(noonAltitude(lat, declination), shadows);
  return {
    ...times,
    fajr: times.dhuhr - msFromNoon(lat, declination, -fajrAngle),
    asr: times.dhuhr + msFromNoon(lat, declination, asr),
  };
};

const LIGHT_TIME_MS = 8 * MINUTE_MS;

/** A whole day by the sun of 00:00 UTC: where it is, not where its light shows it. */
export function startOfDayTimes(
  { lat, lon, fajrAngle, ishaAngle, shadows }: Sky,
  day: number,
): SunTimes {
  const { declination, lagMs } = sunAt(day * DAY_MS + LIGHT_TIME_MS);
  const dhuhr = meanNoon(lon, day) + lagMs;
  const halfDay = msFromNoon(lat, declination, SUNSET_ALTITUDE);
  const asr = asrAltitude(noonAltitude(lat, declination), shadows);
  return {
    fajr: dhuhr - msFromNoon(lat, declination, -fajrAngle),
    sunrise: dhuhr - halfDay,
    dhuhr,
    asr: dhuhr + msFromNoon(lat, declination, asr),
    maghrib: dhuhr + halfDay,
    isha: dhuhr + msFromNoon(lat, declination, -ishaAngle),
  };
}

export const startOfDaySun: Reading = (
  _: SunTimes,
  sky: Sky,
  day: number,
): SunTimes => startOfDayTimes(sky, day);

function borrowed(sky: Sky, from: number, day: number): SunTimes {
  const times = ownMoment(sunTimes(sky, from), sky, from);
  return eachTime(name => times[name] + (day - from) * DAY_MS);
}

export const nextDaySun: Reading = (
  _: SunTimes,
  sky: Sky,
  day: number,
): SunTimes => borrowed(sky, day + 1, day);

/** For a table that was computed once and is printed again every year. */
export const sunOfYear =
  (year: number): Reading =>
  (_: SunTimes, sky: Sky, day: number): SunTimes =>
    borrowed(sky, new Date(day * DAY_MS).setUTCFullYear(year) / DAY_MS, day);

/** A shortcut that is worth seconds at the authority's own latitudes would cost minutes beyond them. */
export const upToLatitude =
  (limit: number, reading: Reading): Reading =>
  (times: SunTimes, sky: Sky, day: number): SunTimes =>
    (Math.abs(sky.lat) <= limit ? reading : ownMoment)(times, sky, day);
