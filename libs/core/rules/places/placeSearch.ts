import type { PlaceSearch } from '../../ports/PlaceSearch';
import { wordsOf } from '../fold';
import type { NameIndex, PostcodeTable, TownTable } from './format';
import { largestAround } from './nearby';
import { hasDigit, searchPostcodes } from './searchPostcodes';
import { searchTowns } from './searchTowns';
import { surroundingsOf, type ZoneMap } from './surroundings';
import { zonesOf } from './towns';

type Loader<T> = () => Promise<{ default: T }>;

interface PlaceLoaders {
  towns: Loader<TownTable>;
  index: Loader<NameIndex>;
  postcodes: Loader<PostcodeTable>;
  zoneMap: Loader<ZoneMap>;
}

/** A name with its region and country fits well within these. */
const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_WORDS = 16;

/** Loads on first use, and again after a failure. */
function onDemand<T>(load: Loader<T>): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () =>
    (loading ??= load().then(
      loaded => loaded.default,
      error => {
        loading = undefined;
        throw error;
      },
    ));
}

export function placeSearch(loaders: PlaceLoaders): PlaceSearch {
  const towns = onDemand(loaders.towns);
  const index = onDemand(loaders.index);
  const postcodes = onDemand(loaders.postcodes);
  const zoneMap = onDemand(loaders.zoneMap);

  return {
    async search(query, homeCountry) {
      const words = query.length > MAX_QUERY_LENGTH ? [] : wordsOf(query);
      if (words.length === 0 || words.length > MAX_QUERY_WORDS) {
        return [];
      }
      const home = homeCountry?.toUpperCase();
      const gazetteer = { towns: await towns(), index: await index() };
      return words.some(hasDigit)
        ? searchPostcodes(gazetteer, await postcodes(), words, home)
        : searchTowns(gazetteer, words, home);
    },
    surroundings: async point =>
      surroundingsOf(await towns(), point, await zoneMap()),
    townsAround: async (point, radiusKm, limit) =>
      largestAround(await towns(), point, radiusKm, limit),
    zones: async () => zonesOf(await towns()),
  };
}
