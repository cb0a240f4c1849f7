import { PREFERENCES } from '../../common/records/catalogue';
import { crashReport } from '../../core/rules/crashReport';
import { selectRecord } from '../selectors/records';
import type { Thunk } from '../types';
import { loadRecords } from './records';

/** Keeps a report if the user has opted in. Never rejects, since its caller is already failing. */
export function reportCrash(thrown: unknown): Thunk {
  return async (dispatch, getState, { crashSink, clock }) => {
    await dispatch(loadRecords([PREFERENCES]));
    const state = getState();
    if (selectRecord(state, PREFERENCES).crashReports) {
      await crashSink
        .record(crashReport(thrown, state.phone.platform, clock.now()))
        .catch(() => undefined);
    }
  };
}
