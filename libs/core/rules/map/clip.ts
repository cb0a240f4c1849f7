import type { GeoPoint } from '../../../common/types/geo';
import type { Bounds } from './grid';

/**
 * Cuts off what lies beyond one side of a box (Sutherland–Hodgman). Pieces stay
 * joined along the cut, by edges that enclose nothing.
 */
export function clipSide(
  ring: GeoPoint[],
  side: keyof Bounds,
  limit: number,
): GeoPoint[] {
  const isParallel = side === 'south' || side === 'north';
  const sign = side === 'south' || side === 'west' ? 1 : -1;
  const depth = (point: GeoPoint): number =>
    sign * ((isParallel ? point.lat : point.lon) - limit);

  const kept: GeoPoint[] = [];
  let from = ring[ring.length - 1];
  for (const to of ring) {
    const before = depth(from);
    const after = depth(to);
    if (before * after < 0) {
      const share = before / (before - after);
      kept.push(
        isParallel
          ? { lat: limit, lon: from.lon + share * (to.lon - from.lon) }
          : { lat: from.lat + share * (to.lat - from.lat), lon: limit },
      );
    }
    if (after >= 0) {
      kept.push(to);
    }
    from = to;
  }
  return kept;
}

const SIDES = ['south', 'north', 'west', 'east'] as const;

export const clipRing = (ring: GeoPoint[], bounds: Bounds): GeoPoint[] =>
  SIDES.reduce((rest, side) => clipSide(rest, side, bounds[side]), ring);
