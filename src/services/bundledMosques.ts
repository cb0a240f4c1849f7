import type { GeoPoint } from '../../libs/common/types/geo';
import type { BundledFiles } from '../../libs/core/ports/BundledFiles';
import type {
  MosqueSource,
  NearbyMosque,
} from '../../libs/core/ports/MosqueSource';
import { distanceKm } from '../../libs/core/rules/geo';
import { boundsAround } from '../../libs/core/rules/map/grid';
import {
  MOSQUE_LAYER,
  type MosqueRow,
  readCells,
} from '../../libs/core/rules/map/layers';

export const bundledMosques = (files: BundledFiles): MosqueSource => ({
  async near(
    point: GeoPoint,
    radiusKm: number,
    limit: number,
  ): Promise<NearbyMosque[]> {
    const bounds = boundsAround(point, radiusKm);
    const cells = await readCells<MosqueRow>(files, MOSQUE_LAYER, bounds);
    // By id, since a box around a pole meets one cell at both of its ends.
    const found = new Map<string, NearbyMosque>();
    for (const { rows } of cells) {
      for (const [id, lat, lon, name] of rows) {
        const km = distanceKm(point, { lat, lon });
        if (km <= radiusKm) {
          found.set(id, { id, name, lat, lon, distanceKm: km });
        }
      }
    }
    return Array.from(found.values())
      .sort((a, b) => a.distanceKm - b.distanceKm)
      .slice(0, limit);
  },
});
