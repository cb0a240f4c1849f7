import { LANGUAGES } from '../../libs/common/constants/appearance';
import { writeWhole } from '../assets/writeWhole';
import { inAssets } from '../paths';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const CODES = LETTERS.flatMap(first => LETTERS.map(second => first + second));

/** Where CLDR's short name is the one that people use. */
const SHORT_NAMED = ['HK', 'MO', 'PS'];

/** Hermes has no `Intl.DisplayNames`, so Node's names are packed for it. */
export function packCountries(): void {
  for (const language of LANGUAGES) {
    const [long, short] = (['long', 'short'] as const).map(
      style =>
        new Intl.DisplayNames(language, {
          type: 'region',
          fallback: 'none',
          style,
        }),
    );
    const names = CODES.map(code => [
      code,
      (SHORT_NAMED.includes(code) ? short : long).of(code),
    ]);
    writeWhole(
      inAssets('data', 'countries', `${language}.json`),
      JSON.stringify(Object.fromEntries(names)),
    );
  }
}
