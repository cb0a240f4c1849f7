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
import { isInScopes, type Scope } from './qualifiers';
import { type Match, POINTS, type Points, rank } from './ranking';
import { looseReadingsOf, readingsOf } from './readings';
import { entriesWithPrefix, valueOf } from './sortedTable';
import { areaAt, sizeAt, townAt } from './towns';
import { LARGE_CITY_SIZE, nearMisses } from './typos';

export interface Gazetteer {
  towns: TownTable;
  index: NameIndex;
}

/** A shorter key resembles too many names to guess from. */
const SHORTEST_GUESS = 3;

/** The references under a key, and under the keys that start with it. */
function lookUp(
  index: NameIndex,
  key: string,
): { exact: string; start: string } {
  const shortlist = valueOf(index.shortlists, key);
  const found = { exact: '', start: shortlist };
  const limit = shortlist ? 1 : Infinity;
  for (const entry of entriesWithPrefix(index.keys, key, limit)) {
    found[entry.key === key ? 'exact' : 'start'] += entry.value;
  }
  return found;
}

export function searchTowns(
  { towns, index }: Gazetteer,
  words: string[],
  homeCountry?: string,
): Town[] {
  const best: Match[] = [];
  let bestAnywhere: Match = { row: -1, score: -Infinity };
  let isSpelledRight = false;

  function consider(references: string, points: Points, scopes: Scope[]): void {
    const isQualified = scopes.length > 0;
    for (let at = 0; at < references.length; at += WIDTH.row) {
      const reference = readNumber(references, at, WIDTH.row);
      const row = withoutFlag(reference);
      const area = areaAt(towns, row);
      if (!isQualified || isInScopes(scopes, area)) {
        const size = sizeAt(towns, row);
        const match = isFlagged(reference) ? points.alternate : points.own;
        const isHome = homeCountry && towns.areas[area].startsWith(homeCountry);
        const score = size + match + (isQualified ? points.qualified : 0);
        rank(best, row, isHome ? score + points.home : score);
        if (score > bestAnywhere.score) {
          bestAnywhere = { row, score };
        }
        isSpelledRight ||=
          match === POINTS.exact.own &&
          (isQualified || size >= LARGE_CITY_SIZE.own);
      }
    }
  }

  const readings = readingsOf(index, words);
  for (const { name, scopes } of readings) {
    const key = keyOf(name);
    const bareKey = bareKeyOf(name);
    if (key) {
      const { exact, start } = lookUp(index, key);
      consider(exact, POINTS.exact, scopes);
      consider(start, POINTS.start, scopes);
    }
    if (bareKey !== key && bareKey.length >= SHORTEST_GUESS) {
      const { exact, start } = lookUp(index, bareKey);
      consider(exact, POINTS.bareExact, scopes);
      consider(start, POINTS.bareStart, scopes);
    }
  }
  for (const { name, scopes } of isSpelledRight ? [] : readings) {
    const key = keyOf(name);
    if (key.length >= SHORTEST_GUESS) {
      consider(nearMisses(index, key), POINTS.slip, scopes);
    }
  }
  if (best.length === 0) {
    looseReadingsOf(index, words).some(({ name, scopes }) => {
      consider(valueOf(index.keys, bareKeyOf(name)), POINTS.exact, scopes);
      return best.length > 0;
    });
  }
  // America's many Manchesters must not hide England's from an American phone.
  if (best.length > 2) {
    rank(best, bestAnywhere.row, (best[0].score + best[1].score) / 2);
  }
  return best.map(match => townAt(towns, match.row));
}
