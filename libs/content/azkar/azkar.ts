import type { Collection, Source } from '../duaas/duaas';

export interface Zikr {
  duaaId: string;
  times: number;
  /** The report that gives the practice and its count. One that names no count means once. */
  source: Source;
}

const zikr = (
  duaaId: string,
  times: number,
  collection: Collection,
  number: number,
): Zikr => ({ duaaId, times, source: { collection, number } });

const VERSES = [
  zikr('ayat-al-kursi', 1, 'nasaiAmal', 961),
  zikr('ikhlas', 3, 'abuDawud', 5082),
  zikr('falaq', 3, 'abuDawud', 5082),
  zikr('nas', 3, 'abuDawud', 5082),
];

const SUPPLICATIONS = [
  zikr('sayyid-al-istighfar', 1, 'bukhari', 6306),
  zikr('health', 3, 'abuDawud', 5090),
  zikr('pardon-and-wellbeing', 1, 'ibnMajah', 3871),
  zikr('knower-of-unseen', 1, 'tirmidhi', 3392),
  zikr('nothing-harms', 3, 'abuDawud', 5088),
  zikr('contentment', 3, 'nasaiAmal', 565),
  zikr('living-sustainer', 1, 'nasaiAmal', 570),
];

const PRAISE = [
  zikr('tahlil', 1, 'abuDawud', 5077),
  zikr('glory-and-praise', 100, 'muslim', 2692),
];

export const AZKAR: Record<'morning' | 'evening', readonly Zikr[]> = {
  morning: [
    ...VERSES,
    // The report spells out the evening's words, and of the morning's only the opening.
    zikr('morning-dominion', 1, 'muslim', 2723),
    zikr('morning-by-you', 1, 'adabMufrad', 1199),
    ...SUPPLICATIONS,
    zikr('morning-fitra', 1, 'nasaiAmal', 3),
    zikr('useful-knowledge', 1, 'ibnMajah', 925),
    zikr('praise-beyond-count', 3, 'muslim', 2726),
    ...PRAISE,
  ],
  evening: [
    ...VERSES,
    zikr('evening-dominion', 1, 'muslim', 2723),
    zikr('evening-by-you', 1, 'adabMufrad', 1199),
    ...SUPPLICATIONS,
    zikr('perfect-words', 3, 'tirmidhi', 3604),
    ...PRAISE,
  ],
};
