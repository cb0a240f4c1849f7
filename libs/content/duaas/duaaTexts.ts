import type { Language } from '../../common/constants/appearance';
import { surahName } from '../quran/surahs';
import type { Collection, DuaaCategoryId, Source } from './duaas';

export interface DuaaTexts {
  category(id: DuaaCategoryId): string;
  title(duaaId: string): string;
  /** Null in Arabic, and for verses, whose translation comes from `loadQuran`. */
  translation(duaaId: string): string | null;
  /** "Sahih al-Bukhari 6306" or "Al-Baqara 2:201", always with the digits 0–9. */
  source(source: Source): string;
}

interface TextFile {
  categories: Record<DuaaCategoryId, string>;
  collections: Record<Collection, string>;
  /** Arabic and Urdu omit the surah's number: "2:1–5" reads out of order from the right. */
  verseSource: string;
  duaas: Record<string, { title: string; translation?: string }>;
}

const FILES: Record<Language, () => Promise<{ default: TextFile }>> = {
  en: () => import('./texts/en.json'),
  ar: () => import('./texts/ar.json'),
  fr: () => import('./texts/fr.json'),
  ur: () => import('./texts/ur.json'),
  de: () => import('./texts/de.json'),
};

export async function loadDuaaTexts(language: Language): Promise<DuaaTexts> {
  const file = await FILES[language]();
  const { categories, collections, verseSource, duaas } = file.default;

  function cite(source: Source): string {
    if ('collection' in source) {
      return `${collections[source.collection]} ${source.number}`;
    }
    const { surah, from, to } = source.verses;
    return verseSource
      .replace('{name}', surahName(surah, language))
      .replace('{surah}', `${surah}`)
      .replace('{ayahs}', from === to ? `${from}` : `${from}–${to}`);
  }

  return {
    category: id => categories[id],
    title: duaaId => duaas[duaaId].title,
    translation: duaaId => duaas[duaaId].translation ?? null,
    source: cite,
  };
}
