import type { Language } from '../../common/constants/appearance';
import type { VerseRange } from '../quran/verses';

export interface Passage {
  id: string;
  title: Record<Language, string>;
  verses: VerseRange;
}

/** In the Quran's order. */
export const PASSAGES: readonly Passage[] = [
  {
    id: 'fatiha',
    title: {
      en: 'Al-Fatiha',
      ar: 'سورة الفاتحة',
      fr: 'Al-Fatiha',
      ur: 'سورۂ فاتحہ',
      de: 'Al-Fatiha',
    },
    verses: { surah: 1, from: 1, to: 7 },
  },
  {
    id: 'ayat-al-kursi',
    title: {
      en: 'Ayat al-Kursi',
      ar: 'آية الكرسي',
      fr: 'Le verset du Trône',
      ur: 'آیت الکرسی',
      de: 'Der Thronvers',
    },
    verses: { surah: 2, from: 255, to: 255 },
  },
  {
    id: 'baqara-end',
    title: {
      en: 'The end of al-Baqara',
      ar: 'خواتيم سورة البقرة',
      fr: 'La fin d’al-Baqara',
      ur: 'سورۂ بقرہ کی آخری آیات',
      de: 'Das Ende von al-Baqara',
    },
    verses: { surah: 2, from: 285, to: 286 },
  },
  {
    id: 'kahf-start',
    title: {
      en: 'The start of al-Kahf',
      ar: 'فواتح سورة الكهف',
      fr: 'Le début d’al-Kahf',
      ur: 'سورۂ کہف کی ابتدائی آیات',
      de: 'Der Anfang von al-Kahf',
    },
    verses: { surah: 18, from: 1, to: 10 },
  },
  {
    id: 'hashr-end',
    title: {
      en: 'The end of al-Hashr',
      ar: 'خواتيم سورة الحشر',
      fr: 'La fin d’al-Hashr',
      ur: 'سورۂ حشر کی آخری آیات',
      de: 'Das Ende von al-Hashr',
    },
    verses: { surah: 59, from: 22, to: 24 },
  },
  {
    id: 'mulk',
    title: {
      en: 'Al-Mulk',
      ar: 'سورة الملك',
      fr: 'Al-Mulk',
      ur: 'سورۂ ملک',
      de: 'Al-Mulk',
    },
    verses: { surah: 67, from: 1, to: 30 },
  },
  {
    id: 'kafirun',
    title: {
      en: 'Al-Kafirun',
      ar: 'سورة الكافرون',
      fr: 'Al-Kafirun',
      ur: 'سورۂ کافرون',
      de: 'Al-Kafirun',
    },
    verses: { surah: 109, from: 1, to: 6 },
  },
  {
    id: 'ikhlas',
    title: {
      en: 'Al-Ikhlas',
      ar: 'سورة الإخلاص',
      fr: 'Al-Ikhlas',
      ur: 'سورۂ اخلاص',
      de: 'Al-Ikhlas',
    },
    verses: { surah: 112, from: 1, to: 4 },
  },
  {
    id: 'falaq',
    title: {
      en: 'Al-Falaq',
      ar: 'سورة الفلق',
      fr: 'Al-Falaq',
      ur: 'سورۂ فلق',
      de: 'Al-Falaq',
    },
    verses: { surah: 113, from: 1, to: 5 },
  },
  {
    id: 'nas',
    title: {
      en: 'An-Nas',
      ar: 'سورة الناس',
      fr: 'An-Nas',
      ur: 'سورۂ ناس',
      de: 'An-Nas',
    },
    verses: { surah: 114, from: 1, to: 6 },
  },
];
