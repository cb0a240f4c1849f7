import SURAHS from '../../../assets/data/quran/surahs.json';
import type { Language } from '../../common/constants/appearance';

export function surahName(surah: number, language: Language): string {
  const names = SURAHS[surah - 1];
  return language === 'ar' || language === 'ur' ? names[language] : names.latin;
}
