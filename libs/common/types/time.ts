/** A Gregorian calendar day, `YYYY-MM-DD`. Keys sort in date order. */
export type DateKey = string;

/** A Gregorian month, `YYYY-MM`. */
export type MonthKey = string;

/** What a calendar and a clock show, in no zone: `YYYY-MM-DDTHH:mm`. Sorts in order. */
export type WallMoment = string;

/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Instant = number;

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

/** A day in either calendar. Months and days count from 1. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}
