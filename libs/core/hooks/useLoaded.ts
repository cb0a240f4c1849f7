import { useCallback, useEffect, useState } from 'react';

export type Loaded<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'failed'; value?: undefined; retry: () => void }
  | { status: 'ready'; value: Value };

const LOADING = { status: 'loading' } as const;

/** Runs `load`, and again whenever it is a new function. Only the latest result counts. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{
    load: () => Promise<Value>;
    loaded: Loaded<Value>;
  }>();

  const retry = useCallback(() => {
    setOutcome(undefined);
    setAttempt(count => count + 1);
  }, []);

  useEffect(() => {
    let wanted = true;
    const settle = (loaded: Loaded<Value>): void => {
      if (wanted) {
        setOutcome({ load, loaded });
      }
    };
    load().then(
      value => settle({ status: 'ready', value }),
      () => settle({ status: 'failed', retry }),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt, retry]);

  return outcome?.load === load ? outcome.loaded : LOADING;
}

/** Keeps the last outcome up while the next loads, so that results do not blink between keystrokes. */
export function useSettled<Value>(latest: Loaded<Value>): Loaded<Value> {
  const [settled, setSettled] = useState(latest);
  if (latest.status !== 'loading' && latest !== settled) {
    setSettled(latest);
  }
  return settled;
}

/** Ready when both are. */
export function bothLoaded<First, Second>(
  first: Loaded<First>,
  second: Loaded<Second>,
): Loaded<[First, Second]> {
  if (first.status !== 'ready') {
    return first;
  }
  return second.status === 'ready'
    ? { status: 'ready', value: [first.value, second.value] }
    : second;
}
