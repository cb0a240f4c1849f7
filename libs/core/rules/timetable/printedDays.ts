import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../common/constants/durations';
import type {
  Calculation,
  DayTimes,
  PrayerTime,
  Site,
} from '../../../common/types/timetable';
import { eachTime } from './eachTime';
import { methodDays } from './methodDays';
import type { MethodDay, MethodTime } from './methodDays';
import { profileFor } from './profiles';
import { remembered } from './remembered';
import { noonAltitude, sunAt } from './sunGeometry';

/** Tried in turn. 63° always serves a level horizon; the others are for much lower ones. */
const STAND_IN_LATITUDES = [63, 60, 55];

/** Any lower, and shadows are too long to tell Asr from noon. */
const MIN_NOON_ALTITUDE = 0.75;
const MAX_HALF_DAY_MS = 11.5 * HOUR_MS;
const MAX_FAJR_TO_DHUHR_MS = 12.25 * HOUR_MS;

/** Times this far apart stay apart, whichever way each is rounded. */
const MIN_GAP_MS = 2 * MINUTE_MS;

const ROUND = { up: Math.ceil, down: Math.floor, nearest: Math.round };

function isUsable(
  lat: number,
  { fajr, sunrise, dhuhr, asr, maghrib, isha }: MethodDay,
): boolean {
  const gap = Math.min(
    sunrise.at - fajr.at,
    dhuhr.at - sunrise.at,
    asr.at - dhuhr.at,
    maghrib.at - asr.at,
  );
  return (
    gap >= MIN_GAP_MS &&
    Number.isFinite(isha.at) &&
    Number.isFinite(maghrib.notBefore) &&
    maghrib.at - dhuhr.at <= MAX_HALF_DAY_MS &&
    dhuhr.at - fajr.at <= MAX_FAJR_TO_DHUHR_MS &&
    noonAltitude(lat, sunAt(dhuhr.at).declination) >= MIN_NOON_ALTITUDE
  );
}

/** Adding zero turns −0 into 0. */
const wholeMinutes = (ms: number): number => Math.round(ms / MINUTE_MS) + 0;

function printed(
  time: MethodTime,
  rounding: keyof typeof ROUND,
  standInLatitude: number | undefined,
): PrayerTime {
  const at = ROUND[rounding](time.at / MINUTE_MS) * MINUTE_MS;
  return {
    at,
    alertAt: Math.max(
      at,
      Math.ceil((time.notBefore ?? at) / SECOND_MS) * SECOND_MS,
    ),
    estimated: time.estimated || standInLatitude !== undefined,
    basis: {
      rule: time.rule,
      standInLatitude,
      marginMinutes: wholeMinutes(time.marginMs),
      elevationMinutes: wholeMinutes(time.elevationMs),
      offsetMinutes: 0,
    },
  };
}

/** The minutes that the method prints for a site, before the user's offsets. */
export function printedDays(
  site: Site,
  calculation: Calculation,
): (day: number, inRamadan: boolean) => DayTimes {
  const profile = profileFor(site, calculation);
  const daysAt = remembered(lat =>
    methodDays({ lat, lon: site.lon }, profile, calculation),
  );

  return (day: number, inRamadan: boolean): DayTimes => {
    let { lat } = site;
    let times = daysAt(lat)(day, inRamadan);
    for (const standIn of STAND_IN_LATITUDES) {
      if (standIn < Math.abs(lat) && !isUsable(lat, times)) {
        lat = Math.sign(lat) * standIn;
        times = daysAt(lat)(day, inRamadan);
      }
    }
    const standIn = lat === site.lat ? undefined : lat;
    return eachTime(name =>
      printed(times[name], profile.rounding?.[name] ?? 'nearest', standIn),
    );
  };
}
