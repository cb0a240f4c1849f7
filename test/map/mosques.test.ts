import { readdirSync, rmSync } from 'node:fs';
import fc from 'fast-check';
import {
  distanceKm,
  KM_PER_DEGREE,
  signedDegrees,
} from '../../libs/core/rules/geo';
import { layout } from '../../scripts/assets/layout';
import type { MappedMosque } from '../../scripts/assets/overpass';
import { writeWhole } from '../../scripts/assets/writeWhole';
import { packMosques } from '../../scripts/pack/mosques';
import { bundledMosques } from '../../src/services/bundledMosques';
import { tempFolder } from '../assets/tempFolder';
import { filesIn } from './packed';

function pack(mosques: MappedMosque[], root = tempFolder()) {
  writeWhole(layout.extract(root, 'TH'), JSON.stringify(mosques));
  packMosques(root);
  const files = filesIn(root);
  return { root, asked: files.asked, ...bundledMosques(files) };
}

/** Just south of the side of a cell. */
const HERE = { lat: 9.9999, lon: 20.5 };

const sample = (id: string, metresNorth: number, ...names: string[]) => ({
  id,
  names,
  lat: HERE.lat + metresNorth / 1000 / KM_PER_DEGREE,
  lon: HERE.lon,
});

test('lists the nearest first, up to the limit, reading only the cells in reach', async () => {
  const { near, asked } = pack([
    sample('n1', 3000, 'Sample C'),
    sample('n2', -1000, 'Sample A', 'Other name'),
    sample('w3', 2000),
    sample('n4', 200_000),
  ]);

  expect(await near(HERE, 5, 2)).toEqual([
    {
      id: 'n2',
      name: 'Sample A',
      lat: 9.99091,
      lon: 20.5,
      distanceKm: expect.closeTo(1),
    },
    {
      id: 'w3',
      name: '',
      lat: 10.01789,
      lon: 20.5,
      distanceKm: expect.closeTo(2),
    },
  ]);
  expect(asked).toEqual([
    'mosques/index.json',
    'mosques/99_200.json',
    'mosques/100_200.json',
  ]);
});

test.each([
  ['the equator at Greenwich', 0, 0, 1],
  ['the date line', -17, 180, 1],
  ['the far north', 78, 15, 4],
  ['the North Pole', 89.5, 0, 180],
  ['the South Pole', -89.5, 0, 180],
])(
  'finds what a search of every row finds around %s',
  async (_, lat, lon, spread) => {
    const step = fc.integer({ min: -1000, max: 1000 });
    const point = fc.record({
      lat: step.map(steps => lat + steps / 2000),
      lon: step.map(steps => signedDegrees(lon + (steps * spread) / 1000)),
    });
    const mosques = fc
      .sample(point, { seed: 1, numRuns: 200 })
      .map((at, id) => ({ ...at, id: `n${id}`, names: [`Sample ${id}`] }));
    const { near } = pack(mosques);

    await fc.assert(
      fc.asyncProperty(
        point,
        fc.integer({ min: 1, max: 50 }),
        async (centre, radius) => {
          const expected = mosques.filter(
            mosque => distanceKm(centre, mosque) <= radius,
          );
          const found = await near(centre, radius, Infinity);
          expect(found.map(({ id }) => id).sort()).toEqual(
            expected.map(({ id }) => id).sort(),
          );
        },
      ),
      { seed: 2, numRuns: 40 },
    );
  },
);

test.each([
  [
    'a pin and its building',
    [sample('n1', 0, 'SAMPLE'), sample('w1', 20, 'Sample')],
    ['w1'],
  ],
  [
    'a named pin and an unnamed building',
    [sample('w1', 0), sample('n1', 20, 'Sample')],
    ['n1'],
  ],
  [
    'one name in two languages',
    [sample('n1', 0, 'مثال', 'Sample'), sample('w1', 45, 'Sample')],
    ['w1'],
  ],
  [
    'neighbours with different names',
    [sample('n1', 0, 'Sample A'), sample('w1', 20, 'Sample B')],
    ['n1', 'w1'],
  ],
  [
    'namesakes a street apart',
    [sample('n1', 0, 'Sample'), sample('w1', 120, 'Sample')],
    ['n1', 'w1'],
  ],
])('counts %s rightly', async (_, mosques, ids) => {
  expect((await pack(mosques).near(HERE, 1, 10)).map(({ id }) => id)).toEqual(
    ids,
  );
});

test('a build without mosques finds none', async () => {
  const root = tempFolder();
  packMosques(root);
  expect(await bundledMosques(filesIn(root)).near(HERE, 50, 10)).toEqual([]);
});

test('packing again removes the cells that have emptied', () => {
  const { root } = pack([sample('n1', 0)]);
  pack([sample('n1', 2000)], root);
  expect(readdirSync(layout.bundled(root, 'mosques'))).toEqual([
    '100_200.json',
    'index.json',
  ]);
});

test.each(['index', '99_200'])(
  'rejects while %s cannot be read, and recovers',
  async name => {
    const { root, near } = pack([sample('n1', 0)]);
    rmSync(layout.bundled(root, `mosques/${name}.json`));
    await expect(near(HERE, 1, 10)).rejects.toMatchObject({ code: 'ENOENT' });

    packMosques(root);
    expect(await near(HERE, 1, 10)).toHaveLength(1);
  },
);
