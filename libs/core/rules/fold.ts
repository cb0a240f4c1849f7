import { asciiDigits } from './digits';

/** Accents, Arabic vowel and Quranic marks, and invisible direction and joining controls. */
const MARKS =
  /[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Apostrophes, the signs for hamza and ʿayn, and the tatweel: they sit inside a word. */
const SILENT = /['`\u02B9-\u02BF\u2018\u2019\u0621\u0640]/g;

const SEPARATORS =
  /[\s!-/:-@[-_{-~\u00A1-\u00BF\u060C\u061B\u061F\u066A-\u066D\u06D4\u2010-\u205E\u2212]+/g;

/** Each plain spelling, and the letters that Unicode does not decompose into it. */
const VARIANTS: Record<string, string> = {
  a: 'ə',
  ae: 'æ',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  th: 'þ',
  ا: 'ٱٲٳ',
  ك: 'کڪ',
  ن: 'ں',
  ه: 'ةۃہھە',
  ي: 'یىےې',
};

const PLAIN_LETTERS = Object.fromEntries(
  Object.entries(VARIANTS).flatMap(([plain, letters]) =>
    letters.split('').map(letter => [letter, plain]),
  ),
);

const VARIANT = new RegExp(`[${Object.values(VARIANTS).join('')}]`, 'g');

function plainLetters(text: string): string {
  // A lone acute accent is typed as an apostrophe, but decomposes into a space.
  return asciiDigits(text.replace(/´/g, '').normalize('NFKD'))
    .toLowerCase()
    .replace(MARKS, '')
    .replace(VARIANT, letter => PLAIN_LETTERS[letter]);
}

/** Text as a search compares it: plain lower-case words, one space apart. */
export function foldText(text: string): string {
  const plain = /[^ -~]/.test(text) ? plainLetters(text) : text.toLowerCase();
  return plain.replace(SILENT, '').replace(SEPARATORS, ' ').trim();
}

export const wordsOf = (text: string): string[] =>
  foldText(text).split(' ').filter(Boolean);
