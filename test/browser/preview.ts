import { test as base, expect } from '@playwright/test';

/** Thursday 7 January 2027, 13:00 in Makkah. */
const SCENE = { city: 'Makkah', now: '2027-01-07T10:00:00Z' };

function drive(page) {
  const role = (kind, name?) =>
    page.getByRole(kind, { name, exact: typeof name === 'string' });
  const button = name => role('button', name);
  const settled = () => expect(role('progressbar')).toHaveCount(0);

  return {
    role,
    button,
    text: text => page.getByText(text).filter({ visible: true }),
    pending: () =>
      page.evaluate(() => window.ibkar.services.scheduler.pending()),
    setPhone: switches =>
      page.evaluate(change => window.ibkar.pretendPhone.set(change), switches),

    async open(path, scene = {}) {
      await page.goto(`${path}?${new URLSearchParams({ ...SCENE, ...scene })}`);
      await role('heading').first().waitFor();
      await settled();
    },

    /** Follows a link in the running app. */
    async visit(path) {
      await page.evaluate(async link => {
        window.history.pushState(null, '', link);
        window.dispatchEvent(new PopStateEvent('popstate'));
        await new Promise(requestAnimationFrame);
        await new Promise(requestIdleCallback);
      }, path);
      await settled();
    },

    async setClock(to) {
      await this.setPhone({
        clockAheadMs: new Date(to).getTime() - Date.now(),
      });
      await page.evaluate(
        () =>
          new Promise(resolve => window.ibkar.services.clock.onTick(resolve)),
      );
    },

    /** A time on Today, in minutes after midnight. */
    async minuteOf(name) {
      const label = await button(new RegExp(`^${name}, `)).getAttribute(
        'aria-label',
      );
      const [hour, minute] = label.match(/\d+/g).map(Number);
      return hour * 60 + minute;
    },

    expectAudio: source =>
      expect
        .poll(() =>
          page.evaluate(
            () =>
              [...document.querySelectorAll('audio')].find(
                audio => !audio.paused && audio.currentTime > 0,
              )?.src ?? '',
          ),
        )
        .toMatch(source),
  };
}

/** Every test also fails on a console error or a request that leaves the preview. */
export const test = base.extend({
  expectedError: [null, { option: true }],
  app: async ({ page, baseURL, expectedError }, run) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'console',
      message =>
        message.type() === 'error' &&
        faults.push(`${message.text()} ${message.location().url}`),
    );
    page.on(
      'request',
      request =>
        ![baseURL, 'null'].includes(new URL(request.url()).origin) &&
        faults.push(request.url()),
    );
    await run(drive(page));
    expect(faults.filter(fault => !expectedError?.test(fault))).toEqual([]);
  },
});
