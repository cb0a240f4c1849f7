export const METHODS = [
  'MWL',
  'ISNA',
  'Egypt',
  'UmmAlQura',
  'Karachi',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Turkey',
  'Tehran',
  'MoonsightingCommittee',
  'France',
  'Indonesia',
  'Malaysia',
  'Morocco',
  'Algeria',
  'Wifaq',
  'Custom',
] as const;
export type Method = (typeof METHODS)[number];

export const MADHABS = ['shafi', 'hanafi'] as const;
export type Madhab = (typeof MADHABS)[number];

export const HIGH_LAT_RULES = [
  'twilightAngle',
  'seventhOfNight',
  'middleOfNight',
] as const;
export type HighLatRule = (typeof HIGH_LAT_RULES)[number];

export const MAX_OFFSET_MINUTES = 30;
export const MAX_ELEVATION_M = 3000;
export const CUSTOM_ANGLE_RANGE = { min: 10, max: 21 } as const;
export const MAX_HIJRI_SHIFT_DAYS = 2;
