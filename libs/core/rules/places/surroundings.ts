import type { GeoPoint, Town } from '../../../common/types/geo';
import type { Surroundings } from '../../ports/PlaceSearch';
import type { TownTable } from './format';
import { type Neighbour, neighboursOf } from './nearby';
import { isDistrict, sizeAt, townAt } from './towns';

/** A coarse map of the zones, which strays near borders and coasts. */
export type ZoneMap = (lat: number, lon: number) => string;

/** Beyond this, a town's name no longer says where someone is. */
const NAMING_KM = 80;

/** Within this, the nearest town's zone is right more often than the map's. */
const TOWN_ZONE_KM = 30;

const PEOPLE_PER_KM2 = 10_000;

export function zoneNear(
  point: GeoPoint,
  townZone: string,
  townKm: number,
  zoneMap: ZoneMap,
): string {
  const mapped = zoneMap(point.lat, point.lon);
  const atSea = mapped.startsWith('Etc/');
  return townKm <= TOWN_ZONE_KM || atSea ? townZone : mapped;
}

/** The city whose built-up area, guessed from its population, the point lies deepest in. */
function enclosingCity(
  towns: TownTable,
  neighbours: Neighbour[],
  nearest: Town,
): Town | undefined {
  const shareOfRadius = ({ row, km }: Neighbour): number =>
    km / Math.sqrt(10 ** (sizeAt(towns, row) / 10) / PEOPLE_PER_KM2 / Math.PI);
  return neighbours
    .filter(city => shareOfRadius(city) <= 1 && !isDistrict(towns, city.row))
    .sort((a, b) => shareOfRadius(a) - shareOfRadius(b))
    .map(({ row }) => townAt(towns, row))
    .find(city => city.country === nearest.country && city.tz === nearest.tz);
}

export function surroundingsOf(
  towns: TownTable,
  point: GeoPoint,
  zoneMap: ZoneMap,
): Surroundings {
  const neighbours = neighboursOf(towns, point, NAMING_KM);
  if (neighbours.length === 0) {
    return { tz: zoneMap(point.lat, point.lon) };
  }
  const [{ row, km }] = neighbours.sort((a, b) => a.km - b.km);
  const nearest = townAt(towns, row);
  return {
    town: enclosingCity(towns, neighbours, nearest) ?? nearest,
    tz: zoneNear(point, nearest.tz, km, zoneMap),
  };
}
