import type { Language } from '../../common/constants/appearance';
import { loadQuran, type Quran } from '../quran/verses';
import type { Duaa } from './duaas';
import { loadDuaaTexts, type DuaaTexts } from './duaaTexts';

/** All that it takes to show any duaa in one language. */
export interface DuaaReader {
  texts: DuaaTexts;
  quran: Quran;
  /** Empty in Arabic. */
  meaningOf(duaa: Duaa): string;
}

export async function loadDuaaReader(language: Language): Promise<DuaaReader> {
  const [texts, quran] = await Promise.all([
    loadDuaaTexts(language),
    loadQuran(language),
  ]);
  return {
    texts,
    quran,
    meaningOf: duaa =>
      'verses' in duaa
        ? quran
            .range(duaa.verses)
            .flatMap(({ translation }) => translation ?? [])
            .join(' ')
        : texts.translation(duaa.id) ?? '',
  };
}
