export type Queue = (name: string, job: () => Promise<void>) => Promise<void>;

/**
 * Runs jobs one at a time. Each job reads the latest state when it starts, so
 * a request for one that is already waiting shares that run.
 */
export function buildQueue(): Queue {
  const waiting = new Map<string, Promise<void>>();
  let last: Promise<unknown> = Promise.resolve();

  return (name, job) => {
    let run = waiting.get(name);
    if (!run) {
      run = last.then(() => {
        waiting.delete(name);
        return job();
      });
      waiting.set(name, run);
      last = run.catch(() => undefined);
    }
    return run;
  };
}
