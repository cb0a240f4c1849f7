import type { Tally } from '../../libs/common/records/remembrance';
import type { SharedFiles } from '../../libs/common/types/sharedStore';
import type { SharedStore } from '../../libs/core/ports/SharedStore';

export interface FakeSharedStore extends SharedStore {
  files: Partial<SharedFiles & { tally: Tally }>;
}

export function fakeSharedStore(): FakeSharedStore {
  const store: FakeSharedStore = {
    files: {},
    async publish(name, content) {
      store.files = { ...store.files, [name]: content };
    },
    readTally: async () =>
      store.files.tally ? JSON.stringify(store.files.tally) : null,
    async clear() {
      store.files = {};
    },
  };
  return store;
}
