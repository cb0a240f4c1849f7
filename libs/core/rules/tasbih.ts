import type {
  Tally,
  Tasbih,
  TasbihCounter,
} from '../../common/records/remembrance';
import { timestamp } from '../../common/time/timestamps';
import type { Instant } from '../../common/types/time';

export const activeCounter = ({ counters, activeId }: Tasbih): TasbihCounter =>
  counters.find(({ id }) => id === activeId) ?? counters[0];

/** False for the counter that the app starts with, until it is changed. */
export const isUsed = ({ updatedAt }: TasbihCounter): boolean =>
  Date.parse(updatedAt) > 0;

/** Adds or replaces a counter, and makes it the one in hand. */
export function withCounter(
  tasbih: Tasbih,
  counter: TasbihCounter,
  replacedId: string = counter.id,
): Tasbih {
  const known = tasbih.counters.some(({ id }) => id === replacedId);
  return {
    ...tasbih,
    activeId: counter.id,
    counters: known
      ? tasbih.counters.map(old => (old.id === replacedId ? counter : old))
      : [...tasbih.counters, counter],
  };
}

/** How far round the ring a count is. It fills at the target and then goes round again. */
export function ringShare({
  count,
  target,
}: Pick<TasbihCounter, 'count' | 'target'>): number {
  return target && count > 0 ? (((count - 1) % target) + 1) / target : 0;
}

/** Adds the widget's taps that the counts do not yet include. Doing it twice adds nothing. */
export function withWidgetTaps(
  tasbih: Tasbih,
  tally: Tally,
  now: Instant,
): Tasbih {
  const { collected } = tasbih;
  const seen = collected.tallyId === tally.tallyId ? collected.taps : {};
  const fresh = (id: string): number => (tally.taps[id] ?? 0) - (seen[id] ?? 0);
  if (!tasbih.counters.some(({ id }) => fresh(id) > 0)) {
    return tasbih;
  }
  return {
    ...tasbih,
    collected: tally,
    counters: tasbih.counters.map(counter =>
      fresh(counter.id) > 0
        ? {
            ...counter,
            count: counter.count + fresh(counter.id),
            updatedAt: timestamp(now),
          }
        : counter,
    ),
  };
}
