import { execFileSync } from 'node:child_process';
import { DAY_TIMES } from '../../libs/common/constants/prayers';
import { dateInZone } from '../../libs/common/time/zones';
import { inspectTimes } from '../../scripts/inspect/times';
import { ROOT } from '../../scripts/paths';
import {
  CAIRO,
  JAKARTA,
  LONDON,
  LOS_ANGELES,
  MAKKAH,
  TROMSO,
} from '../fakes/places';
import { clock, timetableAt } from './support';

it('follows a clock change', () => {
  const timetable = timetableAt(CAIRO);
  expect(clock(timetable.on('2027-04-29').dhuhr.at, CAIRO)).toBe('11:52');
  expect(clock(timetable.on('2027-04-30').dhuhr.at, CAIRO)).toBe('12:52');
});

describe('a place in another zone than the phone', () => {
  const question = { ...LOS_ANGELES, date: '2027-01-06', method: 'ISNA' };

  it('has Dhuhr at its own noon', () => {
    expect(
      clock(timetableAt(LOS_ANGELES).on(question.date).dhuhr.at, LOS_ANGELES),
    ).toBe('12:00');
  });

  it.each(['America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'has the same times on a phone in %s',
    TZ => {
      const script = `JSON.stringify(require('./scripts/inspect/times').inspectTimes(${JSON.stringify(
        question,
      )}))`;
      const output = execFileSync(
        process.execPath,
        ['--require', 'tsx/cjs', '--print', script],
        {
          cwd: ROOT,
          env: { ...process.env, TZ },
          encoding: 'utf8',
        },
      );
      expect(JSON.parse(output)).toEqual(inspectTimes(question));
    },
  );
});

describe('Isha in Makkah', () => {
  it('is two hours after Maghrib in Ramadan, and says why', () => {
    const { maghrib, isha } = timetableAt(MAKKAH).on('2027-02-08');
    expect(clock(maghrib.at, MAKKAH)).toBe('18:15');
    expect(clock(isha.at, MAKKAH)).toBe('20:15');
    expect(isha.basis.rule).toEqual({
      kind: 'afterMaghrib',
      minutes: 120,
      ramadan: true,
    });
  });

  it.each(['2027-02-07', '2027-03-09'])(
    'is 90 minutes after it on %s, just outside Ramadan',
    date => {
      expect(timetableAt(MAKKAH).on(date).isha.basis.rule).toEqual({
        kind: 'afterMaghrib',
        minutes: 90,
        ramadan: false,
      });
    },
  );

  it('takes an offset on top', () => {
    const { isha } = timetableAt(MAKKAH, { offsets: { isha: 2 } }).on(
      '2027-02-08',
    );
    expect(clock(isha.at, MAKKAH)).toBe('20:17');
  });
});

it('does not end the fast early in Jakarta', () => {
  const own = timetableAt(JAKARTA).on('2026-01-01');
  const singapore = timetableAt(JAKARTA, { method: 'Singapore' }).on(
    '2026-01-01',
  );
  expect(clock(own.maghrib.at, JAKARTA)).toBe('18:14');
  expect(clock(singapore.maghrib.at, JAKARTA)).toBe('18:11');
});

it.each([
  ['twilightAngle', '02:31', '23:27'],
  ['seventhOfNight', '03:40', '22:25'],
  ['middleOfNight', '01:02', '01:01'],
] as const)(
  'keeps Isha from Fajr in a London June by %s',
  (highLatRule, ...expected) => {
    const { fajr, isha, maghrib } = timetableAt(LONDON, {
      method: 'MWL',
      highLatRule,
    }).on('2027-06-21');
    expect([clock(fajr.at, LONDON), clock(isha.at, LONDON)]).toEqual(expected);
    expect([fajr.estimated, isha.estimated, maghrib.estimated]).toEqual([
      true,
      true,
      false,
    ]);
    expect(fajr.basis.rule).toEqual({ kind: 'nightShare', share: highLatRule });
  },
);

it.each(['2027-01-21', '2027-06-21'])(
  'estimates all six times in Tromsø on %s',
  date => {
    const times = timetableAt(TROMSO).on(date);
    for (const name of DAY_TIMES) {
      expect(times[name]).toMatchObject({
        estimated: true,
        basis: { standInLatitude: 63 },
      });
    }
  },
);

it('keeps the date on the Chatham Islands', () => {
  const chatham = { lat: -43.95, lon: -176.56, tz: 'Pacific/Chatham' };
  expect(
    dateInZone(timetableAt(chatham).on('2027-01-06').dhuhr.at, chatham.tz),
  ).toBe('2027-01-06');
});
