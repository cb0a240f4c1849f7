import type { Theme } from '../../common/constants/appearance';
import { SECOND_MS } from '../../common/constants/durations';
import { DAY_TIMES, PRAYERS } from '../../common/constants/prayers';
import type { Place } from '../../common/records/settings';
import type { HijriCalendar } from '../../common/types/hijri';
import type {
  PrayerDay,
  PrayersSnapshot,
} from '../../common/types/sharedStore';
import type { DateKey } from '../../common/types/time';
import type { Timetable } from '../../common/types/timetable';
import { pointText } from '../../core/rules/savedPlace';
import type { Wording } from '../../localization/wording';
import { TODAY_LINK } from '../alerts/alertTexts';
import { snapshotHead } from './widget';

export function prayerDay(
  date: DateKey,
  timetable: Timetable,
  hijri: HijriCalendar,
  { format }: Wording,
): PrayerDay {
  const times = timetable.on(date);
  return {
    hijri: format.hijriDate(hijri.dateOf(date)),
    instants: DAY_TIMES.map(name => times[name].at / SECOND_MS),
    clocks: DAY_TIMES.map(name => format.clock(times[name].at, timetable.tz)),
  };
}

export function prayersSnapshot(
  days: PrayerDay[],
  place: Place,
  wording: Wording,
  theme: Theme,
): PrayersSnapshot {
  const { t, format } = wording;
  // A place far from any town is named by its coordinates, which are private.
  const unnamed = place.name === pointText(place);
  return {
    ...snapshotHead(wording, theme),
    place: unnamed ? t('place.saved') : format.placeName(place),
    link: TODAY_LINK,
    labels: DAY_TIMES.map(name => t(`prayers.${name}`)),
    prayerSlots: PRAYERS.map(prayer => DAY_TIMES.indexOf(prayer)),
    validFrom: days[0].instants[0],
    days,
  };
}
