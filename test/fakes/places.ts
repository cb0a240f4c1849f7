import type { Town } from '../../libs/common/types/geo';
import type { PlaceSearch } from '../../libs/core/ports/PlaceSearch';

const town = (
  name: string,
  lat: number,
  lon: number,
  tz: string,
  country: string,
): Town => ({ id: name, name, lat, lon, tz, country });

export const BERLIN = town('Berlin', 52.52, 13.405, 'Europe/Berlin', 'DE');
export const CAIRO = town('Cairo', 30.0444, 31.2357, 'Africa/Cairo', 'EG');
export const DOHA = town('Doha', 25.2854, 51.531, 'Asia/Qatar', 'QA');
export const ISTANBUL = town(
  'Istanbul',
  41.0082,
  28.9784,
  'Europe/Istanbul',
  'TR',
);
export const JAKARTA = town('Jakarta', -6.1751, 106.8272, 'Asia/Jakarta', 'ID');
export const LONDON = town('London', 51.5074, -0.1278, 'Europe/London', 'GB');
export const LOS_ANGELES = town(
  'Los Angeles',
  34.0522,
  -118.2437,
  'America/Los_Angeles',
  'US',
);
export const MAKKAH = town('Makkah', 21.4225, 39.8262, 'Asia/Riyadh', 'SA');
export const NEW_YORK = town(
  'New York',
  40.7128,
  -74.006,
  'America/New_York',
  'US',
);
export const REYKJAVIK = town(
  'Reykjavik',
  64.1466,
  -21.9426,
  'Atlantic/Reykjavik',
  'IS',
);
export const TEHRAN = town('Tehran', 35.6892, 51.389, 'Asia/Tehran', 'IR');
export const TROMSO = town('Tromsø', 69.6492, 18.9553, 'Europe/Oslo', 'NO');

const TOWNS = [CAIRO, JAKARTA, LONDON, MAKKAH];

export const fakePlaces: PlaceSearch = {
  search: async query => TOWNS.filter(({ name }) => name.startsWith(query)),
  surroundings: async () => ({ town: CAIRO, tz: CAIRO.tz }),
  townsAround: async () => [],
  zones: async () => TOWNS.map(({ tz }) => tz).sort(),
};
