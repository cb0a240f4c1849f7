import { fails } from '../fails';
import { statusChanged } from '../reducers/status';
import type { Thunk } from '../types';

/** Writes these values, with any that an earlier failure left unsaved. Tells whether all are now safe. */
export function saveRecords(
  values: Record<string, unknown> = {},
): Thunk<boolean> {
  return async (dispatch, getState, { writer }) => {
    const saveFailed = await fails(writer.save(values));
    if (saveFailed !== getState().status.saveFailed) {
      dispatch(statusChanged({ saveFailed }));
    }
    return !saveFailed;
  };
}
