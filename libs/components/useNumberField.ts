import { useState } from 'react';
import type { NumberRange } from '../common/constants/limits';
import { readWholeNumber } from '../core/rules/wholeNumber';
import { useWording } from '../localization/WordingScope';
import type { FieldProps } from './Field';

interface NumberField {
  field: Pick<FieldProps, 'value' | 'onChangeText' | 'error' | 'inputMode'>;
  /** Null when empty, undefined when what is typed is at fault. */
  number: number | null | undefined;
}

export function useNumberField(
  initial: number | null,
  range: NumberRange,
): NumberField {
  const { t, format } = useWording();
  const [value, onChangeText] = useState(
    initial === null ? '' : format.number(initial),
  );
  const reading = readWholeNumber(value, range);
  const field = { value, onChangeText, inputMode: 'numeric' } as const;
  return 'fault' in reading
    ? {
        field: { ...field, error: t(`fields.${reading.fault}`, { ...range }) },
        number: undefined,
      }
    : { field, number: reading.value };
}
