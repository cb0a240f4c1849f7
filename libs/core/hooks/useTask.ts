import { useState } from 'react';

export interface Task<Args extends unknown[], Result> {
  run(...args: Args): Promise<void>;
  reset(): void;
  running: boolean;
  failed: boolean;
  result?: Result;
}

type Progress<Result> = Omit<Task<[], Result>, 'run' | 'reset'>;

const IDLE = { running: false, failed: false };

/** Work that the user starts, with its progress and its outcome to show. */
export function useTask<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
): Task<Args, Result> {
  const [progress, setProgress] = useState<Progress<Result>>(IDLE);

  async function run(...args: Args): Promise<void> {
    setProgress({ running: true, failed: false });
    try {
      setProgress({ ...IDLE, result: await work(...args) });
    } catch {
      setProgress({ running: false, failed: true });
    }
  }

  return { ...progress, run, reset: () => setProgress(IDLE) };
}
