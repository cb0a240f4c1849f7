import type { Method } from '../../../common/constants/calculation';
import type { DayTime } from '../../../common/constants/prayers';
import type { Calculation, Site } from '../../../common/types/timetable';
import { eachTime } from './eachTime';
import {
  almanacShadow,
  endOfDaySun,
  nextDaySun,
  refractedShadow,
  startOfDaySun,
  sunOfYear,
  upToLatitude,
} from './readings';
import type { Reading } from './readings';

export type Margins = Partial<Record<DayTime, number>>;

export interface Profile {
  /** Degrees below the horizon. */
  fajr: number;
  /** Degrees below the horizon, or minutes after Maghrib. */
  isha: number | { minutes: number; inRamadan?: number };
  /** Degrees below the horizon, where Maghrib is not sunset. */
  maghrib?: number;
  /** Minutes added before rounding. */
  margins?: Margins;
  ramadanMargins?: Margins;
  /** To the nearest minute unless stated. */
  rounding?: Partial<Record<DayTime, 'up' | 'down'>>;
  /** Degrees by which the authority lowers the horizon. */
  horizon?: { sunrise: number; maghrib: number };
  /** Unless stated, the sun at each time's own moment. */
  reading?: Reading;
  /** The authority's own rule for short nights, which replaces the user's. */
  shortNights?: 'diyanet' | 'moonsighting' | 'wifaq';
}

interface Setting extends Calculation {
  country: string;
  groundM: number;
}

const UP = eachTime(() => 'up' as const);

/** For conventions that print no table: never before the zenith or sunset. */
const CAUTIOUS = {
  margins: { dhuhr: 1 },
  rounding: { maghrib: 'up' },
} as const;

/** Where Diyanet prints Isha at 16°. */
const DIYANET_NORTH =
  'AT BA BE BY CA CH CN CZ DE DK EE FI FR GB GL HR HU IE IS IT KZ LI LT LU LV MD MN NL NO PL RO RS RU SE SI SK UA US'.split(
    ' ',
  );

const INDONESIAN_HIGHLANDS_M = 450;

const lowerBy = (degrees: number): Profile['horizon'] => ({
  sunrise: degrees,
  maghrib: degrees,
});

const PROFILES: Record<Method, Profile | ((setting: Setting) => Profile)> = {
  MWL: { fajr: 18, isha: 17, ...CAUTIOUS },
  ISNA: { fajr: 15, isha: 15, ...CAUTIOUS },
  France: { fajr: 12, isha: 12, ...CAUTIOUS },
  Custom: ({ customAngles }) => ({ ...customAngles, ...CAUTIOUS }),
  Egypt: { fajr: 19.5, isha: 17.5, horizon: lowerBy(0.012) },
  Karachi: { fajr: 18, isha: 18 },
  Tehran: { fajr: 17.7, isha: 14, maghrib: 4.5 },
  Kuwait: {
    fajr: 18,
    isha: 17.5,
    margins: { asr: 0.15 },
    reading: upToLatitude(33, sunOfYear(1978)),
  },
  UmmAlQura: {
    fajr: 18.5,
    isha: { minutes: 90, inRamadan: 120 },
    rounding: { ...UP, sunrise: 'down' },
    reading: upToLatitude(33, endOfDaySun),
  },
  Qatar: {
    fajr: 18,
    isha: { minutes: 90 },
    margins: { fajr: -1, dhuhr: 1, asr: 1, maghrib: 2 },
    ramadanMargins: { maghrib: 3 },
    reading: upToLatitude(33, sunOfYear(2006)),
  },
  Dubai: ({ groundM }) => ({
    fajr: 18,
    isha: 18,
    margins: { fajr: -0.4, sunrise: -0.4, dhuhr: 2 },
    horizon: lowerBy(0.52 + 0.01 * Math.sqrt(groundM)),
    reading: refractedShadow,
  }),
  Turkey: ({ country }) => ({
    fajr: 18,
    isha: DIYANET_NORTH.includes(country) ? 16 : 17,
    margins: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
    reading: startOfDaySun,
    shortNights: 'diyanet',
  }),
  MoonsightingCommittee: {
    fajr: 18,
    isha: 18,
    margins: { dhuhr: 5, maghrib: 3 },
    shortNights: 'moonsighting',
  },
  Wifaq: ({ madhab }) => ({
    fajr: 18,
    isha: 15,
    margins: { dhuhr: 4, maghrib: 5 },
    rounding: madhab === 'shafi' ? { asr: 'down' } : {},
    reading: almanacShadow,
    shortNights: 'wifaq',
  }),
  Singapore: {
    fajr: 20,
    isha: 18,
    margins: { dhuhr: 1 },
    ramadanMargins: { maghrib: 1 },
    rounding: UP,
    reading: upToLatitude(3, nextDaySun),
  },
  Malaysia: {
    fajr: 18,
    isha: 18,
    margins: { dhuhr: 1.07 },
    rounding: { ...UP, sunrise: 'down' },
  },
  Indonesia: ({ groundM }) => ({
    fajr: 20,
    isha: 18,
    margins: { fajr: 2, sunrise: -3, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 },
    rounding: UP,
    horizon: lowerBy(groundM > INDONESIAN_HIGHLANDS_M ? 1.167 : 0.167),
    reading: almanacShadow,
  }),
  Morocco: ({ groundM }) => ({
    fajr: 19,
    isha: 17,
    margins: { sunrise: -1, dhuhr: 5, maghrib: 1.8 },
    rounding: { fajr: 'down' },
    horizon: {
      sunrise: 0.42 + 0.025 * Math.sqrt(groundM),
      maghrib: 0.47 + 0.021 * Math.sqrt(groundM),
    },
    reading: refractedShadow,
  }),
  Algeria: { fajr: 18, isha: 17, margins: { maghrib: 3 }, rounding: UP },
};

export function profileFor(site: Site, calculation: Calculation): Profile {
  const profile = PROFILES[calculation.method];
  return typeof profile === 'function'
    ? profile({
        ...calculation,
        country: site.country ?? '',
        groundM: Math.max(site.groundM ?? 0, 0),
      })
    : profile;
}
