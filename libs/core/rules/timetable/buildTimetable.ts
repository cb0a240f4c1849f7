import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { MINUTE_MS } from '../../../common/constants/durations';
import type { DayTime } from '../../../common/constants/prayers';
import type { DateKey } from '../../../common/types/time';
import type {
  Calculation,
  DayTimes,
  PrayerTime,
  Site,
  TimeRule,
  Timetable,
} from '../../../common/types/timetable';
import { dateParts } from '../dates';

export function buildTimetable(
  site: Site,
  calculation: Calculation,
): Timetable {
  const parameters = CalculationMethod.MuslimWorldLeague();
  parameters.madhab = calculation.madhab;
  const point = new Coordinates(
    Math.max(-63, Math.min(63, site.lat)),
    site.lon,
  );
  return {
    tz: site.tz,
    on(date: DateKey): DayTimes {
      const { year, month, day } = dateParts(date);
      const times = new PrayerTimes(
        point,
        new Date(year, month - 1, day, 12),
        parameters,
      );
      function time(name: DayTime, rule: TimeRule): PrayerTime {
        const offsetMinutes = calculation.offsets[name];
        const at =
          (Math.round(times[name].getTime() / MINUTE_MS) + offsetMinutes) *
          MINUTE_MS;
        return {
          at,
          alertAt: at,
          estimated: false,
          basis: { rule, marginMinutes: 0, elevationMinutes: 0, offsetMinutes },
        };
      }
      return {
        fajr: time('fajr', { kind: 'angle', degrees: 18 }),
        sunrise: time('sunrise', { kind: 'horizon' }),
        dhuhr: time('dhuhr', { kind: 'noon' }),
        asr: time('asr', {
          kind: 'shadow',
          lengths: calculation.madhab === 'hanafi' ? 2 : 1,
        }),
        maghrib: time('maghrib', { kind: 'horizon' }),
        isha: time('isha', { kind: 'angle', degrees: 17 }),
      };
    },
  };
}
