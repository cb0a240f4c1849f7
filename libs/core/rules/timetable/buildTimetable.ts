import { DAY_MS, MINUTE_MS } from '../../../common/constants/durations';
import type { DateKey, Instant } from '../../../common/types/time';
import type {
  Calculation,
  DayTimes,
  Site,
  Timetable,
} from '../../../common/types/timetable';
import { dayNumber } from '../dates';
import { isTableRamadan } from '../hijri';
import { utcOffsetMinutes } from '../zones';
import { withOffsets } from './offsets';
import { printedDays } from './printedDays';
import { remembered } from './remembered';
import { meanNoon } from './sunGeometry';

export function buildTimetable(
  site: Site,
  calculation: Calculation,
): Timetable {
  // `adhan` counts the days of 180° west as those of 180° east.
  const lon = site.lon === -180 ? 180 : site.lon;
  const printedOn = printedDays({ ...site, lon }, calculation);

  const localDay = (instant: Instant): number =>
    Math.floor(
      (instant + utcOffsetMinutes(instant, site.tz) * MINUTE_MS) / DAY_MS,
    );

  /** Beside the date line, the place's date is not the sun's. The right day has its Dhuhr on that date. */
  const datedOn = remembered(day => {
    const inRamadan = isTableRamadan(day);
    const sunDay = day - (localDay(meanNoon(lon, day)) - day);
    const times = printedOn(sunDay, inRamadan);
    const daysLate = localDay(times.dhuhr.at) - day;
    return daysLate === 0 ? times : printedOn(sunDay - daysLate, inRamadan);
  });

  /** In a short night, the rules can put Isha on Maghrib or on the next Fajr. */
  const orderedOn = remembered((day): DayTimes => {
    const times = datedOn(day);
    const at = Math.max(
      Math.min(times.isha.at, datedOn(day + 1).fajr.at - MINUTE_MS),
      times.maghrib.at + MINUTE_MS,
    );
    return at === times.isha.at
      ? times
      : { ...times, isha: { ...times.isha, at, alertAt: at, estimated: true } };
  });

  const finalOn = remembered(day =>
    withOffsets(orderedOn, day, calculation.offsets),
  );

  return {
    tz: site.tz,
    on: (date: DateKey): DayTimes => finalOn(dayNumber(date)),
  };
}
