import {
  isFlagged,
  type NameIndex,
  withFlag,
  withoutFlag,
} from '../../../libs/core/rules/places/format';
import { reversed } from '../../../libs/core/rules/places/keys';
import { POINTS } from '../../../libs/core/rules/places/ranking';
import { typoKey } from '../../../libs/core/rules/places/typos';
import { buildQualifiers, countryNames } from './qualifiers';
import type { SourceTown } from './sourceTowns';
import { keysOf, shortNames } from './spellings';
import { addTo, writeRows, writeTable } from './tables';
import { sizeOf } from './townTable';

type References = Map<string, number[]>;

/** A prefix with more references than this keeps a shortlist of its best. */
const CROWDED = 40;
const SHORTLIST = 20;

/** Slips are forgiven from these sizes: about 50,000 people, and 500,000 for alternates. */
const TYPO_SIZE = { own: 47, alternate: 57 };

const kindOf = (reference: number): 'own' | 'alternate' =>
  isFlagged(reference) ? 'alternate' : 'own';

function referencesByKey(towns: SourceTown[]): References {
  const references: References = new Map();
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
  return references;
}

function shortlistsOf(references: References, sizes: number[]): References {
  const scoreOf = (reference: number): number =>
    sizes[withoutFlag(reference)] + POINTS.start[kindOf(reference)];
  const shortlists: References = new Map();

  function divide(entries: [string, number[]][], length: number): void {
    const groups = new Map<string, typeof entries>();
    for (const entry of entries.filter(([key]) => key.length >= length)) {
      addTo(groups, entry[0].slice(0, length), entry);
    }
    for (const [prefix, group] of groups) {
      const all = group.flatMap(entry => entry[1]);
      if (all.length > CROWDED) {
        const distinct = new Set(all);
        const best = [...distinct]
          .filter(
            one =>
              !isFlagged(one) ||
              !distinct.has(withFlag(withoutFlag(one), false)),
          )
          .sort((a, b) => scoreOf(b) - scoreOf(a) || a - b);
        shortlists.set(prefix, best.slice(0, SHORTLIST));
        divide(group, length + 1);
      }
    }
  }

  divide([...references], 1);
  return shortlists;
}

export function buildNameIndex(
  towns: SourceTown[],
  areas: string[],
): NameIndex {
  const sizes = towns.map(sizeOf);
  const references = referencesByKey(towns);
  const forwards: References = new Map();
  const backwards: References = new Map();
  for (const [key, all] of references) {
    const large = all.filter(
      one => sizes[withoutFlag(one)] >= TYPO_SIZE[kindOf(one)],
    );
    if (large.length > 0) {
      forwards.set(typoKey(key.length, key), large);
      backwards.set(typoKey(key.length, reversed(key)), large);
    }
  }
  return {
    keys: writeTable(references, writeRows),
    shortlists: writeTable(shortlistsOf(references, sizes), writeRows),
    forwards: writeTable(forwards, writeRows),
    backwards: writeTable(backwards, writeRows),
    qualifiers: buildQualifiers(towns, areas),
  };
}
