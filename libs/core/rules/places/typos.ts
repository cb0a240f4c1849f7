import { type NameIndex, type SortedTable, writeNumber } from './format';
import { reversed } from './keys';
import { entriesWithPrefix, valueOf } from './sortedTable';

/** Slips are forgiven from these sizes: about 50,000 people, and 500,000 in an alternate name. */
export const LARGE_CITY_SIZE = { own: 47, alternate: 57 };

/** Longer keys count as this long, since half of one narrows the search enough. */
const LONGEST = 10;

export const typoKey = (length: number, letters: string): string =>
  writeNumber(Math.min(length, LONGEST), 1) + letters;

/** The first `intact` letters are known to agree. */
function isOneSlipApart(typed: string, name: string, intact: number): boolean {
  if (typed.length > name.length + 1 || name.length > typed.length + 1) {
    return false;
  }
  let i = intact;
  while (i < typed.length && typed[i] === name[i]) {
    i++;
  }
  let typedEnd = typed.length;
  let nameEnd = name.length;
  while (
    typedEnd > i &&
    nameEnd > i &&
    typed[typedEnd - 1] === name[nameEnd - 1]
  ) {
    typedEnd--;
    nameEnd--;
  }
  return typedEnd === i + 2 && nameEnd === i + 2
    ? typed[i] === name[i + 1] && typed[i + 1] === name[i]
    : typedEnd < i + 2 && nameEnd < i + 2;
}

function slipsAfter(table: SortedTable, typed: string, intact: number): string {
  const isSlip = (key: string): boolean =>
    isOneSlipApart(typed, key.slice(1), intact);
  let references = '';
  const last = Math.min(typed.length + 1, LONGEST);
  for (
    let length = Math.min(typed.length - 1, last);
    length <= last;
    length++
  ) {
    const prefix = typoKey(length, typed.slice(0, intact));
    for (const entry of entriesWithPrefix(table, prefix, Infinity, isSlip)) {
      references += entry.value;
    }
  }
  return references;
}

/**
 * References to the large cities that are one wrong, missing, extra or swapped
 * letter away. A slip leaves one half of the key intact, unless it is a swap
 * across the middle.
 */
export function nearMisses(index: NameIndex, key: string): string {
  const half = Math.floor(key.length / 2);
  const swappedAcross =
    key.slice(0, half - 1) + key[half] + key[half - 1] + key.slice(half + 1);
  return (
    slipsAfter(index.forwards, key, half) +
    slipsAfter(index.backwards, reversed(key), key.length - half) +
    valueOf(index.forwards, typoKey(key.length, swappedAcross))
  );
}
