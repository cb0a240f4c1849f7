import type { PeriodRange } from '../../common/records/journal';
import { timestamp } from '../../common/time/timestamps';
import { instantOfMoment, momentInZone } from '../../common/time/wallMoments';
import type { Instant, WallMoment } from '../../common/types/time';

type PeriodEnds = Pick<PeriodRange, 'start' | 'end'>;

/** Without an id, the range is a new one. */
export type PeriodDraft = PeriodEnds & { id?: string };

export type PeriodFault = 'endsBeforeStart' | 'inFuture';

export function periodFault(
  { start, end }: PeriodEnds,
  now: WallMoment,
): PeriodFault | null {
  if (end !== null && end < start) {
    return 'endsBeforeStart';
  }
  return (end ?? start) > now ? 'inFuture' : null;
}

export const periodsTouch = (a: PeriodEnds, b: PeriodEnds): boolean =>
  (a.end === null || b.start <= a.end) && (b.end === null || a.start <= b.end);

export const inStartOrder = (ranges: PeriodRange[]): PeriodRange[] =>
  [...ranges].sort((a, b) => (a.start < b.start ? -1 : 1));

function laterEnd(a: PeriodEnds, b: PeriodEnds): WallMoment | null {
  if (a.end === null || b.end === null) {
    return null;
  }
  return a.end > b.end ? a.end : b.end;
}

/** Adds or replaces a range. Those that it overlaps become part of it. */
export function withPeriod(
  ranges: PeriodRange[],
  range: PeriodRange,
): PeriodRange[] {
  const others = ranges.filter(({ id }) => id !== range.id);
  const merged = others
    .filter(other => periodsTouch(other, range))
    .reduce(
      (whole, other) => ({
        ...whole,
        start: other.start < whole.start ? other.start : whole.start,
        end: laterEnd(whole, other),
      }),
      range,
    );
  return inStartOrder([
    ...others.filter(other => !periodsTouch(other, range)),
    merged,
  ]);
}

export const openPeriod = (ranges: PeriodRange[]): PeriodRange | undefined =>
  ranges.find(({ end }) => end === null);

/** A move west can set the clock back to before an open range's start, which then takes the new zone's reading. */
export function periodsAfterMove(
  ranges: PeriodRange[],
  fromZone: string,
  toZone: string,
  now: Instant,
): PeriodRange[] {
  const open = openPeriod(ranges);
  if (!open || open.start <= momentInZone(now, toZone)) {
    return ranges;
  }
  const start = momentInZone(instantOfMoment(open.start, fromZone), toZone);
  return withPeriod(ranges, { ...open, start, updatedAt: timestamp(now) });
}
