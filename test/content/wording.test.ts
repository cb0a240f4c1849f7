import { LANGUAGES } from '../../libs/common/constants/appearance';
import { missingGlyphs } from './glyphs';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

const stringsOf = async language =>
  flatten((await import(`../../libs/localization/${language}`)).messages);

function placeholdersByKey(strings) {
  const table = {};
  for (const [key, text] of strings) {
    // A small count can be a word, and Arabic script names a surah without its number.
    const names = text.match(/{{(?!count|surah)\w+}}/g) ?? [];
    table[key.replace(PLURAL, '')] = [...new Set(names)].sort();
  }
  return table;
}

describe.each(LANGUAGES)('the wording in %s', language => {
  it('has every key, with the same placeholders', async () => {
    expect(placeholdersByKey(await stringsOf(language))).toEqual(
      placeholdersByKey(await stringsOf('en')),
    );
  });

  it('has every plural form of the language', async () => {
    const keys = (await stringsOf(language))
      .map(([key]) => key)
      .filter(key => PLURAL.test(key));
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const needed = keys.flatMap(key =>
      pluralCategories.map(form => key.replace(PLURAL, `_${form}`)),
    );
    expect(new Set(keys)).toEqual(new Set(needed));
  });
});

it.each(['ar', 'fr', 'ur', 'de'])(
  'no sentence in %s is left in English',
  async language => {
    const english = new Map(await stringsOf('en'));
    const same = (await stringsOf(language)).filter(
      ([key, text]) => text === english.get(key) && /[a-z] [a-z]{3}/.test(text),
    );
    expect(same).toEqual([]);
  },
);

it.each([
  ['ar', 'naskh'],
  ['ur', 'nastaliq'],
])(
  'the face for %s has every letter of its wording',
  async (language, face) => {
    const texts = (await stringsOf(language)).map(([, text]) =>
      text.replace(/[^\u0600-\u06FF]/g, ''),
    );
    expect(missingGlyphs(face, texts)).toEqual([]);
  },
);
