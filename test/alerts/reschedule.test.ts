import {
  ADHAN,
  adhanForAll,
  FASTING,
  HIJRI,
  PREFERENCES,
} from '../../libs/common/records/catalogue';
import { correctMonth } from '../../libs/core/rules/hijri';
import { placeOfTown } from '../../libs/core/rules/savedPlace';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import {
  logFast,
  markPrayer,
  writeEntry,
} from '../../libs/redux/actions/journal';
import { wake } from '../../libs/redux/actions/lifecycle';
import { finishOnboarding } from '../../libs/redux/actions/place';
import { changeRecord, patchRecord } from '../../libs/redux/actions/records';
import { mendAlerts, testAdhan } from '../../libs/redux/alerts/alertActions';
import { rescheduleAlerts } from '../../libs/redux/alerts/rescheduleAlerts';
import { selectAlertTroubles } from '../../libs/redux/selectors/alerts';
import { CAIRO, LONDON, MAKKAH, REYKJAVIK } from '../fakes/places';
import { fakeServices } from '../fakes/services';
import { failing } from '../fakes/storage';
import { appAt, launch, offsetBy, settle, start } from '../support/app';
import { clock, minutesBetween, timetableAt } from '../timetable/support';

const JANUARY = '2027-01-06T07:00:00Z';
const IN_RAMADAN = '2027-02-09T21:30:00Z';

const held = (app, id) => app.scheduler.held.find(alert => alert.id === id);
const ids = app => app.scheduler.held.map(({ id }) => id);

describe('the week of alerts', () => {
  it('has five a day, all ahead, each naming its prayer, time and place', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    const time = clock(timetableAt(MAKKAH).on('2027-01-06').dhuhr.at, MAKKAH);
    expect(app.scheduler.held).toHaveLength(35);
    expect(app.scheduler.held[0]).toMatchObject({
      id: '2027-01-06-dhuhr',
      title: `Dhuhr at ${time}`,
      body: 'It is time for Dhuhr in Makkah.',
      link: 'ibkar://today',
    });
    expect(ids(app).at(-1)).toBe('2027-01-13-fajr');
  });

  it('is the same from a background event, which writes nothing', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    const week = app.scheduler.held.splice(0);
    app.storage.before = failing('setMany', 'removeMany', 'clear');
    const background = start(app.services);
    await background.run(rescheduleAlerts());
    expect(app.scheduler.held).toEqual(week);
    expect(background.state().status.saveFailed).toBe(false);
  });

  it('follows a clock change without the app being opened', async () => {
    const app = await appAt(CAIRO, '2027-04-28T06:00:00Z');
    expect(held(app, '2027-04-29-dhuhr').title).toMatch(/11:5[2-4]$/);
    expect(held(app, '2027-04-30-dhuhr').title).toMatch(/12:5[2-4]$/);
  });

  it('keeps an Isha that falls after midnight', async () => {
    const app = await appAt(REYKJAVIK, '2027-06-21T00:10:00Z', {
      calculation: { method: 'MWL' },
    });
    expect(ids(app)[0]).toBe('2027-06-20-isha');
  });

  it('follows the language and the phone’s clock style', async () => {
    const app = await appAt(MAKKAH, IN_RAMADAN, { uses24HourClock: false });
    expect(held(app, '2027-02-10-isha').title).toBe('Isha at 8:16\u00A0PM');
    await app.run(patchRecord(PREFERENCES, { language: 'ar' }));
    expect(held(app, '2027-02-10-isha').title).toMatch(/العشاء.*٨:١٦\u00A0م/);
  });

  it('is left alone by a mark or a reflection', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    app.scheduler.calls = [];
    await app.run(markPrayer('2027-01-06', 'fajr', 'prayed'));
    await app.run(
      writeEntry('2027-01-06', {
        intention: 'Patience',
        reflection: '',
        gratitude: [],
      }),
    );
    expect(app.scheduler.calls).toEqual([]);
  });
});

describe('sounds', () => {
  it('are a voice, silence or nothing, prayer by prayer', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    await app.run(
      patchRecord(ADHAN, {
        dhuhr: { mode: 'silent', voiceId: '' },
        isha: { mode: 'off', voiceId: '' },
      }),
    );
    expect(held(app, '2027-01-07-fajr').sound).toEqual({
      kind: 'voice',
      voiceId: 'dawn',
    });
    expect(held(app, '2027-01-07-dhuhr').sound).toEqual({ kind: 'silent' });
    expect(held(app, '2027-01-07-isha')).toBeUndefined();
  });

  it('never give another prayer the Fajr recording', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    await app.run(
      patchRecord(ADHAN, { asr: { mode: 'voice', voiceId: 'dawn' } }),
    );
    expect(held(app, '2027-01-07-asr').sound.voiceId).toBe('first');
  });

  it('are the phone’s own, under its own name, in a build without recordings', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    await launch({
      ...app.services,
      recordings: { voices: [], recitations: [] },
    });
    expect(app.scheduler.held[0]).toMatchObject({
      sound: { kind: 'system' },
      soundName: 'Phone’s notification sound',
    });
  });

  it('are tested through the same scheduler, beside the week', async () => {
    const app = await appAt(MAKKAH, IN_RAMADAN);
    await app.run(testAdhan());
    expect(app.scheduler.held).toHaveLength(43);
    expect(held(app, 'test')).toMatchObject({
      at: app.clock.now() + 6000,
      sound: { voiceId: 'dawn' },
    });
  });
});

describe('suhoor and iftar', () => {
  it('come each day of Ramadan, with iftar and Maghrib as one alert', async () => {
    const app = await appAt(MAKKAH, IN_RAMADAN);
    expect(ids(app).filter(id => id.startsWith('2027-02-10'))).toHaveLength(6);
    expect(held(app, '2027-02-10-maghrib').title).toBe(
      'Iftar and Maghrib at 18:16',
    );
    expect(
      minutesBetween(
        held(app, '2027-02-10-suhoor').at,
        held(app, '2027-02-10-fajr').at,
      ),
    ).toBe(45);
  });

  it('come for a planned fast, and go with it', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    const suhoors = () => ids(app).filter(id => id.endsWith('suhoor'));
    await app.run(
      logFast('2027-01-07', { type: 'sunnah', status: 'planned', note: '' }),
    );
    expect(suhoors()).toEqual(['2027-01-07-suhoor']);
    await app.run(logFast('2027-01-07', null));
    expect(suhoors()).toEqual([]);
  });

  it('still come when every adhan is off', async () => {
    const app = await appAt(MAKKAH, IN_RAMADAN);
    await app.run(patchRecord(ADHAN, adhanForAll('off')));
    expect(ids(app).slice(0, 3)).toEqual([
      '2027-02-10-suhoor',
      '2027-02-10-maghrib',
      '2027-02-11-suhoor',
    ]);
  });

  it('do not come to someone who chose no notifications at the start', async () => {
    const app = await launch(fakeServices(IN_RAMADAN));
    await app.run(
      finishOnboarding(placeOfTown(MAKKAH, 0), defaultCalculation('SA'), 'off'),
    );
    expect([ids(app), app.state().status.alertsUntil]).toEqual([[], null]);
  });

  it('wait for a Ramadan that began a day later', async () => {
    const app = await appAt(MAKKAH, '2027-02-07T12:00:00Z');
    await app.run(changeRecord(HIJRI, () => correctMonth([], 1448, 9, 1)));
    expect(ids(app).find(id => id.endsWith('suhoor'))).toBe(
      '2027-02-09-suhoor',
    );
  });

  it.each([
    [10, '١٠ دقائق'],
    [20, '٢٠ دقيقة'],
    [120, 'ساعتين'],
  ])(
    'say %i minutes in the right Arabic form',
    async (suhoorMinutes, words) => {
      const app = await appAt(MAKKAH, IN_RAMADAN, { languages: ['ar'] });
      await app.run(patchRecord(FASTING, { suhoorMinutes }));
      expect(held(app, '2027-02-11-suhoor').body).toContain(words);
    },
  );
});

describe('on iOS', () => {
  it('only the last day asks to open the app', async () => {
    const app = await appAt(MAKKAH, JANUARY, { platform: 'ios' });
    const asking = app.scheduler.held.filter(({ body }) =>
      body.includes('Open Ibkar'),
    );
    expect(asking.map(({ id }) => id)).toEqual(['2027-01-13-fajr']);
  });

  it('the background refresh gets 60 days, under the same ids', async () => {
    const app = await appAt(LONDON, '2027-04-01T07:00:00Z', {
      platform: 'ios',
    });
    const { alerts, limit } = app.sharedStore.files.refill;
    expect([alerts.length, limit]).toEqual([300, 64]);
    expect(alerts.slice(0, 35).map(({ id }) => id)).toEqual(ids(app));
    expect(alerts[0].sound).toBe('adhan_first.caf');
  });
});

describe('when something fails', () => {
  it.each([
    ['a failed read', app => (app.storage.before = failing('getMany'))],
    [
      'damaged settings',
      app => app.storage.texts.set('calculation', '{"format":1,"val'),
    ],
  ])('%s cancels nothing', async (_, spoil) => {
    const app = await appAt(MAKKAH, JANUARY);
    spoil(app);
    app.scheduler.calls = [];
    const next = await launch(app.services);
    expect(app.scheduler.calls).toEqual([]);
    expect(selectAlertTroubles(next.state())).toEqual(['failed']);
  });

  it('damaged fasts do not silence the adhan', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    app.storage.texts.set('fasts/2027', '');
    app.scheduler.held = [];
    await launch(app.services);
    expect(app.scheduler.held).toHaveLength(35);
  });

  it('a refusal by the scheduler is shown, and the next launch tries again', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    jest
      .spyOn(app.scheduler, 'schedule')
      .mockRejectedValueOnce(new Error('Refused'));
    await app.run(wake());
    expect(selectAlertTroubles(app.state())).toEqual(['failed']);
    await app.run(wake());
    expect(selectAlertTroubles(app.state())).toEqual([]);
  });

  it('without permission nothing is scheduled, until it is given', async () => {
    const app = await appAt(MAKKAH, JANUARY);
    app.scheduler.held = [];
    jest
      .spyOn(app.alertAccess, 'obstacles')
      .mockResolvedValueOnce(['permission']);
    await app.run(wake());
    expect([ids(app), selectAlertTroubles(app.state())]).toEqual([
      [],
      ['permission'],
    ]);
    await app.run(mendAlerts('permission'));
    expect(app.scheduler.held).toHaveLength(35);
  });
});

it('runs one call at a time, and ends on the latest settings', async () => {
  const app = await appAt(MAKKAH, JANUARY);
  const steps = [];
  app.scheduler.schedule = async items => {
    steps.push('in');
    await settle();
    app.scheduler.held = items;
    steps.push('out');
  };
  await app.run(offsetBy({ asr: 1 }));
  app.store.dispatch(offsetBy({ asr: 2 }));
  app.store.dispatch(offsetBy({ asr: 3 }));
  await app.run(rescheduleAlerts());
  expect(steps).toEqual(['in', 'out', 'in', 'out']);
  expect(
    minutesBetween(
      timetableAt(MAKKAH).on('2027-01-06').asr.at,
      held(app, '2027-01-06-asr').at,
    ),
  ).toBe(3);
});
