import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, RADII } from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';
import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

const KINDS = {
  primary: { ground: 'accent', tone: 'onHue' },
  tonal: { ground: 'tint', tone: 'accent' },
  plain: { ground: null, tone: 'accent' },
  onHero: { ground: 'veil', tone: 'onHero' },
  danger: { ground: 'red', tone: 'onHue' },
  plainDanger: { ground: null, tone: 'red' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a wrapping row with other buttons. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: Props): ReactNode {
  const palette = usePalette();
  const { ground, tone } = KINDS[kind];
  return (
    <Tap
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        ground && { backgroundColor: palette[ground] },
        grow && layout.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Copy variant="label" tone={tone} align="center" style={layout.shrink}>
        {label}
      </Copy>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.5 },
});
