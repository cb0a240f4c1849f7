import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, MIN_TARGET } from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';
import type { Tone } from './Copy';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  ground?: 'card' | 'field' | 'tint' | 'veil';
  /** Makes it a toggle. */
  checked?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'text',
  ground,
  checked,
  disabled,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Tap
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        layout.centre,
        styles.round,
        ground && { backgroundColor: palette[ground] },
      ]}
    >
      <Icon name={icon} tone={disabled ? 'outline' : tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: MIN_TARGET / 2 } });
