import type { Place } from '../../common/records/settings';
import { timestamp } from '../../common/time/timestamps';
import type { GeoPoint, Town } from '../../common/types/geo';
import type { Instant } from '../../common/types/time';
import type { Surroundings } from '../ports/PlaceSearch';

export const pointText = ({ lat, lon }: GeoPoint): string =>
  `${lat.toFixed(4)}, ${lon.toFixed(4)}`;

export function placeOfTown(town: Town, now: Instant): Place {
  const { id, name, arabicName, urduName, region, country } = town;
  const { lat, lon, groundM, tz } = town;
  return {
    ...{ id, name, arabicName, urduName, region, country },
    ...{ lat, lon, groundM, tz },
    source: 'search',
    savedAt: timestamp(now),
  };
}

/** The point itself, under the name of the nearest town. */
export function placeOfPoint(
  point: GeoPoint,
  { town, tz }: Surroundings,
  source: 'gps' | 'manual',
  now: Instant,
): Place {
  return {
    ...(town ? placeOfTown(town, now) : { name: pointText(point) }),
    id: pointText(point),
    lat: point.lat,
    lon: point.lon,
    tz,
    source,
    savedAt: timestamp(now),
  };
}
