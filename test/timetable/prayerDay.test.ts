import { DAY_TIMES } from '../../libs/common/constants/prayers';
import { addDays } from '../../libs/common/time/dates';
import type { Timetable } from '../../libs/common/types/timetable';
import {
  nextPrayer,
  prayerDate,
  prayerSpan,
} from '../../libs/core/rules/prayerDay';
import { lastThird, tahajjudWindow } from '../../libs/core/rules/tahajjud';
import { eachTime } from '../../libs/core/rules/timetable/eachTime';
import { CAIRO, LONDON, TROMSO } from '../fakes/places';
import { clock, instantAt, minutesBetween, timetableAt } from './support';

const MONDAY = '2027-06-21';
const TUESDAY = '2027-06-22';

const at = (date: string, time: string) => instantAt(date, time, LONDON);

/** The same six clock times every day. One that reads earlier than Fajr is after midnight. */
function everyDay(...clocks: string[]): Timetable {
  return {
    tz: LONDON.tz,
    on: date =>
      eachTime(name => {
        const time = clocks[DAY_TIMES.indexOf(name)];
        return {
          ...timetableAt(LONDON).on(date)[name],
          at: at(time < clocks[0] ? addDays(date, 1) : date, time),
        };
      }),
  };
}

const ordinary = everyDay('05:01', '06:20', '12:10', '15:30', '18:00', '19:30');
const lateIsha = everyDay('02:30', '04:00', '13:30', '18:00', '23:00', '00:30');

describe('the next prayer', () => {
  it('is tomorrow’s Fajr after Isha', () => {
    const now = at(MONDAY, '22:00');
    const next = nextPrayer(ordinary, now);
    expect(next).toMatchObject({ prayer: 'fajr', date: TUESDAY });
    expect(minutesBetween(now, next.at)).toBe(7 * 60 + 1);
  });

  it('is the evening’s Isha when that falls after midnight', () => {
    expect(nextPrayer(lateIsha, at(TUESDAY, '00:10'))).toEqual({
      prayer: 'isha',
      date: MONDAY,
      at: at(TUESDAY, '00:30'),
    });
  });

  it.each([
    ['05:00', 'fajr'],
    ['05:01', 'dhuhr'],
    ['15:30', 'maghrib'],
    ['15:31', 'maghrib'],
  ])('at %s is %s', (time, prayer) => {
    expect(nextPrayer(ordinary, at(MONDAY, time))).toMatchObject({
      prayer,
      date: MONDAY,
    });
  });
});

describe('the prayer day', () => {
  it('lasts until the next Fajr', () => {
    expect(prayerDate(ordinary, at(TUESDAY, '05:00'))).toBe(MONDAY);
    expect(prayerDate(ordinary, at(TUESDAY, '05:01'))).toBe(TUESDAY);
  });

  it('starts before midnight where Fajr does', () => {
    const vardo = { ...TROMSO, lat: 70.37, lon: 31.11 };
    const timetable = timetableAt(vardo, { highLatRule: 'middleOfNight' });
    const { fajr } = timetable.on('2027-04-20');
    expect(fajr.at).toBeLessThan(instantAt('2027-04-20', '00:00', vardo));
    expect(prayerDate(timetable, fajr.at)).toBe('2027-04-20');
  });

  it.each([
    ['fajr', at(MONDAY, '05:01'), at(MONDAY, '06:20')],
    ['dhuhr', at(MONDAY, '12:10'), at(MONDAY, '15:30')],
    ['asr', at(MONDAY, '15:30'), at(MONDAY, '18:00')],
    ['maghrib', at(MONDAY, '18:00'), at(MONDAY, '19:30')],
    ['isha', at(MONDAY, '19:30'), at(TUESDAY, '05:01')],
    ['tahajjud', at(TUESDAY, '01:21'), at(TUESDAY, '05:01')],
  ] as const)('gives %s its span', (prayer, start, end) => {
    expect(prayerSpan(ordinary, MONDAY, prayer)).toEqual({ start, end });
  });
});

describe('Tahajjud', () => {
  it('is 01:20 to 05:00 for Maghrib at 18:00 and Fajr at 05:00', () => {
    expect(lastThird(at(MONDAY, '18:00'), at(TUESDAY, '05:00'))).toEqual({
      start: at(TUESDAY, '01:20'),
      end: at(TUESDAY, '05:00'),
    });
  });

  it('follows a Maghrib after midnight', () => {
    expect(lastThird(at(TUESDAY, '00:04'), at(TUESDAY, '02:04')).start).toBe(
      at(TUESDAY, '01:24'),
    );
  });

  it('keeps a minute of the shortest night that offsets can leave', () => {
    expect(lastThird(at(TUESDAY, '00:58'), at(TUESDAY, '01:00')).start).toBe(
      at(TUESDAY, '00:59'),
    );
  });

  it('counts real hours on the night that the clocks change', () => {
    const { start } = lastThird(
      at('2027-03-27', '19:00'),
      at('2027-03-28', '05:00'),
    );
    expect(clock(start, LONDON)).toBe('02:00');
  });

  it('is still Monday’s at 02:00 on Tuesday', () => {
    const now = at(TUESDAY, '02:00');
    const { start, end } = tahajjudWindow(ordinary, prayerDate(ordinary, now));
    expect(prayerDate(ordinary, now)).toBe(MONDAY);
    expect(start <= now && now < end).toBe(true);
  });

  it('follows Maghrib’s offset', () => {
    const startWith = (maghrib: number) =>
      tahajjudWindow(timetableAt(CAIRO, { offsets: { maghrib } }), MONDAY)
        .start;
    expect(minutesBetween(startWith(0), startWith(6))).toBe(2);
  });
});
