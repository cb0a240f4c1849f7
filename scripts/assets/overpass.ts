import * as v from 'valibot';
import type { GeoPoint } from '../../libs/common/types/geo';

/** A mosque as OpenStreetMap has it. */
export interface MappedMosque extends GeoPoint {
  /** Starts with n, w or r, since a number is unique only among nodes, ways or relations. */
  id: string;
  /** In every language given, the one to show first. */
  names: string[];
}

/** Node's fetch stops waiting for a reply after 300 seconds. */
const TIMEOUT_SECONDS = 280;

const NAME_TAG = /^((official|int|alt)_)?name(:[a-z]{2,3}(-\w+)?)?$/;

const POINT = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

const REPLY = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    remark: v.optional(v.string()),
    elements: v.array(
      v.object({
        type: v.string(),
        id: v.number(),
        ...v.partial(POINT).entries,
        center: v.optional(POINT),
        tags: v.optional(v.record(v.string(), v.string()), {}),
      }),
    ),
  }),
);

export const overpassQuery = (country: string): string =>
  `[out:json][timeout:${TIMEOUT_SECONDS}];` +
  `area["ISO3166-1"="${country}"]->.a;` +
  'nwr[amenity=place_of_worship][religion=muslim](area.a);' +
  'out center tags;';

function namesOf(tags: Record<string, string>): string[] {
  const names = ['name', 'name:en', ...Object.keys(tags)]
    .filter(key => key in tags && NAME_TAG.test(key))
    .map(key => tags[key].replace(/\s+/g, ' ').trim())
    .filter(name => name !== '');
  return [...new Set(names)];
}

export function parseOverpass(text: string): MappedMosque[] {
  const reply = v.safeParse(REPLY, text, { abortEarly: true });
  if (!reply.success) {
    throw new Error(`not an Overpass reply (${reply.issues[0].message})`);
  }
  // A query that runs out of time or memory still answers 200, with some rows.
  if (reply.output.remark !== undefined) {
    throw new Error(`Overpass did not finish (${reply.output.remark})`);
  }
  return reply.output.elements.flatMap(element => {
    const { type, id, tags } = element;
    const { lat, lon } = element.center ?? element;
    return type === 'area' || lat === undefined || lon === undefined
      ? []
      : { id: `${type[0]}${id}`, lat, lon, names: namesOf(tags) };
  });
}
