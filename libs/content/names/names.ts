import type { Language } from '../../common/constants/appearance';

/** What the marked words are: the Name, a form of it, a word of its root, or only its meaning. */
export type Attestation = 'name' | 'construct' | 'verb' | 'meaning';

export interface NameVerse {
  surah: number;
  ayah: number;
  /** The marked words, counting from 1 in the verse split at its spaces. */
  positions: number[];
  attestation: Attestation;
}

interface NameFacts extends NameVerse {
  number: number;
  arabic: string;
  transliteration: string;
  ascii: string;
  /** Letters apart. A Name of two words has two roots, with a slash between. */
  root: string;
  further: NameVerse[];
}

interface NameTexts {
  meaning: string;
  explanation: string;
  line: string;
  /** What a reader should know where the verse is a close call. */
  note?: string;
}

export type DivineName = NameFacts & NameTexts;

const TEXTS: Record<Language, () => Promise<{ default: NameTexts[] }>> = {
  en: () => import('./texts/en.json'),
  ar: () => import('./texts/ar.json'),
  fr: () => import('./texts/fr.json'),
  ur: () => import('./texts/ur.json'),
  de: () => import('./texts/de.json'),
};

/** In order: Name `n` is at index `n - 1`. */
export async function loadNames(language: Language): Promise<DivineName[]> {
  const [table, texts] = await Promise.all([
    import('./table.json'),
    TEXTS[language](),
  ]);
  return (table.default as NameFacts[]).map((facts, index) => ({
    ...facts,
    ...texts.default[index],
  }));
}
