import { byApp, byPreset } from './calculators';
import { average, missedTargets, score } from './score';
import type { Score } from './score';
import { readTables } from './tables';
import type { PrintedTable } from './tables';

const COLUMNS: [keyof Score, string][] = [
  ['exact', 'On the minute'],
  ['withinOne', 'Within one'],
  ['earlyMaghrib', 'Maghrib early'],
];

function printRow(label: string, cells: string[]): void {
  console.log(label.padEnd(42) + cells.map(cell => cell.padStart(18)).join(''));
}

function printScores(label: string, app: Score, preset: Score): void {
  const figure = (value: number): string => `${value.toFixed(1)}%`.padStart(7);
  printRow(
    label,
    COLUMNS.map(([key]) => figure(app[key]) + figure(preset[key])),
  );
}

function printSources(tables: PrintedTable[]): void {
  console.log(
    '\nA table that a program computed is second-hand. These come from:',
  );
  for (const source of new Set(tables.map(table => table.source))) {
    const { length } = tables.filter(table => table.source === source);
    console.log(`- ${length} of ${tables.length}: ${source}`);
  }
}

function report(folder: string | undefined): void {
  if (!folder) {
    throw new Error('Usage: npm run accuracy -- <folder of timetables>');
  }
  const tables = readTables(folder);
  const app = tables.map(table => score(table, byApp));
  const preset = tables.map(table => score(table, byPreset));

  printRow(
    '',
    COLUMNS.map(([, title]) => title),
  );
  printRow(
    'Authority',
    COLUMNS.map(() => 'Ibkar  adhan'),
  );
  tables.forEach((table, i) => printScores(table.authority, app[i], preset[i]));
  printScores('Average', average(app), average(preset));
  printSources(tables);

  const missed = missedTargets(app);
  if (missed.length > 0) {
    throw new Error(`Targets missed: ${missed.join('; ')}`);
  }
}

try {
  report(process.argv[2]);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
