/**
 * The layout of the packed place data, shared with the packer. Everything is
 * ASCII, which Hermes stores at one byte a character.
 */

/** Entries in key order, in blocks. See `sortedTable.ts`. */
export type SortedTable = string;

export interface TownTable {
  /** One `RECORD` a town, the largest first. A town's row is its position. */
  records: string;
  /** Each town's `name|arabicName|urduName`, percent-encoded. */
  names: string;
  /** `country|region|zone`, percent-encoded and sorted. */
  areas: string[];
  /** The rows in each half-degree cell. */
  cells: SortedTable;
}

export interface NameIndex {
  /** The references under each search key. */
  keys: SortedTable;
  /** The best references under each prefix that has too many to rank at a keystroke. */
  shortlists: SortedTable;
  /** Large cities' keys behind their length, spelled forwards and backwards. */
  forwards: SortedTable;
  backwards: SortedTable;
  /** The first and last area of each country or region of this name. */
  qualifiers: SortedTable;
}

export interface PostcodeTable {
  /** Under `code,country`: a record's site, then the place's name. */
  codes: SortedTable;
  areas: string[];
}

export const BLOCK_END = '~';
export const FIELD_END = '!';
export const TEXT_SEPARATOR = '|';
export const CODE_END = ',';

/** Widths, in digits. */
export const WIDTH = {
  angle: 3,
  area: 2,
  ground: 2,
  offset: 4,
  row: 3,
  cell: 3,
};

/** Where each field starts. The fields before `size` are the site. */
export const RECORD = {
  lat: 0,
  lon: 3,
  area: 6,
  ground: 8,
  size: 10,
  name: 11,
  length: 15,
};

export const STEPS_PER_DEGREE = 2000;

/** Heights count from here, and zero is an unknown height. */
export const LOWEST_GROUND_M = -500;

/** The digits are the characters from # to |. */
const BASE = 90;
const FIRST_DIGIT = 35;

export function writeNumber(value: number, width: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= BASE ** width) {
    throw new RangeError(`${value} does not fit in ${width} digits`);
  }
  let digits = '';
  for (let rest = value; digits.length < width; ) {
    digits = String.fromCharCode(FIRST_DIGIT + (rest % BASE)) + digits;
    rest = Math.floor(rest / BASE);
  }
  return digits;
}

export function readNumber(text: string, at: number, width: number): number {
  let value = text.charCodeAt(at) - FIRST_DIGIT;
  for (let i = 1; i < width; i++) {
    value = value * BASE + text.charCodeAt(at + i) - FIRST_DIGIT;
  }
  return value;
}

export function readNumbers(text: string, width: number): number[] {
  const numbers: number[] = [];
  for (let at = 0; at < text.length; at += width) {
    numbers.push(readNumber(text, at, width));
  }
  return numbers;
}

/**
 * Two fields carry a flag: a reference is a row, flagged if the key is only an
 * alternate name, and a name's offset is flagged if the town is a district.
 */
export const withFlag = (value: number, flag: boolean): number =>
  value * 2 + Number(flag);

export const withoutFlag = (value: number): number => Math.floor(value / 2);

export const isFlagged = (value: number): boolean => value % 2 === 1;

export const readTexts = (packed: string): string[] =>
  decodeURIComponent(packed).split(TEXT_SEPARATOR);
