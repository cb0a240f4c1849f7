import * as v from 'valibot';
import { bundledPlaces } from '../../src/services/bundledPlaces';
import { countryCode, readQuestion } from './question';

const Question = v.object({ query: v.string(), country: countryCode });

const places = bundledPlaces();

export async function inspectPlaces(input: unknown): Promise<unknown> {
  const { query, country: home } = readQuestion(Question, input);
  const towns = await places.search(query, home);
  return towns.map(({ name, country, lat, lon, tz }) => ({
    name,
    country,
    lat,
    lon,
    tz,
  }));
}
