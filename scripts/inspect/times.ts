import * as v from 'valibot';
import {
  HIGH_LAT_RULES,
  MADHABS,
  METHODS,
} from '../../libs/common/constants/calculation';
import {
  calculationSchema,
  placeSchema,
} from '../../libs/common/records/settings';
import { isDateKey } from '../../libs/common/time/dates';
import { isKnownZone } from '../../libs/common/time/zones';
import type { Instant } from '../../libs/common/types/time';
import { tahajjudWindow } from '../../libs/core/rules/tahajjud';
import { buildTimetable } from '../../libs/core/rules/timetable/buildTimetable';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { eachTime } from '../../libs/core/rules/timetable/eachTime';
import { countryCode, oneOf, readQuestion } from './question';

const place = placeSchema.entries;
const stored = calculationSchema.entries;

const Question = v.object({
  date: v.pipe(
    v.string(),
    v.check(isDateKey, 'Expected a day from 1900 to 2150, as YYYY-MM-DD'),
  ),
  lat: place.lat,
  lon: place.lon,
  tz: v.pipe(
    v.string(),
    v.check(isKnownZone, 'Expected a time zone such as Europe/London'),
  ),
  method: oneOf(METHODS),
  country: countryCode,
  groundM: place.groundM,
  madhab: v.optional(oneOf(MADHABS)),
  highLatRule: v.optional(oneOf(HIGH_LAT_RULES)),
  elevationM: v.optional(stored.elevationM),
  offsets: v.optional(
    v.strictObject(
      eachTime(name => v.optional(stored.offsets.entries[name], 0)),
    ),
  ),
  customAngles: v.optional(stored.customAngles),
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
