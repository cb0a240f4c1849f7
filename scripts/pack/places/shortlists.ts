import { withoutFlag } from '../../../libs/core/rules/places/format';

/** A key and the references under it. */
export type Listing = [string, number[]];

/** A prefix with more references than this keeps a shortlist of its best. */
const CROWDED = 24;
const SHORTLIST = 14;

/** From listings in key order. */
export function shortlistsOf(
  listings: Listing[],
  scoreOf: (reference: number) => number,
): Map<string, number[]> {
  const shortlists = new Map<string, number[]>();

  function bestOf(references: number[]): number[] {
    const rows = new Set<number>();
    return references
      .map(reference => ({ reference, score: scoreOf(reference) }))
      .sort((a, b) => b.score - a.score || a.reference - b.reference)
      .map(({ reference }) => reference)
      .filter(one => !rows.has(withoutFlag(one)) && rows.add(withoutFlag(one)))
      .slice(0, SHORTLIST);
  }

  let next = 0;

  /** Consumes the listings under a prefix. A longer prefix's shortlist stands for all of it. */
  function gather(prefix: string, into: number[]): number {
    const start = into.length;
    let count = 0;
    while (listings[next]?.[0].startsWith(prefix)) {
      const [key, references] = listings[next];
      const longer = key.slice(0, prefix.length + 1);
      if (key !== prefix && listings[next + 1]?.[0].startsWith(longer)) {
        count += gather(longer, into);
      } else {
        into.push(...references);
        count += references.length;
        next++;
      }
    }
    if (prefix && count > CROWDED) {
      const best = bestOf(into.splice(start));
      shortlists.set(prefix, best);
      into.push(...best);
    }
    return count;
  }

  gather('', []);
  return shortlists;
}
