import type { DayTime } from '../../../common/constants/prayers';

/** One value for each of the six times, made in their order through the day. */
export const eachTime = <T>(
  make: (name: DayTime) => T,
): Record<DayTime, T> => ({
  fajr: make('fajr'),
  sunrise: make('sunrise'),
  dhuhr: make('dhuhr'),
  asr: make('asr'),
  maghrib: make('maghrib'),
  isha: make('isha'),
});
