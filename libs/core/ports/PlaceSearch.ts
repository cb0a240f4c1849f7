import type { GeoPoint, Town } from '../../common/types/geo';

export interface Surroundings {
  /** Absent in open sea or wilderness. */
  town?: Town;
  tz: string;
}

/** Every call rejects if the place data cannot be read. */
export interface PlaceSearch {
  /** Best match first. `homeCountry` wins among equals. */
  search(query: string, homeCountry?: string): Promise<Town[]>;
  /** The nearest town, and the time zone at the point itself. */
  surroundings(point: GeoPoint): Promise<Surroundings>;
  /** Towns within the radius, largest first. */
  townsAround(
    point: GeoPoint,
    radiusKm: number,
    limit: number,
  ): Promise<Town[]>;
  /** Every time zone that has a town, in alphabetical order. */
  zones(): Promise<string[]>;
}
