/** Enough for a year's days and their neighbours. */
const LIMIT = 400;

export function remembered<T>(make: (key: number) => T): (key: number) => T {
  const known = new Map<number, T>();
  return (key: number): T => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= LIMIT) {
        known.clear();
      }
      value = make(key);
      known.set(key, value);
    }
    return value;
  };
}
