import {
  continuedHeading,
  declination,
  needsFreshFix,
  qiblaBearing,
  turnToward,
} from '../../libs/core/rules/qibla';
import { JAKARTA, LONDON, MAKKAH, NEW_YORK } from '../fakes/places';

it.each([
  [NEW_YORK, 58.5],
  [LONDON, 119],
  [JAKARTA, 295.1],
])('the bearing from $name', (town, bearing) => {
  expect(Math.abs(qiblaBearing(town) - bearing)).toBeLessThan(0.1);
});

it.each([
  [NEW_YORK, -12.5],
  [{ name: 'Cape Town', lat: -33.92, lon: 18.42 }, -26.9],
])('the declination at $name', (town, degrees) => {
  expect(declination(town, Date.parse('2027-01-07'))).toBeCloseTo(degrees, 0);
});

it.each([
  [359, 1, 361],
  [1, 359, -1],
  [721, 350, 710],
])(
  'from %i°, a heading of %i° continues as %i°',
  (previous, heading, continued) => {
    expect(continuedHeading(previous, heading)).toBe(continued);
  },
);

it.each([
  [350, undefined, 'right'],
  [30, undefined, 'left'],
  [358, undefined, 'aligned'],
  [356, 'right', 'right'],
  [356, 'aligned', 'aligned'],
])('towards 2°, facing %i° after %s gives %s', (heading, last, turn) => {
  expect(turnToward(2, heading, last)).toBe(turn);
});

it('asks for a fresh position only near the Kaaba', () => {
  expect([MAKKAH, { lat: 21.49, lon: 39.19 }].map(needsFreshFix)).toEqual([
    true,
    false,
  ]);
});
