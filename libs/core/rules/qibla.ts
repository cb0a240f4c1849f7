import { Coordinates, Qibla } from 'adhan';
import { magvar } from 'magvar';

import type { GeoPoint } from '../../common/types/geo';
import type { Instant } from '../../common/types/time';
import { distanceKm, signedDegrees } from './geo';

const KAABA: GeoPoint = { lat: 21.4225241, lon: 39.8261818 };
const NEAR_KAABA_KM = 10;
const ALIGNED_DEGREES = 5;
const STILL_ALIGNED_DEGREES = 7;
const POOR_ACCURACY_DEGREES = 25;

export type Turn = 'left' | 'right' | 'aligned';

/** Degrees clockwise from true north. */
export const qiblaBearing = ({ lat, lon }: GeoPoint): number =>
  Qibla(new Coordinates(lat, lon));

export const kmToKaaba = (point: GeoPoint): number => distanceKm(point, KAABA);

/** This close, a saved point a few streets away can give the opposite direction. */
export const needsFreshFix = (place: GeoPoint): boolean =>
  kmToKaaba(place) < NEAR_KAABA_KM;

/** What to add to a magnetic heading to make it true. */
export const declination = ({ lat, lon }: GeoPoint, now: Instant): number =>
  magvar(lat, lon, 0, new Date(now));

export const needsCalibration = (accuracy: number): boolean =>
  accuracy < 0 || accuracy > POOR_ACCURACY_DEGREES;

/** The heading nearest the previous one, so that 359° to 0° is one degree and not a full turn. */
export const continuedHeading = (previous: number, heading: number): number =>
  previous + signedDegrees(heading - previous);

/** Leaving takes a little more than arriving, so that a trembling hand does not flicker. */
export function turnToward(
  bearing: number,
  heading: number,
  last?: Turn,
): Turn {
  const gap = signedDegrees(bearing - heading);
  const within = last === 'aligned' ? STILL_ALIGNED_DEGREES : ALIGNED_DEGREES;
  if (Math.abs(gap) <= within) {
    return 'aligned';
  }
  return gap > 0 ? 'right' : 'left';
}
