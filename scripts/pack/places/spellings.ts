import {
  bareKeyOf,
  keyOf,
  wordsOf,
} from '../../../libs/core/rules/places/keys';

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
  const spellings = names.flatMap(name =>
    name ? [name, withDigraphs(name)] : [],
  );
  const keys = new Set<string>();
  for (const spelling of new Set(spellings)) {
    const words = wordsOf(spelling);
    keys.add(keyOf(words)).add(bareKeyOf(words));
  }
  keys.delete('');
  return keys;
}

/** "Biel/Bienne" is either half, and "Halle (Saale)" is Halle. */
export const shortNames = (name: string): string[] =>
  name
    .replace(/ ?[([,].*/, '')
    .split(/\/| - /)
    .map(part => part.replace(SUFFIX, ''))
    .filter(part => part !== name);
