import { wordsOf } from '../../../libs/core/rules/fold';
import { bareKeyOf, keyOf } from '../../../libs/core/rules/places/keys';

/** How German and Nordic names are typed on a keyboard without their letters. */
const DIGRAPHS: Record<string, string> = {
  ä: 'ae',
  å: 'aa',
  ö: 'oe',
  ø: 'oe',
  ü: 'ue',
};

/** What follows the everyday name in "Frankfurt am Main" and "Stoke-on-Trent". */
const SUFFIX =
  /[ -](am|an der|auf|bei|de|del|en|im|in|l[eè]s|ob der|on|sous|sur|under|upon)[ -].*| City$/;

const withDigraphs = (name: string): string =>
  name.replace(/[äåöøü]/gi, letter => DIGRAPHS[letter.toLowerCase()]);

/** Every key under which these names are found. */
export function keysOf(names: (string | undefined)[]): Set<string> {
  const keys = new Set<string>();
  const spellings = new Set(names);
  for (const spelling of spellings) {
    if (spelling) {
      const words = wordsOf(spelling);
      keys.add(keyOf(words)).add(bareKeyOf(words));
      spellings.add(withDigraphs(spelling));
    }
  }
  keys.delete('');
  return keys;
}

/** "Biel/Bienne" is either half, "Halle (Saale)" is Halle and "The Hague" is Hague. */
export const shortNames = (name: string): string[] =>
  name
    .replace(/ ?[([,].*/, '')
    .split(/\/| - /)
    .map(part => part.replace(SUFFIX, '').replace(/^(The|L[ae]s?) /, ''))
    .filter(part => part !== name);
