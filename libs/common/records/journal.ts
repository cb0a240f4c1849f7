import * as v from 'valibot';
import { MAX_GRATITUDE_LINES } from '../constants/limits';
import { TRACKED_PRAYERS } from '../constants/prayers';
import { dateField, momentField, timestampField } from './fields';

export const markSchema = v.object({
  status: v.picklist(['prayed', 'excused']),
  loggedAt: timestampField,
});
export type Mark = v.InferOutput<typeof markSchema>;
export type MarkStatus = Mark['status'];

const dayMarksSchema = v.record(v.picklist(TRACKED_PRAYERS), markSchema);
export type DayMarks = v.InferOutput<typeof dayMarksSchema>;

export const monthMarksSchema = v.record(dateField, dayMarksSchema);
export type MonthMarks = v.InferOutput<typeof monthMarksSchema>;

/** Lengths are the editor's concern: a stored text always opens whole. */
export const entrySchema = v.object({
  intention: v.string(),
  reflection: v.string(),
  gratitude: v.pipe(v.array(v.string()), v.maxLength(MAX_GRATITUDE_LINES)),
  createdAt: timestampField,
  updatedAt: timestampField,
});
export type DayEntry = v.InferOutput<typeof entrySchema>;
export type EntryTexts = Omit<DayEntry, 'createdAt' | 'updatedAt'>;

/** Its ends are clock readings, so that a move abroad does not shift past days. */
const periodSchema = v.object({
  id: v.string(),
  start: momentField,
  end: v.nullable(momentField),
  updatedAt: timestampField,
});
export type PeriodRange = v.InferOutput<typeof periodSchema>;

export const periodsSchema = v.pipe(
  v.array(periodSchema),
  v.everyItem(({ start, end }) => end === null || start <= end),
);
