import type { Language } from '../common/constants/appearance';

/** By ISO 3166-1 code. */
export type CountryNames = Record<string, string>;

const FILES: Record<Language, () => Promise<{ default: CountryNames }>> = {
  en: () => import('../../assets/data/countries/en.json'),
  ar: () => import('../../assets/data/countries/ar.json'),
  fr: () => import('../../assets/data/countries/fr.json'),
  ur: () => import('../../assets/data/countries/ur.json'),
  de: () => import('../../assets/data/countries/de.json'),
};

export async function loadCountryNames(
  language: Language,
): Promise<CountryNames> {
  return (await FILES[language]()).default;
}
