import fc from 'fast-check';
import type { GeoPoint } from '../../libs/common/types/geo';
import {
  decodeNumbers,
  encodeNumber,
} from '../../libs/core/rules/map/polyline';
import { kmFrom } from '../../libs/core/rules/map/project';
import { packCoast } from '../../scripts/pack/coast';
import { inAssets } from '../../scripts/paths';
import { bundledCoast } from '../../src/services/bundledCoast';
import { tempFolder } from '../assets/tempFolder';
import { filesIn } from './packed';

/** The even-odd rule, on a map drawn around `centre`. */
function isPainted(rings: GeoPoint[][], centre: GeoPoint, point: GeoPoint) {
  const { east, north } = kmFrom(centre, point);
  const crossings = rings.flatMap(ring =>
    ring.filter((corner, at) => {
      const a = kmFrom(centre, corner);
      const b = kmFrom(centre, ring[(at + 1) % ring.length]);
      const share = (north - a.north) / (b.north - a.north);
      return (
        a.north > north !== b.north > north &&
        east < a.east + share * (b.east - a.east)
      );
    }),
  );
  return crossings.length % 2 === 1;
}

function pack(seas: GeoPoint[][]) {
  const root = tempFolder();
  packCoast(root, seas);
  const files = filesIn(root);
  return { asked: files.asked, ...bundledCoast(files) };
}

const diamond = (size: number) => [
  { lat: size, lon: 0 },
  { lat: 0, lon: size },
  { lat: -size, lon: 0 },
  { lat: 0, lon: -size },
];

test('paints a sea, its island and the island’s lagoon across four cells', async () => {
  const seas = [diamond(0.6005), diamond(0.4005), diamond(0.2005)];
  const centre = { lat: 0.01, lon: -0.02 };
  const { seaAround, asked } = pack(seas);
  const rings = await seaAround(centre, 50);
  const degrees = fc
    .integer({ min: -500, max: 500 })
    .map(steps => steps / 1000);

  expect(asked).toHaveLength(5);
  fc.assert(
    fc.property(fc.record({ lat: degrees, lon: degrees }), point => {
      expect(isPainted(rings, centre, point)).toBe(
        isPainted(seas, centre, point),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('cells of open sea meet exactly, and reach twice the radius', async () => {
  const centre = { lat: 2, lon: 5 };
  const rings = await pack([diamond(30)]).seaAround(centre, 10);
  const spans = rings
    .map(ring => ring.map(point => kmFrom(centre, point).east))
    .map(easts => [Math.min(...easts), Math.max(...easts)]);

  expect(spans).toEqual([
    [expect.closeTo(-20), 0],
    [0, expect.closeTo(20)],
  ]);
});

test('a build without a coast paints nothing, and a failed read rejects', async () => {
  const point = { lat: 0, lon: 0 };
  const broken = bundledCoast({
    readText: () => Promise.reject(new Error('unreadable')),
  });

  expect(await pack([]).seaAround(point, 10)).toEqual([]);
  await expect(broken.seaAround(point, 10)).rejects.toThrow('unreadable');
});

test.each([
  ['Makkah', 21.4225, 39.8262, false],
  ['the Red Sea off Jeddah', 21.5, 38.9, true],
  ['Sultanahmet', 41.0054, 28.9768, false],
  ['the Sea of Marmara', 40.9, 28.8, true],
  ['Malé', 4.175, 73.509, false],
  ['the Caspian', 40.2, 50.8, true],
  ['the mid-Atlantic', 30, -40, true],
  ['Taveuni, east of the date line', -16.83, -179.95, false],
  ['the Pacific, east of the date line', -10, -179.99, true],
  ['the Arctic Ocean', 89.9, 10, true],
  ['Antarctica', -89.9, 10, false],
])('the packed coast knows whether %s is sea', async (_, lat, lon, isSea) => {
  const centre = { lat, lon: lon < -179.9 ? 179.95 : lon - 0.1 };
  const rings = await bundledCoast(filesIn(inAssets())).seaAround(centre, 25);
  expect(isPainted(rings, centre, { lat, lon })).toBe(isSea);
});

test('numbers are written as the polyline format has them, and read back', () => {
  expect(encodeNumber(-17998321)).toBe('`~oia@');
  fc.assert(
    fc.property(fc.array(fc.integer()), values => {
      expect(decodeNumbers(values.map(encodeNumber).join(''))).toEqual(values);
    }),
    { seed: 1 },
  );
});
