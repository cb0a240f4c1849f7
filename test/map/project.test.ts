import fc from 'fast-check';
import { distanceKm } from '../../libs/core/rules/geo';
import { kmFrom } from '../../libs/core/rules/map/project';

test('takes the short way across the date line', () => {
  const west = { lat: 0, lon: 179.95 };
  const east = { lat: 0.1, lon: -179.95 };
  expect(kmFrom(west, east)).toEqual({
    east: expect.closeTo(11.12),
    north: expect.closeTo(11.12),
  });
  expect(kmFrom(east, west)).toEqual({
    east: expect.closeTo(-11.12),
    north: expect.closeTo(-11.12),
  });
});

test('a pin stands within 1% of its true distance, wherever there are towns', () => {
  const offset = fc.integer({ min: -450, max: 450 }).map(steps => steps / 1000);
  fc.assert(
    fc.property(
      fc.integer({ min: -79, max: 79 }),
      offset,
      offset,
      (lat, north, east) => {
        const centre = { lat, lon: 10 };
        const pin = { lat: lat + north, lon: 10 + east * 2 };
        const drawn = kmFrom(centre, pin);
        const km = distanceKm(centre, pin);
        expect(
          Math.abs(Math.hypot(drawn.east, drawn.north) - km),
        ).toBeLessThanOrEqual(km / 100);
      },
    ),
    { seed: 1 },
  );
});
