export interface GeoPoint {
  lat: number;
  lon: number;
}

/** A town or postcode in the bundled place data. */
export interface Town extends GeoPoint {
  id: string;
  name: string;
  /** The name in Arabic script, where the data has one. */
  arabicName?: string;
  urduName?: string;
  postcode?: string;
  region?: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  tz: string;
  /** Height of the ground above sea level. */
  groundM?: number;
}
