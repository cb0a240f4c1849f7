import {
  ADHAN,
  ANSWERS,
  CALCULATION,
  ENTITLEMENT,
  FASTING,
  HIJRI,
  PLACE,
  PREFERENCES,
} from '../../common/records/catalogue';
import { MINUTE_MS } from '../../common/constants/durations';
import { rescheduleAlerts } from '../alerts/rescheduleAlerts';
import { phoneRead } from '../reducers/phone';
import type { Thunk } from '../types';
import { publishWidget, WIDGETS } from '../widgets/publishWidgets';
import { noteZoneIfHome } from './place';
import { refreshEntitlement } from './premium';
import { loadRecords } from './records';
import { saveRecords } from './saving';
import { collectWidgetTaps } from './tasbih';

/** The records that screens read without waiting. None grows with use. */
const LAUNCH_RECORDS = [
  PREFERENCES,
  PLACE,
  CALCULATION,
  ADHAN,
  HIJRI,
  FASTING,
  ANSWERS,
  ENTITLEMENT,
];

/** Another app may still be reading a file that was shared a moment ago. */
const SHARED_FILE_GRACE_MS = 2 * MINUTE_MS;

export const loadLaunchRecords = (): Thunk<boolean> =>
  loadRecords(LAUNCH_RECORDS);

/** On launch and on resume. Each part reports its own failure, and runs again next time. */
export function wake(): Thunk {
  return async (dispatch, _getState, { phone, sharing }) => {
    dispatch(phoneRead(phone.facts()));
    await dispatch(loadLaunchRecords());
    await Promise.allSettled([
      dispatch(saveRecords()),
      dispatch(rescheduleAlerts()),
      dispatch(noteZoneIfHome()),
      dispatch(collectWidgetTaps()),
      dispatch(refreshEntitlement()),
      sharing.removeTemporaryFiles(SHARED_FILE_GRACE_MS),
      ...WIDGETS.map(widget => dispatch(publishWidget(widget))),
    ]);
  };
}
