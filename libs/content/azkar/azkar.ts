import type { Source } from '../duaas/duaas';

interface Zikr {
  duaaId: string;
  times: number;
  /** The report that gives the practice and its count. */
  source: Source;
}

const QULS: Zikr[] = ['ikhlas', 'falaq', 'nas'].map(duaaId => ({
  duaaId,
  times: 3,
  source: { collection: 'abuDawud', number: 5082 },
}));

export const AZKAR: Record<'morning' | 'evening', readonly Zikr[]> = {
  morning: QULS,
  evening: QULS,
};
