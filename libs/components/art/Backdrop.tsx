import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Background } from '../../common/constants/appearance';
import { layout } from '../../styles/metrics';
import { usePalette } from '../../styles/PaletteScope';
import { BACKDROP_LAYERS, CANVAS } from './backdropPaths';

function Drawing({ background }: { background: Background }): ReactNode {
  const { ornament } = usePalette();
  return (
    <View aria-hidden style={layout.overlay}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
        preserveAspectRatio="xMidYMin slice"
      >
        {BACKDROP_LAYERS[background]().map(
          ({ path, opacity, outlined }, index) => (
            <Path
              key={index}
              d={path}
              opacity={opacity}
              fill={outlined ? 'none' : ornament}
              stroke={outlined ? ornament : 'none'}
              strokeWidth={2.5}
            />
          ),
        )}
      </Svg>
    </View>
  );
}

export const Backdrop = memo(Drawing);
