import { azkarDay } from '../../libs/core/rules/azkarDay';
import { MAKKAH } from '../fakes/places';
import { instantAt, timetableAt } from '../timetable/support';

it.each([
  ['morning', '04:00', '2027-01-06'],
  ['morning', '06:00', '2027-01-07'],
  ['morning', '23:00', '2027-01-07'],
  ['evening', '01:00', '2027-01-06'],
  ['evening', '17:00', '2027-01-06'],
  ['evening', '18:30', '2027-01-07'],
])('the %s azkar at %s on 7 January are those of %s', (session, time, date) => {
  expect(
    azkarDay(
      session,
      timetableAt(MAKKAH),
      instantAt('2027-01-07', time, MAKKAH),
    ),
  ).toBe(date);
});
