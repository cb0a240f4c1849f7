import type { Language } from '../../common/constants/appearance';

export const TRANSLATORS: Record<Exclude<Language, 'ar'>, string> = {
  en: 'Saheeh International',
  fr: 'Muhammad Hamidullah',
  ur: 'فتح محمد جالندھری',
  de: 'Frank Bubenheim und Nadeem Elyas',
};
