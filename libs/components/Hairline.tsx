import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../styles/PaletteScope';

export function Hairline({ inset = 0 }: { inset?: number }): ReactNode {
  const backgroundColor = usePalette().hairline;
  return (
    <View style={[styles.line, { backgroundColor, marginStart: inset }]} />
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'stretch',
    minWidth: StyleSheet.hairlineWidth,
    minHeight: StyleSheet.hairlineWidth,
  },
});
