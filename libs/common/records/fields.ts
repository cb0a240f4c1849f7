import * as v from 'valibot';
import type { NumberRange } from '../constants/limits';
import { isDateKey, startsWithDate } from '../time/dates';
import type { WallMoment } from '../types/time';

export const dateField = v.pipe(v.string(), v.check(isDateKey));

export const timestampField = v.pipe(v.string(), v.isoTimestamp());

const WALL_MOMENT = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d$/;

export const momentField = v.custom<WallMoment>(
  text =>
    typeof text === 'string' && WALL_MOMENT.test(text) && startsWithDate(text),
);

export const countField = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const numberIn = ({ min, max }: NumberRange): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const integerIn = (range: NumberRange): v.GenericSchema<number> =>
  v.pipe(numberIn(range), v.integer());
