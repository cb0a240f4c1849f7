import {
  CalculationMethod,
  CalculationParameters,
  Coordinates,
  PrayerTimes,
} from 'adhan';
import type { Method } from '../../libs/common/constants/calculation';
import type { DayTime } from '../../libs/common/constants/prayers';
import { dateParts } from '../../libs/common/time/dates';
import type { DateKey, Instant } from '../../libs/common/types/time';
import type { Calculation, Site } from '../../libs/common/types/timetable';
import { buildTimetable } from '../../libs/core/rules/timetable/buildTimetable';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { eachTime } from '../../libs/core/rules/timetable/eachTime';

type Setting = Site & Pick<Calculation, 'madhab'>;
type DayCalculator = (date: DateKey) => Record<DayTime, Instant>;
export type Calculator = (place: Setting, method: Method) => DayCalculator;

/** The Muslim World League's is the nearest for every other method. */
const NEAREST_PRESET: Partial<Record<Method, () => CalculationParameters>> = {
  ISNA: CalculationMethod.NorthAmerica,
  France: CalculationMethod.NorthAmerica,
  Egypt: CalculationMethod.Egyptian,
  UmmAlQura: CalculationMethod.UmmAlQura,
  Karachi: CalculationMethod.Karachi,
  Dubai: CalculationMethod.Dubai,
  Kuwait: CalculationMethod.Kuwait,
  Qatar: CalculationMethod.Qatar,
  Singapore: CalculationMethod.Singapore,
  Indonesia: CalculationMethod.Singapore,
  Malaysia: CalculationMethod.Singapore,
  Turkey: CalculationMethod.Turkey,
  Tehran: CalculationMethod.Tehran,
  MoonsightingCommittee: CalculationMethod.MoonsightingCommittee,
};

export function byApp(place: Setting, method: Method): DayCalculator {
  const timetable = buildTimetable(place, {
    ...defaultCalculation(place.country),
    method,
    madhab: place.madhab,
  });
  return date => eachTime(name => timetable.on(date)[name].at);
}

export function byPreset(place: Setting, method: Method): DayCalculator {
  const point = new Coordinates(place.lat, place.lon);
  const parameters = (
    NEAREST_PRESET[method] ?? CalculationMethod.MuslimWorldLeague
  )();
  parameters.madhab = place.madhab;
  return date => {
    const { year, month, day } = dateParts(date);
    const times = new PrayerTimes(
      point,
      new Date(year, month - 1, day, 12),
      parameters,
    );
    return eachTime(name => times[name].getTime());
  };
}
