import type { Language } from '../common/constants/appearance';
import type { Script } from '../common/types/script';

export const isRtl = (language: Language): boolean =>
  language === 'ar' || language === 'ur';

const ARABIC_SCRIPT = /[\u0600-\u06FF\uFB50-\uFDFF]/;
const STARTS_IN_ARABIC = /^[^A-Za-z\u00C0-\u024F]*[\u0600-\u06FF]/;
const URDU_LETTERS = /[ٹڈڑںھہۂۃےۓ]/;
const ARABIC_LETTERS = /[ةيكإأى]/;

/** The face for a text follows its own letters, and the language only where they leave it open. */
export function scriptOf(text: string, language: Language): Script {
  if (!(isRtl(language) ? ARABIC_SCRIPT : STARTS_IN_ARABIC).test(text)) {
    return 'latin';
  }
  const urdu =
    URDU_LETTERS.test(text) ||
    (language === 'ur' && !ARABIC_LETTERS.test(text));
  return urdu ? 'nastaliq' : 'naskh';
}

/** Keeps a piece of text in its own order inside a sentence of the other direction. */
export const isolated = (text: string): string => `\u2068${text}\u2069`;
