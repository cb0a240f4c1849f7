import { DAY_MS, MINUTE_MS } from '../../common/constants/durations';
import { PRAYERS, type Prayer } from '../../common/constants/prayers';
import type { FastingOptions, FastsByDate } from '../../common/records/fasts';
import type { AdhanPrefs } from '../../common/records/settings';
import { addDays, datesFrom } from '../../common/time/dates';
import { dateInZone } from '../../common/time/zones';
import type { HijriCalendar } from '../../common/types/hijri';
import type { Voice } from '../../common/types/recordings';
import type { DateKey, Instant } from '../../common/types/time';
import type { Timetable } from '../../common/types/timetable';
import type { AlertSound } from '../ports/NotificationScheduler';
import { soundOf } from './alertSounds';
import { hasSuhoorAndIftar } from './fastDays';

export const SCHEDULED_DAYS = 7;
export const PENDING_LIMITS = { ios: 64, android: 50 } as const;

export interface AlertInputs {
  timetable: Timetable;
  hijri: HijriCalendar;
  adhan: AdhanPrefs;
  voices: Voice[];
  fasting: FastingOptions;
  fasts: FastsByDate;
}

export interface PlannedAlert {
  id: string;
  kind: 'adhan' | 'suhoor' | 'iftar' | 'test';
  date: DateKey;
  prayer: Prayer;
  at: Instant;
  /** The prayer's printed minute, for the text. */
  prayerAt: Instant;
  sound: AlertSound;
}

const SYSTEM_SOUND: AlertSound = { kind: 'system' };

function alertsOn(date: DateKey, inputs: AlertInputs): PlannedAlert[] {
  const { timetable, hijri, adhan, voices, fasting, fasts } = inputs;
  const times = timetable.on(date);
  const isFast = hasSuhoorAndIftar(
    hijri.dateOf(date),
    fasts[date],
    fasting.allowTashriq,
  );
  const alerts: PlannedAlert[] = [];

  if (isFast && fasting.suhoorAlert) {
    alerts.push({
      id: `${date}-suhoor`,
      kind: 'suhoor',
      date,
      prayer: 'fajr',
      at: times.fajr.at - fasting.suhoorMinutes * MINUTE_MS,
      prayerAt: times.fajr.at,
      sound: SYSTEM_SOUND,
    });
  }
  for (const prayer of PRAYERS) {
    const iftar = prayer === 'maghrib' && isFast && fasting.iftarAlert;
    const sound = soundOf(prayer, adhan[prayer], voices);
    if (sound || iftar) {
      alerts.push({
        id: `${date}-${prayer}`,
        kind: iftar ? 'iftar' : 'adhan',
        date,
        prayer,
        at: times[prayer].alertAt,
        prayerAt: times[prayer].at,
        sound: sound ?? SYSTEM_SOUND,
      });
    }
  }
  return alerts;
}

/** Every alert after `now` and within that many days of it, in order. */
export function planAlerts(
  inputs: AlertInputs,
  now: Instant,
  days: number,
): PlannedAlert[] {
  // Yesterday's Isha can fall after midnight, and a suhoor before it.
  const yesterday = addDays(dateInZone(now, inputs.timetable.tz), -1);
  return datesFrom(yesterday, days + 3)
    .flatMap(date => alertsOn(date, inputs))
    .filter(({ at }) => at > now && at <= now + days * DAY_MS)
    .sort((a, b) => a.at - b.at);
}

/** Sounds as the next audible adhan will, or as the next alert if none is audible. */
export function testAlert(plan: PlannedAlert[], at: Instant): PlannedAlert[] {
  const model =
    plan.find(
      ({ kind, sound }) => kind !== 'suhoor' && sound.kind !== 'silent',
    ) ?? plan[0];
  return model ? [{ ...model, id: 'test', kind: 'test', at }] : [];
}
