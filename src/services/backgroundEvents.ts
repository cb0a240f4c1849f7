import * as notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import type { Clock } from '../../libs/core/ports/Clock';
import { followLink } from './deviceLinks';
import { handleAlertEvents } from './notifee/notifeeEvents';

/** Must run at the entry point: Android starts these with no app mounted. */
export function onBackgroundEvents(
  clock: Clock,
  topUp: () => Promise<void>,
): void {
  handleAlertEvents(notifee, clock, { topUp, followLink });
  // After a restart, an update, a change of clock or zone, or a grant of exact alarms.
  AppRegistry.registerHeadlessTask('IbkarRearm', () => topUp);
}
