type Stamped = { loggedAt: string } | { updatedAt: string };

export const changedAt = (row: Stamped): number =>
  Date.parse('loggedAt' in row ? row.loggedAt : row.updatedAt);

/** On a tie the first stays, which makes a second restore change nothing. */
export const newer = <Row extends Stamped>(
  kept: Row | undefined,
  other: Row,
): Row => (kept && changedAt(kept) >= changedAt(other) ? kept : other);
