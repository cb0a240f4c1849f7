import { SECOND_MS } from '../../common/constants/durations';
import { statusChanged } from '../reducers/status';
import type { Trouble } from '../selectors/alerts';
import type { Thunk } from '../types';
import { rescheduleAlerts } from './rescheduleAlerts';

/** Time enough to lock the phone and hear the test as the adhan will really come. */
const TEST_DELAY_MS = 6 * SECOND_MS;

/** The test joins the week's alerts, so it takes exactly their path. */
export function testAdhan(): Thunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(statusChanged({ testAlertAt: clock.now() + TEST_DELAY_MS }));
    return dispatch(rescheduleAlerts());
  };
}

/** Asks while the phone still lets the app ask, and otherwise opens the setting. */
export function mendAlerts(trouble: Trouble): Thunk {
  return async (dispatch, _getState, { alertAccess }) => {
    const granted =
      trouble === 'permission' && (await alertAccess.requestPermission());
    if (trouble !== 'failed' && !granted) {
      await alertAccess.openSetting(trouble);
    }
    await dispatch(rescheduleAlerts());
  };
}
