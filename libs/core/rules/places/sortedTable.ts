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

/** The start of the last block whose first key is not after this one. */
function blockFor(table: SortedTable, key: string): number {
  let low = 0;
  let high = table.length;
  let block = 0;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const start = table.lastIndexOf(BLOCK_END, middle - 1) + 1;
    if (table.slice(start + 1, table.indexOf(FIELD_END, start)) <= key) {
      block = start;
      low = table.indexOf(BLOCK_END, middle) + 1;
    } else {
      high = start;
    }
  }
  return block;
}

export function entriesWithPrefix(
  table: SortedTable,
  prefix: string,
  limit: number = Infinity,
): Entry[] {
  const entries: Entry[] = [];
  let key = '';
  let at = blockFor(table, prefix);
  while (at < table.length && entries.length < limit) {
    const keyEnd = table.indexOf(FIELD_END, at);
    const valueEnd = table.indexOf(FIELD_END, keyEnd + 1);
    key = key.slice(0, readNumber(table, at, 1)) + table.slice(at + 1, keyEnd);
    if (key >= prefix) {
      if (!key.startsWith(prefix)) {
        break;
      }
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
