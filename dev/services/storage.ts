import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../libs/core/ports/KeyValueStore';
import { pretendPhone } from '../pretendPhone';

const indexedDb = createAsyncStorage('ibkar');

function unless(fault: 'reads fail' | 'writes fail'): KeyValueStore {
  if (pretendPhone.get().storage === fault) {
    throw new Error(`The pretend phone's ${fault}`);
  }
  return indexedDb;
}

/** AsyncStorage's own browser build, which fails when the panel says so. */
export const storage: KeyValueStore = {
  getMany: async keys => unless('reads fail').getMany(keys),
  getAllKeys: async () => unless('reads fail').getAllKeys(),
  setMany: async entries => unless('writes fail').setMany(entries),
  removeMany: async keys => unless('writes fail').removeMany(keys),
  clear: async () => unless('writes fail').clear(),
};
