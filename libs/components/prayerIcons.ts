import type { DayTime, TrackedPrayer } from '../common/constants/prayers';
import type { AdhanMode } from '../common/records/settings';
import type { IconName } from './Icon';

export const ADHAN_ICONS: Record<AdhanMode, IconName> = {
  voice: 'volume-high',
  silent: 'bell-outline',
  off: 'bell-off-outline',
};

export const PRAYER_ICONS: Record<DayTime | TrackedPrayer, IconName> = {
  fajr: 'weather-sunset',
  sunrise: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'sun-angle-outline',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
  tahajjud: 'creation',
};
