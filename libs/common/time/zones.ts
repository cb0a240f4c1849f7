import { DAY_MS, MINUTE_MS } from '../constants/durations';
import type { DateKey, Instant } from '../types/time';
import { dateOfDayNumber, dayNumber } from './dates';

/** Newer zone names, and an equivalent that an older phone knows. */
const OLDER_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Almaty',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

interface ZoneReader {
  formatter: Intl.DateTimeFormat;
  offsetAtMidnightUtc: Map<number, number>;
}

const readers = new Map<string, ZoneReader>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    if (timeZone in OLDER_NAMES) {
      return formatterFor(OLDER_NAMES[timeZone]);
    }
    throw error;
  }
}

function readerFor(tz: string): ZoneReader {
  let reader = readers.get(tz);
  if (!reader) {
    reader = { formatter: formatterFor(tz), offsetAtMidnightUtc: new Map() };
    readers.set(tz, reader);
  }
  return reader;
}

// Hermes on iOS guesses at `formatToParts`, so the numbers are read from the text.
function measureOffset({ formatter }: ZoneReader, instant: Instant): number {
  const [month, day, year, hour, minute] = formatter
    .format(instant)
    .split(/\D+/)
    .map(Number);
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wall / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

function offsetOnDay(reader: ZoneReader, day: number): number {
  let offset = reader.offsetAtMidnightUtc.get(day);
  if (offset === undefined) {
    offset = measureOffset(reader, day * DAY_MS);
    reader.offsetAtMidnightUtc.set(day, offset);
  }
  return offset;
}

export function isKnownZone(tz: string): boolean {
  try {
    readerFor(tz);
    return true;
  } catch {
    return false;
  }
}

/** Minutes ahead of UTC. `Intl` is slow on phones, so it is asked once a day unless the clocks change. */
export function utcOffsetMinutes(instant: Instant, tz: string): number {
  const reader = readerFor(tz);
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetOnDay(reader, day);
  return offset === offsetOnDay(reader, day + 1)
    ? offset
    : measureOffset(reader, instant);
}

const wallTime = (instant: Instant, tz: string): number =>
  instant + utcOffsetMinutes(instant, tz) * MINUTE_MS;

export const dayNumberInZone = (instant: Instant, tz: string): number =>
  Math.floor(wallTime(instant, tz) / DAY_MS);

export const dateInZone = (instant: Instant, tz: string): DateKey =>
  dateOfDayNumber(dayNumberInZone(instant, tz));

/** What the zone's clocks show, in minutes after 00:00. */
export function minuteOfDay(instant: Instant, tz: string): number {
  const wall = wallTime(instant, tz);
  return Math.floor((wall - Math.floor(wall / DAY_MS) * DAY_MS) / MINUTE_MS);
}

/**
 * When the zone's clocks show this minute of this date. A minute shown twice
 * gives the first; one that the clocks skip moves forward with them.
 */
export function instantInZone(
  date: DateKey,
  minute: number,
  tz: string,
): Instant {
  const wall = dayNumber(date) * DAY_MS + minute * MINUTE_MS;
  const [before, after] = [wall - DAY_MS, wall + DAY_MS].map(
    near => wall - utcOffsetMinutes(near, tz) * MINUTE_MS,
  );
  return [before, after].find(guess => wallTime(guess, tz) === wall) ?? before;
}
