import zoneMap from '@photostructure/tz-lookup';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { distanceKm } from '../../../libs/core/rules/geo';
import {
  CODE_END,
  type PostcodeTable,
  type TownTable,
} from '../../../libs/core/rules/places/format';
import { wordsOf } from '../../../libs/core/rules/places/keys';
import { neighboursOf } from '../../../libs/core/rules/places/nearby';
import {
  MAP_ERROR_KM,
  zoneNear,
} from '../../../libs/core/rules/places/surroundings';
import {
  areaAt,
  type Site,
  townAt,
} from '../../../libs/core/rules/places/towns';
import {
  addTo,
  numberAreas,
  writeSite,
  writeTable,
  writeTexts,
} from './tables';

interface Locality extends GeoPoint {
  country: string;
  name: string;
  region: string;
}

/** These US codes route mail to bases and ships abroad. */
const MILITARY = /^[ADF]PO( A[AEP])?$/i;

/** A town further off says little about the height of the ground. */
const SAME_GROUND_KM = 10;

const median = (values: number[]): number =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** One place stands for a code: its largest town, or else its most central locality. */
function placeOf(localities: Locality[], towns: TownTable): Locality & Site {
  const centre = {
    lat: median(localities.map(locality => locality.lat)),
    lon: median(localities.map(locality => locality.lon)),
  };
  const [central] = localities.sort(
    (a, b) => distanceKm(centre, a) - distanceKm(centre, b),
  );
  const neighbours = neighboursOf(towns, central, MAP_ERROR_KM).filter(
    ({ row }) => towns.areas[areaAt(towns, row)].startsWith(central.country),
  );
  if (neighbours.length === 0) {
    return { ...central, tz: zoneMap(central.lat, central.lon) };
  }

  const [{ row, km }] = neighbours.sort((a, b) => a.km - b.km);
  const nearest = townAt(towns, row);
  const names = new Set(localities.map(locality => locality.name));
  const largest =
    names.size > 1 &&
    neighbours
      .sort((a, b) => a.row - b.row)
      .find(town => names.has(townAt(towns, town.row).name));
  return {
    ...central,
    name: largest ? townAt(towns, largest.row).name : central.name,
    tz: zoneNear(central, nearest, km, zoneMap),
    groundM: km <= SAME_GROUND_KM ? nearest.groundM : undefined,
  };
}

/** From rows in GeoNames' postal format. */
export function buildPostcodeTable(
  rows: string[][],
  towns: TownTable,
): PostcodeTable {
  const localities = new Map<string, Locality[]>();
  for (const [country, code, name, region, , , , , , lat, lon] of rows) {
    if (lat && lon && !MILITARY.test(name)) {
      // The first word leaves off a French "CEDEX" and a Canadian second half.
      addTo(localities, wordsOf(code)[0] + CODE_END + country, {
        country,
        name,
        region,
        lat: Number(lat),
        lon: Number(lon),
      });
    }
  }
  const places = new Map(
    [...localities].map(([key, all]) => [key, placeOf(all, towns)]),
  );
  const areas = numberAreas([...places.values()]);
  return {
    codes: writeTable(
      places,
      place => writeSite(place, areas) + writeTexts([place.name]),
    ),
    areas: [...areas.keys()],
  };
}
