import type { VerseRange } from '../quran/verses';
import CATEGORIES from './categories.json';
import FROM_HADITH from './fromHadith.json';
import FROM_QURAN from './fromQuran.json';

export type Collection = keyof typeof FROM_HADITH;

/** Sahih Muslim is cited by Muhammad Fuad Abd al-Baqi's numbers. */
export type Source =
  | { collection: Collection; number: number }
  | { verses: VerseRange };

export type Duaa = { id: string; transliteration: string; source: Source } & (
  | { arabic: string }
  | { verses: VerseRange }
);

export type DuaaCategoryId = keyof typeof CATEGORIES;

/** The one pool that the categories and the azkar draw from. */
export const DUAAS: readonly Duaa[] = [
  ...FROM_QURAN.map(duaa => ({ ...duaa, source: { verses: duaa.verses } })),
  ...(Object.keys(FROM_HADITH) as Collection[]).flatMap(collection =>
    FROM_HADITH[collection].map(({ number, ...duaa }) => ({
      ...duaa,
      source: { collection, number },
    })),
  ),
];

export const DUAA_CATEGORIES: readonly {
  id: DuaaCategoryId;
  duaaIds: readonly string[];
}[] = (Object.keys(CATEGORIES) as DuaaCategoryId[]).map(id => ({
  id,
  duaaIds: CATEGORIES[id],
}));
