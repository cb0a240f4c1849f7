import type { PlaceSearch } from '../../libs/core/ports/PlaceSearch';
import { placeSearch } from '../../libs/core/rules/places/placeSearch';

export function bundledPlaces(): PlaceSearch {
  return placeSearch({
    towns: () => import('../../assets/data/places/towns.json'),
    index: () => import('../../assets/data/places/nameIndex.json'),
    postcodes: () => import('../../assets/data/places/postcodes.json'),
    zoneMap: () => import('@photostructure/tz-lookup'),
  });
}
