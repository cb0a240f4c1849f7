import type { Notification } from '@notifee/react-native';
import { MINUTE_MS } from '../../../libs/common/constants/durations';
import type { Instant } from '../../../libs/common/types/time';
import type { Alert } from '../../../libs/core/ports/NotificationScheduler';
import { iosSound } from '../../../libs/core/rules/alertSounds';
import { androidSound, channelId } from './channels';
import type { NotifeeLibrary } from './notifeeLibrary';

/** Android may hold an inexact alarm back for an hour, and longer in Doze. */
const WORTH_HEARING_MS = { exact: 5 * MINUTE_MS, inexact: 90 * MINUTE_MS };

export const dueAt = ({ data }: Notification): Instant => Number(data?.at);

/** After this an alert is a replay, such as follows a restart, and not a late arrival. */
export const staleAt = (notification: Notification): Instant =>
  dueAt(notification) +
  WORTH_HEARING_MS[
    notification.data?.timing === 'inexact' ? 'inexact' : 'exact'
  ];

/** Notifee reads Android's texts as HTML, and a restored place can have any name. */
const plain = (text: string): string =>
  text.replace(/</g, '‹').replace(/>/g, '›');

export function notificationOf(
  { id, at, title, body, sound, link }: Alert,
  timing: keyof typeof WORTH_HEARING_MS,
  { AndroidImportance }: NotifeeLibrary,
): Notification {
  return {
    id,
    title: plain(title),
    body: plain(body),
    data: { link, at: String(at), timing },
    android: {
      channelId: channelId(sound),
      smallIcon: 'ic_stat_ibkar',
      pressAction: { id: 'default' },
      timestamp: at,
      showTimestamp: true,
      // Android 7 has no channels, and reads these two here.
      importance: AndroidImportance.HIGH,
      ...androidSound(sound),
    },
    ios: {
      threadId: 'adhan',
      interruptionLevel: 'timeSensitive',
      ...(sound.kind !== 'silent' && { sound: iosSound(sound) }),
    },
  };
}
