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

const SETTING_TITLES = {
  preferences: 'appearance.title',
  place: 'place.title',
  calculation: 'calculation.title',
  adhan: 'adhan.title',
  hijri: 'calendar.title',
  fasting: 'fasting.settings',
  names: 'names.title',
  azkar: 'tabs.remember',
} as const;

const COUNTED = ['entries', 'fasts', 'periods', 'counters'] as const;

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
  const { settings, marks, opensPeriod } = additions;
  const counted = COUNTED.filter(kind => additions[kind] > 0);

  return (
    <Sheet title={t('restore.title')} onClose={onClose}>
      {!marks && settings.length + counted.length === 0 ? (
        <Note kind="done" text={t('restore.nothingNew')} />
      ) : (
        <>
          <RowGroup
            heading={t('restore.willAdd')}
            footnote={t('restore.mergeRule')}
          >
            {settings.length > 0 && (
              <ListRow
                title={t('restore.kinds.settings')}
                caption={format.line(
                  ...settings.map(name => t(SETTING_TITLES[name])),
                )}
              />
            )}
            {marks && <ListRow title={t('restore.kinds.marks')} />}
            {counted.map(kind => (
              <ListRow
                key={kind}
                title={t(`restore.kinds.${kind}`)}
                value={format.number(additions[kind])}
              />
            ))}
          </RowGroup>
          {opensPeriod && (
            <Note kind="attention" text={t('restore.opensPeriod')} />
          )}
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
