import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { excessOfEdit } from '../core/rules/textLimit';
import { Field, type FieldProps } from './Field';

interface Props extends Omit<FieldProps, 'error'> {
  limit: number;
}

/** An edit that would pass the limit is refused whole, with the reason: nothing is cut. */
export function LimitedField({
  limit,
  onChangeText,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation();
  const [excess, setExcess] = useState(0);

  function edit(text: string): void {
    const over = excessOfEdit(field.value, text, limit);
    setExcess(over);
    if (over === 0) {
      onChangeText(text);
    }
  }

  return (
    <Field
      {...field}
      onChangeText={edit}
      error={excess > 0 ? t('fields.tooLong', { limit, excess }) : undefined}
    />
  );
}
