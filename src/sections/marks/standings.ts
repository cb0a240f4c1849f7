import type { PrayerStanding } from '../../../libs/core/rules/excused';

const EXCUSED = {
  icon: 'minus-circle-outline',
  tone: 'muted',
  word: 'marks.excused',
} as const;

/** A prayer excused by Private mode looks and sounds like any other excused prayer. */
export const STANDINGS = {
  prayed: { icon: 'check-circle', tone: 'accent', word: 'marks.prayed' },
  excused: EXCUSED,
  inPeriod: EXCUSED,
  unmarked: { icon: 'circle-outline', tone: 'outline', word: null },
} as const;

export const isExcused = (standing: PrayerStanding): boolean =>
  STANDINGS[standing] === EXCUSED;
