import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWording } from '../../localization/WordingScope';
import { layout } from '../../styles/metrics';
import { usePalette } from '../../styles/PaletteScope';
import { Copy } from '../Copy';
import { starPath } from './starPath';

const SIZE = 38;
const STAR = starPath(SIZE / 2, SIZE / 2, SIZE / 2 - 1);

export function StarNumber({ number }: { number: number }): ReactNode {
  const { tint, accent } = usePalette();
  return (
    <View style={[layout.centre, styles.box]}>
      <View aria-hidden style={layout.overlay}>
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={STAR}
            fill={tint}
            stroke={accent}
            strokeOpacity={0.45}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Copy variant="micro" tone="accent" align="center">
        {useWording().format.number(number)}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({ box: { width: SIZE, height: SIZE } });
