import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '../core/ports/Services';
import { buildListeners } from './listeners/buildListeners';
import { buildQueue } from './queue';
import { phoneReducer } from './reducers/phone';
import { recordsReducer } from './reducers/records';
import { statusReducer } from './reducers/status';
import { buildRecordWriter } from './storage/recordWriter';
import type { AppDispatch, RootState, ThunkTools } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Reads nothing until asked, so a background event can use it with no app mounted. */
export function buildStore(services: Services): AppStore {
  const extraArgument: ThunkTools = {
    ...services,
    writer: buildRecordWriter(services.storage),
    alertQueue: buildQueue(),
    widgetQueue: buildQueue(),
  };
  return configureStore({
    reducer: {
      records: recordsReducer,
      phone: phoneReducer(services.phone.facts()),
      status: statusReducer,
    },
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        // Both checks walk every loaded record on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(buildListeners(services.clock)),
  });
}
