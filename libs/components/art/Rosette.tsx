import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout } from '../../styles/metrics';
import { usePalette } from '../../styles/PaletteScope';
import { starPath } from './starPath';

// At this ratio each star's points touch the inner corners of the next.
const GROWTH = Math.cos(Math.PI / 8) / Math.cos(Math.PI / 4);
const RINGS = [0, 1, 2, 3, 4];

/** Stars opening outwards, behind a Name. */
export function Rosette(): ReactNode {
  const { sun, onHero } = usePalette();
  return (
    <View aria-hidden style={layout.overlay}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-180 -180 360 360"
        preserveAspectRatio="xMidYMid slice"
      >
        {RINGS.map(ring => (
          <Path
            key={ring}
            d={starPath(0, 0, 104 * GROWTH ** ring, ring)}
            fill={onHero}
            fillOpacity={0.016}
            stroke={sun}
            strokeOpacity={0.2 - ring * 0.03}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
