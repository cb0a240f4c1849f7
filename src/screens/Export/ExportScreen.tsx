import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  Copy,
  Note,
  Page,
  Panel,
  RowGroup,
  Section,
  SwitchRow,
} from '../../../libs/components';
import { useTask } from '../../../libs/core/hooks/useTask';
import {
  exportData,
  type ExportKind,
} from '../../../libs/redux/backup/exportData';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { RestoreButton } from '../../sections/restore/RestoreButton';

const KINDS = [
  { kind: 'json', icon: 'code-json' },
  { kind: 'csv', icon: 'table' },
] as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState<ExportKind>('json');
  const [withPeriods, setWithPeriods] = useState(true);
  const exporting = useTask(() => dispatch(exportData(chosen, withPeriods)));

  return (
    <Page title={t('export.title')}>
      <RowGroup>
        <SwitchRow
          icon="shield-lock-outline"
          title={t('export.periods')}
          caption={t(
            withPeriods ? 'export.periodsIncluded' : 'export.periodsLeftOut',
          )}
          value={withPeriods}
          onChange={setWithPeriods}
        />
      </RowGroup>
      <RowGroup heading={t('export.format')}>
        {KINDS.map(({ kind, icon }) => (
          <ChoiceRow
            key={kind}
            icon={icon}
            title={kind.toUpperCase()}
            caption={t(`export.kinds.${kind}`)}
            selected={kind === chosen}
            onSelect={() => setChosen(kind)}
          />
        ))}
      </RowGroup>
      <Section footnote={t('export.onlyBackup')}>
        <Button
          icon="export-variant"
          label={t('export.share')}
          busy={exporting.running}
          onPress={exporting.run}
        />
      </Section>
      {exporting.failed && <Note kind="failure" text={t('export.failed')} />}
      {exporting.result === 'partial' && (
        <Note kind="failure" text={t('export.partial')} />
      )}
      <Section heading={t('restore.title')}>
        <Panel>
          <Copy tone="muted">{t('restore.explanation')}</Copy>
          <RestoreButton />
        </Panel>
      </Section>
    </Page>
  );
}
