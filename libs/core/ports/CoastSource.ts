import type { GeoPoint } from '../../common/types/geo';

export interface CoastSource {
  /**
   * Rings that paint the sea when drawn as one even-odd path. Empty inland and
   * where the build has no data; rejects if a read fails.
   */
  seaAround(point: GeoPoint, radiusKm: number): Promise<GeoPoint[][]>;
}
