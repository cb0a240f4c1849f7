import type { GeoPoint } from '../../libs/common/types/geo';
import type { BundledFiles } from '../../libs/core/ports/BundledFiles';
import type { CoastSource } from '../../libs/core/ports/CoastSource';
import { clipRing } from '../../libs/core/rules/map/clip';
import { boundsAround } from '../../libs/core/rules/map/grid';
import {
  COAST_LAYER,
  COAST_STEPS_PER_DEGREE,
  type CoastRing,
  readCells,
} from '../../libs/core/rules/map/layers';
import { decodeNumbers } from '../../libs/core/rules/map/polyline';

/** In radii: an oblong map shows more than the circle that fits inside it. */
const REACH = 2;

function decode(text: CoastRing, corner: GeoPoint): GeoPoint[] {
  const steps = decodeNumbers(text);
  const ring: GeoPoint[] = [];
  let north = 0;
  let east = 0;
  for (let at = 0; at < steps.length; at += 2) {
    north += steps[at];
    east += steps[at + 1];
    ring.push({
      lat: corner.lat + north / COAST_STEPS_PER_DEGREE,
      lon: corner.lon + east / COAST_STEPS_PER_DEGREE,
    });
  }
  return ring;
}

export const bundledCoast = (files: BundledFiles): CoastSource => ({
  async seaAround(point: GeoPoint, radiusKm: number): Promise<GeoPoint[][]> {
    const bounds = boundsAround(point, radiusKm * REACH);
    const cells = await readCells<CoastRing>(files, COAST_LAYER, bounds);
    return cells
      .flatMap(({ corner, rows }) =>
        rows.map(text => clipRing(decode(text, corner), bounds)),
      )
      .filter(ring => ring.length > 2);
  },
});
