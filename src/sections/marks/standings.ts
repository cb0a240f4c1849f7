const PRAYED = {
  icon: 'check-circle',
  tone: 'accent',
  status: 'prayed',
} as const;
const EXCUSED = {
  icon: 'minus-circle-outline',
  tone: 'muted',
  status: 'excused',
} as const;

/** A prayer excused by Private mode looks and sounds like any other excused prayer. */
export const STANDINGS = {
  prayed: PRAYED,
  prayedInPeriod: PRAYED,
  excused: EXCUSED,
  inPeriod: EXCUSED,
  unmarked: { icon: 'circle-outline', tone: 'outline', status: undefined },
} as const;
