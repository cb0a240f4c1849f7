import { MAX_BACKUP_MEGABYTES } from '../../common/constants/limits';
import { TASBIH } from '../../common/records/catalogue';
import {
  readBackup,
  type Backup,
  type BackupFault,
} from '../../core/rules/backup/backupJson';
import {
  mergeBackup,
  type Additions,
} from '../../core/rules/backup/mergeBackup';
import { sameJson } from '../../core/rules/sameJson';
import { saveRecords } from '../actions/saving';
import { recordsChanged } from '../reducers/records';
import type { Thunk } from '../types';
import { readEverything, userDataOf, valueIn } from './gather';
import { recordValuesOf } from './scatter';

export interface RestorePreview {
  backup: Backup;
  additions: Additions;
}

/** Picks and checks a file, and changes nothing. Null if the user picks none. */
export function previewRestore(): Thunk<RestorePreview | BackupFault | null> {
  return async (dispatch, _getState, { sharing }) => {
    const file = await sharing.pickFile(MAX_BACKUP_MEGABYTES * 1e6);
    if (typeof file === 'string') {
      return file === 'tooLarge' ? { fault: file } : null;
    }
    const backup = readBackup(file.text);
    if ('fault' in backup) {
      return backup;
    }
    const mine = userDataOf(await dispatch(readEverything()));
    return { backup, additions: mergeBackup(mine, backup).additions };
  };
}

/** `partial` when some of the file belongs in a damaged record, which is left as it is. */
export function applyRestore(backup: Backup): Thunk<'whole' | 'partial'> {
  return async dispatch => {
    const records = await dispatch(readEverything());
    const mine = userDataOf(records);
    const tasbih = valueIn(records, TASBIH);
    const before = recordValuesOf(mine, tasbih);
    const changes = Object.entries(
      recordValuesOf(mergeBackup(mine, backup).merged, tasbih),
    ).filter(
      ([key, value]) => !(key in before && sameJson(value, before[key])),
    );
    const writable = changes.filter(([key]) => !records[key]?.fault);

    dispatch(recordsChanged(Object.fromEntries(writable)));
    if (!(await dispatch(saveRecords()))) {
      throw new Error('The restored records could not be saved');
    }
    return writable.length === changes.length ? 'whole' : 'partial';
  };
}
