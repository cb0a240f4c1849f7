import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../common/constants/durations';
import type { Instant } from '../../common/types/time';
import { useServices } from './useServices';

/** Something read off the clock. The caller redraws only when that changes. */
export function useNow<Value extends string | number | boolean>(
  read: (now: Instant) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.onTick, () => read(clock.now()));
}

/** Prayer times are whole minutes, so this is all that most screens need. */
export const useMinute = (): Instant => useNow(now => now - (now % MINUTE_MS));
