import {
  isFlagged,
  withFlag,
  withoutFlag,
  type NameIndex,
} from '../../../libs/core/rules/places/format';
import { reversed } from '../../../libs/core/rules/places/keys';
import { POINTS } from '../../../libs/core/rules/places/ranking';
import {
  LARGE_CITY_SIZE,
  typoKey,
} from '../../../libs/core/rules/places/typos';
import { addTo } from '../addTo';
import { buildQualifiers, countryNames } from './qualifiers';
import { shortlistsOf, type Listing } from './shortlists';
import type { SourceTown } from './sourceTowns';
import { keysOf, shortNames } from './spellings';
import { inKeyOrder, writeRows, writeTable } from './tables';
import { sizeOf } from './townTable';

const kindOf = (reference: number): 'own' | 'alternate' =>
  isFlagged(reference) ? 'alternate' : 'own';

function listingsOf(towns: SourceTown[]): Listing[] {
  const references = new Map<string, number[]>();
  towns.forEach((town, row) => {
    const own = keysOf([...town.ownNames, town.arabicName, town.urduName]);
    const alternate = keysOf([
      ...town.alternateNames,
      ...shortNames(town.name),
      ...(town.feature === 'PPLC' ? countryNames(town.country) : []),
    ]);
    for (const key of new Set([...own, ...alternate])) {
      addTo(references, key, withFlag(row, !own.has(key)));
    }
  });
  return inKeyOrder(references);
}

export function buildNameIndex(
  towns: SourceTown[],
  areas: string[],
): NameIndex {
  const sizes = towns.map(sizeOf);
  const scoreAsStart = (reference: number): number =>
    sizes[withoutFlag(reference)] + POINTS.start[kindOf(reference)];
  const listings = listingsOf(towns);
  const forwards = new Map<string, number[]>();
  const backwards = new Map<string, number[]>();
  for (const [key, all] of listings) {
    const large = all.filter(
      one => sizes[withoutFlag(one)] >= LARGE_CITY_SIZE[kindOf(one)],
    );
    if (large.length > 0) {
      forwards.set(typoKey(key.length, key), large);
      backwards.set(typoKey(key.length, reversed(key)), large);
    }
  }
  return {
    keys: writeTable(listings, writeRows),
    shortlists: writeTable(
      inKeyOrder(shortlistsOf(listings, scoreAsStart)),
      writeRows,
    ),
    forwards: writeTable(inKeyOrder(forwards), writeRows),
    backwards: writeTable(inKeyOrder(backwards), writeRows),
    qualifiers: buildQualifiers(towns, areas),
  };
}
