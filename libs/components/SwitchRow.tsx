import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { usePalette } from '../styles/PaletteScope';
import { ListRow, type RowTexts } from './ListRow';

interface Props extends RowTexts {
  value: boolean;
  onChange(value: boolean): void;
}

/** A thumb can use the whole row; a screen reader finds the switch itself. */
export function SwitchRow({ value, onChange, ...texts }: Props): ReactNode {
  const { accent, outline, onHero } = usePalette();
  return (
    <ListRow
      {...texts}
      role={undefined}
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          // Switch hands `aria-label` to the phone unconverted, where it is ignored.
          accessibilityLabel={texts.title}
          style={styles.switch}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: accent, false: outline }}
          thumbColor={onHero}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
