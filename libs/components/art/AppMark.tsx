import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../styles/PaletteScope';

/** The sun rising in an arch, for use on the hero. */
export function AppMark({ size }: { size: number }): ReactNode {
  const { sun, onHero } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="26 24.5 56 56">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M36 76V54c0-12 10-18 18-25c8 7 18 13 18 25v22M30 76h48"
            stroke={onHero}
            strokeWidth={4}
          />
          <Path
            d="M54 56v-5M45 59l-2.5-3.5M63 59l2.5-3.5"
            stroke={sun}
            strokeWidth={2.5}
          />
        </G>
        <Path d="M44 71a10 10 0 0 1 20 0Z" fill={sun} />
      </Svg>
    </View>
  );
}
