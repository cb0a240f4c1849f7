import { parseOverpass } from '../../scripts/assets/overpass';
import { publisher, refuse, send } from './publisher';

jest.setTimeout(60_000);

const NODE = {
  type: 'node',
  id: 7,
  lat: 1.5,
  lon: 2.5,
  tags: { name: 'Sample mosque' },
};
const REPLY = JSON.stringify({ elements: [NODE] });
const TIMED_OUT = JSON.stringify({
  elements: [NODE],
  remark: 'runtime error: Query timed out',
});

test('reads nodes and the centres of buildings, and skips whatever has no position', () => {
  const elements = [
    NODE,
    {
      type: 'way',
      id: 7,
      center: { lat: 0, lon: 0 },
      tags: {
        'name:ar': 'مثال',
        'name:en': ' Sample\n hall ',
        'name:etymology': 'No name',
      },
    },
    { type: 'relation', id: 7, center: { lat: -3, lon: -4 } },
    { type: 'relation', id: 8, tags: { name: 'Sample without members' } },
    { type: 'area', id: 9, tags: { name: 'Sample province' } },
  ];
  expect(parseOverpass(JSON.stringify({ elements }))).toEqual([
    { id: 'n7', lat: 1.5, lon: 2.5, names: ['Sample mosque'] },
    { id: 'w7', lat: 0, lon: 0, names: ['Sample hall', 'مثال'] },
    { id: 'r7', lat: -3, lon: -4, names: [] },
  ]);
});

test.each([
  '',
  '<html></html>',
  '{}',
  REPLY.slice(0, -5),
  JSON.stringify({ elements: [{ ...NODE, lat: 91 }] }),
])('refuses the reply %j', text =>
  expect(() => parseOverpass(text)).toThrow('not an Overpass reply'),
);

test('asks country by country, backs off, and keeps a mosque on a border once', async () => {
  const site = await publisher({
    overpass: [refuse(429), refuse(504), send(TIMED_OUT), send(REPLY)],
  });
  const { code } = await site.run({}, 'mosques', 'th,my');

  expect(code).toBe(0);
  expect(
    site.requests.map(({ query }) => query.match(/"ISO3166-1"="(\w+)"/)![1]),
  ).toEqual(['TH', 'TH', 'TH', 'TH', 'MY']);
  expect(JSON.parse(site.read('files/mosques/91_182.json'))).toEqual([
    ['n7', 1.5, 2.5, 'Sample mosque'],
  ]);
});

test('keeps nothing of a reply that timed out', async () => {
  const site = await publisher({ overpass: [send(TIMED_OUT)] });
  const { code, output } = await site.run({}, 'mosques', 'TH');

  expect(code).toBe(1);
  expect(output).toContain('failed: Overpass did not finish (runtime error');
  expect(site.brought()).toEqual([]);
});

test('a second run asks only for the countries that brought nothing', async () => {
  const site = await publisher({
    overpass: [send(REPLY), send('{"elements":[]}')],
  });
  await site.run({}, 'mosques', 'TH', 'VA');
  await site.run({}, 'mosques', 'TH', 'VA');

  expect(site.requests).toHaveLength(3);
  expect(site.requests[2].query).toContain('"VA"');
  expect(site.brought()).toEqual([
    'downloads/mosques/TH.json',
    'files/mosques/91_182.json',
  ]);
});
