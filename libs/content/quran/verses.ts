import type { Language } from '../../common/constants/appearance';

/** From verse `from` up to and including verse `to`. */
export interface VerseRange {
  surah: number;
  from: number;
  to: number;
}

export interface Verse {
  surah: number;
  ayah: number;
  text: string;
  /** Null in Arabic. */
  translation: string | null;
}

/** Holds only the verses that the app's content refers to, and throws for any other. */
export interface Quran {
  verse(surah: number, ayah: number): Verse;
  range(range: VerseRange): Verse[];
}

/** Texts by `verseKey`. */
type Edition = Record<string, string>;

const EDITIONS: Record<Language, () => Promise<{ default: Edition }>> = {
  ar: () => import('../../../assets/data/quran/ar.json'),
  en: () => import('../../../assets/data/quran/en.json'),
  fr: () => import('../../../assets/data/quran/fr.json'),
  ur: () => import('../../../assets/data/quran/ur.json'),
  de: () => import('../../../assets/data/quran/de.json'),
};

const AL_FATIHA = 1;
const AT_TAWBA = 9;

export const verseKey = (surah: number, ayah: number): string =>
  `${surah}:${ayah}`;

export const ayahsOf = ({ from, to }: VerseRange): number[] =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** In al-Fatiha the basmala is itself verse 1, and at-Tawba has none. */
export const opensWithBasmala = ({ surah, from }: VerseRange): boolean =>
  from === 1 && surah !== AL_FATIHA && surah !== AT_TAWBA;

export async function loadQuran(language: Language): Promise<Quran> {
  const [uthmani, translated] = await Promise.all([
    EDITIONS.ar(),
    language === 'ar' ? null : EDITIONS[language](),
  ]);

  function verse(surah: number, ayah: number): Verse {
    const key = verseKey(surah, ayah);
    const text = uthmani.default[key];
    if (!text) {
      throw new Error(`Verse ${key} is not packed: run "npm run pack".`);
    }
    const translation = translated && translated.default[key];
    return { surah, ayah, text, translation };
  }

  return {
    verse,
    range: range => ayahsOf(range).map(ayah => verse(range.surah, ayah)),
  };
}
