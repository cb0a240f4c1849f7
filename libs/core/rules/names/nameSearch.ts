import { foldText } from '../fold';

interface Searchable {
  number: number;
  arabic: string;
  ascii: string;
  root: string;
  meaning: string;
}

/** English, French, German and South Asian habits of spelling, brought to one. */
const SOUND_ALIKE: [RegExp, string][] = [
  [/ /g, ''],
  [/dsch|dj/g, 'j'],
  [/s?ch/g, 'sh'],
  [/dh|zh/g, 'z'],
  [/th/g, 's'],
  [/gh/g, 'g'],
  [/q/g, 'k'],
  [/v/g, 'w'],
  [/[ey]/g, 'i'],
  [/[ow]/g, 'u'],
  [/(.)\1+/g, '$1'],
];

const soundOf = (folded: string): string =>
  SOUND_ALIKE.reduce((text, [from, to]) => text.replace(from, to), folded);

const consonantsOf = (sound: string): string => sound.replace(/[aiuا]/g, '');

/** "Ar-", "al ", "ال" and the "Ya" of calling. */
const OPENING = /^((ya|[ae](l|r|s|sh|ch|sch|t|d|z|n|dh)|يا) |ال)/;

const NO_MATCH = Infinity;

/** Finds Names by number, sound, Arabic, root or meaning, closest first. */
export function buildNameSearch<Name extends Searchable>(
  names: Name[],
): (query: string) => Name[] {
  const rows = names.map(name => {
    const whole = [foldText(name.ascii), foldText(name.arabic)];
    const spellings = [
      ...whole,
      ...whole.map(text => text.replace(OPENING, '')),
    ];
    return {
      name,
      spellings,
      sounds: [...spellings, `al${spellings[2]}`].map(soundOf),
      roots: name.root.split('/').map(root => foldText(root).replace(/ /g, '')),
      meaning: ` ${foldText(name.meaning.replace(/['’]/g, ' '))}`,
    };
  });

  return query => {
    const typed = foldText(query);
    if (typed === '') {
      return names;
    }
    if (/^\d+$/.test(typed)) {
      return names.filter(({ number }) => number === Number(typed));
    }
    const forms = [typed, typed.replace(OPENING, '')].filter(Boolean);
    const heard = forms.map(soundOf);
    const words = foldText(query.replace(/['’]/g, ' ')).split(' ');

    function rank(row: (typeof rows)[number]): number {
      const sounds = (
        test: (sound: string, wanted: string) => boolean,
      ): boolean =>
        row.sounds.some(sound => heard.some(wanted => test(sound, wanted)));
      const found = [
        forms.some(form => row.spellings.includes(form)),
        sounds((sound, wanted) => sound === wanted),
        row.meaning === ` ${words.join(' ')}`,
        sounds((sound, wanted) => sound.startsWith(wanted)),
        words.every(word => row.meaning.includes(` ${word}`)),
        row.roots.includes(typed.replace(/ /g, '')),
        sounds((sound, wanted) => wanted.length > 2 && sound.includes(wanted)),
        typed.length > 2 && words.every(word => row.meaning.includes(word)),
        sounds(
          (sound, wanted) =>
            consonantsOf(wanted).length > 3 &&
            consonantsOf(sound).startsWith(consonantsOf(wanted)),
        ),
        // Another ending, as "mercy" for "Merciful".
        typed.length > 4 && row.meaning.includes(` ${typed.slice(0, -1)}`),
      ].indexOf(true);
      return found < 0 ? NO_MATCH : found;
    }

    return rows
      .map(row => ({ name: row.name, rank: rank(row) }))
      .filter(match => match.rank !== NO_MATCH)
      .sort((a, b) => a.rank - b.rank || a.name.number - b.name.number)
      .map(({ name }) => name);
  };
}
