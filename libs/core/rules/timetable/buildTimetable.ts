import { dayNumber } from '../../../common/time/dates';
import { dayNumberInZone } from '../../../common/time/zones';
import type { DateKey, Instant } from '../../../common/types/time';
import type {
  Calculation,
  DayTimes,
  Site,
  Timetable,
} from '../../../common/types/timetable';
import { isTableRamadan } from '../hijri';
import { withIshaInOrder, withOffsets } from './ordering';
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
    dayNumberInZone(instant, site.tz);

  /** Beside the date line, the place's date is not the sun's. The right day has its Dhuhr on that date. */
  const datedOn = remembered(day => {
    const inRamadan = isTableRamadan(day);
    const sunDay = day - (localDay(meanNoon(lon, day)) - day);
    const times = printedOn(sunDay, inRamadan);
    const daysLate = localDay(times.dhuhr.at) - day;
    return daysLate === 0 ? times : printedOn(sunDay - daysLate, inRamadan);
  });

  const orderedOn = remembered(day =>
    withIshaInOrder(datedOn(day), datedOn(day + 1).fajr.at),
  );

  const finalOn = remembered(day =>
    withOffsets(orderedOn, day, calculation.offsets),
  );

  return {
    tz: site.tz,
    on: (date: DateKey): DayTimes => finalOn(dayNumber(date)),
  };
}
