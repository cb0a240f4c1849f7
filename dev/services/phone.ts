import type { Phone } from '../../libs/core/ports/Phone';
import { pretendPhone } from '../pretendPhone';
import { isFontLoaded } from './fonts';

export const phone: Phone = {
  facts() {
    // Without a locale, Chromium on Linux reports `en-US@posix`.
    const tags = navigator.languages.map(tag => tag.split('@')[0]);
    const { timeZone, hour12 } = new Intl.DateTimeFormat(tags, {
      hour: 'numeric',
    }).resolvedOptions();
    const { platform, textSize } = pretendPhone.get();
    return {
      platform,
      languages: tags.map(tag => new Intl.Locale(tag).language),
      country: new Intl.Locale(tags[0]).region,
      tz: timeZone,
      uses24HourClock: !hour12,
      prefersDark: window.matchMedia('(prefers-color-scheme: dark)').matches,
      textScale: Number(textSize) / 100,
    };
  },
  isFontLoaded,
  haptic: () => undefined,
};
