import { MINUTE_MS } from '../../libs/common/constants/durations';
import type { Calculation, Site } from '../../libs/common/types/timetable';
import { twoDigits } from '../../libs/common/time/dates';
import { buildTimetable } from '../../libs/core/rules/timetable/buildTimetable';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { instantInZone, minuteOfDay } from '../../libs/common/time/zones';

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
