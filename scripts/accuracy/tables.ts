import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { MADHABS, METHODS } from '../../libs/common/constants/calculation';
import { isDateKey } from '../../libs/common/time/dates';

/** After 00:00 UTC of the date, or null where none is printed. */
const Minutes = v.nullable(v.number());

const Day = v.tuple([
  v.pipe(v.string(), v.check(isDateKey)),
  Minutes,
  Minutes,
  Minutes,
  Minutes,
  Minutes,
  Minutes,
]);

const Place = v.object({
  lat: v.number(),
  lon: v.number(),
  tz: v.string(),
  country: v.optional(v.string()),
  groundM: v.optional(v.number()),
  madhab: v.picklist(MADHABS),
  days: v.pipe(v.array(Day), v.nonEmpty()),
});

const Table = v.object({
  authority: v.string(),
  method: v.picklist(METHODS),
  source: v.optional(v.string(), 'not stated'),
  places: v.pipe(v.array(Place), v.nonEmpty()),
});

const TableFile = v.pipe(v.string(), v.parseJson(), Table);

export type PrintedTable = v.InferOutput<typeof Table>;

export function readTables(folder: string): PrintedTable[] {
  const files = readdirSync(folder).filter(file => file.endsWith('.json'));
  if (files.length === 0) {
    throw new Error(`${folder} holds no .json timetable`);
  }
  return files.sort().map(file => {
    const result = v.safeParse(
      TableFile,
      readFileSync(path.join(folder, file), 'utf8'),
      { abortEarly: true },
    );
    if (!result.success) {
      throw new Error(
        `${file} is not a timetable\n${v.summarize(result.issues)}`,
      );
    }
    return result.output;
  });
}
