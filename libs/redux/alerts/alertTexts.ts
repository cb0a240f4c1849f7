import { LINK_PREFIX } from '../../common/constants/app';
import { MINUTE_MS } from '../../common/constants/durations';
import type { Place } from '../../common/records/settings';
import type { Voice } from '../../common/types/recordings';
import type { Alert, AlertSound } from '../../core/ports/NotificationScheduler';
import type { PlannedAlert } from '../../core/rules/alertPlan';
import type { Wording } from '../../localization/wording';

export const TODAY_LINK = `${LINK_PREFIX}today`;

export interface WordedAlert extends Alert {
  date: PlannedAlert['date'];
  /** The body with a line asking to open the app, for the last day that iOS holds. */
  closingBody: string;
}

export function soundName(
  sound: AlertSound | null,
  voices: Voice[],
  { t }: Wording,
): string {
  if (sound?.kind !== 'voice') {
    return t(`adhan.sounds.${sound?.kind ?? 'off'}`);
  }
  const [{ credit, fajr }] = voices.filter(({ id }) => id === sound.voiceId);
  return fajr ? t('adhan.sounds.fajrVoice', { name: credit }) : credit;
}

export function wordAlert(
  { id, kind, date, prayer, at, prayerAt, sound }: PlannedAlert,
  place: Place,
  voices: Voice[],
  wording: Wording,
): WordedAlert {
  const { t, format } = wording;
  const values = {
    prayer: t(`prayers.${prayer}`),
    time: format.clock(prayerAt, place.tz),
    place: format.placeName(place),
    duration:
      kind === 'suhoor' ? format.duration((prayerAt - at) / MINUTE_MS) : '',
  };
  const body = t(`alerts.${kind}.body`, values);
  return {
    id,
    date,
    at,
    title: t(`alerts.${kind}.title`, values),
    body,
    closingBody: `${body}\n${t('alerts.openToContinue')}`,
    sound,
    soundName: soundName(sound, voices, wording),
    link: TODAY_LINK,
  };
}
