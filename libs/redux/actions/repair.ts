import { recordsForgotten } from '../reducers/records';
import { statusReset } from '../reducers/status';
import { selectKeysWithFault } from '../selectors/records';
import { batchesOf } from '../storage/batches';
import type { Thunk } from '../types';
import { wake } from './lifecycle';

export function retryStorage(): Thunk {
  return (dispatch, getState) => {
    dispatch(recordsForgotten(selectKeysWithFault(getState(), 'unreadable')));
    return dispatch(wake());
  };
}

/** Moves damaged records, byte for byte, to keys of their own, so that theirs can be used afresh. */
export function setDamagedAside(): Thunk {
  return async (dispatch, getState, { storage, clock }) => {
    for (const keys of batchesOf(selectKeysWithFault(getState(), 'damaged'))) {
      const texts = await storage.getMany(keys);
      const copies = keys.map(key => [
        `aside/${clock.now()}/${key}`,
        texts[key] ?? '',
      ]);
      await storage.setMany(Object.fromEntries(copies));
      await storage.removeMany(keys);
      dispatch(recordsForgotten(keys));
    }
    await dispatch(wake());
  };
}

/** The store goes last: while it stands, a failure can be shown and the whole tried again. */
export function eraseEverything(): Thunk {
  return async (dispatch, getState, tools) => {
    await Promise.all([
      tools.contentCache.clear(),
      tools.crashSink.clear(),
      tools.sharing.removeTemporaryFiles(0),
    ]);
    await tools.widgetQueue('erase', async () => {
      await tools.sharedStore.clear();
      await tools.writer.erase();
      dispatch(recordsForgotten(Object.keys(getState().records)));
      dispatch(statusReset());
    });
    await dispatch(wake());
  };
}
