import type { MosqueSource } from '../../libs/core/ports/MosqueSource';
import { KM_PER_DEGREE } from '../../libs/core/rules/geo';

/** Samples, a kilometre apart to the north of any point. */
export const fakeMosques: MosqueSource = {
  near: async ({ lat, lon }) =>
    ['Sample mosque', ''].map((name, index) => ({
      id: `sample-${index}`,
      name,
      lat: lat + (index + 1) / KM_PER_DEGREE,
      lon,
      distanceKm: index + 1,
    })),
};
