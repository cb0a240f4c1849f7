import * as v from 'valibot';
import {
  CUSTOM_ANGLE_RANGE,
  HIGH_LAT_RULES,
  MADHABS,
  MAX_ELEVATION_M,
  MAX_OFFSET_MINUTES,
  METHODS,
} from '../../libs/common/constants/calculation';
import { isDateKey } from '../../libs/common/time/dates';
import { isKnownZone } from '../../libs/common/time/zones';
import type { Instant } from '../../libs/common/types/time';
import { tahajjudWindow } from '../../libs/core/rules/tahajjud';
import { buildTimetable } from '../../libs/core/rules/timetable/buildTimetable';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { eachTime } from '../../libs/core/rules/timetable/eachTime';
import { countryCode, oneOf, readQuestion } from './question';

const between = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const Angle = between(CUSTOM_ANGLE_RANGE.min, CUSTOM_ANGLE_RANGE.max);
const Offset = v.optional(
  v.pipe(between(-MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES), v.integer()),
  0,
);

const Question = v.object({
  date: v.pipe(
    v.string(),
    v.check(isDateKey, 'Expected a day from 1900 to 2150, as YYYY-MM-DD'),
  ),
  lat: between(-90, 90),
  lon: between(-180, 180),
  tz: v.pipe(
    v.string(),
    v.check(isKnownZone, 'Expected a time zone such as Europe/London'),
  ),
  method: oneOf(METHODS),
  country: countryCode,
  groundM: v.optional(between(-500, 9000)),
  madhab: v.optional(oneOf(MADHABS)),
  highLatRule: v.optional(oneOf(HIGH_LAT_RULES)),
  elevationM: v.optional(between(0, MAX_ELEVATION_M)),
  offsets: v.optional(v.strictObject(eachTime(() => Offset))),
  customAngles: v.optional(v.object({ fajr: Angle, isha: Angle })),
});

const iso = (instant: Instant): string => new Date(instant).toISOString();

export function inspectTimes(input: unknown): unknown {
  const { date, lat, lon, tz, country, groundM, ...chosen } = readQuestion(
    Question,
    input,
  );
  const timetable = buildTimetable(
    { lat, lon, tz, country, groundM },
    { ...defaultCalculation(country), ...chosen },
  );
  return {
    ...eachTime(name => iso(timetable.on(date)[name].at)),
    tahajjud: iso(tahajjudWindow(timetable, date).start),
  };
}
