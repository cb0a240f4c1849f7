import type { GeoPoint } from '../../common/types/geo';

export interface Mosque extends GeoPoint {
  id: string;
  /** Empty when the mosque is unnamed. */
  name: string;
}

export interface NearbyMosque extends Mosque {
  distanceKm: number;
}

export interface MosqueSource {
  /** Nearest first. Empty where the build has no data; rejects if a read fails. */
  near(
    point: GeoPoint,
    radiusKm: number,
    limit: number,
  ): Promise<NearbyMosque[]>;
}
