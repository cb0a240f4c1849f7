import { AZKAR } from '../../libs/content/azkar/azkar';
import { byId } from '../../libs/content/byId';
import { DUAA_CATEGORIES, DUAAS } from '../../libs/content/duaas/duaas';

const idsOf = (session: keyof typeof AZKAR) =>
  AZKAR[session].map(zikr => zikr.duaaId);

describe.each([
  ['morning', 'evening', 'Aṣbaḥnā'],
  ['evening', 'morning', 'Amsaynā'],
] as const)('the %s azkar', (session, other, opening) => {
  const ids = idsOf(session);

  it('are at least fifteen duaas of the pool, each once', () => {
    expect(ids.length).toBeGreaterThanOrEqual(15);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.filter(id => !DUAAS.some(duaa => duaa.id === id))).toEqual([]);
  });

  it(`use their own wordings, never the ${other}'s`, () => {
    expect(ids.filter(id => id.startsWith(other))).toEqual([]);
    expect(
      ids.map(id => byId(DUAAS, id).transliteration.split(' ')[0]),
    ).toContain(opening);
  });

  it.each([
    ['ikhlas', 3, 'abuDawud', 5082],
    ['sayyid-al-istighfar', 1, 'bukhari', 6306],
    ['nothing-harms', 3, 'abuDawud', 5088],
    ['glory-and-praise', 100, 'muslim', 2692],
  ])('say %s %i times, after %s %i', (duaaId, times, collection, number) => {
    expect(AZKAR[session]).toContainEqual({
      duaaId,
      times,
      source: { collection, number },
    });
  });
});

it('leaves no duaa of the pool outside both the categories and the azkar', () => {
  const shown = [
    ...DUAA_CATEGORIES.flatMap(category => category.duaaIds),
    ...idsOf('morning'),
    ...idsOf('evening'),
  ];
  expect(DUAAS.filter(duaa => !shown.includes(duaa.id))).toEqual([]);
});
