import { byApp } from '../../scripts/accuracy/calculators';
import { missedTargets, score } from '../../scripts/accuracy/score';
import type { PrintedTable } from '../../scripts/accuracy/tables';
import { inspectTimes } from '../../scripts/inspect/times';
import { MAKKAH } from '../fakes/places';

describe('inspecting times', () => {
  const question = { ...MAKKAH, date: '2027-02-08', method: 'UmmAlQura' };

  it('answers in instants, with the Tahajjud of the night after', () => {
    expect(inspectTimes({ ...question, offsets: { isha: 2 } })).toMatchObject({
      maghrib: '2027-02-08T15:15:00.000Z',
      isha: '2027-02-08T17:17:00.000Z',
      tahajjud: expect.stringMatching(/^2027-02-08T22:5\d:00.000Z$/),
    });
  });

  it.each([
    ['date', { date: '2027-02-30' }],
    ['lat', { lat: 91 }],
    ['lon', { lon: undefined }],
    ['tz', { tz: 'Asia/Nowhere' }],
    ['method', { method: 'Unknown' }],
    ['elevationM', { elevationM: -1 }],
    ['offsets.isha', { offsets: { isha: 31 } }],
    ['offsets.zuhr', { offsets: { zuhr: 1 } }],
  ])('names a bad %s', (field, change) => {
    expect(() => inspectTimes({ ...question, ...change })).toThrow(
      `${field}: `,
    );
  });
});

describe('scoring against a printed table', () => {
  const printing = (maghrib: number): PrintedTable => ({
    authority: 'Sample',
    method: 'UmmAlQura',
    source: 'Sample',
    places: [
      {
        ...MAKKAH,
        madhab: 'shafi',
        days: [['2027-02-08', null, null, null, null, maghrib, 1035]],
      },
    ],
  });

  it.each([
    [915, { exact: 100, withinOne: 100, earlyMaghrib: 0 }, 0],
    [916, { exact: 50, withinOne: 100, earlyMaghrib: 0 }, 1],
    [913, { exact: 50, withinOne: 50, earlyMaghrib: 0 }, 3],
    [917, { exact: 50, withinOne: 50, earlyMaghrib: 100 }, 4],
  ])('counts a Maghrib printed at minute %i', (maghrib, expected, missed) => {
    const result = score(printing(maghrib), byApp);
    expect(result).toEqual(expected);
    expect(missedTargets([result])).toHaveLength(missed);
  });
});
