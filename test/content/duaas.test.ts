import { LANGUAGES } from '../../libs/common/constants/appearance';
import { byId } from '../../libs/content/byId';
import { DUAA_CATEGORIES, DUAAS } from '../../libs/content/duaas/duaas';
import { loadDuaaTexts } from '../../libs/content/duaas/duaaTexts';
import { loadQuran } from '../../libs/content/quran/verses';
import { missingGlyphs } from './glyphs';

const HADITH_WORDINGS = DUAAS.flatMap(duaa =>
  'arabic' in duaa ? [duaa.arabic] : [],
);

const repeated = (items: readonly string[]) =>
  items.filter((item, index) => items.indexOf(item) !== index);

async function prose(language) {
  const texts = await loadDuaaTexts(language);
  return {
    categories: DUAA_CATEGORIES.map(({ id }) => texts.category(id)),
    titles: DUAAS.map(({ id }) => texts.title(id)),
    translations: DUAAS.flatMap(({ id }) => texts.translation(id) ?? []),
    sources: DUAAS.map(({ source }) => texts.source(source)),
  };
}

const allProse = async language => Object.values(await prose(language)).flat();

describe('the pool', () => {
  it('holds no id or text twice', () => {
    expect(repeated(DUAAS.map(duaa => duaa.id))).toEqual([]);
    expect(repeated(DUAAS.map(duaa => duaa.transliteration))).toEqual([]);
    expect(repeated(HADITH_WORDINGS)).toEqual([]);
  });

  it('fills ten categories with at least 48 duaas, each listed once', () => {
    const listed = DUAA_CATEGORIES.flatMap(category => category.duaaIds);
    expect(DUAA_CATEGORIES).toHaveLength(10);
    expect(listed.length).toBeGreaterThanOrEqual(48);
    expect(repeated(listed)).toEqual([]);
    expect(listed.filter(id => !DUAAS.some(duaa => duaa.id === id))).toEqual(
      [],
    );
  });

  it.each(['', 'unknown', 'constructor'])('has no duaa called "%s"', id => {
    expect(() => byId(DUAAS, id)).toThrow('No content has the id');
  });

  it.each([
    ['fatiha', 1, 1, 7],
    ['ayat-al-kursi', 2, 255, 255],
    ['ikhlas', 112, 1, 4],
    ['falaq', 113, 1, 5],
    ['nas', 114, 1, 6],
  ])('gives %s the verses of its recitation', (id, surah, from, to) => {
    expect(byId(DUAAS, id)).toMatchObject({ verses: { surah, from, to } });
  });
});

describe('the Arabic', () => {
  it('has a mark on every consonant but the silent lam of the article', () => {
    const silentLam = /ل(?=\p{L}\p{M}?\u0651)/gu;
    const bareConsonant = /(?![اآىوي])\p{L}(?!\u0651?[\u064B-\u0650\u0652])/u;
    const words = HADITH_WORDINGS.flatMap(text => text.split(' '));
    expect(
      words.filter(word => bareConsonant.test(word.replace(silentLam, ''))),
    ).toEqual([]);
  });

  it('is covered by the Naskh face', () => {
    expect(missingGlyphs('naskh', HADITH_WORDINGS)).toEqual([]);
  });

  it('has the consonants of its transliteration, in order', async () => {
    // Letters that can be silent or sounded unwritten (l, n, h, t, w, y, hamza) are left out.
    const arabic = [...'بثجحخدذرزسشصضطظعغفقكم'];
    const latin = 'b th j ḥ kh d dh r z s sh ṣ ḍ ṭ ẓ ʿ gh f q k m'.split(' ');
    const skeleton = (sounds: string[]) =>
      sounds
        .filter(sound => latin.includes(sound))
        .filter((sound, index, all) => sound !== all[index - 1])
        .join(' ');
    const quran = await loadQuran('ar');

    for (const duaa of DUAAS) {
      const text =
        'arabic' in duaa
          ? duaa.arabic
          : quran
              .range(duaa.verses)
              .map(verse => verse.text)
              .join(' ');
      const written = [...text].map(letter => latin[arabic.indexOf(letter)]);
      const spoken = duaa.transliteration.toLowerCase().match(/[tkdsg]h|./g)!;
      expect([duaa.id, skeleton(spoken)]).toEqual([duaa.id, skeleton(written)]);
    }
  });
});

describe('the texts', () => {
  it.each(LANGUAGES)(
    'are complete in %s, with none repeated',
    async language => {
      const texts = await loadDuaaTexts(language);
      const { categories, titles, translations, sources } = await prose(
        language,
      );
      const written = [...categories, ...titles, ...translations];
      expect(written.filter(text => !text || text !== text.trim())).toEqual([]);
      expect(repeated(written)).toEqual([]);
      expect(
        sources.filter(source => !/^\p{L}[^{}]+\d$/u.test(source)),
      ).toEqual([]);
      expect(DUAAS.filter(duaa => texts.translation(duaa.id) !== null)).toEqual(
        DUAAS.filter(duaa => language !== 'ar' && 'arabic' in duaa),
      );
    },
  );

  it.each(['fr', 'de'])(
    'in %s share only surah names with English',
    async language => {
      const english = await allProse('en');
      const { titles, translations } = await prose(language);
      expect(
        [...titles, ...translations].filter(text => english.includes(text)),
      ).toEqual(['Al-Fatiha', 'Al-Ikhlas', 'Al-Falaq', 'An-Nas']);
    },
  );

  it.each([
    ['ar', 'naskh', /[A-Za-zکیہ]/],
    ['ur', 'nastaliq', /[A-Za-zكيهة]/],
  ] as const)(
    'in %s use its own letters, all in %s',
    async (language, face, foreign) => {
      const texts = await allProse(language);
      expect(texts.filter(text => foreign.test(text))).toEqual([]);
      expect(missingGlyphs(face, texts)).toEqual([]);
    },
  );

  it('in French have curled apostrophes and fixed spaces', async () => {
    const texts = await allProse('fr');
    expect(texts.filter(text => /['"]|[^\u00A0\d][:;!?]/.test(text))).toEqual(
      [],
    );
  });

  it.each([
    ['en', 'sayyid-al-istighfar', 'Sahih al-Bukhari 6306'],
    ['en', 'good-in-both-worlds', 'Al-Baqara 2:201'],
    ['de', 'hard-task', 'Ta-Ha 20:25–28'],
    ['ar', 'evening-dominion', 'صحيح مسلم 2723'],
    ['ur', 'keeping-prayer', 'ابراہیم: 40–41'],
  ] as const)('in %s cite %s as %s', async (language, id, citation) => {
    const texts = await loadDuaaTexts(language);
    expect(texts.source(byId(DUAAS, id).source)).toBe(citation);
  });
});
