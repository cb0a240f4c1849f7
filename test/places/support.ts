import type { SourceTown } from '../../scripts/pack/places/sourceTowns';

export const loaders = {
  towns: () => import('../../assets/data/places/towns.json'),
  index: () => import('../../assets/data/places/nameIndex.json'),
  postcodes: () => import('../../assets/data/places/postcodes.json'),
  zoneMap: () => import('@photostructure/tz-lookup'),
};

export const sourceTown = (
  name: string,
  country: string,
  lat: number,
  lon: number,
  tz: string,
): SourceTown => ({
  name,
  country,
  lat,
  lon,
  tz,
  ownNames: [name],
  alternateNames: [],
  regionCode: '',
  population: 100_000,
  feature: 'PPL',
});
