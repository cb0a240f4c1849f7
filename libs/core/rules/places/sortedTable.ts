import { BLOCK_END, FIELD_END, readNumber, type SortedTable } from './format';

/**
 * An entry is the count of letters shared with the key before it, the rest of
 * its key, and its value. A block's first key is whole, so a table is searched
 * by bisection just as it is stored.
 */
export interface Entry {
  key: string;
  value: string;
}

/** Bisection stops at this many characters: less than a block. */
const CLOSE_ENOUGH = 64;

/** The start of a block shortly before the key's place. */
function blockBefore(table: SortedTable, key: string): number {
  // The end of a field sorts before any letter, so a key needs no cutting out.
  const bound = key + FIELD_END;
  const width = 1 + bound.length;
  let low = 0;
  let high = table.length - 1;
  while (high - low > CLOSE_ENOUGH) {
    const middle = (low + high - ((low + high) % 2)) / 2;
    const start = table.indexOf(BLOCK_END, middle) + 1;
    if (start < high && table.slice(start + 1, start + width) <= bound) {
      low = start;
    } else {
      high = middle;
    }
  }
  return low;
}

export function entriesWithPrefix(
  table: SortedTable,
  prefix: string,
  limit: number = Infinity,
  accepts?: (key: string) => boolean,
): Entry[] {
  // The end of a block sorts after any letter.
  const beyond = prefix + BLOCK_END;
  const entries: Entry[] = [];
  let key = '';
  let at = blockBefore(table, prefix);
  while (at < table.length && entries.length < limit) {
    const keyEnd = table.indexOf(FIELD_END, at);
    const valueEnd = table.indexOf(FIELD_END, keyEnd + 1);
    const shared = readNumber(table, at, 1);
    key = key.slice(0, shared) + table.slice(at + 1, keyEnd);
    if (key >= beyond) {
      break;
    }
    if (key >= prefix && (!accepts || accepts(key))) {
      entries.push({ key, value: table.slice(keyEnd + 1, valueEnd) });
    }
    at = valueEnd + (table[valueEnd + 1] === BLOCK_END ? 2 : 1);
  }
  return entries;
}

/** Empty if the table lacks the key. */
export function valueOf(table: SortedTable, key: string): string {
  const entry = entriesWithPrefix(table, key, 1)[0];
  return entry?.key === key ? entry.value : '';
}
