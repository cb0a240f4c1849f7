import type { PeriodRange } from '../../../common/records/journal';
import type { WallMoment } from '../../../common/types/time';
import { inStartOrder, periodsTouch } from '../periods';
import { changedAt } from './newer';

/**
 * Two ranges that share an id or overlap are one period, and the later edit
 * stands. A range still open in the file ends with the export if the phone has
 * a later one: it must not swallow the months between.
 */
export function mergePeriods(
  mine: PeriodRange[],
  theirs: PeriodRange[],
  exportedAt: WallMoment,
): PeriodRange[] {
  const superseded = mine.some(({ start }) => start > exportedAt);
  const incoming = theirs.map(range =>
    range.end === null && superseded && range.start <= exportedAt
      ? { ...range, end: exportedAt }
      : range,
  );
  const kept: PeriodRange[] = [];
  const newestFirst = [...mine, ...incoming].sort(
    (a, b) => changedAt(b) - changedAt(a),
  );
  for (const range of newestFirst) {
    if (
      !kept.some(other => other.id === range.id || periodsTouch(other, range))
    ) {
      kept.push(range);
    }
  }
  return inStartOrder(kept);
}
