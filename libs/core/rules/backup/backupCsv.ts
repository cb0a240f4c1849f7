import Papa from 'papaparse';
import type { ExportRows } from './exportRows';

const COLUMNS = [
  'record',
  'date',
  'item',
  'status',
  'text',
  'until',
  'number',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Papa Parse's own pattern lets a formula through if it has a second line. */
const FORMULA = /^\s*[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20]/;

/** Without it, Excel reads UTF-8 as the system's code page and garbles Arabic. */
const BYTE_ORDER_MARK = '\uFEFF';

function entryRows({ entries }: ExportRows): Row[] {
  return entries
    .flatMap(({ date, intention, reflection, gratitude }) => [
      { record: 'entry', date, item: 'intention', text: intention },
      { record: 'entry', date, item: 'reflection', text: reflection },
      ...gratitude.map(text => ({
        record: 'entry',
        date,
        item: 'gratitude',
        text,
      })),
    ])
    .filter(({ text }) => text !== '');
}

/** One row a day, as the app shows it. */
function fastRows({ fasts }: ExportRows): Row[] {
  return fasts
    .filter(({ date }, index) => fasts[index + 1]?.date !== date)
    .map(({ date, type, status, note }) => ({
      record: 'fast',
      date,
      item: type,
      status,
      text: note,
    }));
}

function numberRows({ settings: { fasting }, counters }: ExportRows): Row[] {
  return [
    ...Object.entries(fasting.goals).map(([year, number]) => ({
      record: 'fasting goal',
      item: year,
      number,
    })),
    { record: 'fasts owed from before', number: fasting.owedBefore },
    ...counters.map(({ label, count }) => ({
      record: 'tasbih',
      text: label,
      number: count,
    })),
  ].filter(({ number }) => number > 0);
}

export function writeCsv(rows: ExportRows): string {
  const data: Row[] = [
    rows.prayerLogs.map(({ date, prayer, status }) => ({
      record: 'prayer',
      date,
      item: prayer,
      status,
    })),
    entryRows(rows),
    fastRows(rows),
    rows.periods.map(({ start, end }) => ({
      record: 'period',
      date: start.replace('T', ' '),
      until: end?.replace('T', ' '),
    })),
    numberRows(rows),
  ].flat();
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields: [...COLUMNS], data }, { escapeFormulae: FORMULA })
  );
}
