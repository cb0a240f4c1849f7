import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../styles/metrics';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  children: ReactNode;
  onStep(direction: -1 | 1): void;
}

export function Stepper({ label, children, onStep }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.tightRow}>
      <IconButton
        icon="minus"
        ground="field"
        label={t('fields.decrease', { label })}
        onPress={() => onStep(-1)}
      />
      <View style={layout.fill}>{children}</View>
      <IconButton
        icon="plus"
        ground="field"
        label={t('fields.increase', { label })}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
