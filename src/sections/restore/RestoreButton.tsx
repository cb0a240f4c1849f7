import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BACKUP_MEGABYTES } from '../../../libs/common/constants/limits';
import { Button, Note } from '../../../libs/components';
import { useTask } from '../../../libs/core/hooks/useTask';
import type { Backup } from '../../../libs/core/rules/backup/backupJson';
import {
  applyRestore,
  previewRestore,
} from '../../../libs/redux/backup/restoreData';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { RestoreSheet } from './RestoreSheet';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const restoring = useTask((backup: Backup) => dispatch(applyRestore(backup)));
  const checking = useTask(() => {
    restoring.reset();
    return dispatch(previewRestore());
  });
  const checked = checking.result;

  return (
    <>
      <Button
        kind="tonal"
        icon="backup-restore"
        label={t('restore.pick')}
        busy={checking.running || restoring.running}
        onPress={checking.run}
      />
      {checking.failed && (
        <Note kind="failure" text={t('restore.fault.unreadable')} />
      )}
      {checked && 'fault' in checked && (
        <Note
          kind="failure"
          text={t(`restore.fault.${checked.fault}`, {
            ...checked,
            limit: MAX_BACKUP_MEGABYTES,
          })}
        />
      )}
      {checked && 'backup' in checked && (
        <RestoreSheet
          additions={checked.additions}
          onRestore={() => restoring.run(checked.backup)}
          onClose={checking.reset}
        />
      )}
      {restoring.failed && <Note kind="failure" text={t('restore.failed')} />}
      {restoring.result && (
        <Note kind="done" text={t(`restore.done.${restoring.result}`)} />
      )}
    </>
  );
}
