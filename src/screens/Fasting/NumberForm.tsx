import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NumberRange } from '../../../libs/common/constants/limits';
import {
  Button,
  Copy,
  Field,
  Panel,
  useNumberField,
} from '../../../libs/components';

interface Props {
  label: string;
  hint: string;
  initial: number | null;
  range: NumberRange;
  /** Null when the field was left empty. */
  onSave(number: number | null): void;
}

export function NumberForm({
  label,
  hint,
  initial,
  range,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { field, number } = useNumberField(initial, range);
  const save = () => number !== undefined && onSave(number);
  return (
    <>
      <Panel>
        <Field {...field} autoFocus label={label} onSubmitEditing={save} />
        <Copy variant="caption" tone="muted">
          {hint}
        </Copy>
      </Panel>
      <Button
        label={t('actions.save')}
        disabled={number === undefined}
        onPress={save}
      />
    </>
  );
}
