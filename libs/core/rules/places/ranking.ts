export const MAX_RESULTS = 10;

/** Added to a town's size, so ten points weigh as much as ten times the people. */
export interface Points {
  /** For a match on the town's own name, or on one of GeoNames' alternates. */
  own: number;
  alternate: number;
  /** For lying in the phone's country. */
  home: number;
  /** For lying in the region or country that the query names. */
  qualified: number;
}

export const POINTS = {
  exact: { own: 45, alternate: 30, home: 20, qualified: 0 },
  bareExact: { own: 39, alternate: 22, home: 20, qualified: 0 },
  start: { own: 0, alternate: -18, home: 10, qualified: -15 },
  bareStart: { own: -10, alternate: -28, home: 10, qualified: -15 },
  slip: { own: -8, alternate: -24, home: 5, qualified: -10 },
} satisfies Record<string, Points>;

export interface Match {
  row: number;
  score: number;
}

const outranks = (row: number, score: number, other: Match): boolean =>
  score > other.score || (score === other.score && row < other.row);

/** Puts a town in its place among the best so far. It appears once, with its highest score. */
export function rank(best: Match[], row: number, score: number): void {
  let place = best.length;
  while (place > 0 && outranks(row, score, best[place - 1])) {
    place--;
  }
  if (place === MAX_RESULTS) {
    return;
  }
  const earlier = best.findIndex(match => match.row === row);
  if (earlier === -1 || earlier >= place) {
    best.splice(earlier === -1 ? MAX_RESULTS - 1 : earlier, 1);
    best.splice(place, 0, { row, score });
  }
}
