import type { Fast, FastsByDate } from '../../common/records/fasts';
import type { HijriCalendar } from '../../common/types/hijri';
import type { DateKey } from '../../common/types/time';
import { RAMADAN } from './hijri';

export interface ShownFast extends Omit<Fast, 'updatedAt'> {
  /** Excused by a private-mode range, whatever is stored beneath. */
  derived?: true;
}

export type ShownFasts = Record<DateKey, ShownFast>;

/** A Hijri correction can move a logged day into Ramadan or out of it, and its type follows. */
export function typedByCalendar(
  stored: FastsByDate,
  calendar: HijriCalendar,
): FastsByDate {
  const fasts = { ...stored };
  for (const date of Object.keys(stored)) {
    const inRamadan = calendar.dateOf(date).month === RAMADAN;
    if (inRamadan !== (stored[date].type === 'ramadan')) {
      fasts[date] = {
        ...stored[date],
        type: inRamadan ? 'ramadan' : 'voluntary',
      };
    }
  }
  return fasts;
}

export function withExcusedFasts(
  stored: FastsByDate,
  excused: Iterable<DateKey>,
): ShownFasts {
  const shown: ShownFasts = { ...stored };
  for (const date of excused) {
    const note = stored[date]?.note ?? '';
    shown[date] = { type: 'ramadan', status: 'excused', note, derived: true };
  }
  return shown;
}

export const repays = ({ type, status }: ShownFast): boolean =>
  type === 'makeup' && status === 'kept';

const isOwed = ({ type, status }: ShownFast): boolean =>
  type === 'ramadan' && (status === 'missed' || status === 'excused');

/** An unmarked day is never a debt. */
export function makeUpBalance(fasts: ShownFasts, owedBefore: number): number {
  const all = Object.values(fasts);
  const owed = owedBefore + all.filter(isOwed).length;
  return Math.max(0, owed - all.filter(repays).length);
}

export const keptInYear = (fasts: ShownFasts, year: number): number =>
  Object.keys(fasts).filter(
    date => date.startsWith(`${year}`) && fasts[date].status === 'kept',
  ).length;
