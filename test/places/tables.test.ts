import fc from 'fast-check';
import { entriesWithPrefix } from '../../libs/core/rules/places/sortedTable';
import { scriptNames } from '../../scripts/pack/places/scriptNames';
import { inKeyOrder, writeTable } from '../../scripts/pack/places/tables';

test('a packed table finds what a scan of its entries finds', () => {
  const keys = fc.uniqueArray(fc.stringMatching(/^[abc]{1,5}$/), {
    size: 'medium',
  });
  fc.assert(
    fc.property(keys, fc.stringMatching(/^[a-d]{0,3}$/), (all, prefix) => {
      const entries = inKeyOrder(
        new Map(all.map((key, i) => [key, `no. ${i}`])),
      );
      expect(entriesWithPrefix(writeTable(entries, String), prefix)).toEqual(
        entries
          .filter(([key]) => key.startsWith(prefix))
          .map(([key, value]) => ({ key, value })),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [
    'tells the languages by their letters',
    'Houston',
    'US',
    ['هيوستن', 'هیوستون', 'ہیوسٹن'],
    'هيوستن',
    'ہیوسٹن',
  ],
  [
    'passes over Persian and Uyghur',
    'Berlin',
    'DE',
    ['برلین', 'بېرلىن'],
    undefined,
    undefined,
  ],
  [
    'passes over an older name',
    'Volgograd',
    'RU',
    ['ستالينغراد'],
    undefined,
    undefined,
  ],
  [
    'does not choose between spellings',
    'Chicago',
    'US',
    ['شيكاغو', 'شيكاجو'],
    undefined,
    undefined,
  ],
  [
    'takes shared letters as Arabic in an Arab country',
    'Sfax',
    'TN',
    ['صفاقس'],
    'صفاقس',
    undefined,
  ],
])(
  'the choice of shown names %s',
  (_, name, country, alternates, arabicName, urduName) => {
    expect(
      scriptNames({ name, country, population: 500_000 }, alternates),
    ).toEqual({ arabicName, urduName });
  },
);
