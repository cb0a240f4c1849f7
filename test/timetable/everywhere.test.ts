import fc from 'fast-check';
import {
  CUSTOM_ANGLE_RANGE,
  HIGH_LAT_RULES,
  MADHABS,
  MAX_ELEVATION_M,
  MAX_OFFSET_MINUTES,
  METHODS,
} from '../../libs/common/constants/calculation';
import { HOUR_MS, MINUTE_MS } from '../../libs/common/constants/durations';
import { DAY_TIMES } from '../../libs/common/constants/prayers';
import {
  addDays,
  dateOfDayNumber,
  datesFrom,
  dayNumber,
} from '../../libs/common/time/dates';
import { dateInZone, utcOffsetMinutes } from '../../libs/common/time/zones';
import type { Timetable } from '../../libs/common/types/timetable';
import { signedDegrees } from '../../libs/core/rules/geo';
import { tahajjudWindow } from '../../libs/core/rules/tahajjud';
import { eachTime } from '../../libs/core/rules/timetable/eachTime';
import { REYKJAVIK, TROMSO } from '../fakes/places';
import { minutesBetween, timetableAt } from './support';

const SEED = 1448;

const evenly = (min: number, max: number) =>
  fc
    .noBias(fc.integer({ min: min * 100, max: max * 100 }))
    .map(value => value / 100);

const withEnds = (min: number, max: number) =>
  fc.oneof(fc.constantFrom(0, min, max), fc.integer({ min, max }));

/** Any zone, at any latitude, up to four hours of sun from the zone's own meridian. */
const sites = fc
  .record({
    tz: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    lat: fc.oneof(
      evenly(-90, 90),
      evenly(58, 70),
      evenly(-70, -58),
      fc.constantFrom(-90, 0, 48, 90),
    ),
    east: evenly(-60, 60),
    country: fc.constantFrom(undefined, 'DE', 'TR'),
    groundM: withEnds(-430, 5100),
  })
  .map(({ east, ...site }) => ({
    ...site,
    lon: signedDegrees(utcOffsetMinutes(Date.UTC(2027, 0), site.tz) / 4 + east),
  }));

const angle = evenly(CUSTOM_ANGLE_RANGE.min, CUSTOM_ANGLE_RANGE.max);

const calculations = fc.record({
  method: fc.constantFrom(...METHODS),
  customAngles: fc.record({ fajr: angle, isha: angle }),
  madhab: fc.constantFrom(...MADHABS),
  highLatRule: fc.constantFrom(...HIGH_LAT_RULES),
  elevationM: withEnds(0, MAX_ELEVATION_M),
  offsets: fc.record(
    eachTime(() => withEnds(-MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES)),
  ),
});

const dates = fc
  .noBias(
    fc.integer({ min: dayNumber('2024-01-01'), max: dayNumber('2060-12-31') }),
  )
  .map(dateOfDayNumber);

function faultsOn(timetable: Timetable, date: string) {
  const times = timetable.on(date);
  const line = [
    ...DAY_TIMES.map(name => times[name].at),
    timetable.on(addDays(date, 1)).fajr.at,
  ];
  const tahajjud = tahajjudWindow(timetable, date);
  const checks = {
    'whole minutes': line.every(at => at % MINUTE_MS === 0),
    'in order': line.every((at, i) => i === 0 || at > line[i - 1]),
    'Dhuhr on the date': dateInZone(times.dhuhr.at, timetable.tz) === date,
    'around that Dhuhr': DAY_TIMES.every(
      name => Math.abs(times[name].at - times.dhuhr.at) < 13.5 * HOUR_MS,
    ),
    'alerts not early': DAY_TIMES.every(
      name => times[name].alertAt >= times[name].at,
    ),
    'Tahajjud in the night':
      times.maghrib.at < tahajjud.start && tahajjud.start < tahajjud.end,
  };
  return Object.entries(checks)
    .filter(([, holds]) => !holds)
    .map(([check]) => `${date}: ${check}`);
}

it('gives six valid times in order on the right day, for any place and settings', () => {
  fc.assert(
    fc.property(sites, calculations, dates, (site, calculation, date) => {
      expect(faultsOn(timetableAt(site, calculation), date)).toEqual([]);
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

it('reports just the part of each offset that it applied', () => {
  fc.assert(
    fc.property(sites, calculations, dates, (site, calculation, date) => {
      const moved = timetableAt(site, calculation).on(date);
      const plain = timetableAt(site, { ...calculation, offsets: {} }).on(date);
      for (const name of DAY_TIMES) {
        const asked = calculation.offsets[name];
        const applied = minutesBetween(plain[name].at, moved[name].at);
        expect(moved[name].basis.offsetMinutes).toBe(applied);
        expect(applied).toBeGreaterThanOrEqual(Math.min(asked, 0));
        expect(applied).toBeLessThanOrEqual(Math.max(asked, 0));
      }
    }),
    { seed: SEED, numRuns: 400 },
  );
});

it.each(METHODS)(
  '%s holds through the start and end of polar day and night',
  method => {
    const timetable = timetableAt(TROMSO, { method });
    expect(
      datesFrom('2027-01-01', 365).flatMap(date => faultsOn(timetable, date)),
    ).toEqual([]);
  },
);

it.each([
  REYKJAVIK,
  { lat: -13.83, lon: -171.77, tz: 'Pacific/Apia' },
  { lat: 1.87, lon: -157.43, tz: 'Pacific/Kiritimati' },
  { lat: -21.14, lon: -175.2, tz: 'Pacific/Tongatapu' },
  { lat: -16.8, lon: 180, tz: 'Pacific/Fiji' },
  { lat: -16.8, lon: -180, tz: 'Pacific/Fiji' },
  { lat: -16.8, lon: -179.99, tz: 'Pacific/Fiji' },
  { lat: 52.9, lon: 173.2, tz: 'America/Adak' },
  { lat: -90, lon: 139.27, tz: 'Antarctica/McMurdo' },
  { lat: 90, lon: 0, tz: 'UTC' },
])('holds on every day of a leap year at $lat, $lon in $tz', site => {
  for (const method of ['MWL', 'Turkey'] as const) {
    const timetable = timetableAt(site, { method });
    expect(
      datesFrom('2028-01-01', 366).flatMap(date => faultsOn(timetable, date)),
    ).toEqual([]);
  }
});
