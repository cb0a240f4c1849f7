import type { ReactNode } from 'react';
import {
  Button,
  ListRow,
  Note,
  RowGroup,
  Sheet,
} from '../../../libs/components';
import type { Additions } from '../../../libs/core/rules/backup/mergeBackup';
import { useWording } from '../../../libs/localization/WordingScope';

interface Props {
  additions: Additions;
  onRestore(): void;
  onClose(): void;
}

export function RestoreSheet({
  additions,
  onRestore,
  onClose,
}: Props): ReactNode {
  const { t, format } = useWording();
  const kinds = (Object.keys(additions) as (keyof Additions)[]).filter(
    kind => additions[kind],
  );

  function renderKind(kind: keyof Additions): ReactNode {
    const amount = additions[kind];
    return (
      <ListRow
        key={kind}
        title={t(`restore.kinds.${kind}`)}
        value={typeof amount === 'number' ? format.number(amount) : undefined}
      />
    );
  }

  return (
    <Sheet title={t('restore.title')} onClose={onClose}>
      {kinds.length === 0 ? (
        <Note kind="done" text={t('restore.nothingNew')} />
      ) : (
        <>
          <RowGroup
            heading={t('restore.willAdd')}
            footnote={t('restore.mergeRule')}
          >
            {kinds.map(renderKind)}
          </RowGroup>
          <Button
            label={t('restore.confirm')}
            onPress={() => {
              onClose();
              onRestore();
            }}
          />
        </>
      )}
    </Sheet>
  );
}
