import fc from 'fast-check';
import towns from '../../assets/data/places/towns.json';
import { distanceKm } from '../../libs/core/rules/geo';
import { RECORD } from '../../libs/core/rules/places/format';
import { pointAt } from '../../libs/core/rules/places/towns';
import { isKnownZone } from '../../libs/common/time/zones';
import { bundledPlaces } from '../../src/services/bundledPlaces';

const places = bundledPlaces();

test.each([
  ['Trafalgar Square', 51.508, -0.128, 'London', 'Europe/London'],
  ['Whitechapel', 51.5175, -0.0654, 'London', 'Europe/London'],
  ['Tahrir Square', 30.0444, 31.2357, 'Cairo', 'Africa/Cairo'],
  ['the Prophet’s Mosque', 24.4672, 39.6112, 'Madinah', 'Asia/Riyadh'],
  ['Dearborn', 42.32, -83.19, 'Dearborn', 'America/Detroit'],
  ['Slough', 51.51, -0.6, 'Slough', 'Europe/London'],
  [
    'the Congo’s north bank',
    -4.275,
    15.29,
    'Brazzaville',
    'Africa/Brazzaville',
  ],
  ['Chaman', 30.92, 66.46, 'Chaman', 'Asia/Karachi'],
  ['Ayvalık', 39.32, 26.69, 'Ayvalık', 'Europe/Istanbul'],
  ['Pasir Mas', 6.05, 102.14, 'Pasir Mas', 'Asia/Kuala_Lumpur'],
  ['Pago Pago', -14.278, -170.702, 'Pago Pago', 'Pacific/Pago_Pago'],
  ['Coyhaique', -45.575, -72.066, 'Coyhaique', 'America/Coyhaique'],
])('a fix at %s', async (_, lat, lon, name, tz) => {
  expect(await places.surroundings({ lat, lon })).toMatchObject({
    town: { name },
    tz,
  });
});

test('the open sea has a zone and no town', async () => {
  expect(await places.surroundings({ lat: 30, lon: -45 })).toEqual({
    tz: 'Etc/GMT+3',
  });
});

test.each([
  [90, 0],
  [-90, 180],
  [0, 180],
  [0, -180],
])('%d, %d has a zone', async (lat, lon) => {
  const { town, tz } = await places.surroundings({ lat, lon });
  expect(town).toBeUndefined();
  expect(isKnownZone(tz)).toBe(true);
});

test('towns around a point come largest first', async () => {
  const around = await places.townsAround({ lat: 53.79, lon: -1.75 }, 20, 2);
  expect(around.map(town => town.name)).toEqual(['Leeds', 'Bradford']);
});

test('no town in the radius is missed, across the date line and the poles too', async () => {
  const points = Array.from(
    { length: towns.records.length / RECORD.length },
    (_, row) => pointAt(towns, row),
  );
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map(n => n / 100);
  await fc.assert(
    fc.asyncProperty(
      degrees(60),
      degrees(180),
      fc.constant(900),
      async (lat, lon, km) => {
        const centre = { lat, lon };
        const within = points.filter(
          point =>
            point.lat > lat - km / 100 &&
            point.lat < lat + km / 100 &&
            distanceKm(centre, point) <= km,
        );
        expect((await places.townsAround(centre, km, Infinity)).length).toBe(
          within.length,
        );
      },
    ),
    {
      seed: 1,
      numRuns: 12,
      examples: [
        [-17, -179.9, 300],
        [-17, 180, 900],
        [90, 0, 2400],
        [-89, -10, 1600],
      ],
    },
  );
});

test('the zones are sorted, distinct and usable', async () => {
  const zones = await places.zones();
  expect(zones).toContain('Asia/Riyadh');
  expect(zones).toEqual([...new Set(zones)].sort());
  expect(zones.filter(tz => !isKnownZone(tz))).toEqual([]);
});
