import { dateOfMoment } from '../../../common/time/wallMoments';
import type { DateKey } from '../../../common/types/time';
import type { ExportRows } from './exportRows';

/** Leaves out the ranges and whatever is excused on their days, by hand too, since that gives them away. */
export function withoutPeriods(rows: ExportRows): ExportRows {
  const tellsNothing = (row: {
    date: DateKey;
    status: string;
    derived?: true;
  }): boolean =>
    !row.derived &&
    !(
      row.status === 'excused' &&
      rows.periods.some(
        ({ start, end }) =>
          dateOfMoment(start) <= row.date && (end === null || row.date <= end),
      )
    );
  return {
    ...rows,
    prayerLogs: rows.prayerLogs.filter(tellsNothing),
    fasts: rows.fasts.filter(tellsNothing),
    periods: [],
  };
}
