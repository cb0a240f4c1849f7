import { TRACKED_PRAYERS } from '../../../common/constants/prayers';
import type { DayMarks } from '../../../common/records/journal';
import type { TasbihCounter } from '../../../common/records/remembrance';
import { momentInZone } from '../../../common/time/wallMoments';
import { sameJson } from '../sameJson';
import type { Backup } from './backupJson';
import { mergePeriods } from './mergePeriods';
import { mergeSettings } from './mergeSettings';
import { newer } from './newer';
import type { UserData } from './userData';

/** How many of each a file adds or brings up to date. Prayers are never counted, here or anywhere. */
export interface Additions {
  settings: boolean;
  marks: boolean;
  entries: number;
  fasts: number;
  periods: number;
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

const byId = (counters: TasbihCounter[]): Table<TasbihCounter> =>
  Object.fromEntries(counters.map(counter => [`#${counter.id}`, counter]));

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
  return {
    merged: {
      settings,
      marks: marks.table,
      entries: entries.table,
      fasts: fasts.table,
      periods,
      counters: Object.values(counters.table),
    },
    additions: {
      settings: !sameJson(settings, mine.settings),
      marks: marks.changed > 0,
      entries: entries.changed,
      fasts: fasts.changed,
      periods: periods.filter(range => !mine.periods.includes(range)).length,
      counters: counters.changed,
    },
  };
}
