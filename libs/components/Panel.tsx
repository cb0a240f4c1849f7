import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_GAP, CARD_SHADOW, RADII } from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';
import { Copy } from './Copy';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  title?: string;
  /** Makes the whole card one button. */
  onPress?(): void;
  ground?: 'card' | 'tint' | 'goldTint' | 'hero';
  /** For content that brings its own padding. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Panel({
  children,
  title,
  onPress,
  ground = 'card',
  flush,
  style,
}: Props): ReactNode {
  const Frame = onPress ? Tap : View;
  return (
    <Frame
      {...(onPress && { onPress })}
      style={[
        styles.panel,
        !flush && styles.padded,
        ground === 'card' && styles.raised,
        { backgroundColor: usePalette()[ground] },
        style,
      ]}
    >
      {title && (
        <Copy variant="heading" headingLevel={2}>
          {title}
        </Copy>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.card },
  padded: { padding: 18, gap: CARD_GAP },
  raised: { boxShadow: CARD_SHADOW },
});
