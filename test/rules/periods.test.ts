import { PRAYERS } from '../../libs/common/constants/prayers';
import { timestamp } from '../../libs/common/time/timestamps';
import { fastsInPeriods, prayerStandings } from '../../libs/core/rules/excused';
import { buildHijriCalendar } from '../../libs/core/rules/hijri';
import {
  makeUpBalance,
  withExcusedFasts,
} from '../../libs/core/rules/makeUpBalance';
import {
  periodFault,
  periodsAfterMove,
  withPeriod,
} from '../../libs/core/rules/periods';
import { JAKARTA, MAKKAH } from '../fakes/places';
import { instantAt, timetableAt } from '../timetable/support';

const timetable = timetableAt(MAKKAH);
const hijri = buildHijriCalendar([]);
const range = (start, end, id = start) => ({
  id,
  start,
  end,
  updatedAt: timestamp(0),
});

const excusedOn = (date, periods, marks) =>
  PRAYERS.filter(
    prayer =>
      prayerStandings(timetable, periods, date, marks)(prayer) === 'inPeriod',
  );
const excusedFasts = (periods, now = Date.parse('2027-06-01')) => [
  ...fastsInPeriods(timetable, hijri, periods, now),
];

describe('prayers', () => {
  const period = range('2027-01-10T14:00', '2027-01-14T16:30');

  it.each([
    ['2027-01-09', []],
    ['2027-01-10', ['dhuhr', 'asr', 'maghrib', 'isha']],
    ['2027-01-12', [...PRAYERS]],
    ['2027-01-14', ['fajr', 'dhuhr']],
    ['2027-01-15', []],
  ])('excused on %s are %j', (date, prayers) => {
    expect(excusedOn(date, [period])).toEqual(prayers);
  });

  it('stay prayed if they were marked so', () => {
    expect(
      excusedOn('2027-01-10', [period], { dhuhr: { status: 'prayed' } }),
    ).toEqual(['asr', 'maghrib', 'isha']);
  });

  it('are excused day after day while a range is open', () => {
    expect(
      excusedOn('2027-03-01', [range('2027-01-10T14:00', null)]),
    ).toHaveLength(5);
  });

  it('of the evening before follow a range that starts or ends after midnight', () => {
    const overnight = range('2027-01-10T01:00', '2027-01-14T02:00');
    expect(excusedOn('2027-01-09', [overnight])).toEqual(['isha']);
    expect(excusedOn('2027-01-13', [overnight])).not.toContain('isha');
  });
});

describe('fasts', () => {
  it.each([
    [
      '2027-02-10T18:00',
      '2027-02-12T06:00',
      ['2027-02-10', '2027-02-11', '2027-02-12'],
    ],
    ['2027-02-10T19:00', '2027-02-12T05:00', ['2027-02-11']],
    ['2027-02-05T10:00', '2027-02-08T10:00', ['2027-02-08']],
    ['2027-03-08T10:00', '2027-03-12T10:00', ['2027-03-08']],
    ['2027-01-05T10:00', '2027-01-10T10:00', []],
  ])('excused from %s to %s are %j', (start, end, dates) => {
    expect(excusedFasts([range(start, end)])).toEqual(dates);
  });

  it('are not owed before their Fajr has come', () => {
    expect(
      excusedFasts(
        [range('2027-02-10T10:00', null)],
        instantAt('2027-02-12', '03:00', MAKKAH),
      ),
    ).toHaveLength(2);
  });

  it('count once where a day is both logged as missed and inside a range', () => {
    const stored = {
      '2027-02-10': { type: 'ramadan', status: 'missed', note: '' },
    };
    expect(makeUpBalance(withExcusedFasts(stored, ['2027-02-10']), 0)).toBe(1);
  });
});

describe('ranges', () => {
  it('merge where they overlap, and only there', () => {
    const apart = range('2027-02-01T00:00', '2027-02-03T00:00');
    const stored = [
      range('2027-01-01T00:00', '2027-01-04T00:00'),
      range('2027-01-06T00:00', '2027-01-09T00:00'),
      apart,
    ];
    expect(
      withPeriod(stored, range('2027-01-03T00:00', '2027-01-07T00:00', 'new')),
    ).toEqual([range('2027-01-01T00:00', '2027-01-09T00:00', 'new'), apart]);
  });

  it('stay begun after a move west, and otherwise keep their clock time', () => {
    const open = [range('2027-01-07T09:00', null)];
    const startAfterMove = now =>
      periodsAfterMove(open, JAKARTA.tz, MAKKAH.tz, Date.parse(now))[0].start;
    expect(startAfterMove('2027-01-07T03:00:00Z')).toBe('2027-01-07T05:00');
    expect(startAfterMove('2027-01-09T03:00:00Z')).toBe('2027-01-07T09:00');
  });

  it('are repaired by one edit when the end was forgotten', () => {
    const closed = range('2027-01-01T08:00', '2027-01-06T08:00');
    expect(withPeriod([{ ...closed, end: null }], closed)).toEqual([closed]);
  });

  it.each([
    ['2027-01-05T10:00', '2027-01-05T09:59', 'endsBeforeStart'],
    ['2027-01-05T10:00', '2027-01-08T00:00', 'inFuture'],
    ['2027-01-05T10:00', null, null],
  ])('from %s to %s have the fault %s', (start, end, fault) => {
    expect(periodFault({ start, end }, '2027-01-07T12:00')).toBe(fault);
  });
});
