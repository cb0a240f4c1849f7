import * as v from 'valibot';
import { TRACKED_PRAYERS } from '../../../common/constants/prayers';
import {
  fastingOptionsSchema,
  fastSchema,
} from '../../../common/records/fasts';
import { dateField, timestampField } from '../../../common/records/fields';
import {
  entrySchema,
  markSchema,
  periodsSchema,
} from '../../../common/records/journal';
import {
  azkarSchema,
  namesSchema,
  tasbihSchema,
} from '../../../common/records/remembrance';
import {
  adhanSchema,
  calculationSchema,
  hijriCorrectionsSchema,
  placeSchema,
  preferencesSchema,
} from '../../../common/records/settings';
import { timestamp } from '../../../common/time/timestamps';
import type { Instant } from '../../../common/types/time';
import type { ExportRows } from './exportRows';
import { newer } from './newer';
import type { UserData } from './userData';

const APP_MARK = 'ibkar';
const EXPORT_FORMAT = 1;

const headSchema = v.object({ app: v.literal(APP_MARK), format: v.number() });

const isDerived = (row: unknown): boolean =>
  (row as { derived?: unknown } | null)?.derived === true;

/** Derived rows are checked no further and dropped: the periods bring them back. */
const storedRows = <Row>(row: v.GenericSchema<unknown, Row>) =>
  v.pipe(
    v.array(v.unknown()),
    v.mapItems(item => (isDerived(item) ? undefined : item)),
    v.array(v.optional(row)),
    v.transform(rows => rows.filter(item => item !== undefined)),
  );

const fileSchema = v.object({
  format: v.literal(EXPORT_FORMAT),
  exportedAt: timestampField,
  settings: v.object({
    preferences: preferencesSchema,
    place: v.nullable(placeSchema),
    calculation: v.nullable(calculationSchema),
    adhan: adhanSchema,
    hijri: hijriCorrectionsSchema,
    fasting: fastingOptionsSchema,
    names: namesSchema,
    azkar: azkarSchema,
  }),
  prayerLogs: storedRows(
    v.object({
      date: dateField,
      prayer: v.picklist(TRACKED_PRAYERS),
      ...markSchema.entries,
    }),
  ),
  entries: v.array(v.object({ date: dateField, ...entrySchema.entries })),
  fasts: storedRows(v.object({ date: dateField, ...fastSchema.entries })),
  periods: periodsSchema,
  counters: tasbihSchema.entries.counters,
});

export interface Backup {
  exportedAt: Instant;
  data: UserData;
}

export type BackupFault =
  | { fault: 'cutOff' | 'foreign' | 'newer' | 'tooLarge' }
  | { fault: 'badField'; field: string };

export function writeBackup(rows: ExportRows, now: Instant): string {
  const head = { app: APP_MARK, format: EXPORT_FORMAT };
  return JSON.stringify(
    { ...head, exportedAt: timestamp(now), ...rows },
    null,
    1,
  );
}

function dataOf(file: v.InferOutput<typeof fileSchema>): UserData {
  const { settings, periods, counters } = file;
  const data: UserData = {
    settings,
    marks: {},
    entries: {},
    fasts: {},
    periods,
    counters,
  };
  for (const { date, prayer, status, loggedAt } of file.prayerLogs) {
    const day = (data.marks[date] ??= {});
    day[prayer] = newer(day[prayer], { status, loggedAt });
  }
  for (const { date, ...entry } of file.entries) {
    data.entries[date] = newer(data.entries[date], entry);
  }
  for (const { date, ...fast } of file.fasts) {
    data.fasts[date] = newer(data.fasts[date], fast);
  }
  return data;
}

/** Checks the whole file before any of it is used. */
export function readBackup(text: string): Backup | BackupFault {
  let json: unknown;
  // Trimming also drops the byte-order mark that some editors add.
  const trimmed = text.trim();
  try {
    json = JSON.parse(trimmed);
  } catch {
    const ours = trimmed === '' || trimmed.includes(`"${APP_MARK}"`);
    return { fault: ours ? 'cutOff' : 'foreign' };
  }
  if (!v.is(headSchema, json)) {
    return { fault: 'foreign' };
  }
  if (json.format > EXPORT_FORMAT) {
    return { fault: 'newer' };
  }
  const file = v.safeParse(fileSchema, json, { abortEarly: true });
  return file.success
    ? {
        exportedAt: Date.parse(file.output.exportedAt),
        data: dataOf(file.output),
      }
    : { fault: 'badField', field: v.getDotPath(file.issues[0]) ?? '' };
}
