import * as general from '@notifee/react-native/dist/types/Notification';
import * as android from '@notifee/react-native/dist/types/NotificationAndroid';
import * as ios from '@notifee/react-native/dist/types/NotificationIOS';
import * as triggers from '@notifee/react-native/dist/types/Trigger';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { MINUTE_MS } from '../../libs/common/constants/durations';

const { AlarmType } = triggers;
const EXACT_IN_DOZE = [
  AlarmType.SET_ALARM_CLOCK,
  AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
];
const CAPS = { android: 50, ios: 64 };
const INEXACT_DELAY_MS = 40 * MINUTE_MS;

/**
 * Notifee on an idle phone, as its source and documentation describe it.
 * Notifications and channels pass through Notifee's own validators.
 */
export function fakeNotifee(platform, clock) {
  const stored = new Map();
  const armed = new Set();
  const channels = new Map();
  const shown = new Map();
  let onEvent;

  const isExact = id =>
    EXACT_IN_DOZE.includes(stored.get(id).trigger.alarmManager?.type);
  const firesAt = id =>
    stored.get(id).trigger.timestamp +
    (platform === 'ios' || isExact(id) ? 0 : INEXACT_DELAY_MS);

  function arm(id) {
    // Without the permission, Notifee stores an exact trigger and arms nothing.
    if (phone.exactAlarms || !isExact(id)) {
      armed.add(id);
    }
  }

  function forget(id) {
    stored.delete(id);
    armed.delete(id);
  }

  async function deliver(id) {
    const { notification } = stored.get(id);
    forget(id);
    shown.set(id, notification);
    if (platform === 'android') {
      phone.startJavaScript();
      await onEvent({
        type: general.EventType.DELIVERED,
        detail: { notification },
      });
    }
    if (shown.has(id)) {
      const { sound } =
        platform === 'ios'
          ? notification.ios
          : channels.get(notification.android.channelId);
      phone.heard.push({ ...notification, at: clock.now(), sound });
    }
  }

  const api = {
    getNotificationSettings: async () => ({
      authorizationStatus: Number(phone.permitted),
      android: { alarm: Number(phone.exactAlarms) },
      ios: { sound: ios.IOSNotificationSetting.ENABLED },
    }),
    isBatteryOptimizationEnabled: async () => false,
    getChannels: async () => [...channels.values()],
    async createChannels(wanted) {
      for (const channel of wanted.map(validateChannel)) {
        channels.set(channel.id, {
          ...channel,
          soundURI: channel.sound,
          ...channels.get(channel.id),
        });
      }
    },
    async createTriggerNotification(notification, trigger) {
      const { id } = validateNotification(notification);
      if (trigger.timestamp <= clock.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      phone.mostAsked = Math.max(
        phone.mostAsked,
        new Set([...stored.keys(), id]).size,
      );
      if (stored.has(id) || stored.size < CAPS[platform]) {
        stored.set(id, { notification, trigger });
        arm(id);
      }
    },
    getTriggerNotifications: async () => [...stored.values()],
    getTriggerNotificationIds: async () => [...stored.keys()],
    cancelTriggerNotifications: async ids => ids.forEach(forget),
    getDisplayedNotifications: async () =>
      [...shown.values()].map(notification => ({ notification })),
    cancelDisplayedNotification: async id => shown.delete(id),
    onBackgroundEvent: handler => (onEvent = handler),
    onForegroundEvent: () => undefined,
  };

  const phone = {
    library: { ...general, ...android, ...ios, ...triggers, default: api },
    permitted: true,
    exactAlarms: true,
    /** Alerts that were shown and left to sound. */
    heard: [],
    mostAsked: 0,
    armed,
    channels,
    shown,
    startJavaScript: () => undefined,

    async runUntil(end) {
      const until = new Date(end).getTime();
      for (;;) {
        const [next] = [...armed].sort((a, b) => firesAt(a) - firesAt(b));
        if (!next || firesAt(next) > until) {
          return clock.set(until);
        }
        clock.set(Math.max(clock.now(), firesAt(next)));
        await deliver(next);
      }
    },

    /** Notifee's boot receiver arms every stored trigger again, past ones too. */
    restartAt(instant) {
      shown.clear();
      clock.set(instant);
      [...stored.keys()].forEach(arm);
    },

    withdrawExactAlarms() {
      phone.exactAlarms = false;
      [...armed].filter(isExact).forEach(id => armed.delete(id));
    },
  };
  return phone;
}
