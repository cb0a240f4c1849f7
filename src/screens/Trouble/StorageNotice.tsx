import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Note } from '../../../libs/components';
import {
  retryStorage,
  setDamagedAside,
} from '../../../libs/redux/actions/repair';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import type { LoadFault } from '../../../libs/redux/storage/recordFormat';

export function StorageNotice({
  trouble,
}: {
  trouble: LoadFault | 'unsaved';
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const retry = {
    label: t('actions.retry'),
    onPress: () => dispatch(retryStorage()),
  };
  const setAside = {
    label: t('storage.setAside'),
    onPress: () => setAsking(true),
  };
  const actions = {
    unsaved: [retry],
    unreadable: [retry],
    damaged: [setAside],
    newer: [],
  };
  return (
    <>
      <Note
        kind="failure"
        text={t(`storage.${trouble}`)}
        actions={actions[trouble]}
      />
      {asking && (
        <ConfirmSheet
          title={setAside.label}
          question={t('storage.setAsideQuestion')}
          confirmLabel={setAside.label}
          onConfirm={() => dispatch(setDamagedAside())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
