import { placeSearch } from '../../libs/core/rules/places/placeSearch';
import { inspectPlaces } from '../../scripts/inspect/places';
import { loaders } from './support';

test('each table loads once, when it is first needed', async () => {
  const loaded: string[] = [];
  const places = placeSearch(
    Object.fromEntries(
      Object.entries(loaders).map(([name, load]) => [
        name,
        () => {
          loaded.push(name);
          return load();
        },
      ]),
    ) as typeof loaders,
  );
  expect(loaded).toEqual([]);
  await Promise.all([places.search('Lah'), places.search('Laho')]);
  expect(loaded).toEqual(['towns', 'index']);
  await places.search('48126');
  await places.surroundings({ lat: 0, lon: 0 });
  expect(loaded).toEqual(['towns', 'index', 'postcodes', 'zoneMap']);
});

test('a failed load rejects, and the next call tries again', async () => {
  const towns = jest
    .fn(loaders.towns)
    .mockRejectedValueOnce(new Error('unreadable'));
  const places = placeSearch({ ...loaders, towns });
  await expect(places.search('Lahore')).rejects.toThrow('unreadable');
  expect((await places.search('Lahore'))[0].name).toBe('Lahore');
});

test.each(['towns', 'index', 'postcodes'] as const)(
  'the %s table is ASCII',
  async name => {
    const table = (await loaders[name]()).default;
    expect(/[^ -~]/.test(JSON.stringify(table))).toBe(false);
  },
);

test('inspect prints the results, or names the bad field', async () => {
  expect(
    await inspectPlaces({ query: 'Tripoli Lebanon', country: 'gb' }),
  ).toEqual([
    {
      name: 'Tripoli',
      country: 'LB',
      lat: expect.closeTo(34.43),
      lon: expect.closeTo(35.84),
      tz: 'Asia/Beirut',
    },
  ]);
  await expect(inspectPlaces({})).rejects.toThrow(/^query:/);
  await expect(
    inspectPlaces({ query: 'Bo', country: 'Sierra Leone' }),
  ).rejects.toThrow(/^country:/);
});
