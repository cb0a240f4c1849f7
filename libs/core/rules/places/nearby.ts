import type { GeoPoint, Town } from '../../../common/types/geo';
import { distanceKm, KM_PER_DEGREE, signedDegrees, toRadians } from '../geo';
import { readNumbers, type TownTable, WIDTH, writeNumber } from './format';
import { valueOf } from './sortedTable';
import { pointAt, townAt } from './towns';

export interface Neighbour {
  row: number;
  km: number;
}

export const cellKey = ({ lat, lon }: GeoPoint): string =>
  writeNumber(
    Math.floor(lat + 90) * 360 + Math.floor(signedDegrees(lon) + 180),
    WIDTH.angle,
  );

/** In no order. */
export function neighboursOf(
  towns: TownTable,
  point: GeoPoint,
  radiusKm: number,
): Neighbour[] {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const south = Math.max(-90, point.lat - latSpan);
  const north = Math.min(90, point.lat + latSpan);
  const narrowest = Math.cos(toRadians(Math.max(-south, north)));
  const lonSpan = Math.min(180, latSpan / narrowest);
  const west = Math.floor(point.lon - lonSpan);
  const east = Math.min(west + 359, point.lon + lonSpan);

  const neighbours: Neighbour[] = [];
  for (let lat = Math.floor(south); lat <= north; lat++) {
    for (let lon = west; lon <= east; lon++) {
      const cell = valueOf(towns.cells, cellKey({ lat, lon }));
      for (const row of readNumbers(cell, WIDTH.row)) {
        const km = distanceKm(point, pointAt(towns, row));
        if (km <= radiusKm) {
          neighbours.push({ row, km });
        }
      }
    }
  }
  return neighbours;
}

export function largestAround(
  towns: TownTable,
  point: GeoPoint,
  radiusKm: number,
  limit: number,
): Town[] {
  return neighboursOf(towns, point, radiusKm)
    .sort((a, b) => a.row - b.row)
    .slice(0, limit)
    .map(({ row }) => townAt(towns, row));
}
