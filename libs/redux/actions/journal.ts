import type { TrackedPrayer } from '../../common/constants/prayers';
import { ENTRIES, FASTS, MARKS, PERIODS } from '../../common/records/catalogue';
import type { Fast } from '../../common/records/fasts';
import type { EntryTexts, MarkStatus } from '../../common/records/journal';
import { monthOf, yearOf } from '../../common/time/dates';
import { timestamp } from '../../common/time/timestamps';
import type { DateKey } from '../../common/types/time';
import { editedEntry } from '../../core/rules/entries';
import { newId } from '../../core/rules/ids';
import { withMark } from '../../core/rules/marks';
import { withPeriod, type PeriodDraft } from '../../core/rules/periods';
import { withKey } from '../../core/rules/withKey';
import type { Thunk } from '../types';
import { changeRecord } from './records';

/** A null status clears the mark. */
export const markPrayer = (
  date: DateKey,
  prayer: TrackedPrayer,
  status: MarkStatus | null,
): Thunk =>
  changeRecord(MARKS.of(monthOf(date)), (month, now) =>
    withMark(
      month,
      date,
      prayer,
      status && { status, loggedAt: timestamp(now) },
    ),
  );

export const writeEntry = (date: DateKey, texts: EntryTexts): Thunk =>
  changeRecord(ENTRIES.of(date), (entry, now) =>
    editedEntry(entry, texts, now),
  );

export const deleteEntry = (date: DateKey): Thunk =>
  changeRecord(ENTRIES.of(date), () => null);

/** A null fast deletes the day's. */
export const logFast = (
  date: DateKey,
  fast: Omit<Fast, 'updatedAt'> | null,
): Thunk =>
  changeRecord(FASTS.of(yearOf(date)), (fasts, now) =>
    withKey(fasts, date, fast && { ...fast, updatedAt: timestamp(now) }),
  );

export const savePeriod = ({ id, start, end }: PeriodDraft): Thunk =>
  changeRecord(PERIODS, (ranges, now) =>
    withPeriod(ranges, {
      id: id ?? newId(now),
      start,
      end,
      updatedAt: timestamp(now),
    }),
  );

export const deletePeriod = (id: string): Thunk =>
  changeRecord(PERIODS, ranges => ranges.filter(range => range.id !== id));
