import {
  ENTRIES,
  FASTS,
  MARKS,
  PERIODS,
  SETTINGS,
  TASBIH,
} from '../../common/records/catalogue';
import type { Tasbih } from '../../common/records/remembrance';
import { monthOf, yearOf } from '../../common/time/dates';
import type { DateKey } from '../../common/types/time';
import type { UserData, UserSettings } from '../../core/rules/backup/userData';

function grouped<Row>(
  table: Record<DateKey, Row>,
  keyOf: (date: DateKey) => string,
): Record<string, Record<DateKey, Row>> {
  const groups: Record<string, Record<DateKey, Row>> = {};
  for (const date of Object.keys(table)) {
    (groups[keyOf(date)] ??= {})[date] = table[date];
  }
  return groups;
}

/** The user's data as the values of the records that hold it, by key. */
export function recordValuesOf(
  data: UserData,
  tasbih: Tasbih,
): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const name of Object.keys(SETTINGS) as (keyof UserSettings)[]) {
    values[SETTINGS[name].key] = data.settings[name];
  }
  values[PERIODS.key] = data.periods;
  values[TASBIH.key] = { ...tasbih, counters: data.counters };
  for (const date of Object.keys(data.entries)) {
    values[ENTRIES.of(date).key] = data.entries[date];
  }
  return Object.assign(
    values,
    grouped(data.marks, date => MARKS.of(monthOf(date)).key),
    grouped(data.fasts, date => FASTS.of(yearOf(date)).key),
  );
}
