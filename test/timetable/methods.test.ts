import { METHODS } from '../../libs/common/constants/calculation';
import { DAY_MS, MINUTE_MS } from '../../libs/common/constants/durations';
import { addDays, datesFrom, dayNumber } from '../../libs/common/time/dates';
import { countryDefaults } from '../../libs/core/rules/timetable/countryDefaults';
import { sunTimes } from '../../libs/core/rules/timetable/sun';
import {
  BERLIN,
  CAIRO,
  DOHA,
  ISTANBUL,
  JAKARTA,
  LONDON,
  MAKKAH,
  REYKJAVIK,
  TEHRAN,
} from '../fakes/places';
import { minutesBetween, timetableAt } from './support';

const YEAR = datesFrom('2027-01-01', 365);
const SEASONS = ['2027-03-20', '2027-06-21', '2027-09-23', '2027-12-21'];

describe('elevation', () => {
  it.each([
    { site: MAKKAH, least: 4, most: 6 },
    { site: LONDON, least: 7, most: 10 },
  ])(
    'of 1,000 m moves Sunrise and Maghrib by $least to $most minutes in $site.tz',
    ({ site, least, most }) => {
      for (const date of SEASONS) {
        const level = timetableAt(site).on(date);
        const high = timetableAt(site, { elevationM: 1000 }).on(date);
        for (const minutes of [
          minutesBetween(high.sunrise.at, level.sunrise.at),
          minutesBetween(level.maghrib.at, high.maghrib.at),
          -high.sunrise.basis.elevationMinutes,
          high.maghrib.basis.elevationMinutes,
        ]) {
          expect(minutes).toBeGreaterThanOrEqual(least);
          expect(minutes).toBeLessThanOrEqual(most);
        }
        expect([high.fajr, high.dhuhr, high.asr]).toEqual([
          level.fajr,
          level.dhuhr,
          level.asr,
        ]);
      }
    },
  );

  it('leaves a Maghrib that is set by an angle', () => {
    const { maghrib } = timetableAt(TEHRAN, { elevationM: 1000 }).on(
      '2027-03-20',
    );
    expect(maghrib).toEqual(timetableAt(TEHRAN).on('2027-03-20').maghrib);
    expect(maghrib.basis.rule).toEqual({ kind: 'angle', degrees: 4.5 });
  });

  it('carries an Isha that is counted from Maghrib', () => {
    const { maghrib, isha } = timetableAt(MAKKAH, { elevationM: 1000 }).on(
      '2027-06-21',
    );
    expect(minutesBetween(maghrib.at, isha.at)).toBe(90);
  });

  it('is not the height of the ground, which only some authorities use', () => {
    expect(timetableAt({ ...MAKKAH, groundM: 2000 }).on('2027-03-20')).toEqual(
      timetableAt(MAKKAH).on('2027-03-20'),
    );
    const margin = (groundM: number) =>
      timetableAt({ ...JAKARTA, groundM }).on('2027-03-20').maghrib.basis
        .marginMinutes;
    expect([margin(10), margin(800)]).toEqual([3, 7]);
  });
});

describe('alerts', () => {
  it.each(METHODS)(
    'of %s wait for the zenith and for sunset, and no longer',
    method => {
      const timetable = timetableAt(CAIRO, { method });
      for (const date of YEAR.filter((_, i) => i % 9 === 0)) {
        const sun = sunTimes(
          { ...CAIRO, fajrAngle: 18, ishaAngle: 18, shadows: 1 },
          dayNumber(date),
        );
        for (const name of ['dhuhr', 'maghrib'] as const) {
          const { at, alertAt } = timetable.on(date)[name];
          expect(alertAt).toBeGreaterThanOrEqual(Math.max(at, sun[name]));
          expect(alertAt - at).toBeLessThan(MINUTE_MS);
        }
      }
    },
  );

  it.each([4, -4])('follow an offset of %i minutes', maghrib => {
    const plain = timetableAt(CAIRO).on('2027-02-08').maghrib;
    const moved = timetableAt(CAIRO, { offsets: { maghrib } }).on(
      '2027-02-08',
    ).maghrib;
    expect(minutesBetween(plain.at, moved.at)).toBe(maghrib);
    expect(Math.floor(minutesBetween(moved.at, moved.alertAt))).toBe(0);
  });
});

it('stops an offset a minute short of the next prayer', () => {
  const { maghrib, isha } = timetableAt(REYKJAVIK, {
    highLatRule: 'seventhOfNight',
    offsets: { maghrib: 30 },
  }).on('2027-06-21');
  expect(minutesBetween(maghrib.at, isha.at)).toBe(1);
  expect(maghrib.basis.offsetMinutes).toBeLessThan(30);
  expect(isha.basis.offsetMinutes).toBe(0);
});

it('moves only Asr for the Hanafi madhab', () => {
  const { asr, ...rest } = timetableAt(CAIRO).on('2027-03-20');
  const hanafi = timetableAt(CAIRO, { madhab: 'hanafi' }).on('2027-03-20');
  expect(minutesBetween(asr.at, hanafi.asr.at)).toBeGreaterThan(45);
  expect(hanafi.asr.basis.rule).toEqual({ kind: 'shadow', lengths: 2 });
  expect(hanafi).toMatchObject(rest);
});

it('adds a minute to Qatar’s Maghrib in Ramadan, and keeps Isha 90 minutes after it', () => {
  const { maghrib, isha } = timetableAt(DOHA).on('2027-02-08');
  expect(timetableAt(DOHA).on('2027-02-07').maghrib.basis.marginMinutes).toBe(
    2,
  );
  expect(maghrib.basis.marginMinutes).toBe(3);
  expect(minutesBetween(maghrib.at, isha.at)).toBe(90);
  expect(isha.basis).toMatchObject({
    rule: { minutes: 90, ramadan: false },
    marginMinutes: 0,
  });
});

describe('short nights', () => {
  it('leave the angles alone below 48°', () => {
    const { fajr } = timetableAt(ISTANBUL, {
      method: 'MWL',
      highLatRule: 'seventhOfNight',
    }).on('2027-06-21');
    expect(fajr).toMatchObject({
      estimated: false,
      basis: { rule: { kind: 'angle', degrees: 18 } },
    });
  });

  it('keep the real sunset wherever there is one to use', () => {
    const timetable = timetableAt(REYKJAVIK);
    expect(YEAR.filter(date => timetable.on(date).maghrib.estimated)).toEqual(
      [],
    );
  });

  it('follow Diyanet’s rule without a jump', () => {
    const timetable = timetableAt(BERLIN);
    for (const name of ['fajr', 'isha'] as const) {
      const steps = YEAR.map(date =>
        Math.abs(
          minutesBetween(
            timetable.on(date)[name].at + DAY_MS,
            timetable.on(addDays(date, 1))[name].at,
          ),
        ),
      );
      expect(Math.max(...steps)).toBeLessThanOrEqual(7);
      expect(timetable.on('2027-06-21')[name]).toMatchObject({
        estimated: true,
        basis: { rule: { kind: 'authoritySummer' } },
      });
    }
    expect(timetable.on('2027-01-21').isha.basis.rule).toEqual({
      kind: 'angle',
      degrees: 16,
    });
  });

  it('bring in Diyanet’s rule between 44° and 45° north', () => {
    const ruleAt = (lat: number) =>
      timetableAt({ ...BERLIN, lat }).on('2027-06-21').isha.basis.rule.kind;
    expect([ruleAt(44), ruleAt(45)]).toEqual(['angle', 'authoritySummer']);
  });

  it.each([
    [56, '2027-06-21'],
    [-56, '2027-12-21'],
  ])('take Moonsighting’s seventh at %i°', (lat, date) => {
    const { fajr, isha } = timetableAt(
      { lat, lon: 0, tz: 'UTC' },
      { method: 'MoonsightingCommittee' },
    ).on(date);
    const seventh = { kind: 'nightShare', share: 'seventhOfNight' };
    expect([fajr.basis.rule, isha.basis.rule]).toEqual([seventh, seventh]);
  });
});

it('reads custom angles', () => {
  const custom = timetableAt(CAIRO, {
    method: 'Custom',
    customAngles: { fajr: 15, isha: 15 },
  });
  expect(custom.on('2027-03-20')).toEqual(
    timetableAt(CAIRO, { method: 'ISNA' }).on('2027-03-20'),
  );
});

it.each([
  ['SA', 'UmmAlQura', 'shafi'],
  ['PK', 'Karachi', 'hanafi'],
  ['TR', 'Turkey', 'shafi'],
  ['id', 'Indonesia', 'shafi'],
  ['UZ', 'MWL', 'hanafi'],
  ['BR', 'MWL', 'shafi'],
  [undefined, 'MWL', 'shafi'],
])('starts %s on %s with the %s Asr', (country, method, madhab) => {
  expect(countryDefaults(country)).toEqual({ method, madhab });
});
