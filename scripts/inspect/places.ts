import * as v from 'valibot';
import { bundledPlaces } from '../../src/services/bundledPlaces';

const Request = v.object({
  query: v.string(),
  country: v.nullish(
    v.pipe(
      v.string(),
      v.trim(),
      v.regex(/^([a-z]{2})?$/i, 'Expected a two-letter country code'),
    ),
  ),
});

const places = bundledPlaces();

export async function inspectPlaces(input: unknown): Promise<unknown> {
  const request = v.safeParse(Request, input);
  if (!request.success) {
    const [issue] = request.issues;
    throw new Error(`${v.getDotPath(issue) ?? 'input'}: ${issue.message}`);
  }
  const { query, country: home } = request.output;
  const towns = await places.search(query, home ?? undefined);
  return towns.map(({ name, country, lat, lon, tz }) => ({
    name,
    country,
    lat,
    lon,
    tz,
  }));
}
