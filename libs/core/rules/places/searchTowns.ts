import type { Town } from '../../../common/types/geo';
import {
  isFlagged,
  type NameIndex,
  readNumber,
  type TownTable,
  WIDTH,
  withoutFlag,
} from './format';
import { bareKeyOf, keyOf } from './keys';
import { isInScope, type Scope, scopesOf } from './qualifiers';
import { type Match, POINTS, type Points, rank } from './ranking';
import { entriesWithPrefix, valueOf } from './sortedTable';
import { areaAt, sizeAt, townAt } from './towns';
import { nearMisses } from './typos';

export interface Gazetteer {
  towns: TownTable;
  index: NameIndex;
}

interface Hits {
  references: string;
  points: Points;
}

/** A shorter key resembles too many names to guess from. */
const SHORTEST_GUESS = 3;

/** "Newcastle, New South Wales, Australia" and "Dearborn, MI, United States of America". */
const MAX_QUALIFIER_WORDS = 5;

function lookUp(
  index: NameIndex,
  key: string,
  exact: Points,
  start: Points,
): Hits[] {
  const shortlist = valueOf(index.shortlists, key);
  const whole = { references: '', points: exact };
  const begun = { references: shortlist, points: start };
  for (const entry of entriesWithPrefix(
    index.keys,
    key,
    shortlist ? 1 : Infinity,
  )) {
    (entry.key === key ? whole : begun).references += entry.value;
  }
  return [whole, begun];
}

function hitsFor(index: NameIndex, words: string[]): Hits[] {
  const key = keyOf(words);
  const bareKey = bareKeyOf(words);
  const hits = key ? lookUp(index, key, POINTS.exact, POINTS.start) : [];
  if (bareKey !== key && bareKey.length >= SHORTEST_GUESS) {
    hits.push(...lookUp(index, bareKey, POINTS.bareExact, POINTS.bareStart));
  }
  if (key.length >= SHORTEST_GUESS) {
    hits.push({ references: nearMisses(index, key), points: POINTS.slip });
  }
  return hits;
}

/** The words are a name, perhaps followed by a region, a country or both. */
export function searchTowns(
  { towns, index }: Gazetteer,
  words: string[],
  homeCountry?: string,
): Town[] {
  const best: Match[] = [];

  function consider({ references, points }: Hits, scopes: Scope[]): void {
    for (let at = 0; at < references.length; at += WIDTH.row) {
      const reference = readNumber(references, at, WIDTH.row);
      const row = withoutFlag(reference);
      const area = areaAt(towns, row);
      if (scopes.every(scope => isInScope(scope, area))) {
        const isHome = homeCountry && towns.areas[area].startsWith(homeCountry);
        const score =
          sizeAt(towns, row) +
          (isFlagged(reference) ? points.alternate : points.own) +
          (isHome ? points.home : 0) +
          (scopes.length > 0 ? points.qualified : 0);
        rank(best, row, score);
      }
    }
  }

  hitsFor(index, words).forEach(hits => consider(hits, []));
  const firstCut = Math.max(1, words.length - MAX_QUALIFIER_WORDS);
  for (let cut = firstCut; cut < words.length; cut++) {
    const scopes = scopesOf(index, words.slice(cut));
    if (scopes.length > 0) {
      hitsFor(index, words.slice(0, cut)).forEach(hits =>
        consider(hits, scopes),
      );
    }
  }
  // What follows a name may be unknown to us, as in "Bradford, West Yorkshire".
  for (let cut = words.length - 1; cut > 0 && best.length === 0; cut--) {
    const references = valueOf(index.keys, bareKeyOf(words.slice(0, cut)));
    consider({ references, points: POINTS.exact }, []);
  }
  return best.map(match => townAt(towns, match.row));
}
