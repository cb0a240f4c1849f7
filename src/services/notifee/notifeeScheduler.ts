import { SECOND_MS } from '../../../libs/common/constants/durations';
import type { Clock } from '../../../libs/core/ports/Clock';
import type {
  Alert,
  NotificationScheduler,
} from '../../../libs/core/ports/NotificationScheduler';
import { channelsFor } from './channels';
import type { NotifeeLibrary } from './notifeeLibrary';
import { dueAt, notificationOf, staleAt } from './notification';

/** Notifee throws for an instant that has passed by the time it looks. */
const MARGIN_MS = 2 * SECOND_MS;

export function notifeeScheduler(
  library: NotifeeLibrary,
  clock: Clock,
): NotificationScheduler {
  const {
    default: notifee,
    AlarmType,
    AndroidNotificationSetting,
    TriggerType,
  } = library;

  const held = async () =>
    (await notifee.getTriggerNotifications()).map(
      ({ notification }) => notification,
    );

  // By id: Notifee's own cancel-all empties its table later, and can take new alerts with it.
  async function cancel(ids: (string | undefined)[]): Promise<void> {
    if (ids.length > 0) {
      await notifee.cancelTriggerNotifications(
        ids.filter(id => id !== undefined),
      );
    }
  }

  async function arm(alert: Alert, exact: boolean): Promise<void> {
    const exactType =
      alert.sound.kind === 'silent'
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_ALARM_CLOCK;
    if (alert.at > clock.now() + MARGIN_MS) {
      await notifee.createTriggerNotification(
        notificationOf(alert, exact ? 'exact' : 'inexact', library),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: alert.at,
          alarmManager: {
            type: exact ? exactType : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    }
  }

  return {
    async schedule(items) {
      const { android } = await notifee.getNotificationSettings();
      const exact = android.alarm !== AndroidNotificationSetting.DISABLED;
      await notifee.createChannels(channelsFor(items, library));

      const now = clock.now();
      const unwanted = (await held()).filter(notification => {
        const onItsWay =
          dueAt(notification) <= now && now < staleAt(notification);
        return !onItsWay && !items.some(({ id }) => id === notification.id);
      });
      await cancel(unwanted.map(({ id }) => id));

      // Each is armed again even if it is listed: Android drops alarms without telling Notifee.
      const results = await Promise.allSettled(
        items.map(alert => arm(alert, exact)),
      );
      const refusal = results.find(result => result.status === 'rejected');
      if (refusal) {
        throw refusal.reason;
      }
    },
    cancelAll: async () => cancel(await notifee.getTriggerNotificationIds()),
    async pending() {
      return (await held())
        .map(notification => {
          const { id = '', title = '', body = '' } = notification;
          return { id, title, body, at: dueAt(notification) };
        })
        .sort((a, b) => a.at - b.at);
    },
  };
}
