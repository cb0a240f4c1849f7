import type { HighLatRule } from '../../../common/constants/calculation';
import { SECOND_MS } from '../../../common/constants/durations';
import type { Instant } from '../../../common/types/time';
import type { TimeRule } from '../../../common/types/timetable';
import type { SunTimes } from './sun';

export type Twilight = 'fajr' | 'isha';

/** An unrounded time and the rule that gave it. */
export interface Ruling {
  at: Instant;
  rule: TimeRule;
  estimated: boolean;
}

/** The direction in time that leads from daylight into the night. */
export const NIGHTWARD = { fajr: -1, isha: 1 } as const;

export const byRule = (at: Instant, rule: TimeRule): Ruling => ({
  at,
  rule,
  estimated: false,
});

/** Fajr or Isha as a share of the night before or after a day. */
export function byNightShare(
  sunOn: (day: number) => SunTimes,
  name: Twilight,
  day: number,
  share: HighLatRule,
  degrees: number,
): Ruling {
  const evening = name === 'fajr' ? day - 1 : day;
  const sunset = sunOn(evening).maghrib;
  const { sunrise } = sunOn(evening + 1);
  const parts = {
    middleOfNight: 2,
    seventhOfNight: 7,
    twilightAngle: 60 / degrees,
  };
  const length = (sunrise - sunset) / parts[share];
  return {
    at: name === 'fajr' ? sunrise - length : sunset + length,
    rule: { kind: 'nightShare', share },
    estimated: true,
  };
}

/** The limit, if the time is missing or lies deeper in the night by more than `adhan`'s precision. */
export const limited = (name: Twilight, time: Ruling, limit: Ruling): Ruling =>
  NIGHTWARD[name] * (time.at - limit.at) <= SECOND_MS ? time : limit;
