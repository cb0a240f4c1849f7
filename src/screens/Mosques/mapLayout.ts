import type { GeoPoint } from '../../../libs/common/types/geo';
import { kmFrom } from '../../../libs/core/rules/map/project';

const RADII_KM = [1, 2, 4, 6, 10, 20, 30, 50];
const MARGIN = 18;

export interface Spot {
  x: number;
  y: number;
}

export interface Box extends Spot {
  width: number;
  height: number;
}

export interface MapView {
  radiusKm: number;
  /** The outer ring's radius in points. */
  reach: number;
  spotOf(point: GeoPoint): Spot;
}

export const ringRadiusKm = (farthestKm: number): number =>
  RADII_KM.find(km => km >= farthestKm) ?? Math.max(...RADII_KM);

/** North is up and the centre is in the middle of a square of this size. */
export function mapView(
  centre: GeoPoint,
  radiusKm: number,
  size: number,
): MapView {
  const reach = size / 2 - MARGIN;
  return {
    radiusKm,
    reach,
    spotOf(point) {
      const { east, north } = kmFrom(centre, point);
      return {
        x: size / 2 + (east * reach) / radiusKm,
        y: size / 2 - (north * reach) / radiusKm,
      };
    },
  };
}

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width &&
  Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** The labels, most important first, that fit on the map clear of each other and of what is taken. */
export function labelsThatFit<Label extends Box>(
  labels: Label[],
  taken: Box[],
  size: number,
): Label[] {
  const placed: Label[] = [];
  for (const label of labels) {
    const inside =
      Math.abs(label.x - size / 2) * 2 + label.width < size &&
      Math.abs(label.y - size / 2) * 2 + label.height < size;
    if (inside && ![...taken, ...placed].some(box => overlap(box, label))) {
      placed.push(label);
    }
  }
  return placed;
}
