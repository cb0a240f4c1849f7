// Hermes has no Intl.PluralRules, and without it i18next loses Arabic's plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../common/constants/appearance';
import { isolated, isRtl } from './direction';
import { inDigits, type Locale } from './locale';

const MESSAGES: Record<Language, () => Promise<{ messages: object }>> = {
  en: () => import('./en'),
  ar: () => import('./ar'),
  fr: () => import('./fr'),
  ur: () => import('./ur'),
  de: () => import('./de'),
};

export async function buildTranslator({
  language,
  digits,
}: Locale): Promise<i18n> {
  const { messages } = await MESSAGES[language]();

  function prepareValue(value: string): string {
    if (/^\d+$/.test(value)) {
      return inDigits(value, digits);
    }
    const leftToRight = /[A-Za-z0-9+−°]/.test(value);
    return isRtl(language) && leftToRight ? isolated(value) : value;
  }

  const translator = createInstance();
  await translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: messages } },
    interpolation: { escape: prepareValue },
  });
  return translator;
}
