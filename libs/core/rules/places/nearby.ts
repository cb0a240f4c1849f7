import type { GeoPoint, Town } from '../../../common/types/geo';
import { distanceKm, KM_PER_DEGREE, signedDegrees, toRadians } from '../geo';
import { readNumbers, type TownTable, WIDTH, writeNumber } from './format';
import { valueOf } from './sortedTable';
import { pointAt, townAt } from './towns';

export interface Neighbour {
  row: number;
  km: number;
}

const CELL_DEGREES = 0.5;
const CELLS_AROUND = 360 / CELL_DEGREES;

const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);

export const cellKey = ({ lat, lon }: GeoPoint): string =>
  writeNumber(
    cellOf(lat + 90) * CELLS_AROUND + cellOf(signedDegrees(lon) + 180),
    WIDTH.cell,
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
  const west = cellOf(point.lon - lonSpan) * CELL_DEGREES;
  const east = Math.min(west + 360 - CELL_DEGREES, point.lon + lonSpan);

  const neighbours: Neighbour[] = [];
  for (
    let lat = cellOf(south) * CELL_DEGREES;
    lat <= north;
    lat += CELL_DEGREES
  ) {
    for (let lon = west; lon <= east; lon += CELL_DEGREES) {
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
