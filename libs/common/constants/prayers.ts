export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** The six times of a timetable, in their order through the day. */
export const DAY_TIMES = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;
export type DayTime = (typeof DAY_TIMES)[number];

export const TRACKED_PRAYERS = [...PRAYERS, 'tahajjud'] as const;
export type TrackedPrayer = (typeof TRACKED_PRAYERS)[number];
