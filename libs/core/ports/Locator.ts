import type { GeoPoint } from '../../common/types/geo';

export type LocatorFault = 'refused' | 'unavailable';

export interface Locator {
  /** Asks for permission if it must. */
  locate(): Promise<{ point: GeoPoint } | { fault: LocatorFault }>;
}
