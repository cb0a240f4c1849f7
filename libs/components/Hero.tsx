import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';
import { Panel } from './Panel';

export function Hero({ children }: { children: ReactNode }): ReactNode {
  const bubble = [styles.bubble, { backgroundColor: usePalette().veil }];
  return (
    <Panel ground="hero" style={styles.hero}>
      <View style={[bubble, styles.large]} />
      <View style={[bubble, styles.small]} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADII.hero, padding: 20, gap: 8, overflow: 'hidden' },
  bubble: { position: 'absolute', borderRadius: 60 },
  large: { width: 120, height: 120, top: -40, end: -40 },
  small: { width: 70, height: 70, bottom: -20, start: -20 },
});
