import fc from 'fast-check';
import type { HijriCorrection } from '../../libs/common/types/hijri';
import { addDays } from '../../libs/common/time/dates';
import {
  RAMADAN,
  addHijriMonths,
  buildHijriCalendar,
  correctMonth,
  monthShift,
  possibleShifts,
} from '../../libs/core/rules/hijri';

const table = buildHijriCalendar([]);

const monthsFrom = (year: number, count: number) =>
  Array.from({ length: count }, (_, i) =>
    addHijriMonths({ year, month: 1 }, i),
  );

describe('the table', () => {
  it('agrees with Intl on the first and last day of every month from 1300 to 1600', () => {
    const intl = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
      timeZone: 'UTC',
    });
    const differing = monthsFrom(1300, 301 * 12)
      .flatMap(({ year, month }) => {
        const start = table.monthStart(year, month);
        return [start, addDays(start, table.monthLength(year, month) - 1)];
      })
      .filter(date => {
        const { year, month, day } = table.dateOf(date);
        return !intl
          .format(new Date(date))
          .startsWith(`${month}/${day}/${year}`);
      });
    expect(differing).toEqual([]);
  });

  it.each([1200, 1299, 1600, 1900])(
    'runs on without a break from %i',
    first => {
      for (const { year, month } of monthsFrom(first, 24)) {
        expect([29, 30]).toContain(table.monthLength(year, month));
        expect(table.dateOf(table.monthStart(year, month))).toEqual({
          year,
          month,
          day: 1,
        });
      }
    },
  );

  it('adds months across years', () => {
    expect(addHijriMonths({ year: 1448, month: 12 }, 1)).toEqual({
      year: 1449,
      month: 1,
    });
    expect(addHijriMonths({ year: 1448, month: 1 }, -13)).toEqual({
      year: 1446,
      month: 12,
    });
  });
});

describe('Ramadan 1448 a day later', () => {
  const later = correctMonth([], 1448, RAMADAN, 1);
  const calendar = buildHijriCalendar(later);

  it('makes its first day the 30th of Sha’ban', () => {
    expect(table.dateOf('2027-02-08')).toEqual({
      year: 1448,
      month: 9,
      day: 1,
    });
    expect(calendar.dateOf('2027-02-08')).toEqual({
      year: 1448,
      month: 8,
      day: 30,
    });
  });

  it('carries forward, and back only to the last month of 29 days', () => {
    expect([6, 7, 8].map(month => table.monthLength(1448, month))).toEqual([
      29, 30, 30,
    ]);
    expect([6, 7, 8].map(month => monthShift(calendar, 1448, month))).toEqual([
      0, 1, 1,
    ]);
    expect(monthShift(calendar, 1450, 2)).toBe(1);
  });

  it('is undone by a shift of 0', () => {
    expect(correctMonth(later, 1448, RAMADAN, 0)).toEqual([]);
  });

  it('ends at a later month that returns to the table', () => {
    const ended = buildHijriCalendar(correctMonth(later, 1449, 1, 0));
    expect(monthShift(ended, 1448, RAMADAN)).toBe(1);
    expect(monthShift(ended, 1449, RAMADAN)).toBe(0);
  });

  it('lets Eid come only after 29 or 30 days of it', () => {
    expect(possibleShifts(later, 1448, 10)).toEqual([1, 2]);
  });

  it('outlives a correction of the year before', () => {
    expect(correctMonth(later, 1447, RAMADAN, -1)).toEqual([
      { year: 1447, month: RAMADAN, shift: -1 },
      ...later,
    ]);
  });
});

describe('after any run of corrections', () => {
  const MONTHS = monthsFrom(1446, 60);
  const correction = fc.record({
    year: fc.integer({ min: 1447, max: 1449 }),
    month: fc.integer({ min: 1, max: 12 }),
    shift: fc.integer({ min: -2, max: 2 }),
  });
  const apply = (
    stored: HijriCorrection[],
    { year, month, shift }: HijriCorrection,
  ) => correctMonth(stored, year, month, shift);

  function scene(history: HijriCorrection[], last: HijriCorrection) {
    const stored = history.reduce(apply, []);
    return {
      ...last,
      stored,
      before: buildHijriCalendar(stored),
      after: buildHijriCalendar(apply(stored, last)),
      earlier: MONTHS.slice(0, (last.year - 1446) * 12 + last.month - 1),
    };
  }

  const always = (
    check: (made: ReturnType<typeof scene>) => void,
    maxLength = 6,
  ) =>
    fc.assert(
      fc.property(
        fc.array(correction, { maxLength }),
        correction,
        (history, last) => check(scene(history, last)),
      ),
      { seed: 1448, numRuns: 300 },
    );

  it('every month has 29 or 30 days, numbered in order', () => {
    always(({ after }) => {
      const broken = MONTHS.filter(({ year, month }) => {
        const start = after.monthStart(year, month);
        const length = after.monthLength(year, month);
        const last = after.dateOf(addDays(start, length - 1));
        return (
          ![29, 30].includes(length) ||
          after.dateOf(start).day !== 1 ||
          last.day !== length ||
          last.month !== month
        );
      });
      expect(broken).toEqual([]);
    });
  });

  it('the month starts where it was said to, whenever that is possible', () => {
    always(({ stored, after, year, month, shift }) => {
      const possible = possibleShifts(stored, year, month);
      expect(possible).toContain(monthShift(after, year, month));
      expect(monthShift(after, year, month) === shift).toBe(
        possible.includes(shift),
      );
    });
  });

  it('no earlier Ramadan moves', () => {
    always(({ before, after, earlier }) => {
      for (const { year, month } of earlier.filter(one =>
        [RAMADAN, RAMADAN + 1].includes(one.month),
      )) {
        expect(after.monthStart(year, month)).toBe(
          before.monthStart(year, month),
        );
      }
    });
  });

  it('an earlier month moves only when its length can give no more', () => {
    always(({ after, earlier, shift }) => {
      for (const { year, month } of earlier.filter(
        one => monthShift(after, one.year, one.month) !== 0,
      )) {
        expect(after.monthLength(year, month)).toBe(shift > 0 ? 30 : 29);
      }
    }, 0);
  });
});
