import zoneMap from '@photostructure/tz-lookup';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { wordsOf } from '../../../libs/core/rules/fold';
import { distanceKm, KM_PER_DEGREE } from '../../../libs/core/rules/geo';
import {
  CODE_END,
  type PostcodeTable,
} from '../../../libs/core/rules/places/format';
import { zoneNear } from '../../../libs/core/rules/places/surroundings';
import type { Site } from '../../../libs/core/rules/places/towns';
import { addTo } from '../addTo';
import type { SourceTown } from './sourceTowns';
import {
  inKeyOrder,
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

/** A town further off lends a code neither its name nor its height. */
const SAME_PLACE_KM = 10;

const median = (values: number[]): number =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** One country's towns. */
interface Atlas {
  southToNorth: SourceTown[];
  byName: Map<string, SourceTown[]>;
}

function atlasOf(country: string, towns: SourceTown[]): Atlas {
  const own = towns.filter(town => town.country === country);
  const byName: Atlas['byName'] = new Map();
  own.forEach(town => addTo(byName, town.name, town));
  return { southToNorth: own.sort((a, b) => a.lat - b.lat), byName };
}

function nearestTo(
  point: GeoPoint,
  towns: SourceTown[],
): { town: SourceTown; km: number } {
  let level = 0;
  for (let step = towns.length; step > 1; ) {
    step = Math.ceil(step / 2);
    level += towns[level + step]?.lat <= point.lat ? step : 0;
  }
  let nearest = { town: towns[level], km: distanceKm(point, towns[level]) };
  for (const step of [1, -1]) {
    for (
      let i = level + step;
      i in towns &&
      Math.abs(towns[i].lat - point.lat) * KM_PER_DEGREE < nearest.km;
      i += step
    ) {
      const km = distanceKm(point, towns[i]);
      nearest = km < nearest.km ? { town: towns[i], km } : nearest;
    }
  }
  return nearest;
}

/** A code lies at its most central locality, and is named for its largest town. */
function placeOf(localities: Locality[], atlas: Atlas): Locality & Site {
  const centre = {
    lat: median(localities.map(locality => locality.lat)),
    lon: median(localities.map(locality => locality.lon)),
  };
  const [central] = localities.sort(
    (a, b) => distanceKm(centre, a) - distanceKm(centre, b),
  );
  const [largest = central] = localities
    .flatMap(({ name }) => atlas.byName.get(name) ?? [])
    .filter(namesake => distanceKm(central, namesake) <= SAME_PLACE_KM)
    .sort((a, b) => b.population - a.population);
  const { town, km } = nearestTo(central, atlas.southToNorth);
  return {
    ...central,
    name: largest.name,
    tz: zoneNear(central, town.tz, km, zoneMap),
    groundM: km <= SAME_PLACE_KM ? town.groundM : undefined,
  };
}

/** From rows in GeoNames' postal format. */
export function buildPostcodeTable(
  rows: string[][],
  towns: SourceTown[],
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
  const countries = new Set(rows.map(([country]) => country));
  const atlases = Object.fromEntries(
    [...countries].map(country => [country, atlasOf(country, towns)]),
  );
  const places = new Map(
    [...localities].map(([key, all]) => [
      key,
      placeOf(all, atlases[all[0].country]),
    ]),
  );
  const areas = numberAreas([...places.values()]);
  return {
    codes: writeTable(
      inKeyOrder(places),
      place => writeSite(place, areas) + writeTexts([place.name]),
    ),
    areas: [...areas.keys()],
  };
}
