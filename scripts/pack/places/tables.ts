import { readFileSync } from 'node:fs';
import {
  BLOCK_END,
  FIELD_END,
  LOWEST_GROUND_M,
  type SortedTable,
  STEPS_PER_DEGREE,
  TEXT_SEPARATOR,
  WIDTH,
  writeNumber,
} from '../../../libs/core/rules/places/format';
import type { Site } from '../../../libs/core/rules/places/towns';

/** Longer blocks pack smaller and read slower. */
const BLOCK_ENTRIES = 8;

/** GeoNames' files are tab-separated, with no quoting. */
export const readRows = (file: string): string[][] =>
  readFileSync(file, 'utf8')
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith('#'))
    .map(line => line.split('\t'));

export const inKeyOrder = <V>(entries: Map<string, V>): [string, V][] =>
  [...entries.keys()].sort().map(key => [key, entries.get(key)!]);

/** From entries in key order. */
export function writeTable<V>(
  entries: [string, V][],
  writeValue: (value: V) => string,
): SortedTable {
  return entries
    .map(([key, value], i, all) => {
      const previous = i % BLOCK_ENTRIES === 0 ? '' : all[i - 1][0];
      let shared = 0;
      while (shared < previous.length && previous[shared] === key[shared]) {
        shared++;
      }
      const endsBlock = (i + 1) % BLOCK_ENTRIES === 0 || i === all.length - 1;
      const head = writeNumber(shared, 1) + key.slice(shared) + FIELD_END;
      return (
        head + writeValue(value) + FIELD_END + (endsBlock ? BLOCK_END : '')
      );
    })
    .join('');
}

export const writeRows = (rows: number[]): string =>
  rows.reduce((text, row) => text + writeNumber(row, WIDTH.row), '');

export const writeTexts = (texts: (string | undefined)[]): string =>
  texts
    .join(TEXT_SEPARATOR)
    .replace(/\|+$/, '')
    .replace(/[^\w |'()/.,-]+/g, text =>
      Buffer.from(text).toString('hex').replace(/../g, '%$&'),
    );

const areaOf = ({ country, region, tz }: Site): string =>
  writeTexts([country, region, tz]);

/** Sorted, so that a country's or a region's areas are a run of numbers. */
export const numberAreas = (sites: Site[]): Map<string, number> =>
  new Map([...new Set(sites.map(areaOf))].sort().map((area, i) => [area, i]));

const writeAngle = (degrees: number): string =>
  writeNumber(Math.round(degrees * STEPS_PER_DEGREE), WIDTH.angle);

export const writeSite = (site: Site, areas: Map<string, number>): string =>
  writeAngle(site.lat + 90) +
  writeAngle(site.lon + 180) +
  writeNumber(areas.get(areaOf(site))!, WIDTH.area) +
  writeNumber(
    (site.groundM ?? LOWEST_GROUND_M) - LOWEST_GROUND_M,
    WIDTH.ground,
  );
