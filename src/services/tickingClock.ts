import { SECOND_MS } from '../../libs/common/constants/durations';
import type { Instant } from '../../libs/common/types/time';
import type { Clock } from '../../libs/core/ports/Clock';

const FRAME_MS = 17;

/** One timer serves every listener, and runs only while there is one. */
export function tickingClock(now: () => Instant): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout>;

  function awaitNextSecond(): void {
    timer = setTimeout(() => {
      awaitNextSecond();
      listeners.forEach(listener => listener());
    }, SECOND_MS - (now() % SECOND_MS));
  }

  return {
    now,
    onTick(listener) {
      if (listeners.size === 0) {
        awaitNextSecond();
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearTimeout(timer);
        }
      };
    },
    idle: () => new Promise(resolve => setTimeout(resolve, FRAME_MS)),
  };
}
