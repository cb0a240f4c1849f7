import type { KeyValueStore } from '../../libs/core/ports/KeyValueStore';

export interface FakeStorage extends KeyValueStore {
  texts: Map<string, string>;
  /** Runs before each call, which fails if this throws. */
  before(call: keyof KeyValueStore, keys: string[]): unknown;
}

/** The most values that older Android binds to one statement. */
const MOST_KEYS = 999;

export function fakeStorage(
  stored: Iterable<[string, string]> = [],
): FakeStorage {
  const texts = new Map(stored);

  async function enter(
    call: keyof KeyValueStore,
    keys: string[] = [],
  ): Promise<void> {
    await storage.before(call, keys);
    if (keys.length > MOST_KEYS) {
      throw new Error('Too many SQL variables');
    }
  }

  const storage: FakeStorage = {
    texts,
    before: () => undefined,
    async getMany(keys) {
      await enter('getMany', keys);
      return Object.fromEntries(keys.map(key => [key, texts.get(key) ?? null]));
    },
    async setMany(entries) {
      await enter('setMany', Object.keys(entries));
      Object.entries(entries).forEach(([key, text]) => texts.set(key, text));
    },
    async removeMany(keys) {
      await enter('removeMany', keys);
      keys.forEach(key => texts.delete(key));
    },
    getAllKeys: () => enter('getAllKeys').then(() => [...texts.keys()]),
    clear: () => enter('clear').then(() => texts.clear()),
  };
  return storage;
}

export const failing =
  (...calls: (keyof KeyValueStore)[]): FakeStorage['before'] =>
  call => {
    if (calls.includes(call)) {
      throw new Error(`${call} failed`);
    }
  };
