import type { Method } from '../../common/constants/calculation';
import { utcOffsetMinutes } from '../../common/time/zones';
import type { Instant } from '../../common/types/time';
import type { Calculation, Site } from '../../common/types/timetable';
import { countryDefaults } from './timetable/countryDefaults';

export const clocksDiffer = (now: Instant, a: string, b: string): boolean =>
  utcOffsetMinutes(now, a) !== utcOffsetMinutes(now, b);

export interface MoveOffer {
  /** The new country's method, if it is not the one in use. */
  method?: Method;
  /** Whether offsets or an elevation, set for the old place, are in force. */
  adjusted: boolean;
}

export function offerAfterMove(
  fromCountry: string,
  to: Site,
  calculation: Calculation,
): MoveOffer | null {
  const { method } = countryDefaults(to.country);
  const offer: MoveOffer = {
    method: to.country && method !== calculation.method ? method : undefined,
    adjusted:
      calculation.elevationM > 0 ||
      Object.values(calculation.offsets).some(minutes => minutes !== 0),
  };
  return fromCountry !== (to.country ?? '') && (offer.method || offer.adjusted)
    ? offer
    : null;
}
