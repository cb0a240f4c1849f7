import { addDays } from '../../libs/common/time/dates';
import { fastStatusesOn, fastTypesOn } from '../../libs/core/rules/fastDays';
import { buildHijriCalendar, correctMonth } from '../../libs/core/rules/hijri';
import {
  makeUpBalance,
  typedByCalendar,
} from '../../libs/core/rules/makeUpBalance';
import { upcomingOccasions } from '../../libs/core/rules/occasions';

const hijri = buildHijriCalendar([]);

const logged = (...fasts) =>
  Object.fromEntries(
    fasts.map((fast, index) => {
      const [type, status] = fast.split(' ');
      return [addDays('2027-02-08', index), { type, status, note: '' }];
    }),
  );

it.each([
  ['a day of Ramadan', '2027-02-15', ['ramadan']],
  ['Eid al-Fitr', '2027-03-09', []],
  ['a day of Shawwal', '2027-03-10', ['sunnah', 'voluntary', 'makeup']],
  ['Arafah', '2027-05-15', ['sunnah', 'voluntary', 'makeup']],
  ['Eid al-Adha', '2027-05-16', []],
  ['13 Dhu al-Hijjah', '2027-05-19', []],
  ['a Thursday', '2027-01-07', ['sunnah', 'voluntary', 'makeup']],
  ['an ordinary Wednesday', '2027-01-06', ['voluntary', 'makeup']],
])('the fasts of %s', (_, date, types) => {
  expect(fastTypesOn(date, hijri, false)).toEqual(types);
});

it('the days of Tashriq can be allowed, and Eid cannot', () => {
  expect(fastTypesOn('2027-05-17', hijri, true)).toEqual([
    'voluntary',
    'makeup',
  ]);
  expect(fastTypesOn('2027-05-16', hijri, true)).toEqual([]);
});

it('a coming day can only be planned, and a past one cannot', () => {
  expect(fastStatusesOn('2027-01-08', '2027-01-07')).toEqual(['planned']);
  expect(fastStatusesOn('2027-01-06', '2027-01-07')).toEqual([
    'kept',
    'missed',
    'excused',
  ]);
});

it.each([
  [[], 0, 0],
  [['ramadan missed', 'ramadan excused', 'ramadan kept'], 0, 2],
  [['ramadan missed', 'makeup kept'], 4, 4],
  [
    ['ramadan missed', 'makeup planned', 'makeup missed', 'sunnah missed'],
    0,
    1,
  ],
  [['makeup kept', 'makeup kept'], 1, 0],
])(
  '%j with %i owed from before leave %i to make up',
  (fasts, owedBefore, balance) => {
    expect(makeUpBalance(logged(...fasts), owedBefore)).toBe(balance);
  },
);

it.each([
  [1, '2027-02-08', 'ramadan', 'missed', 3],
  [-1, '2027-02-07', 'makeup', 'kept', 3],
  [-1, '2027-02-07', 'makeup', 'missed', 4],
])(
  'with Ramadan moved by %i, %s logged as %s and %s leaves %i of 3 owed',
  (shift, date, type, status, balance) => {
    const corrected = buildHijriCalendar(correctMonth([], 1448, 9, shift));
    expect(
      makeUpBalance(
        typedByCalendar({ [date]: { type, status } }, corrected),
        3,
      ),
    ).toBe(balance);
  },
);

it('the six dates come soonest first, and follow a correction', () => {
  expect(
    upcomingOccasions(hijri, '2027-01-07').map(
      ({ id, date }) => `${id} ${date}`,
    ),
  ).toEqual([
    'ramadan 2027-02-08',
    'eidAlFitr 2027-03-09',
    'arafah 2027-05-15',
    'eidAlAdha 2027-05-16',
    'newYear 2027-06-06',
    'ashura 2027-06-15',
  ]);
  const corrected = buildHijriCalendar(correctMonth([], 1448, 9, 1));
  expect(upcomingOccasions(corrected, '2027-02-08')[0]).toEqual({
    id: 'ramadan',
    date: '2027-02-09',
    daysLeft: 1,
  });
});
