import type { GeoPoint, Town } from '../../../common/types/geo';
import { distanceKm, signedDegrees } from '../geo';
import { boundsAround, cellCorners } from '../map/grid';
import { readNumbers, WIDTH, writeNumber, type TownTable } from './format';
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
  const corners = cellCorners(boundsAround(point, radiusKm), CELL_DEGREES);
  const neighbours: Neighbour[] = [];
  // A box around a pole meets one cell at both of its ends.
  for (const key of new Set(corners.map(cellKey))) {
    for (const row of readNumbers(valueOf(towns.cells, key), WIDTH.row)) {
      const km = distanceKm(point, pointAt(towns, row));
      if (km <= radiusKm) {
        neighbours.push({ row, km });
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
