import { foldText } from '../fold';

const ABBREVIATIONS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['sankt', 'saint'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

const LATIN_ARTICLE = /^(?:[ae](?:[dlnrstz]|[dst]h|ch)|ul|the|l[ae])$/;
const ARABIC_ARTICLE = /^ال(?=..)/;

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

export const wordsOf = (text: string): string[] =>
  foldText(text).split(' ').filter(Boolean);

/** ASCII without spaces, so that "Abu Dhabi" and "Abudhabi" are one key. */
export const keyOf = (words: string[]): string =>
  words.join('').replace(/[^a-z0-9]/g, asciiLetter);

/** The key with abbreviations spelled out and articles left off. */
export function bareKeyOf(words: string[]): string {
  return keyOf(
    words.map((word, i) => {
      const bare = word.replace(ARABIC_ARTICLE, '');
      // A last word may be half typed: "St" also starts Stockholm.
      return i === words.length - 1
        ? bare
        : ABBREVIATIONS.get(word) ?? bare.replace(LATIN_ARTICLE, '');
    }),
  );
}

export const reversed = (key: string): string =>
  key.split('').reverse().join('');
