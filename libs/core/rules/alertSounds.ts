import type { Prayer } from '../../common/constants/prayers';
import type { AdhanPref } from '../../common/records/settings';
import type { Voice } from '../../common/types/recordings';
import type { AlertSound } from '../ports/NotificationScheduler';

/** A Fajr recording suits no other prayer, and comes first at its own. */
export function voicesFor(prayer: Prayer, voices: Voice[]): Voice[] {
  const general = voices.filter(({ fajr }) => !fajr);
  return prayer === 'fajr'
    ? [...voices.filter(({ fajr }) => fajr), ...general]
    : general;
}

/** Null when the alert is off. A build without voices uses the phone's own sound. */
export function soundOf(
  prayer: Prayer,
  { mode, voiceId }: AdhanPref,
  voices: Voice[],
): AlertSound | null {
  if (mode !== 'voice') {
    return mode === 'silent' ? { kind: 'silent' } : null;
  }
  const suited = voicesFor(prayer, voices);
  const voice = suited.find(({ id }) => id === voiceId) ?? suited[0];
  return voice ? { kind: 'voice', voiceId: voice.id } : { kind: 'system' };
}

/** A voice's resource name on Android. */
export const voiceResource = (voiceId: string): string => `adhan_${voiceId}`;

/** A sound as iOS names it. Empty is silence. */
export function iosSound(sound: AlertSound): string {
  if (sound.kind === 'voice') {
    return `${voiceResource(sound.voiceId)}.caf`;
  }
  return sound.kind === 'system' ? 'default' : '';
}
