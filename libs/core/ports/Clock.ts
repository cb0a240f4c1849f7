import type { Instant } from '../../common/types/time';

export interface Clock {
  now(): Instant;
  /** Calls the listener at the turn of every second, until the result is called. */
  onTick(listener: () => void): () => void;
  /** Resolves once taps and drawing have had their turn. */
  idle(): Promise<void>;
}
