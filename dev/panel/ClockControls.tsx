import { useSyncExternalStore, type ReactNode } from 'react';
import {
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
} from '../../libs/common/constants/durations';
import type { Instant } from '../../libs/common/types/time';
import type { Clock } from '../../libs/core/ports/Clock';
import { useObserved } from '../observable';
import { pretendPhone } from '../pretendPhone';
import { alerts } from '../services/alerts';

export function ClockControls({
  clock,
  onChange,
}: {
  clock: Clock;
  onChange(): void;
}): ReactNode {
  const shown = useSyncExternalStore(clock.onTick, () =>
    new Date(clock.now()).toUTCString(),
  );
  const [next] = useObserved(alerts).pending;

  function jumpTo(instant: Instant): void {
    pretendPhone.set({ clockAheadMs: instant - Date.now() });
    onChange();
  }

  return (
    <section>
      <h2>Clock</h2>
      <p>{shown}</p>
      <button disabled={!next} onClick={() => jumpTo(next.at - 3 * SECOND_MS)}>
        Skip to the next alert
      </button>
      <button onClick={() => jumpTo(clock.now() + HOUR_MS)}>+1 hour</button>
      <button onClick={() => jumpTo(clock.now() + DAY_MS)}>+1 day</button>
      <button onClick={() => jumpTo(Date.now())}>Real time</button>
    </section>
  );
}
