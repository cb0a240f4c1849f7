import type { Instant } from '../../libs/common/types/time';
import type { Clock } from '../../libs/core/ports/Clock';

export interface FakeClock extends Clock {
  set(to: Instant | string): void;
}

export function fakeClock(start: string): FakeClock {
  const listeners = new Set<() => void>();
  let now = Date.parse(start);
  return {
    now: () => now,
    set(to) {
      now = new Date(to).getTime();
      listeners.forEach(listener => listener());
    },
    onTick(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    idle: async () => undefined,
  };
}
