import type { Town } from '../../../common/types/geo';
import { wordsOf } from '../fold';
import { CODE_END, type PostcodeTable, readTexts, RECORD } from './format';
import { bareKeyOf, keyOf } from './keys';
import { scopesOf } from './qualifiers';
import { MAX_RESULTS } from './ranking';
import { type Gazetteer, searchTowns } from './searchTowns';
import { entriesWithPrefix } from './sortedTable';
import { readSite } from './towns';

/** Whole British, Canadian and five-digit codes, capturing the part that the data has. */
const WHOLE_CODE =
  /^(?:([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}|([a-z]\d[a-z])\d[a-z]\d|(\d{5})(?:\d{4})?)$/;

/** The start of a British or Canadian code's second half. */
const HALF_TYPED_CODE = /^([a-z]{1,2}\d[a-z\d]?)\d[a-z]?$/;

export const hasDigit = (word: string): boolean => /\d/.test(word);

function withPrefix({ codes, areas }: PostcodeTable, prefix: string): Town[] {
  return entriesWithPrefix(codes, prefix, MAX_RESULTS).map(
    ({ key, value }) => ({
      id: key,
      name: readTexts(value.slice(RECORD.size))[0],
      postcode: key.slice(0, key.indexOf(CODE_END)).toUpperCase(),
      ...readSite(value, 0, areas),
    }),
  );
}

function postcodesIn(table: PostcodeTable, words: string[]): Town[] {
  const at = words.findIndex(hasDigit);
  const code = keyOf([words[at]]);
  const whole = [keyOf(words), code].find(key => WHOLE_CODE.test(key));
  if (whole) {
    return withPrefix(table, whole.replace(WHOLE_CODE, '$1$2$3') + CODE_END);
  }
  const found = withPrefix(
    table,
    at < words.length - 1 ? code + CODE_END : code,
  );
  return found.length > 0
    ? found
    : withPrefix(table, code.replace(HALF_TYPED_CODE, '$1') + CODE_END);
}

/** Whether the words beside a code name its town or its country. */
function agrees(
  { towns, index }: Gazetteer,
  words: string[],
  place: Town,
): boolean {
  const typed = bareKeyOf(words);
  const name = bareKeyOf(wordsOf(place.name));
  return (
    name.startsWith(typed) ||
    typed.startsWith(name) ||
    scopesOf(index, words)
      .flat()
      .some(area => towns.areas[area].startsWith(place.country))
  );
}

/** For words that hold a digit: "48126", "10115 Berlin", but also "6th of October". */
export function searchPostcodes(
  gazetteer: Gazetteer,
  table: PostcodeTable,
  words: string[],
  homeCountry?: string,
): Town[] {
  const isHome = (place: Town): number => Number(place.country === homeCountry);
  const places = postcodesIn(table, words).sort(
    (a, b) =>
      a.id.length - b.id.length ||
      isHome(b) - isHome(a) ||
      (a.id < b.id ? -1 : 1),
  );
  const otherWords = WHOLE_CODE.test(keyOf(words))
    ? []
    : words.filter(word => !hasDigit(word));
  // A lone letter is a country's prefix, as in "D-10115".
  const agreeing =
    keyOf(otherWords).length > 1
      ? places.filter(place => agrees(gazetteer, otherWords, place))
      : places;
  if (agreeing.length > 0) {
    return agreeing;
  }
  const named = searchTowns(gazetteer, words, homeCountry);
  const towns =
    named.length > 0 ? named : searchTowns(gazetteer, otherWords, homeCountry);
  // "London E1" is a district of that town; New York's 10115 is not in "10115 Berlin".
  const plausible = places.filter(
    place => towns.length === 0 || place.country === towns[0].country,
  );
  return [...plausible, ...towns].slice(0, MAX_RESULTS);
}
