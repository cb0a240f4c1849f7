import { TRACKED_PRAYERS } from '../../../common/constants/prayers';
import type { DayMarks } from '../../../common/records/journal';
import type { TasbihCounter } from '../../../common/records/remembrance';
import { momentInZone } from '../../../common/time/wallMoments';
import { openPeriod } from '../periods';
import { sameJson } from '../sameJson';
import { isUsed } from '../tasbih';
import type { Backup } from './backupJson';
import { mergePeriods } from './mergePeriods';
import { mergeSettings } from './mergeSettings';
import { newer } from './newer';
import type { UserData, UserSettings } from './userData';

/** How many of each a file adds or brings up to date. Prayers are never counted, here or anywhere. */
export interface Additions {
  settings: (keyof UserSettings)[];
  marks: boolean;
  entries: number;
  fasts: number;
  periods: number;
  /** Whether one of those is still open, which turns Private mode on. */
  opensPeriod: boolean;
  counters: number;
}

type Table<Row> = Record<string, Row>;

function mergeTables<Row>(
  mine: Table<Row>,
  theirs: Table<Row>,
  merge: (kept: Row | undefined, other: Row) => Row,
): { table: Table<Row>; changed: number } {
  const table = { ...mine };
  let changed = 0;
  for (const key of Object.keys(theirs)) {
    table[key] = merge(mine[key], theirs[key]);
    changed += Number(table[key] !== mine[key]);
  }
  return { table, changed };
}

function mergeDay(kept: DayMarks | undefined, other: DayMarks): DayMarks {
  if (!kept) {
    return other;
  }
  return TRACKED_PRAYERS.reduce((day, prayer) => {
    const mark = other[prayer];
    const wins = mark && newer(day[prayer], mark) !== day[prayer];
    return wins ? { ...day, [prayer]: mark } : day;
  }, kept);
}

/** A tasbih that was never used has nothing to keep. */
const byId = (counters: TasbihCounter[]): Table<TasbihCounter> =>
  counters.some(isUsed)
    ? Object.fromEntries(counters.map(counter => [`#${counter.id}`, counter]))
    : {};

export function mergeBackup(
  mine: UserData,
  { data: theirs, exportedAt }: Backup,
): { merged: UserData; additions: Additions } {
  const settings = mergeSettings(mine.settings, theirs.settings);
  const marks = mergeTables(mine.marks, theirs.marks, mergeDay);
  const entries = mergeTables(mine.entries, theirs.entries, newer);
  const fasts = mergeTables(mine.fasts, theirs.fasts, newer);
  const counters = mergeTables(
    byId(mine.counters),
    byId(theirs.counters),
    newer,
  );
  const periods = mergePeriods(
    mine.periods,
    theirs.periods,
    momentInZone(exportedAt, theirs.settings.place?.tz ?? 'UTC'),
  );
  const addedPeriods = periods.filter(range => !mine.periods.includes(range));

  return {
    merged: {
      settings,
      marks: marks.table,
      entries: entries.table,
      fasts: fasts.table,
      periods,
      counters:
        counters.changed > 0 ? Object.values(counters.table) : mine.counters,
    },
    additions: {
      settings: (Object.keys(settings) as (keyof UserSettings)[]).filter(
        name => !sameJson(settings[name], mine.settings[name]),
      ),
      marks: marks.changed > 0,
      entries: entries.changed,
      fasts: fasts.changed,
      periods: addedPeriods.length,
      opensPeriod: !!openPeriod(addedPeriods),
      counters: counters.changed,
    },
  };
}
