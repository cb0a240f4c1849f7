import { dateOfMoment } from '../../../common/time/wallMoments';
import type { DateKey } from '../../../common/types/time';
import type { UserData } from './userData';

/** Leaves out the ranges and whatever is excused on their days, by hand too, since that gives them away. */
export function withoutPeriods(data: UserData): UserData {
  const tellsNothing = (date: DateKey, row?: { status: string }): boolean =>
    row?.status !== 'excused' ||
    !data.periods.some(
      ({ start, end }) =>
        dateOfMoment(start) <= date && (end === null || date <= end),
    );
  const marks = Object.entries(data.marks).map(([date, day]) => [
    date,
    Object.fromEntries(
      Object.entries(day).filter(([, mark]) => tellsNothing(date, mark)),
    ),
  ]);
  const fasts = Object.entries(data.fasts).filter(([date, fast]) =>
    tellsNothing(date, fast),
  );
  return {
    ...data,
    marks: Object.fromEntries(marks),
    fasts: Object.fromEntries(fasts),
    periods: [],
  };
}
