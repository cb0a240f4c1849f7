import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';

interface Props {
  size: number;
  /** From 0 to 1. */
  share: number;
  children: ReactNode;
}

export function Ring({ size, share, children }: Props): ReactNode {
  const { accent, tint } = usePalette();
  const centre = size / 2;
  const strokeWidth = Math.max(4, centre / 7);
  const r = centre - strokeWidth / 2;
  const length = 2 * Math.PI * r;
  const circle = { cx: centre, cy: centre, r, strokeWidth, fill: 'none' };
  return (
    <View style={[layout.centre, { width: size, height: size }]}>
      <View aria-hidden style={layout.overlay}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={tint} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={accent}
              strokeLinecap="round"
              strokeDasharray={[length * Math.min(1, share), length]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
