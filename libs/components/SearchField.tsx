import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField(
  props: Pick<FieldProps, 'label' | 'value' | 'onChangeText'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      {...props}
      hideLabel
      ground="card"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" tone="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('fields.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
