import {
  Body,
  Equator,
  Observer,
  SearchAltitude,
  SearchHourAngle,
} from 'astronomy-engine';
import { DAY_MS, SECOND_MS } from '../../libs/common/constants/durations';
import { DAY_TIMES } from '../../libs/common/constants/prayers';
import { dayNumber } from '../../libs/common/time/dates';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { methodDays } from '../../libs/core/rules/timetable/methodDays';

const LATITUDES = [-47.9, -33.9, -6.2, 0, 21.4, 35.7, 47.9];
const LONGITUDES = [-179.5, -122.3, -43.2, 0, 39.8, 106.8, 179.5];
const DAYS = Array.from(
  { length: 16 },
  (_, i) => dayNumber('2026-01-01') + i * 251,
);
const DEGREE = Math.PI / 180;

function ephemeris(
  lat: number,
  lon: number,
  day: number,
  shadows: number,
  elevationM: number,
) {
  const observer = new Observer(lat, lon, 0);
  const midnight = new Date((day - lon / 360) * DAY_MS);
  const noon = SearchHourAngle(Body.Sun, observer, 0, midnight).time;
  const passes = (side: number, altitude: number) =>
    SearchAltitude(
      Body.Sun,
      observer,
      -side,
      noon,
      side,
      altitude,
    )!.date.getTime();
  const { dec } = Equator(Body.Sun, noon, observer, true, true);
  const shadow = shadows + Math.tan(Math.abs(lat - dec) * DEGREE);
  const horizon = -50 / 60 - 0.0347 * Math.sqrt(elevationM);
  return {
    fajr: passes(-1, -18),
    sunrise: passes(-1, horizon),
    dhuhr: noon.date.getTime(),
    asr: passes(1, Math.atan(1 / shadow) / DEGREE),
    maghrib: passes(1, horizon),
    isha: passes(1, -17),
  };
}

describe.each([
  { madhab: 'shafi', shadows: 1, elevationM: 0 },
  { madhab: 'hanafi', shadows: 2, elevationM: 3000 },
] as const)(
  'unrounded times below 48°, $madhab at $elevationM m',
  ({ madhab, shadows, elevationM }) => {
    const calculation = {
      ...defaultCalculation(undefined),
      madhab,
      elevationM,
    };
    const pairs = LATITUDES.flatMap(lat =>
      LONGITUDES.flatMap(lon => {
        const timesOn = methodDays(
          { lat, lon },
          { fajr: 18, isha: 17 },
          calculation,
        );
        return DAYS.map(day => ({
          ours: timesOn(day, false),
          theirs: ephemeris(lat, lon, day, shadows, elevationM),
        }));
      }),
    );

    it.each(DAY_TIMES)('%s agrees with astronomy-engine', name => {
      const worst = Math.max(
        ...pairs.map(({ ours, theirs }) =>
          Math.abs(ours[name].at - theirs[name]),
        ),
      );
      expect(worst / SECOND_MS).toBeLessThan(name === 'asr' ? 30 : 15);
    });
  },
);
