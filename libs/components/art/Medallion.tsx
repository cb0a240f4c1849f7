import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { layout } from '../../styles/metrics';
import { usePalette } from '../../styles/PaletteScope';
import { useWidth } from '../useWidth';
import { starPath } from './starPath';

const SIZE = 264;
const DISC = 110;
const PETALS = 32;

/** The stars run on past the medallion, to the edges of the card that clips them. */
const REACH = { above: 160, below: 300 };

// At this ratio each star's points touch the inner corners of the next.
const GROWTH = Math.cos(Math.PI / 8) / Math.cos(Math.PI / 4);
const STARS = [1, 2, 3, 4].map(ring =>
  starPath(0, 0, (SIZE / 2) * GROWTH ** ring, ring),
);

function petal(index: number): string {
  const at = (radius: number, along: number): string => {
    const angle = ((index + along) * 2 * Math.PI) / PETALS;
    return [Math.sin(angle), -Math.cos(angle)]
      .map(share => (radius * share).toFixed(1))
      .join(' ');
  };
  return (
    `M${at(DISC, -0.5)}C${at(DISC + 13, -0.5)} ${at(DISC + 12, -0.1)} ${at(
      SIZE / 2 - 1,
      0,
    )}` + `C${at(DISC + 12, 0.1)} ${at(DISC + 13, 0.5)} ${at(DISC, 0.5)}`
  );
}

const CROWN = Array.from({ length: PETALS }, (_, index) => petal(index)).join(
  '',
);

/** A sun of gilded petals on the hero, as on the first page of a manuscript. */
export function Medallion({ children }: { children: ReactNode }): ReactNode {
  const { sun, scrim } = usePalette();
  const [width] = useWidth();
  const corner = { top: SIZE / 2 - REACH.above, start: (SIZE - width) / 2 };
  return (
    <View style={[layout.centre, styles.box]}>
      <View aria-hidden style={[styles.canvas, corner]}>
        <Svg width={width} height={REACH.above + REACH.below}>
          <G
            transform={`translate(${width / 2} ${REACH.above})`}
            fill="none"
            stroke={sun}
            strokeLinejoin="round"
          >
            {STARS.map((star, ring) => (
              <Path key={ring} d={star} strokeOpacity={0.16 - ring * 0.03} />
            ))}
            <Path d={CROWN} fill={sun} fillOpacity={0.14} strokeOpacity={0.7} />
            <Circle r={DISC} fill={scrim} opacity={0.5} stroke="none" />
            <Circle r={DISC} strokeWidth={1.5} strokeOpacity={0.85} />
            <Circle r={DISC - 5} strokeOpacity={0.3} />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: 'center',
    width: SIZE,
    height: SIZE,
    paddingHorizontal: SIZE / 2 - DISC + 6,
  },
  canvas: {
    position: 'absolute',

    pointerEvents: 'none',
  },
});
