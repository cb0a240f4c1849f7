import { MINUTE_MS } from '../../libs/common/constants/durations';
import type { Calculation, Site } from '../../libs/common/types/timetable';
import { twoDigits } from '../../libs/common/time/dates';
import { buildTimetable } from '../../libs/core/rules/timetable/buildTimetable';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { instantInZone, minuteOfDay } from '../../libs/common/time/zones';

const site = (lat: number, lon: number, tz: string, country: string): Site => ({
  lat,
  lon,
  tz,
  country,
});

export const BERLIN = site(52.52, 13.405, 'Europe/Berlin', 'DE');
export const CAIRO = site(30.0444, 31.2357, 'Africa/Cairo', 'EG');
export const DOHA = site(25.2854, 51.531, 'Asia/Qatar', 'QA');
export const ISTANBUL = site(41.0082, 28.9784, 'Europe/Istanbul', 'TR');
export const JAKARTA = site(-6.1751, 106.8272, 'Asia/Jakarta', 'ID');
export const LONDON = site(51.5074, -0.1278, 'Europe/London', 'GB');
export const LOS_ANGELES = site(
  34.0522,
  -118.2437,
  'America/Los_Angeles',
  'US',
);
export const MAKKAH = site(21.4225, 39.8262, 'Asia/Riyadh', 'SA');
export const REYKJAVIK = site(64.1466, -21.9426, 'Atlantic/Reykjavik', 'IS');
export const TEHRAN = site(35.6892, 51.389, 'Asia/Tehran', 'IR');
export const TROMSO = site(69.6492, 18.9553, 'Europe/Oslo', 'NO');

type Choices = Partial<Omit<Calculation, 'offsets'>> & {
  offsets?: Partial<Calculation['offsets']>;
};

export function timetableAt(place: Site, choices: Choices = {}) {
  const defaults = defaultCalculation(place.country);
  const offsets = { ...defaults.offsets, ...choices.offsets };
  return buildTimetable(place, { ...defaults, ...choices, offsets });
}

export function clock(instant: number, { tz }: Site) {
  const minute = minuteOfDay(instant, tz);
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

export function instantAt(date: string, time: string, { tz }: Site) {
  const [hour, minute] = time.split(':').map(Number);
  return instantInZone(date, hour * 60 + minute, tz);
}

export const minutesBetween = (from: number, to: number) =>
  (to - from) / MINUTE_MS;
