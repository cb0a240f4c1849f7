// Compiles the Android widgets' rules and runs them against the cases that the
// TypeScript answers too. Needs `kotlinc` and `java` on PATH.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ringShare } from '../../libs/core/rules/tasbih';
import cases from '../../test/fixtures/widgetCases.json';
import { inRoot } from '../paths';

const SOURCES = [
  'android/app/src/main/java/app/ibkar/rules',
  'test/native/kotlin',
].map(folder => inRoot(folder));

function call(name: string, ...values: unknown[]): string {
  return `${name}(${values.map(literal).join(', ')})`;
}

function literal(value: unknown): string {
  if (Array.isArray(value)) {
    return call('listOf', ...value);
  }
  if (value && typeof value === 'object') {
    const pairs = Object.entries(value).map(pair => call('Pair', ...pair));
    return `mapOf(${pairs.join(', ')})`;
  }
  return JSON.stringify(value ?? null).replaceAll('$', '\\$');
}

// Kotlin's standard library reads no JSON, so the cases become its source.
const checks = [
  ...cases.nameOfDay.map(({ date, cards, index }) =>
    call('checkNameOfDay', date, cards, index),
  ),
  ...cases.nextPrayer.map(
    ({ name, validFrom, prayerSlots, days, now, expected }) =>
      call(
        'checkNextPrayer',
        name,
        validFrom,
        prayerSlots,
        days,
        now,
        expected,
      ),
  ),
  ...cases.tasbihCount.map(({ name, snapshot, tally, expected }) =>
    call(
      'checkTasbihCount',
      name,
      snapshot.count,
      snapshot.counterId,
      snapshot.tallyId,
      snapshot.tapsSeen,
      tally?.tallyId,
      tally?.taps ?? {},
      expected,
    ),
  ),
  ...[0, 1, 33].flatMap(target =>
    [0, 1, 32, 33, 34, 66, 67].map(count =>
      call('checkRingShare', count, target, ringShare({ count, target })),
    ),
  ),
];

const folder = mkdtempSync(path.join(tmpdir(), 'ibkar-kotlin-'));
try {
  const main = path.join(folder, 'Main.kt');
  const jar = path.join(folder, 'cases.jar');
  writeFileSync(
    main,
    `fun main() {\n${checks.join('\n')}\ncheckAndroidOnlyRules()\n}\n`,
  );
  execFileSync('kotlinc', [...SOURCES, main, '-include-runtime', '-d', jar], {
    stdio: 'inherit',
  });
  execFileSync('java', ['-cp', jar, 'MainKt'], { stdio: 'inherit' });
  console.log(`Kotlin agrees with all ${checks.length} shared cases.`);
} finally {
  rmSync(folder, { recursive: true });
}
