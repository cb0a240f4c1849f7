import * as v from 'valibot';
import { FAST_STATUSES, FAST_TYPES } from '../constants/fasting';
import {
  FAST_GOAL_RANGE,
  OWED_FASTS_RANGE,
  SUHOOR_LEAD_RANGE,
} from '../constants/limits';
import { dateField, integerIn, timestampField } from './fields';

export const fastSchema = v.object({
  type: v.picklist(FAST_TYPES),
  status: v.picklist(FAST_STATUSES),
  note: v.string(),
  updatedAt: timestampField,
});
export type Fast = v.InferOutput<typeof fastSchema>;

export const fastsSchema = v.record(dateField, fastSchema);
export type FastsByDate = v.InferOutput<typeof fastsSchema>;

export const fastingOptionsSchema = v.object({
  /** The target of each Gregorian year that has one. */
  goals: v.record(
    v.pipe(v.string(), v.regex(/^\d{4}$/)),
    integerIn(FAST_GOAL_RANGE),
  ),
  owedBefore: integerIn(OWED_FASTS_RANGE),
  suhoorAlert: v.boolean(),
  suhoorMinutes: integerIn(SUHOOR_LEAD_RANGE),
  iftarAlert: v.boolean(),
  /** Whether 11–13 Dhu al-Hijjah can be fasted, as some pilgrims must. */
  allowTashriq: v.boolean(),
});
export type FastingOptions = v.InferOutput<typeof fastingOptionsSchema>;
