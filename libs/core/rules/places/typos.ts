import { type NameIndex, type SortedTable, writeNumber } from './format';
import { reversed } from './keys';
import { entriesWithPrefix, valueOf } from './sortedTable';

/** Slips are forgiven from these sizes: about 50,000 people, and 500,000 in an alternate name. */
export const LARGE_CITY_SIZE = { own: 47, alternate: 57 };

/** Longer keys count as this long, since half of one narrows the search enough. */
const LONGEST = 10;

export const typoKey = (length: number, letters: string): string =>
  writeNumber(Math.min(length, LONGEST), 1) + letters;

function isOneSlipApart(typed: string, name: string): boolean {
  if (Math.abs(typed.length - name.length) > 1) {
    return false;
  }
  let i = 0;
  while (i < typed.length && typed[i] === name[i]) {
    i++;
  }
  if (typed.length !== name.length) {
    return typed.length > name.length
      ? typed.endsWith(name.slice(i))
      : name.endsWith(typed.slice(i));
  }
  const swapped = typed[i] === name[i + 1] && typed[i + 1] === name[i];
  return name.endsWith(typed.slice(swapped ? i + 2 : i + 1));
}

function slipsAfter(table: SortedTable, typed: string, intact: number): string {
  let references = '';
  const last = Math.min(typed.length + 1, LONGEST);
  for (
    let length = Math.min(typed.length - 1, last);
    length <= last;
    length++
  ) {
    const prefix = typoKey(length, typed.slice(0, intact));
    for (const { key, value } of entriesWithPrefix(table, prefix)) {
      if (isOneSlipApart(typed, key.slice(1))) {
        references += value;
      }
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
