import type { Event, Notification } from '@notifee/react-native';
import type { Clock } from '../../../libs/core/ports/Clock';
import type { NotifeeLibrary } from './notifeeLibrary';
import { dueAt, staleAt } from './notification';

interface Handlers {
  topUp(): Promise<void>;
  followLink(url: string): void;
}

/** With the app open or closed. */
export function handleAlertEvents(
  { default: notifee, EventType }: NotifeeLibrary,
  clock: Clock,
  { topUp, followLink }: Handlers,
): void {
  /** A replayed alert is silenced, and a timely one replaces those before it. */
  async function tidyAfter(delivered: Notification): Promise<void> {
    const outdated =
      clock.now() > staleAt(delivered)
        ? [delivered]
        : (await notifee.getDisplayedNotifications())
            .map(({ notification }) => notification)
            .filter(shown => dueAt(shown) < dueAt(delivered));
    await Promise.all(
      outdated.map(({ id = '' }) => notifee.cancelDisplayedNotification(id)),
    );
  }

  async function handle({
    type,
    detail: { notification },
  }: Event): Promise<void> {
    if (type === EventType.DELIVERED && notification) {
      await tidyAfter(notification).finally(topUp);
    } else if (type === EventType.PRESS) {
      followLink(String(notification?.data?.link));
    }
  }

  notifee.onBackgroundEvent(handle);
  notifee.onForegroundEvent(handle);
}
