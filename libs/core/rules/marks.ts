import type { TrackedPrayer } from '../../common/constants/prayers';
import type { Mark, MonthMarks } from '../../common/records/journal';
import type { DateKey } from '../../common/types/time';
import { withKey } from './withKey';

/** A day whose last mark is cleared leaves no trace. */
export function withMark(
  month: MonthMarks,
  date: DateKey,
  prayer: TrackedPrayer,
  mark: Mark | null,
): MonthMarks {
  const day = withKey(month[date] ?? {}, prayer, mark);
  return withKey(month, date, Object.keys(day).length > 0 ? day : null);
}
