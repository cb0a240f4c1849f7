import * as v from 'valibot';
import { COUNTER_TARGET_RANGE } from '../constants/limits';
import { countField, dateField, integerIn, timestampField } from './fields';

export const NAME_COUNT = 99;

const studySchema = v.object({
  cover: v.picklist(['meaning', 'name']),
  /** Null studies the Names in order. */
  shuffleSeed: v.nullable(countField),
  position: integerIn({ min: 0, max: NAME_COUNT - 1 }),
});
export type Study = v.InferOutput<typeof studySchema>;

export const namesSchema = v.object({
  favourites: v.array(integerIn({ min: 1, max: NAME_COUNT })),
  study: studySchema,
});
export type NamesProgress = v.InferOutput<typeof namesSchema>;

export const AZKAR_SESSIONS = ['morning', 'evening'] as const;
export type AzkarSession = (typeof AZKAR_SESSIONS)[number];

export const azkarSchema = v.record(
  v.picklist(AZKAR_SESSIONS),
  v.object({ date: dateField, counts: v.record(v.string(), countField) }),
);
export type AzkarProgress = v.InferOutput<typeof azkarSchema>;

const counterSchema = v.object({
  id: v.string(),
  /** Empty shows the app's own word for a counter. */
  label: v.string(),
  count: countField,
  target: v.nullable(integerIn(COUNTER_TARGET_RANGE)),
  updatedAt: timestampField,
});
export type TasbihCounter = v.InferOutput<typeof counterSchema>;

export const tallySchema = v.object({
  tallyId: v.string(),
  taps: v.record(v.string(), countField),
});
export type Tally = v.InferOutput<typeof tallySchema>;

export const tasbihSchema = v.object({
  counters: v.pipe(v.array(counterSchema), v.nonEmpty()),
  activeId: v.string(),
  /** The widget's taps that the counts include. Saved with them, so none counts twice. */
  collected: tallySchema,
});
export type Tasbih = v.InferOutput<typeof tasbihSchema>;
