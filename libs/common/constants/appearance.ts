export const LANGUAGES = ['en', 'ar', 'fr', 'ur', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEMES = ['light', 'dark', 'amoled'] as const;
export type Theme = (typeof THEMES)[number];

export const BACKGROUNDS = ['lattice', 'dunes', 'arches', 'stars'] as const;
export type Background = (typeof BACKGROUNDS)[number];

/** PostScript names. Each is also its file's name, which is how Android finds it. */
export const FACES = {
  quran: 'AmiriQuran-Regular',
  naskh: 'NotoNaskhArabic-Regular',
  naskhBold: 'NotoNaskhArabic-Bold',
  nastaliq: 'NotoNastaliqUrdu-Regular',
  nastaliqBold: 'NotoNastaliqUrdu-Bold',
} as const;
