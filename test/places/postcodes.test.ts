import { placeSearch } from '../../libs/core/rules/places/placeSearch';
import { buildPostcodeTable } from '../../scripts/pack/places/postcodeTable';
import { bundledPlaces } from '../../src/services/bundledPlaces';
import { loaders, sourceTown } from './support';

const row = (
  country: string,
  code: string,
  name: string,
  lat: string,
  lon: string,
) => [country, code, name, '', '', '', '', '', '', lat, lon];

const table = buildPostcodeTable(
  [
    row('GB', 'E1', 'Stepney', '51.52', '-0.06'),
    row('GB', 'E16', 'Canning Town', '51.51', '0.03'),
    row('GB', 'LU1', 'Caddington', '51.87', '-0.46'),
    row('GB', 'LU1', 'Slip End', '51.86', '-0.44'),
    row('GB', 'LU1', 'Luton', '51.88', '-0.42'),
    row('DE', '10115', 'Berlin', '52.53', '13.38'),
    row('US', '10115', 'New York', '40.81', '-73.96'),
    row('US', '09001', 'APO AE', '38.11', '15.66'),
    row('US', '99999', 'Unplaced', '', ''),
    row('CA', 'K1A', 'Ottawa', '45.42', '-75.7'),
    row('FR', '75021 CEDEX 01', 'Paris', '48.86', '2.34'),
    row('AU', '0800', 'Darwin', '-12.46', '130.84'),
  ],
  [
    sourceTown('Luton', 'GB', 51.88, -0.42, 'Europe/London'),
    sourceTown('Berlin', 'DE', 52.52, 13.41, 'Europe/Berlin'),
    sourceTown('New York City', 'US', 40.71, -74.01, 'America/New_York'),
    sourceTown('Ottawa', 'CA', 45.41, -75.7, 'America/Toronto'),
    sourceTown('Paris', 'FR', 48.85, 2.35, 'Europe/Paris'),
    sourceTown('Sydney', 'AU', -33.87, 151.21, 'Australia/Sydney'),
  ],
);

const places = placeSearch({
  ...loaders,
  postcodes: async () => ({ default: table }),
});

test.each([
  '48126',
  '٤٨١٢٦',
  '۴۸۱۲۶',
  '48126-1234',
  '481 26',
  'Dearborn, MI 48126',
])('the bundled data puts %s in Dearborn', async query => {
  expect((await bundledPlaces().search(query))[0]).toMatchObject({
    name: 'Dearborn',
    postcode: '48126',
    region: 'Michigan',
    tz: 'America/Detroit',
  });
});

test.each([
  ['E1 6AN', 'E1', 'Europe/London'],
  ['e16an', 'E1', 'Europe/London'],
  ['e 1 6 an', 'E1', 'Europe/London'],
  ['E1 6', 'E1', 'Europe/London'],
  ['London E1 6AN', 'E1', 'Europe/London'],
  ['E16', 'E16', 'Europe/London'],
  ['E16 1AA', 'E16', 'Europe/London'],
  ['K1A 0B1', 'K1A', 'America/Toronto'],
  ['k1a0b', 'K1A', 'America/Toronto'],
  ['75021', '75021', 'Europe/Paris'],
  ['0800', '0800', 'Australia/Darwin'],
  ['10115 Berlin', '10115', 'Europe/Berlin'],
  ['10115, USA', '10115', 'America/New_York'],
])('%s is %s in %s', async (query, postcode, tz) => {
  expect((await places.search(query))[0]).toMatchObject({ postcode, tz });
});

test('a code of two countries lists both, the phone’s first', async () => {
  const countries = async (home: string) =>
    (await places.search('10115', home)).map(place => place.country);
  expect(await countries('DE')).toEqual(['DE', 'US']);
  expect(await countries('US')).toEqual(['US', 'DE']);
});

test('a town beside a code overrules another country’s code', async () => {
  expect((await places.search('10115 Tallinn'))[0].name).toBe('Tallinn');
});

test('a code with several localities is one place, named for its town', async () => {
  expect(await places.search('LU1')).toMatchObject([{ name: 'Luton' }]);
});

test.each(['09001', '99999'])(
  '%s, which marks no place, is left out',
  async code => {
    expect(await places.search(code)).toEqual([]);
  },
);

test('a name may hold a digit', async () => {
  expect((await places.search('6th of October'))[0].country).toBe('EG');
});
