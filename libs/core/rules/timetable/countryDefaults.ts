import { METHODS } from '../../../common/constants/calculation';
import type { Madhab, Method } from '../../../common/constants/calculation';
import type { Calculation } from '../../../common/types/timetable';

/** ISO 3166 codes. Every other country takes the Muslim World League's angles. */
const METHOD_COUNTRIES: Partial<Record<Method, readonly string[]>> = {
  ISNA: ['US', 'CA', 'KZ'],
  Egypt: ['EG', 'SD', 'SS', 'LY', 'SY', 'LB'],
  UmmAlQura: ['SA', 'YE'],
  Karachi: ['PK', 'IN', 'BD', 'AF', 'NP', 'LK', 'MV'],
  Dubai: ['AE', 'OM', 'BH', 'JO', 'TN'],
  Kuwait: ['KW'],
  Qatar: ['QA'],
  Singapore: ['SG', 'BN'],
  Turkey: 'TR CY DE AT CH NL BE SE BG AL XK MK BA'.split(' '),
  Tehran: ['IR'],
  MoonsightingCommittee: ['GB'],
  France: ['FR'],
  Indonesia: ['ID'],
  Malaysia: ['MY'],
  Morocco: ['MA', 'EH'],
  Algeria: ['DZ'],
};

/** Where timetables print the later Asr. Turkey is Hanafi, but Diyanet prints the earlier. */
const LATER_ASR_COUNTRIES = 'PK IN BD AF NP MM UZ KZ KG TJ TM RU CN'.split(' ');

export function countryDefaults(country: string | undefined): {
  method: Method;
  madhab: Madhab;
} {
  const code = country?.toUpperCase() ?? '';
  return {
    method: METHODS.find(one => METHOD_COUNTRIES[one]?.includes(code)) ?? 'MWL',
    madhab: LATER_ASR_COUNTRIES.includes(code) ? 'hanafi' : 'shafi',
  };
}

export const defaultCalculation = (
  country: string | undefined,
): Calculation => ({
  ...countryDefaults(country),
  customAngles: { fajr: 18, isha: 17 },
  highLatRule: 'twilightAngle',
  elevationM: 0,
  offsets: { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
});
