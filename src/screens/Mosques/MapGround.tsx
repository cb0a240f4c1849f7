import { useCallback, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { useLoaded } from '../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../libs/core/hooks/useServices';
import { usePalette } from '../../../libs/styles/PaletteScope';
import type { MapView, Spot } from './mapLayout';

interface Props {
  centre: GeoPoint;
  view: MapView;
  size: number;
  /** Every mosque, so that one with no room for its number still shows. */
  dots: Spot[];
}

/** The sea, the distance rings and the centre. Without the coast, the rest still serves. */
export function MapGround({
  centre,
  view: { radiusKm, reach, spotOf },
  size,
  dots,
}: Props): ReactNode {
  const { coast } = useServices();
  const { accent, sea, outline, blue, card } = usePalette();
  const shores = useLoaded(
    useCallback(
      () => coast.seaAround(centre, radiusKm),
      [coast, centre, radiusKm],
    ),
  ).value;
  const trace = (ring: GeoPoint[]): string =>
    `M${ring
      .map(spotOf)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}Z`;
  const middle = { cx: size / 2, cy: size / 2 };
  return (
    <Svg width={size} height={size}>
      {shores && (
        <Path d={shores.map(trace).join('')} fill={sea} fillRule="evenodd" />
      )}
      {[reach / 2, reach].map(r => (
        <Circle
          key={r}
          {...middle}
          r={r}
          fill="none"
          stroke={outline}
          strokeOpacity={0.6}
          strokeDasharray={[3, 5]}
        />
      ))}
      {dots.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={5} fill={accent} stroke={card} />
      ))}
      <Circle {...middle} r={7} fill={blue} stroke={card} strokeWidth={2} />
    </Svg>
  );
}
