const REPORT_WAIT_MS = 1000;

/** Gives `report` a moment to finish before React Native deals with an uncaught error, which ends the app. */
export function onUncaughtError(
  report: (error: unknown) => Promise<void>,
): void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeout = new Promise<void>(resolve =>
      setTimeout(resolve, REPORT_WAIT_MS),
    );
    Promise.race([report(error), timeout]).finally(() => usual(error, isFatal));
  });
}
