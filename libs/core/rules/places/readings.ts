import type { NameIndex } from './format';
import { type Scope, scopesOf } from './qualifiers';

/** One way to take a query: a name, and where the town must lie. */
interface Reading {
  name: string[];
  scopes: Scope[];
}

/** As in "Dearborn, MI, United States of America". */
const MAX_QUALIFIER_WORDS = 5;

/** A name, perhaps followed by a region, a country or both. */
export function readingsOf(index: NameIndex, words: string[]): Reading[] {
  const readings: Reading[] = [{ name: words, scopes: [] }];
  const firstCut = Math.max(1, words.length - MAX_QUALIFIER_WORDS);
  for (let cut = firstCut; cut < words.length; cut++) {
    const scopes = scopesOf(index, words.slice(cut));
    if (scopes.length > 0) {
      readings.push({ name: words.slice(0, cut), scopes });
    }
  }
  return readings;
}

/**
 * Last resorts, the likeliest first: the country leads ("UK Birmingham"), or
 * words that we don't know follow the name ("Bradford, West Yorkshire, UK").
 */
export function looseReadingsOf(index: NameIndex, words: string[]): Reading[] {
  const cuts = words.slice(1).map((_, i) => words.length - 1 - i);
  const lastWord = scopesOf(index, words.slice(-1));
  const qualified = [
    ...cuts.map(cut => ({
      name: words.slice(cut),
      scopes: scopesOf(index, words.slice(0, cut)),
    })),
    ...cuts.map(cut => ({ name: words.slice(0, cut), scopes: lastWord })),
  ];
  return [
    ...qualified.filter(({ scopes }) => scopes.length > 0),
    ...cuts.map(cut => ({ name: words.slice(0, cut), scopes: [] })),
  ];
}
