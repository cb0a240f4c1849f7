import { type NameIndex, readNumbers, WIDTH } from './format';
import { keyOf } from './keys';
import { entriesWithPrefix, valueOf } from './sortedTable';

/** Runs of areas, each as its first and its last. */
export type Scope = number[];

/** Anything shorter is a code, or starts too many names to mean one. */
const SHORTEST_PARTIAL = 3;

function scopeOf(index: NameIndex, words: string[], partial: boolean): Scope {
  const key = keyOf(words);
  const runs =
    partial && key.length >= SHORTEST_PARTIAL
      ? entriesWithPrefix(index.qualifiers, key)
          .map(entry => entry.value)
          .join('')
      : valueOf(index.qualifiers, key);
  return readNumbers(runs, WIDTH.area);
}

/** Reads "UK", "Alab" or "MI USA". Empty if the words name no country or region. */
export function scopesOf(index: NameIndex, words: string[]): Scope[] {
  const whole = scopeOf(index, words, true);
  if (whole.length > 0) {
    return [whole];
  }
  for (let cut = 1; cut < words.length; cut++) {
    const first = scopeOf(index, words.slice(0, cut), false);
    const second = first.length ? scopeOf(index, words.slice(cut), true) : [];
    if (second.length > 0) {
      return [first, second];
    }
  }
  return [];
}

function isInScope(scope: Scope, area: number): boolean {
  for (let i = 0; i < scope.length; i += 2) {
    if (area >= scope[i] && area <= scope[i + 1]) {
      return true;
    }
  }
  return false;
}

export const isInScopes = (scopes: Scope[], area: number): boolean =>
  scopes.every(scope => isInScope(scope, area));
