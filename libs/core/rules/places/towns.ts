import type { GeoPoint, Town } from '../../../common/types/geo';
import {
  isFlagged,
  LOWEST_GROUND_M,
  readNumber,
  readTexts,
  RECORD,
  STEPS_PER_DEGREE,
  type TownTable,
  WIDTH,
  withoutFlag,
} from './format';

export type Site = Pick<
  Town,
  'lat' | 'lon' | 'country' | 'region' | 'tz' | 'groundM'
>;

const angleAt = (text: string, at: number, limit: number): number =>
  (readNumber(text, at, WIDTH.angle) - limit * STEPS_PER_DEGREE) /
  STEPS_PER_DEGREE;

const readPoint = (text: string, at: number): GeoPoint => ({
  lat: angleAt(text, at + RECORD.lat, 90),
  lon: angleAt(text, at + RECORD.lon, 180),
});

export function readSite(text: string, at: number, areas: string[]): Site {
  const { lat, lon } = readPoint(text, at);
  // By index: an interpreter takes an array pattern through a slow iterator.
  const {
    0: country,
    1: region,
    2: tz,
  } = readTexts(areas[readNumber(text, at + RECORD.area, WIDTH.area)]);
  const ground = readNumber(text, at + RECORD.ground, WIDTH.ground);
  return {
    lat,
    lon,
    country,
    region: region || undefined,
    tz,
    groundM: ground ? ground + LOWEST_GROUND_M : undefined,
  };
}

export const pointAt = (towns: TownTable, row: number): GeoPoint =>
  readPoint(towns.records, row * RECORD.length);

export const areaAt = (towns: TownTable, row: number): number =>
  readNumber(towns.records, row * RECORD.length + RECORD.area, WIDTH.area);

/** Ten points for each tenfold of population: 30 is a thousand, 60 a million. */
export const sizeAt = (towns: TownTable, row: number): number =>
  readNumber(towns.records, row * RECORD.length + RECORD.size, 1);

const nameFieldAt = (towns: TownTable, row: number): number =>
  readNumber(towns.records, row * RECORD.length + RECORD.name, WIDTH.offset);

export const isDistrict = (towns: TownTable, row: number): boolean =>
  isFlagged(nameFieldAt(towns, row));

export function townAt(towns: TownTable, row: number): Town {
  const {
    0: name,
    1: arabicName,
    2: urduName,
  } = readTexts(
    towns.names.slice(
      row === 0 ? 0 : withoutFlag(nameFieldAt(towns, row - 1)),
      withoutFlag(nameFieldAt(towns, row)),
    ),
  );
  return Object.assign(
    readSite(towns.records, row * RECORD.length, towns.areas),
    {
      id: String(row),
      name,
      arabicName: arabicName || undefined,
      urduName: urduName || undefined,
    },
  );
}

export const zonesOf = (towns: TownTable): string[] =>
  [...new Set(towns.areas.map(area => readTexts(area)[2]))].sort();
