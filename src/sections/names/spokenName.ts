import type { DivineName } from '../../../libs/content/names/names';

/** The Name as it stands in a sentence of the user's language. */
export const spokenName = (
  name: DivineName,
  readsArabicScript: boolean,
): string => (readsArabicScript ? name.arabic : name.transliteration);
