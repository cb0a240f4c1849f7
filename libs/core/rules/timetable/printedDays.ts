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
import { SUNSET_ALTITUDE, meanNoon, noonAltitude, sunAt } from './sunGeometry';

/** Tried in turn. 63° always serves a level horizon, and the last any horizon. */
const STAND_IN_LATITUDES = [63, 60];
const LAST_STAND_IN_LATITUDE = 55;

/** Any lower, and shadows are too long to tell Asr from noon. */
const MIN_NOON_ALTITUDE = 0.75;
const MAX_HALF_DAY_MS = 11.5 * HOUR_MS;
const MAX_FAJR_TO_DHUHR_MS = 12.25 * HOUR_MS;

/** Times this far apart stay apart, whichever way each is rounded. */
const MIN_GAP_MS = 2 * MINUTE_MS;

const ROUND = { up: Math.ceil, down: Math.floor, nearest: Math.round };

function risesAndSets(lat: number, declination: number): boolean {
  const midnightAltitude = -noonAltitude(-lat, declination);
  return (
    noonAltitude(lat, declination) >= MIN_NOON_ALTITUDE &&
    midnightAltitude < SUNSET_ALTITUDE
  );
}

function isUsable({
  fajr,
  sunrise,
  dhuhr,
  asr,
  maghrib,
  isha,
}: MethodDay): boolean {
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
    dhuhr.at - fajr.at <= MAX_FAJR_TO_DHUHR_MS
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

  const upTo = (limit: number): number =>
    Math.sign(site.lat) * Math.min(Math.abs(site.lat), limit);
  const latitudes = [site.lat, ...STAND_IN_LATITUDES.map(upTo)];

  function usableDay(
    day: number,
    inRamadan: boolean,
  ): { lat: number; times: MethodDay } {
    const { declination } = sunAt(meanNoon(site.lon, day));
    for (const lat of latitudes) {
      const times =
        risesAndSets(lat, declination) && daysAt(lat)(day, inRamadan);
      if (times && isUsable(times)) {
        return { lat, times };
      }
    }
    const lat = upTo(LAST_STAND_IN_LATITUDE);
    return { lat, times: daysAt(lat)(day, inRamadan) };
  }

  return (day: number, inRamadan: boolean): DayTimes => {
    const { lat, times } = usableDay(day, inRamadan);
    const standIn = lat === site.lat ? undefined : lat;
    return eachTime(name =>
      printed(times[name], profile.rounding?.[name] ?? 'nearest', standIn),
    );
  };
}
