import { act, screen } from '@testing-library/react-native';
import { HIJRI } from '../../libs/common/records/catalogue';
import { correctMonth } from '../../libs/core/rules/hijri';
import { markPrayer, savePeriod } from '../../libs/redux/actions/journal';
import { changeRecord } from '../../libs/redux/actions/records';
import {
  JAKARTA,
  LONDON,
  LOS_ANGELES,
  MAKKAH,
  NEW_YORK,
  TROMSO,
} from '../fakes/places';
import { appAt, offsetBy, onDisk } from '../support/app';
import { instantAt, minutesBetween, timetableAt } from '../timetable/support';
import { opened, press, type } from './render';

const tile = name => screen.getAllByRole('button', { name })[0];

it('with Maghrib at 18:00 and Fajr at 05:00, Tahajjud reads 01:20–05:00', async () => {
  const app = await appAt(MAKKAH, '2027-10-12T12:00:00+03:00');
  const gap = (date, prayer, time) =>
    minutesBetween(
      timetableAt(MAKKAH).on(date)[prayer].at,
      instantAt(date, time, MAKKAH),
    );
  await app.run(
    offsetBy({
      maghrib: gap('2027-10-12', 'maghrib', '18:00'),
      fajr: gap('2027-10-13', 'fajr', '05:00'),
    }),
  );
  await opened(app);
  expect(tile('Maghrib, 18:00')).toBeVisible();
  expect(tile('Tahajjud, 01:20–05:00')).toBeVisible();
});

it('at 02:00 on Tuesday, Monday’s Tahajjud is current, and a tap is filed under Monday', async () => {
  const app = await opened(await appAt(MAKKAH, '2027-01-12T02:00:00+03:00'));
  expect(
    screen.getByText('Still the night of Monday 11 January'),
  ).toBeVisible();
  expect(tile(/^Tahajjud, .*, now$/)).toBeVisible();
  expect(
    screen.getAllByRole('checkbox', { name: /Isha|Tahajjud/ }),
  ).toHaveLength(2);
  await press('checkbox', 'Tahajjud prayed');
  expect(Object.keys(onDisk(app)['marks/2027-01'])).toEqual(['2027-01-11']);
});

it('rolls over by itself at midnight and at Fajr', async () => {
  const app = await opened(await appAt(MAKKAH, '2027-01-11T23:59:59+03:00'));
  await act(async () => app.clock.set('2027-01-12T00:00:00+03:00'));
  expect(screen.getByText('Tuesday 12 January 2027')).toBeVisible();
  expect(screen.getByText(/^Still the night/)).toBeVisible();
  await act(async () =>
    app.clock.set(timetableAt(MAKKAH).on('2027-01-12').fajr.at),
  );
  expect(screen.queryByText(/^Still the night/)).toBeNull();
  expect(screen.getByText(/^Dhuhr at/)).toBeVisible();
});

it('in Ramadan, Makkah’s Isha says why it is late, and an offset reaches the iftar', async () => {
  const app = await appAt(MAKKAH, '2027-02-08T17:00:00+03:00');
  await app.run(offsetBy({ maghrib: 4, isha: 2 }));
  await opened(app);
  expect(tile('Isha, 20:17')).toBeVisible();
  expect(
    screen.getByText(/In Ramadan.* Isha 2 hours after Maghrib/),
  ).toBeVisible();
  expect(screen.getByText('Iftar at 18:19')).toBeVisible();
  expect(
    screen.getAllByRole('timer', { name: 'In 1 hour and 19 minutes' }),
  ).toHaveLength(2);
});

it('names the zone of a place that the phone is not in', async () => {
  await opened(
    await appAt(LOS_ANGELES, '2027-01-06T18:00:00Z', { tz: NEW_YORK.tz }),
  );
  expect(tile(/^Dhuhr, (11:59|12:00)$/)).toBeVisible();
  expect(screen.getByText('America/Los Angeles · UTC−8')).toBeVisible();
  expect(screen.queryByText(/still the right place/)).toBeNull();
});

it('back from a trip, asks once whether the place is still right', async () => {
  const app = await appAt(JAKARTA, '2027-01-06T12:00:00Z');
  app.facts.tz = LONDON.tz;
  await opened(app);
  expect(screen.getByText(/Is Jakarta still the right place\?/)).toBeVisible();
  await press('button', 'Keep it');
  await opened(app);
  expect(screen.queryByText(/still the right place/)).toBeNull();
});

it('a move abroad offers that country’s method and no offsets, until it is answered', async () => {
  const old = await appAt(JAKARTA, '2027-01-06T12:00:00Z');
  await old.run(offsetBy({ fajr: 5 }));
  const app = await opened(old, 'location');
  await type(/^Search for/, 'Cai');
  await press('button', /^Cairo/);
  expect(screen.getByRole('button', { name: 'Apply' })).toBeVisible();
  await opened(app, 'today');
  await press('button', 'Apply');
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  expect(onDisk(app).calculation).toMatchObject({
    method: 'Egypt',
    offsets: { fajr: 0 },
  });
});

it('in Private mode, a stray tap does not clear a prayer that was prayed', async () => {
  const app = await appAt(MAKKAH, '2027-01-07T18:30:00+03:00');
  await app.run(markPrayer('2027-01-07', 'maghrib', 'prayed'));
  await app.run(savePeriod({ start: '2027-01-07T18:30', end: null }));
  await opened(app);
  await press('checkbox', 'Maghrib prayed');
  expect(
    screen.getByRole('checkbox', { name: 'Maghrib prayed' }),
  ).toBeChecked();
});

it('an unknown method gives the country’s own, and a note', async () => {
  await opened(
    await appAt(JAKARTA, '2026-01-01T05:00:00Z', {
      calculation: { method: 'Withdrawn' },
    }),
  );
  expect(tile('Maghrib, 18:14')).toBeVisible();
  expect(screen.getByText(/in use: Indonesia \(Kemenag\)/)).toBeVisible();
});

it('a polar day has its times marked as estimated, and a tap says why', async () => {
  await opened(await appAt(TROMSO, '2027-06-21T10:00:00Z'));
  await press('button', /^Maghrib, .*, estimated/);
  expect(
    screen.getByText(/The sun gives no usable day here/),
  ).toBeOnTheScreen();
});

it.each([
  ['today', 'getByText'],
  ['calendar', 'getByLabelText'],
  ['fasting', 'getByLabelText'],
])(
  'a Ramadan that began a day later leaves 30 Sha’ban on %s',
  async (path, query) => {
    const app = await appAt(MAKKAH, '2027-02-08T09:00:00Z');
    await app.run(changeRecord(HIJRI, () => correctMonth([], 1448, 9, 1)));
    await opened(app, path);
    expect(screen[query](/30 Sha’ban 1448/)).toBeVisible();
  },
);
