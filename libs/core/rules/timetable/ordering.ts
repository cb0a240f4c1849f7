import { MINUTE_MS } from '../../../common/constants/durations';
import { DAY_TIMES } from '../../../common/constants/prayers';
import type { Instant } from '../../../common/types/time';
import type { Calculation, DayTimes } from '../../../common/types/timetable';
import { eachTime } from './eachTime';

/** In a short night, the rules can put Isha on the next Fajr, or a low horizon Maghrib on Isha. */
export function withIshaInOrder(times: DayTimes, nextFajr: Instant): DayTimes {
  const { maghrib, isha } = times;
  const at = Math.max(
    Math.min(isha.at, nextFajr - MINUTE_MS),
    maghrib.at + MINUTE_MS,
  );
  if (at === isha.at) {
    return times;
  }
  const pushedMinutes = Math.max(at - isha.at, 0) / MINUTE_MS;
  const elevationMinutes = Math.min(
    pushedMinutes,
    maghrib.basis.elevationMinutes,
  );
  const basis = { ...isha.basis, elevationMinutes };
  return { ...times, isha: { at, alertAt: at, estimated: true, basis } };
}

/**
 * A day with the user's offsets. A time stops a minute short of its neighbour,
 * in the next or the previous day too, and never pushes it. Where two times
 * move towards each other, the one that moves earlier goes first.
 */
export function withOffsets(
  timesOn: (day: number) => DayTimes,
  day: number,
  offsets: Calculation['offsets'],
): DayTimes {
  const times = timesOn(day);
  if (DAY_TIMES.every(name => offsets[name] === 0)) {
    return times;
  }
  const wanted: Instant[] = [];
  const placed: Instant[] = [];
  const line = (at: Instant, minutes: number): void => {
    placed.push(at);
    wanted.push(at + minutes * MINUTE_MS);
  };
  line(timesOn(day - 1).isha.at, 0);
  DAY_TIMES.forEach(name => line(times[name].at, offsets[name]));
  line(timesOn(day + 1).fajr.at, offsets.fajr);

  for (let i = 1; i < placed.length; i++) {
    placed[i] = Math.min(
      placed[i],
      Math.max(wanted[i], placed[i - 1] + MINUTE_MS),
    );
  }
  for (let i = placed.length - 2; i > 0; i--) {
    placed[i] = Math.max(
      placed[i],
      Math.min(wanted[i], placed[i + 1] - MINUTE_MS),
    );
  }

  return eachTime(name => {
    const { at, alertAt, estimated, basis } = times[name];
    const change = placed[DAY_TIMES.indexOf(name) + 1] - at;
    return {
      at: at + change,
      // Someone who asks for an earlier time gets the earlier alert too.
      alertAt: Math.max(at + change, alertAt + Math.min(change, 0)),
      estimated,
      basis: { ...basis, offsetMinutes: change / MINUTE_MS },
    };
  });
}
