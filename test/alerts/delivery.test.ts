import { HOUR_MS } from '../../libs/common/constants/durations';
import { PRAYERS } from '../../libs/common/constants/prayers';
import { ADHAN } from '../../libs/common/records/catalogue';
import { datesFrom } from '../../libs/common/time/dates';
import { placeOfTown } from '../../libs/core/rules/savedPlace';
import { loadLaunchRecords } from '../../libs/redux/actions/lifecycle';
import { savePlace } from '../../libs/redux/actions/place';
import { patchRecord } from '../../libs/redux/actions/records';
import { testAdhan } from '../../libs/redux/alerts/alertActions';
import { rescheduleAlerts } from '../../libs/redux/alerts/rescheduleAlerts';
import { selectAlertTroubles } from '../../libs/redux/selectors/alerts';
import { notifeeAccess } from '../../src/services/notifee/notifeeAccess';
import { handleAlertEvents } from '../../src/services/notifee/notifeeEvents';
import { notifeeScheduler } from '../../src/services/notifee/notifeeScheduler';
import { fakeNotifee } from '../fakes/notifee';
import { CAIRO, JAKARTA, LONDON, LOS_ANGELES, TROMSO } from '../fakes/places';
import { appAt, start } from '../support/app';
import { timetableAt } from '../timetable/support';

/** The real Notifee adapters, wired as `index.js` wires them, over a stand-in of Notifee. */
async function installed(platform, town, now) {
  const app = await appAt(town, now, { platform });
  const phone = fakeNotifee(platform, app.clock);
  const services = {
    ...app.services,
    scheduler: notifeeScheduler(phone.library, app.clock),
    alertAccess: notifeeAccess(phone.library, platform, jest.fn()),
  };
  phone.startJavaScript = () => {
    const process = start(services);
    handleAlertEvents(phone.library, app.clock, {
      topUp: () => process.store.dispatch(rescheduleAlerts()),
      followLink: jest.fn(),
    });
    return process;
  };
  async function open(thunk = rescheduleAlerts()) {
    const process = phone.startJavaScript();
    await process.run(loadLaunchRecords());
    await process.run(thunk);
    return selectAlertTroubles(process.state());
  }
  await open();
  return { phone, open };
}

const heardIds = phone => phone.heard.map(({ id }) => id);

function adhansOf(town, first, days) {
  const timetable = timetableAt(town);
  return datesFrom(first, days).flatMap(date =>
    PRAYERS.map(prayer => [
      `${date}-${prayer}`,
      timetable.on(date)[prayer].alertAt,
    ]),
  );
}

describe('Android, with the app closed', () => {
  it('gives each adhan once and on time for 60 days, across a clock change and a restart', async () => {
    const { phone, open } = await installed(
      'android',
      CAIRO,
      '2027-04-01T00:00:00+02:00',
    );
    await phone.runUntil('2027-04-20T22:00:00+02:00');
    phone.restartAt('2027-04-20T23:30:00+02:00');
    await open();
    await phone.runUntil('2027-05-31T00:00:00+03:00');
    expect(phone.heard.map(({ id, at }) => [id, at])).toEqual(
      adhansOf(CAIRO, '2027-04-01', 60),
    );
  });

  it('stays within 50 alerts through Ramadan', async () => {
    const { phone } = await installed(
      'android',
      LONDON,
      '2027-02-10T00:00:00Z',
    );
    await phone.runUntil('2027-02-13T00:00:00Z');
    expect(phone.heard).toHaveLength(18);
    expect(phone.mostAsked).toBeLessThanOrEqual(50);
  });

  it.each(['before', 'after'])(
    'lets nothing sound on for prayers missed while off, if the replay comes %s the top-up',
    async order => {
      const { phone, open } = await installed(
        'android',
        CAIRO,
        '2027-01-06T13:00:00+02:00',
      );
      phone.restartAt('2027-01-06T20:00:00+02:00');
      if (order === 'after') {
        await open();
      }
      await phone.runUntil('2027-01-07T07:00:00+02:00');
      expect(heardIds(phone)).toEqual(['2027-01-07-fajr']);
    },
  );

  it('replaces an untouched Dhuhr with Asr', async () => {
    const { phone } = await installed(
      'android',
      CAIRO,
      '2027-01-06T10:00:00+02:00',
    );
    await phone.runUntil('2027-01-06T16:00:00+02:00');
    expect([...phone.shown.keys()]).toEqual(['2027-01-06-asr']);
  });

  it('names a channel that the user has muted', async () => {
    const { phone, open } = await installed(
      'android',
      CAIRO,
      '2027-01-06T10:00:00+02:00',
    );
    expect(await open()).toEqual([]);
    phone.channels.get('adhan_dawn.v1').soundURI = undefined;
    expect(await open()).toEqual(['muted']);
  });
});

describe('after exact alarms are withdrawn', () => {
  async function twoDaysWithout() {
    const { phone, open } = await installed(
      'android',
      CAIRO,
      '2027-01-06T00:00:00+02:00',
    );
    phone.withdrawExactAlarms();
    await phone.runUntil('2027-01-08T00:00:00+02:00');
    return { phone, open };
  }

  it('the next launch re-arms the week, late but whole, and says why', async () => {
    const { phone, open } = await twoDaysWithout();
    expect(await open()).toEqual(['exactAlarms']);
    expect(phone.armed.size).toBe(35);
    await phone.runUntil('2027-01-10T00:00:00+02:00');
    expect(heardIds(phone)).toEqual(
      adhansOf(CAIRO, '2027-01-08', 2).map(([id]) => id),
    );
  });

  it('a launch does not cancel a late alert that is on its way', async () => {
    const { phone, open } = await twoDaysWithout();
    await open();
    await phone.runUntil('2027-01-08T12:20:00+02:00');
    await open();
    await phone.runUntil('2027-01-08T13:00:00+02:00');
    expect(heardIds(phone)).toEqual(['2027-01-08-fajr', '2027-01-08-dhuhr']);
  });

  it('a grant re-arms the week on time, and replays nothing', async () => {
    const { phone, open } = await twoDaysWithout();
    phone.exactAlarms = true;
    expect(await open()).toEqual([]);
    await phone.runUntil('2027-01-10T00:00:00+02:00');
    expect(phone.heard.map(({ id, at }) => [id, at])).toEqual(
      adhansOf(CAIRO, '2027-01-08', 2),
    );
  });
});

describe.each([
  ['android', 'adhan_dawn'],
  ['ios', 'adhan_dawn.caf'],
])('on %s', (platform, fajrSound) => {
  it('opening the app around Dhuhr gives one alert', async () => {
    const { phone, open } = await installed(
      platform,
      CAIRO,
      '2027-01-06T10:00:00+02:00',
    );
    const { alertAt } = timetableAt(CAIRO).on('2027-01-06').dhuhr;
    for (const seconds of [-30, -1, 10, 40]) {
      await phone.runUntil(alertAt + seconds * 1000);
      expect(await open()).toEqual([]);
    }
    await phone.runUntil(alertAt + HOUR_MS);
    expect(heardIds(phone)).toEqual(['2027-01-06-dhuhr']);
  });

  it('a voice sounds, a silent alert does not, and one that is off never comes', async () => {
    const { phone, open } = await installed(
      platform,
      CAIRO,
      '2027-01-06T18:00:00+02:00',
    );
    await open(
      patchRecord(ADHAN, {
        dhuhr: { mode: 'silent', voiceId: '' },
        isha: { mode: 'off', voiceId: '' },
      }),
    );
    await phone.runUntil('2027-01-07T13:00:00+02:00');
    expect(phone.heard.map(({ id, sound }) => [id, sound])).toEqual([
      ['2027-01-07-fajr', fajrSound],
      ['2027-01-07-dhuhr', undefined],
    ]);
  });

  it('a place’s name stays text', async () => {
    const { phone } = await installed(
      platform,
      { ...CAIRO, name: '<b>Home</b>' },
      '2027-01-06T10:00:00+02:00',
    );
    await phone.runUntil('2027-01-06T13:00:00+02:00');
    expect(phone.heard[0].body).toBe('It is time for Dhuhr in ‹b›Home‹/b›.');
  });
});

it('iOS is never asked to hold more than 64, through Ramadan, a move and a test', async () => {
  const { phone, open } = await installed(
    'ios',
    JAKARTA,
    '2027-02-07T00:00:00Z',
  );
  for (const [day, town] of [
    [9, LOS_ANGELES],
    [12, JAKARTA],
    [25, TROMSO],
  ]) {
    await phone.runUntil(Date.UTC(2027, 1, day));
    await open(savePlace(placeOfTown(town, 0)));
    await open(testAdhan());
    expect(phone.armed.size).toBeGreaterThanOrEqual(42);
  }
  expect(phone.mostAsked).toBeLessThanOrEqual(64);
});
