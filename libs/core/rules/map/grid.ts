import type { GeoPoint } from '../../../common/types/geo';
import { KM_PER_DEGREE, signedDegrees, toRadians } from '../geo';

/** Longitudes run on past ±180 where the box crosses the date line. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Short of a half turn, at which east and west could not be told apart. */
const WIDEST_DEGREES = 179.9999;

/** The smallest box that holds the circle. */
export function boundsAround(point: GeoPoint, radiusKm: number): Bounds {
  const tall = radiusKm / KM_PER_DEGREE;
  const sine = Math.sin(toRadians(tall)) / Math.cos(toRadians(point.lat));
  const holdsPole = sine >= 1;
  const wide = holdsPole ? WIDEST_DEGREES : Math.asin(sine) / toRadians(1);
  return {
    south: Math.max(-90, point.lat - tall),
    north: Math.min(90, point.lat + tall),
    west: point.lon - wide,
    east: point.lon + wide,
  };
}

/** Names the cell that holds `point`: its row from the south, its column from the date line. */
export function cellKey(point: GeoPoint, degrees: number): string {
  const row = Math.floor(point.lat / degrees) + 90 / degrees;
  const west = signedDegrees(Math.floor(point.lon / degrees) * degrees);
  return `${row}_${(west + 180) / degrees}`;
}

/** The south-west corner of each cell that `bounds` touches. */
export function cellCorners(bounds: Bounds, degrees: number): GeoPoint[] {
  const south = Math.floor(bounds.south / degrees) * degrees;
  const west = Math.floor(bounds.west / degrees) * degrees;
  const corners: GeoPoint[] = [];
  for (let lat = south; lat <= bounds.north; lat += degrees) {
    for (let lon = west; lon <= bounds.east; lon += degrees) {
      corners.push({ lat, lon });
    }
  }
  return corners;
}
