export const FAST_TYPES = ['ramadan', 'sunnah', 'voluntary', 'makeup'] as const;
export type FastType = (typeof FAST_TYPES)[number];

export const FAST_STATUSES = ['kept', 'planned', 'missed', 'excused'] as const;
export type FastStatus = (typeof FAST_STATUSES)[number];
