/** For work whose failure is a state to show, and not an error to pass on. */
export const fails = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => false,
    () => true,
  );
