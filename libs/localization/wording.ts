import type { i18n, TFunction } from 'i18next';
import type { Town } from '../common/types/geo';
import { buildTranslator } from './buildTranslator';
import { buildDateFormat, type DateFormat } from './dateFormat';
import { isolated, isRtl } from './direction';
import type { Locale } from './locale';
import { buildQuantityFormat, type QuantityFormat } from './quantityFormat';

export interface Format extends DateFormat, QuantityFormat {
  placeName(place: Pick<Town, 'name' | 'arabicName' | 'urduName'>): string;
  zoneName(tz: string): string;
  /** Short facts on one line, leaving out those that are absent. */
  line(...parts: (string | false | null | undefined)[]): string;
}

/** All that turns the app's values into the user's language, on screen or off it. */
export interface Wording extends Locale {
  rtl: boolean;
  translator: i18n;
  t: TFunction;
  format: Format;
}

async function buildWording(locale: Locale): Promise<Wording> {
  const translator = await buildTranslator(locale);
  const { t } = translator;
  const { language } = locale;
  const rtl = isRtl(language);
  const format: Format = {
    ...buildDateFormat(t),
    ...buildQuantityFormat(t, locale),
    placeName: ({ name, arabicName, urduName }) =>
      (language === 'ar' && arabicName) ||
      (language === 'ur' && urduName) ||
      name,
    zoneName: tz => tz.replace(/_/g, ' '),
    line(...parts) {
      const present = parts.filter((part): part is string => !!part);
      // A middle dot would pass for the Arabic zero.
      return rtl
        ? `\u200F${present.map(isolated).join(' – ')}`
        : present.join(' · ');
    },
  };
  return { ...locale, rtl, translator, t, format };
}

const loaded = new WeakMap<Locale, Promise<Wording>>();

export function loadWording(locale: Locale): Promise<Wording> {
  const wording = loaded.get(locale) ?? buildWording(locale);
  loaded.set(locale, wording);
  return wording;
}
