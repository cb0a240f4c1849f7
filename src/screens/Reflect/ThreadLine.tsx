import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { CARD_GAP } from '../../../libs/styles/metrics';
import { usePalette } from '../../../libs/styles/PaletteScope';

/** Joins two cards. Every dashed gap is the same height, so that it measures nothing. */
export function ThreadLine({ dashed }: { dashed: boolean }): ReactNode {
  const height = dashed ? 46 : 18;
  return (
    <View
      aria-hidden
      testID={dashed ? 'quiet-days' : undefined}
      style={styles.line}
    >
      <Svg width={2} height={height}>
        <Line
          x1={1}
          x2={1}
          y1={0}
          y2={height}
          stroke={usePalette().accent}
          strokeWidth={2}
          strokeDasharray={dashed ? [6, 4] : undefined}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', marginTop: -CARD_GAP, marginStart: 30 },
});
