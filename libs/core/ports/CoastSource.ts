import type { GeoPoint } from '../../common/types/geo';

export interface CoastSource {
  /**
   * Rings that paint the sea, out to twice the radius each way, when filled as
   * one even-odd path. Their edges also cross open water, so they take no
   * stroke. Empty where the build has no sea there; rejects if a read fails.
   */
  seaAround(point: GeoPoint, radiusKm: number): Promise<GeoPoint[][]>;
}
