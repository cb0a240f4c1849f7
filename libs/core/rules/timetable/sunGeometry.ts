import { DAY_MS } from '../../../common/constants/durations';
import type { Instant } from '../../../common/types/time';
import { toRadians } from '../geo';

/** Of the sun's centre when its upper edge meets a level horizon, in degrees. */
export const SUNSET_ALTITUDE = -50 / 60;

const J2000: Instant = Date.UTC(2000, 0, 1, 12);
const DEGREE = toRadians(1);
const MS_PER_RADIAN = DAY_MS / (2 * Math.PI);

export const meanNoon = (lon: number, day: number): Instant =>
  (day + 0.5 - lon / 360) * DAY_MS;

/**
 * `adhan` keeps the sun's position to itself, so this is Meeus's short
 * series: degrees north, and how far true noon trails mean noon.
 */
export function sunAt(instant: Instant): {
  declination: number;
  lagMs: number;
} {
  const days = (instant - J2000) / DAY_MS;
  const anomaly = (357.52911 + 0.98560028 * days) * DEGREE;
  const mean = (280.46077 + 0.98564736 * days) * DEGREE;
  const moonNode = (125.04 - 0.052954 * days) * DEGREE;
  const centre =
    (1.914602 - 1.3e-7 * days) * Math.sin(anomaly) +
    0.019993 * Math.sin(2 * anomaly) +
    0.000289 * Math.sin(3 * anomaly);
  const longitude = mean + centre * DEGREE;
  const tilt =
    (23.43929 - 3.6e-7 * days + 0.00256 * Math.cos(moonNode)) * DEGREE;
  const ascension = Math.atan2(
    Math.cos(tilt) * Math.sin(longitude),
    Math.cos(longitude),
  );
  return {
    declination: Math.asin(Math.sin(tilt) * Math.sin(longitude)) / DEGREE,
    lagMs: Math.asin(Math.sin(ascension - mean)) * MS_PER_RADIAN,
  };
}

/** How long before or after noon the sun stands at an altitude. `NaN` if it never does. */
export function msFromNoon(
  lat: number,
  declination: number,
  altitude: number,
): number {
  const cosine =
    (Math.sin(altitude * DEGREE) -
      Math.sin(lat * DEGREE) * Math.sin(declination * DEGREE)) /
    (Math.cos(lat * DEGREE) * Math.cos(declination * DEGREE));
  return Math.acos(cosine) * MS_PER_RADIAN;
}

export const noonAltitude = (lat: number, declination: number): number =>
  90 - Math.abs(lat - declination);

/** Where the sun stands once a stick's noon shadow has grown by `lengths` of the stick. */
export const asrAltitude = (atNoon: number, lengths: number): number =>
  Math.atan(1 / (lengths + 1 / Math.tan(atNoon * DEGREE))) / DEGREE;

/** Degrees by which the air lifts the sun, after Sæmundsson. */
export const refraction = (altitude: number): number =>
  1.02 / 60 / Math.tan((altitude + 10.3 / (altitude + 5.11)) * DEGREE);

/** Degrees by which the horizon sinks for someone this far above it. */
export const horizonDip = (heightM: number): number =>
  0.0347 * Math.sqrt(heightM);
