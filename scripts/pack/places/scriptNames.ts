import type { Town } from '../../../libs/common/types/geo';
import { foldText } from '../../../libs/core/rules/fold';

const ARAB_COUNTRIES =
  /AE|BH|DZ|EG|EH|IQ|JO|KW|LB|LY|MA|MR|OM|PS|QA|SA|SD|SY|TN|YE/;

/** Urdu keeps the local spelling of these countries' names. */
const URDU_SPELLING_COUNTRIES = /AF|IR|PK/;

/** Elsewhere, a smaller town's spelling is often a letter-by-letter guess. */
const MIN_POPULATION_ABROAD = 20_000;

/** A dotless ى inside a word is Uyghur. */
const ARABIC_SPELLING = /^(?!.*ى\S)[ء-غف-ي ]+$/;
const URDU_SPELLING = /^[ءآؤئابت-غفقلمنوٹپچڈڑژکگںھہۂیے ]+$/;

/** Letters that Persian, the commonest language among the alternates, lacks. */
const ONLY_ARABIC = /[أإةكي]/;
const ONLY_URDU = /[ٹڈڑںہے]/;

const VOWEL_MARKS = /[\u064B-\u0652\u0640\u200E\u200F]/g;

/** Consonants that stand for one another between the scripts. Vowels and h are left out. */
const SOUNDS: [RegExp, string][] = [
  [/t?[cs]h|تش|[شچ]|c(?=[ei])|[szسصزظ]/g, 'S'],
  [/dj|[ckqgjكقگغجخژ]/g, 'K'],
  [/x/g, 'KS'],
  [/[tdتطٹثدضڈذ]/g, 'T'],
  [/[bpبپ]/g, 'B'],
  [/[lل]/g, 'L'],
  [/[mم]/g, 'M'],
  [/[nن]/g, 'N'],
  [/[rرڑ]/g, 'R'],
];

const ARTICLES = /\b[ae]([dlnrstz]|[cdst]h) |(^| )ال/g;

const consonantsOf = (folded: string): string =>
  SOUNDS.reduce(
    (text, [letters, sound]) => text.replace(letters, sound),
    folded,
  )
    .replace(/[^A-Z]/g, '')
    .replace(/(.)\1+/g, '$1');

function soundsAlike(latin: string, arabicScript: string): boolean {
  const [a, b] = [latin, arabicScript].map(foldText);
  return (
    consonantsOf(a) === consonantsOf(b) ||
    consonantsOf(a.replace(ARTICLES, '')) ===
      consonantsOf(b.replace(ARTICLES, ''))
  );
}

const theOnly = (names: string[]): string | undefined =>
  names.length === 1 ? names[0] : undefined;

/**
 * GeoNames does not say which language an alternate is in. One is shown only if
 * its letters tell, it sounds like today's name, and no other spelling competes.
 */
export function scriptNames(
  {
    name,
    country,
    population,
  }: { name: string; country: string; population: number },
  alternates: string[],
): Pick<Town, 'arabicName' | 'urduName'> {
  const isWrittenLocally =
    ARAB_COUNTRIES.test(country) || URDU_SPELLING_COUNTRIES.test(country);
  if (!isWrittenLocally && population < MIN_POPULATION_ABROAD) {
    return {};
  }
  const spellings = [
    ...new Set(alternates.map(other => other.replace(VOWEL_MARKS, ''))),
  ].filter(other => soundsAlike(name, other));
  const arabic = spellings.filter(other => ARABIC_SPELLING.test(other));
  const urdu = spellings.filter(other => URDU_SPELLING.test(other));
  return {
    arabicName:
      theOnly(arabic.filter(other => ONLY_ARABIC.test(other))) ??
      (ARAB_COUNTRIES.test(country) ? theOnly(arabic) : undefined),
    urduName:
      theOnly(urdu.filter(other => ONLY_URDU.test(other))) ??
      (URDU_SPELLING_COUNTRIES.test(country) ? theOnly(urdu) : undefined),
  };
}
