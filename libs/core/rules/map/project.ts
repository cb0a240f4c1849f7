import type { GeoPoint } from '../../../common/types/geo';
import { KM_PER_DEGREE, signedDegrees, toRadians } from '../geo';

/** A flat map, true to scale around `centre`, with north straight up. */
export function kmFrom(
  centre: GeoPoint,
  point: GeoPoint,
): { east: number; north: number } {
  return {
    east:
      signedDegrees(point.lon - centre.lon) *
      KM_PER_DEGREE *
      Math.cos(toRadians(centre.lat)),
    north: (point.lat - centre.lat) * KM_PER_DEGREE,
  };
}
