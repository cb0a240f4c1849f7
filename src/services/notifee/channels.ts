import type { AndroidChannel } from '@notifee/react-native';
import type {
  Alert,
  AlertSound,
} from '../../../libs/core/ports/NotificationScheduler';
import { voiceResource } from '../../../libs/core/rules/alertSounds';
import type { NotifeeLibrary } from './notifeeLibrary';

/** Android never lets a channel's sound change, so a changed channel needs a new version. */
const CHANNEL_VERSION = 1;

export const channelId = (sound: AlertSound): string =>
  `${
    sound.kind === 'voice' ? voiceResource(sound.voiceId) : sound.kind
  }.v${CHANNEL_VERSION}`;

/** Notifee takes an absent `sound` as silence, and refuses one that is present but undefined. */
export function androidSound(sound: AlertSound): { sound?: string } {
  if (sound.kind === 'silent') {
    return {};
  }
  return {
    sound: sound.kind === 'voice' ? voiceResource(sound.voiceId) : 'default',
  };
}

/** One channel for each sound in use. */
export function channelsFor(
  alerts: Alert[],
  { AndroidImportance }: NotifeeLibrary,
): AndroidChannel[] {
  const byChannel = new Map(
    alerts.map(alert => [channelId(alert.sound), alert]),
  );
  return [...byChannel].map(([id, { sound, soundName }]) => ({
    id,
    name: soundName,
    importance: AndroidImportance.HIGH,
    vibration: sound.kind !== 'silent',
    badge: false,
    ...androidSound(sound),
  }));
}
