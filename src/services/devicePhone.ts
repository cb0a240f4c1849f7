import { Appearance, PixelRatio, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { isKnownZone } from '../../libs/common/time/zones';
import type { Phone } from '../../libs/core/ports/Phone';
import Shell from './native/NativeIbkarShell';

const HAPTICS = {
  tick: 'soft',
  success: 'notificationSuccess',
  heavy: 'impactHeavy',
} as const;

export const devicePhone: Phone = {
  facts: () => ({
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    languages: getLocales().map(({ languageCode }) => languageCode),
    country: getCountry(),
    tz: [getTimeZone()].find(isKnownZone) ?? 'UTC',
    uses24HourClock: uses24HourClock(),
    prefersDark: Appearance.getColorScheme() === 'dark',
    textScale: PixelRatio.getFontScale(),
  }),
  isFontLoaded: name => Shell.isFontLoaded(name),
  haptic: kind => trigger(HAPTICS[kind]),
};
