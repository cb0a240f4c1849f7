import {
  TRACKED_PRAYERS,
  type TrackedPrayer,
} from '../../../common/constants/prayers';
import type {
  DayEntry,
  MarkStatus,
  PeriodRange,
} from '../../../common/records/journal';
import type { TasbihCounter } from '../../../common/records/remembrance';
import type { HijriCalendar } from '../../../common/types/hijri';
import type { DateKey, Instant } from '../../../common/types/time';
import type { Timetable } from '../../../common/types/timetable';
import { fastsInPeriods, prayersInPeriods } from '../excused';
import { withExcusedFasts, type ShownFast } from '../makeUpBalance';
import type { UserData, UserSettings } from './userData';

type Dated<Row> = { date: DateKey } & Row;

type PrayerRow = Dated<{
  prayer: TrackedPrayer;
  status: MarkStatus;
  loggedAt?: string;
  derived?: true;
}>;

/** A row marked `derived` follows from `periods`, and overrules a stored row before it. */
export interface ExportRows {
  settings: UserSettings;
  prayerLogs: PrayerRow[];
  entries: Dated<DayEntry>[];
  fasts: Dated<ShownFast>[];
  periods: PeriodRange[];
  counters: TasbihCounter[];
}

const dated = <Row>(table: Record<DateKey, Row>): Dated<Row>[] =>
  Object.keys(table).map(date => ({ date, ...table[date] }));

const byDate = (a: Dated<unknown>, b: Dated<unknown>): number =>
  Number(a.date > b.date) - Number(a.date < b.date);

const inPrayerOrder = (a: PrayerRow, b: PrayerRow): number =>
  byDate(a, b) ||
  TRACKED_PRAYERS.indexOf(a.prayer) - TRACKED_PRAYERS.indexOf(b.prayer);

export function exportRows(
  { settings, marks, entries, fasts, periods, counters }: UserData,
  timetable: Timetable,
  hijri: HijriCalendar,
  now: Instant,
): ExportRows {
  const marked = Object.keys(marks).flatMap(date =>
    TRACKED_PRAYERS.flatMap((prayer): PrayerRow[] => {
      const mark = marks[date][prayer];
      return mark ? [{ date, prayer, ...mark }] : [];
    }),
  );
  const excusedPrayers = prayersInPeriods(timetable, periods, now)
    .filter(({ date, prayer }) => !marks[date]?.[prayer])
    .map((row): PrayerRow => ({ ...row, status: 'excused', derived: true }));
  const excusedFasts = dated(
    withExcusedFasts(fasts, fastsInPeriods(timetable, hijri, periods, now)),
  ).filter(({ derived }) => derived);

  return {
    settings,
    prayerLogs: marked.concat(excusedPrayers).sort(inPrayerOrder),
    entries: dated(entries).sort(byDate),
    fasts: [...dated(fasts), ...excusedFasts].sort(byDate),
    periods,
    counters,
  };
}
