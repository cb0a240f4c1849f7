import { existsSync } from 'node:fs';
import { layout } from './layout';
import { type MappedMosque, overpassQuery, parseOverpass } from './overpass';
import { type Job, KEPT, type Source } from './source';
import { writeWhole } from './writeWhole';

export const mosqueJob = (
  root: string,
  country: string,
  overpassUrl: string,
): Job => ({
  label: `Mosques ${country}`,
  async run(source: Source): Promise<string> {
    const file = layout.extract(root, country);
    if (existsSync(file)) {
      return KEPT;
    }
    const mosques = await source({
      url: `${overpassUrl}?data=${encodeURIComponent(overpassQuery(country))}`,
      names: [`overpass-${country}.json`],
      costly: true,
      parse: (bytes: Buffer): MappedMosque[] =>
        parseOverpass(new TextDecoder().decode(bytes)),
    });
    // A server that lacks the country's outline answers the same, so the next run asks again.
    if (mosques.length === 0) {
      return 'none found';
    }
    writeWhole(file, JSON.stringify(mosques));
    return `${mosques.length} found`;
  },
});
