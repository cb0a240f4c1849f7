import which from 'which';

/** The browser for tests and benchmarks: `chromium` on PATH, or whatever CHROMIUM names. */
export const chromiumPath = (): string =>
  which.sync(process.env.CHROMIUM ?? 'chromium');
