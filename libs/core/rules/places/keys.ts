import { foldText } from '../fold';

const ABBREVIATIONS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['sankt', 'saint'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** Al and El, and their forms that echo the next word's first letter: Ar Riyad, Ash Shariqah. */
const LATIN_ARTICLE = /^(?:[aeu]l |[ae]([dnrstz]|[cdst]h) \1)/;
const ARABIC_ARTICLE = /^ال(?=..)/;
const CITY_OF = foldText('مدينة');

/** Urdu and Persian letters, as someone with an Arabic keyboard types them. */
const NEAREST_ARABIC: Record<string, string | undefined> = {
  ٹ: 'ت',
  پ: 'ب',
  چ: 'ج',
  ڈ: 'د',
  ڑ: 'ر',
  ژ: 'ز',
  ڤ: 'ف',
  گ: 'ك',
};

const ALEF = 0x627;
const YEH = 0x64a;

/** The Arabic alphabet fits between ASCII's digits and its lower-case letters. */
const ASCII_ALEF = 0x3a;

function asciiLetter(letter: string): string {
  const code = (NEAREST_ARABIC[letter] ?? letter).charCodeAt(0);
  return code >= ALEF && code <= YEH
    ? String.fromCharCode(code - ALEF + ASCII_ALEF)
    : '';
}

/** ASCII without spaces, so that "Abu Dhabi" and "Abudhabi" are one key. */
export const keyOf = (words: string[]): string =>
  words.join('').replace(/[^a-z0-9]/g, asciiLetter);

/** The key with abbreviations spelled out and articles left off. */
export function bareKeyOf(words: string[]): string {
  return keyOf(
    words.map((word, i) => {
      // A last word may be half typed: "St" also starts Stockholm.
      const next = words[i + 1];
      if (next && (word === CITY_OF || LATIN_ARTICLE.test(`${word} ${next}`))) {
        return '';
      }
      return (
        (next && ABBREVIATIONS.get(word)) || word.replace(ARABIC_ARTICLE, '')
      );
    }),
  );
}

export const reversed = (key: string): string =>
  key.split('').reverse().join('');
