import {
  SHARED_STORE_VERSION,
  type SharedFiles,
  type TasbihTally,
} from '../../libs/common/types/sharedStore';
import type { SharedStore } from '../../libs/core/ports/SharedStore';

const PREFIX = 'shared/';

export const sharedStore: SharedStore = {
  publish: async (name, content) =>
    localStorage.setItem(PREFIX + name, JSON.stringify(content)),
  readTally: async () => localStorage.getItem(`${PREFIX}tally`),
  clear: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX))
      .forEach(key => localStorage.removeItem(key)),
};

const read = <Content>(name: string): Content | null =>
  JSON.parse(localStorage.getItem(PREFIX + name) ?? 'null');

/** What the native tasbih widget does when it is tapped. */
export function tapTasbihWidget(): void {
  const snapshot = read<SharedFiles['tasbih']>('tasbih');
  if (snapshot?.enabled) {
    const tally = read<TasbihTally>('tally') ?? {
      version: SHARED_STORE_VERSION,
      tallyId: crypto.randomUUID(),
      taps: {},
    };
    tally.taps[snapshot.counterId] = (tally.taps[snapshot.counterId] ?? 0) + 1;
    localStorage.setItem(`${PREFIX}tally`, JSON.stringify(tally));
  }
}
