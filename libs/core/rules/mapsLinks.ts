import type { GeoPoint } from '../../common/types/geo';
import type { PhoneFacts } from '../ports/Phone';

type Platform = PhoneFacts['platform'];

export function directionsLink(platform: Platform, to: GeoPoint): string {
  const point = `${to.lat.toFixed(5)},${to.lon.toFixed(5)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${point}`
    : `geo:${point}?q=${point}`;
}

/** The maps app is told the neighbourhood, to about a kilometre, and not the saved point. */
export function searchLink(
  platform: Platform,
  near: GeoPoint,
  term: string,
): string {
  const point = `${near.lat.toFixed(2)},${near.lon.toFixed(2)}`;
  const query = encodeURIComponent(term);
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${query}&sll=${point}`
    : `geo:${point}?q=${query}`;
}
