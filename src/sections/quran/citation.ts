import { surahName } from '../../../libs/content/quran/surahs';
import { TRANSLATORS } from '../../../libs/content/quran/translators';
import type { VerseRange } from '../../../libs/content/quran/verses';
import type { Wording } from '../../../libs/localization/wording';

export function reference(
  { surah, from, to }: VerseRange,
  { t, language }: Wording,
): string {
  const values = { name: surahName(surah, language), surah, from, to };
  return t(from === to ? 'quran.verse' : 'quran.verses', values);
}

/** The reference and, where a translation is shown, whose it is. */
export function citation(range: VerseRange, wording: Wording): string {
  const { t, format, language } = wording;
  return format.line(
    reference(range, wording),
    language !== 'ar' &&
      t('quran.translatedBy', { name: TRANSLATORS[language] }),
  );
}
