import { isKnownZone } from '../../common/time/zones';
import type { Town } from '../../common/types/geo';
import { foldText } from './fold';

const MOST_SHOWN = 8;

/** Zones by their own name, then the zones of the towns that the same words find. */
export function zonesMatching(
  query: string,
  zones: string[],
  towns: Town[],
): string[] {
  const wanted = foldText(query);
  const named = zones.filter(zone =>
    ` ${foldText(zone)}`.includes(` ${wanted}`),
  );
  return [...new Set([...named, ...towns.map(({ tz }) => tz)])]
    .slice(0, MOST_SHOWN)
    .filter(isKnownZone);
}
