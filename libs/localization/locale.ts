import { LANGUAGES, type Language } from '../common/constants/appearance';

export interface Locale {
  language: Language;
  /** The ten digits, from zero. */
  digits: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  fr: 'Français',
  ur: 'اردو',
  de: 'Deutsch',
};

export const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const MAGHREB = ['DZ', 'EH', 'LY', 'MA', 'MR', 'TN'];
const WEEK_FROM_SATURDAY = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(
  ' ',
);
const WEEK_FROM_SUNDAY = 'BD BR CA ID IN JP KE PH PK SA SG TH US YE ZA'.split(
  ' ',
);

/** The first of the phone's languages that the app speaks. */
export const bestLanguage = (preferred: string[]): Language =>
  preferred.find((code): code is Language =>
    LANGUAGES.includes(code as Language),
  ) ?? 'en';

function firstWeekdayIn(country: string): number {
  if (WEEK_FROM_SATURDAY.includes(country)) {
    return 6;
  }
  return WEEK_FROM_SUNDAY.includes(country) ? 0 : 1;
}

export function localeOf(
  language: Language,
  uses24HourClock: boolean,
  country: string = '',
): Locale {
  const arabicDigits = language === 'ar' && !MAGHREB.includes(country);
  return {
    language,
    digits: arabicDigits ? ARABIC_DIGITS : '0123456789',
    uses24HourClock,
    firstWeekday: firstWeekdayIn(country),
  };
}

export const inDigits = (text: string, digits: string): string =>
  digits[0] === '0'
    ? text
    : text.replace(/\d/g, digit => digits[Number(digit)]);
