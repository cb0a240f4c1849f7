import fc from 'fast-check';
import { parseCoordinates } from '../../libs/core/rules/coordinates';

const point = (lat: number, lon: number) => ({
  point: { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) },
});

test.each([
  ['-33.92', '18.42'],
  [' - 33.92 ', '+18.42'],
  ['-33,92', '18,42'],
  ['٣٣٫٩٢-', '١٨٫٤٢'],
  ['-۳۳۔۹۲', '۱۸،۴۲'],
  ['\u200E−33.92°', '\u206618.42º\u2069'],
  ['33.92 S', '18.42 E'],
  ['s33.92', 'e 18.42'],
  ['-33.92 S', '18.42°E'],
  ['33.92 south', '18.42 East'],
  ['33,92° Süd', '18,42° Ost'],
  ['33.92 جنوباً', '18.42 شرقًا'],
  ['33.92 جنوبی', '18.42 مشرقی'],
  ['33°55\'12"S', '18° 25′ 12″ E'],
  ["S 33°55.2'", '18 25 12'],
  ['-33:55:12', "18°25'12''"],
  ['-33.92, 18.42', ''],
  ['-33.92,18.42', ' '],
  ['(-33.92 18.42)', ''],
  ['-33.92\t18.42\n', ''],
  ['-33,92; 18,42', ''],
  ['-33,92, 18,42', ''],
  ['-33,92 18,42', ''],
  ['-33,92,18,42', ''],
  ['٣٣٫٩٢-، ١٨٫٤٢', ''],
  ['33.92° S, 18.42° E', ''],
  ['33.92 S 18.42 E', ''],
  ['S 33.92 E 18.42', ''],
  ['33.92S18.42E', ''],
  ['33°55\'12.0"S 18°25\'12.0"E', ''],
])('reads %j and %j as Cape Town', (latitude, longitude) => {
  expect(parseCoordinates(latitude, longitude)).toEqual(point(-33.92, 18.42));
});

test.each([
  ['', '', 'latitude', 'empty'],
  ['33,92', '', 'longitude', 'empty'],
  ['95,5', '', 'latitude', 'outOfRange'],
  ['33 55', '', 'longitude', 'empty'],
  ['abc', '18', 'latitude', 'unreadable'],
  ['33', '1e1', 'longitude', 'unreadable'],
  ['33.9.2', '18', 'latitude', 'unreadable'],
  ['-33-', '18', 'latitude', 'unreadable'],
  ["33.5°30'", '18', 'latitude', 'unreadable'],
  ['33.92, 18.42', '18', 'latitude', 'unreadable'],
  ['33.92 - 18.42', '', 'latitude', 'unreadable'],
  ['1 '.repeat(100_000), '', 'latitude', 'unreadable'],
  ['90.01', '18', 'latitude', 'outOfRange'],
  ['33', '-180.5', 'longitude', 'outOfRange'],
  ['33.9, 200.1', '', 'longitude', 'outOfRange'],
  ["33°61'", '18', 'latitude', 'outOfRange'],
  ['33 E', '18', 'latitude', 'wrongHemisphere'],
  ['33', '18 N', 'longitude', 'wrongHemisphere'],
  ['33', '18 O', 'longitude', 'wrongHemisphere'],
  ['-33 N', '18', 'latitude', 'conflictingSign'],
  ['33', '+18 W', 'longitude', 'conflictingSign'],
])(
  'names the field and the fault (%#)',
  (latitude, longitude, field, fault) => {
    expect(parseCoordinates(latitude, longitude)).toEqual({ field, fault });
  },
);

test('any point reads back from its own text, in two fields or one', () => {
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map(n => n / 1e4);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(parseCoordinates(`${lat}`, `${lon}`)).toEqual(point(lat, lon));
      expect(parseCoordinates(`${lat}, ${lon}`, '')).toEqual(point(lat, lon));
    }),
    {
      seed: 1,
      examples: [
        [90, 180],
        [-90, -180],
        [0, 0],
        [21, 39],
      ],
    },
  );
});
