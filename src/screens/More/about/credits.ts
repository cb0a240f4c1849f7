export interface Credit {
  role:
    | 'quranText'
    | 'quranTranslations'
    | 'corpus'
    | 'places'
    | 'map'
    | 'declination'
    | 'unicode'
    | 'adhan'
    | 'recitation';
  notice: string;
  page?: string;
}

/** Notices stay in the words that their owners ask for. Recordings are credited from the build's own list. */
export const CREDITS: Credit[] = [
  {
    role: 'quranText',
    notice:
      'Tanzil Quran Text (Uthmani), © Tanzil Project, CC BY 3.0. Copied verbatim; changing it is not allowed.',
    page: 'https://tanzil.net',
  },
  {
    role: 'quranTranslations',
    notice:
      'Saheeh International; Muhammad Hamidullah; Frank Bubenheim, Nadeem Elyas; Fateh Muhammad Jalandhari',
  },
  {
    role: 'corpus',
    notice: 'Quranic Arabic Corpus, Kais Dukes',
    page: 'https://corpus.quran.com',
  },
  {
    role: 'places',
    notice: 'GeoNames, CC BY 4.0',
    page: 'https://www.geonames.org',
  },
  {
    role: 'map',
    notice: '© OpenStreetMap contributors, ODbL 1.0',
    page: 'https://www.openstreetmap.org/copyright',
  },
  {
    role: 'declination',
    notice: 'World Magnetic Model 2025, NOAA NCEI, British Geological Survey',
    page: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  {
    role: 'unicode',
    notice: 'Unicode CLDR, ICU, Unicode License v3',
    page: 'https://www.unicode.org/license.txt',
  },
];
