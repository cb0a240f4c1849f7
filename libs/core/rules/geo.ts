import type { GeoPoint } from '../../common/types/geo';

const EARTH_RADIUS_KM = 6371.0088;

export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The same angle, from −180 up to 180. */
export const signedDegrees = (degrees: number): number =>
  degrees - 360 * Math.floor((degrees + 180) / 360);

/** Along the great circle. */
export function distanceKm(from: GeoPoint, to: GeoPoint): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
