import { DAY_MS, MINUTE_MS } from '../../../common/constants/durations';
import type { Instant } from '../../../common/types/time';
import type { Margins } from './profiles';
import { startOfDayTimes } from './readings';
import { remembered } from './remembered';
import type { Sky } from './sun';
import { meanNoon } from './sunGeometry';
import { NIGHTWARD } from './twilight';
import type { Twilight } from './twilight';

/** The rule is worked at these angles, whatever the country's own Isha. */
const ANGLES = { fajrAngle: 18, ishaAngle: 16 };
const RAMP_MS = 20 * MINUTE_MS;
const YEAR_DAYS = 365.2422;
const HALF_YEAR_DAYS = 182;
const SOLSTICE_DAY = {
  north: Date.UTC(2026, 5, 21, 8, 25) / DAY_MS,
  south: Date.UTC(2026, 11, 21, 20, 50) / DAY_MS,
};

/** The nearest day before (−1) or after (1) midsummer from which on a test holds. */
function firstDayOut(
  midsummer: number,
  direction: number,
  holds: (day: number) => boolean,
): number {
  let inside = 0;
  let outside = HALF_YEAR_DAYS;
  while (outside - inside > 1) {
    const middle = Math.floor((inside + outside) / 2);
    if (holds(midsummer + direction * middle)) {
      outside = middle;
    } else {
      inside = middle;
    }
  }
  return midsummer + direction * outside;
}

/**
 * Through the gap of nights without a dawn, Diyanet carries on the share of the
 * night that its first third had on the last night with one. Straight ramps join
 * the gap to the true times. Gives nothing on days when the true time stands.
 */
export function diyanetSummer(
  sky: Sky,
  margins: Margins = {},
): (name: Twilight, day: number) => Instant | undefined {
  const ruleSky = { ...sky, ...ANGLES };

  /** Distances from mean noon, so that mornings and evenings work alike. */
  const reachOn = remembered(day => {
    const times = startOfDayTimes(ruleSky, day);
    const noon = meanNoon(sky.lon, day);
    const sunrise = noon - times.sunrise - (margins.sunrise ?? 0) * MINUTE_MS;
    const maghrib = times.maghrib - noon + (margins.maghrib ?? 0) * MINUTE_MS;
    return {
      fajr: noon - times.fajr,
      isha: times.isha - noon,
      sunrise,
      maghrib,
      night: DAY_MS - sunrise - maghrib,
    };
  });

  const seasonAround = remembered(midsummer => {
    const hasDawn = (day: number): boolean => !Number.isNaN(reachOn(day).fajr);
    const first = firstDayOut(midsummer, -1, hasDawn) + 1;
    const last = firstDayOut(midsummer, 1, hasDawn) - 1;
    const { fajr, maghrib, night } = reachOn(
      hasDawn(first) ? first : first - 1,
    );
    return { first, last, share: (DAY_MS - fajr - maghrib) / 3 / night };
  });

  function carried(name: Twilight, day: number, share: number): number {
    const { sunrise, maghrib, night } = reachOn(day);
    return name === 'isha'
      ? maghrib + share * night
      : sunrise + (share * night * ANGLES.fajrAngle) / ANGLES.ishaAngle;
  }

  return (name: Twilight, day: number): Instant | undefined => {
    const solstice = sky.lat < 0 ? SOLSTICE_DAY.south : SOLSTICE_DAY.north;
    const years = Math.round((day - solstice) / YEAR_DAYS);
    const midsummer = Math.round(solstice + years * YEAR_DAYS);
    const { first, last, share } = seasonAround(midsummer);
    const { fajr, isha } = reachOn(midsummer);
    // In the north, a late enough Isha makes midsummer a gap of one day.
    const isLate = sky.lat > 0 && isha > carried('isha', midsummer, share);
    if (!isLate && !Number.isNaN(fajr)) {
      return undefined;
    }
    const edge = Math.min(Math.max(day, first), last);
    let reach = carried(name, edge, share);
    if (day !== edge) {
      const foot = reach - RAMP_MS;
      const isClear = (other: number): boolean => reachOn(other)[name] <= foot;
      if (isClear(day)) {
        return undefined;
      }
      const clear = firstDayOut(midsummer, Math.sign(day - edge), isClear);
      const rampDays = Math.max(Math.abs(clear - edge) - 1, 1);
      reach -= (RAMP_MS * Math.abs(day - edge)) / rampDays;
    }
    return meanNoon(sky.lon, day) + NIGHTWARD[name] * reach;
  };
}
