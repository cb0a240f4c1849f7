import { dateInZone } from '../../common/time/zones';
import { writeCsv } from '../../core/rules/backup/backupCsv';
import { writeBackup } from '../../core/rules/backup/backupJson';
import { exportRows } from '../../core/rules/backup/exportRows';
import { withoutPeriods } from '../../core/rules/backup/withoutPeriods';
import { typedByCalendar } from '../../core/rules/makeUpBalance';
import { selectLoadFault } from '../selectors/records';
import { selectHijri, selectTimetable } from '../selectors/times';
import type { Thunk } from '../types';
import { readEverything, userDataOf } from './gather';

const WRITERS = {
  json: { mimeType: 'application/json', write: writeBackup },
  csv: { mimeType: 'text/csv', write: writeCsv },
};

export type ExportKind = keyof typeof WRITERS;

/** `partial` when a damaged record had to be left out. */
export function exportData(
  kind: ExportKind,
  withPeriods: boolean,
): Thunk<'whole' | 'partial'> {
  return async (dispatch, getState, { clock, sharing }) => {
    const stored = userDataOf(await dispatch(readEverything()));
    const state = getState();
    const hijri = selectHijri(state);
    // A spreadsheet is for reading, and shows what the app does. JSON keeps what was logged.
    const data =
      kind === 'csv'
        ? { ...stored, fasts: typedByCalendar(stored.fasts, hijri) }
        : stored;
    const timetable = selectTimetable(state);
    const now = clock.now();
    const rows = exportRows(
      withPeriods ? data : withoutPeriods(data),
      timetable,
      hijri,
      now,
    );
    const { mimeType, write } = WRITERS[kind];
    await sharing.shareFile({
      name: `ibkar-${dateInZone(now, timetable.tz)}.${kind}`,
      mimeType,
      text: write(rows, now),
    });
    return selectLoadFault(state) ? 'partial' : 'whole';
  };
}
