import { NAME_COUNT, type Study } from '../../../common/records/remembrance';

// The Park–Miller generator: a stored seed must give the same order in every release.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** The Names' numbers in the order of study. */
export function studyOrder(shuffleSeed: Study['shuffleSeed']): number[] {
  const order = Array.from({ length: NAME_COUNT }, (_, index) => index + 1);
  if (shuffleSeed === null) {
    return order;
  }
  let state = (shuffleSeed % (MODULUS - 1)) + 1;
  for (let last = NAME_COUNT - 1; last > 0; last--) {
    state = (state * MULTIPLIER) % MODULUS;
    const other = state % (last + 1);
    [order[last], order[other]] = [order[other], order[last]];
  }
  return order;
}

/** The position that many steps on, going round at either end. */
export const stepAmongNames = (position: number, steps: number): number =>
  (position + steps + NAME_COUNT) % NAME_COUNT;
