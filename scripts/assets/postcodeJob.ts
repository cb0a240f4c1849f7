import { existsSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { layout } from './layout';
import { type Job, KEPT, type Source } from './source';
import { writeWhole } from './writeWhole';

export const postcodeJob = (
  root: string,
  country: string,
  url: string,
): Job => ({
  label: `Postcodes ${country}`,
  async run(source: Source): Promise<string> {
    const file = layout.postcodes(root, country);
    if (existsSync(file)) {
      return KEPT;
    }
    const table = `${country}.txt`;
    const postcodes = await source({
      url,
      names: [`${country}.zip`, table],
      parse(bytes: Buffer, name: string): string {
        const text = new TextDecoder().decode(
          name === table ? bytes : unzipSync(bytes)[table],
        );
        // GeoNames rebuilds these files daily, so they have no fixed checksum.
        if (!text.startsWith(`${country}\t`)) {
          throw new Error(
            `${name} does not hold GeoNames postcodes of ${country}`,
          );
        }
        return text;
      },
    });
    writeWhole(file, postcodes);
    return 'done';
  },
});
