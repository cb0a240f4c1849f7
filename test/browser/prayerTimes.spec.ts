import { expect } from '@playwright/test';
import { test } from './preview';

const SIX = ['Fajr', 'Sunrise', 'Dhuhr', 'Asr', 'Maghrib', 'Isha'];

/** The last thing that a launch does is to give the prayer widget its year. */
async function launchIsOver(page) {
  await page.waitForFunction(
    () => JSON.parse(localStorage.getItem('shared/prayers'))?.days.length > 365,
  );
  await page.getByText('Name of the day').waitFor();
  await page.evaluate(() => document.fonts.ready);
}

test('a new user who refuses location reaches Today by a search, and an alert comes', async ({
  app,
}) => {
  await app.open('/', { city: '', now: '2027-02-08T09:00:00Z' });
  await app.setPhone({ location: 'refused' });
  await app.button('Continue').click();
  await app.button('Use my location').click();
  await expect(app.role('alert')).toContainText(
    'not allowed to use your location',
  );
  await app.role('textbox').fill('Makkah');
  await app
    .button(/Saudi Arabia/)
    .first()
    .click();
  await expect(app.button(/^Umm al-Qura/)).toBeVisible();
  await app.button('Continue').click();
  await app.button('Allow notifications').click();

  const minutes = await Promise.all(SIX.map(app.minuteOf));
  expect(minutes).toEqual([...new Set(minutes)].sort((a, b) => a - b));
  expect(minutes.slice(4)).toEqual([18 * 60 + 15, 20 * 60 + 15]);

  await expect.poll(app.pending).toHaveLength(42);
  const [dhuhr] = await app.pending();
  await app.setClock(dhuhr.at - 1000);
  await expect(app.role('status')).toContainText(
    /Dhuhr at 12:3\d.*It is time for Dhuhr in/,
  );
  await expect
    .poll(async () => (await app.pending()).at(-1).id)
    .toBe('2027-02-15-dhuhr');
});

test.describe('with no signal', () => {
  // The browser asks for its tab's icon again whenever the address changes.
  test.use({ expectedError: /icon\.svg$/ });

  test('the times show, and a tick changes the countdown alone', async ({
    app,
    page,
    context,
  }) => {
    await app.open('/today');
    await launchIsOver(page);
    await context.setOffline(true);
    await app.role('tab', 'More').click();
    await app.role('tab', 'Today').click();
    await expect(app.button(/^Asr, 15:3\d/)).toBeVisible();
    await app.setClock('2027-01-07T10:00:05Z');
    const changed = await page.evaluate(
      () =>
        new Promise(resolve =>
          new MutationObserver(changes =>
            resolve(changes.map(({ target }) => target.textContent)),
          ).observe(document.getElementById('app'), {
            subtree: true,
            childList: true,
            characterData: true,
          }),
        ),
    );
    expect(changed).toEqual([expect.stringMatching(/^02:3\d:\d\d$/)]);
  });
});

test('Hanafi moves Asr later, and its alerts with it', async ({ app }) => {
  const nextAsr = async () =>
    (await app.pending()).find(({ id }) => id.endsWith('asr')).at;
  await app.open('/prayer-settings');
  await app.button(/^Umm al-Qura/).click();
  await app.role('radio', /^Muslim World League Fajr \d/).click();
  await app.button('Back').click();
  const [shown, alert] = [await app.minuteOf('Asr'), await nextAsr()];

  await app.button('Prayer settings').click();
  await app.role('radio', /^Later Hanafi/).click();
  await app.button('Back').click();
  const later = (await app.minuteOf('Asr')) - shown;
  expect(later).toBeGreaterThan(30);
  expect(await nextAsr()).toBe(alert + later * 60000);
});

for (const [city, least, most] of [
  ['Makkah', 4, 6],
  ['London', 7, 10],
]) {
  test(`1,000 m moves Sunrise and Maghrib by ${least} to ${most} minutes in ${city}`, async ({
    app,
  }) => {
    await app.open('/today', { city });
    const [sunrise, maghrib] = [
      await app.minuteOf('Sunrise'),
      await app.minuteOf('Maghrib'),
    ];
    await app.button('Prayer settings').click();
    await app
      .button('Increase: Height above the horizon')
      .click({ clickCount: 40 });
    await expect(app.text(/^1000 m$/)).toBeVisible();
    await app.button('Back').click();
    for (const moved of [
      sunrise - (await app.minuteOf('Sunrise')),
      (await app.minuteOf('Maghrib')) - maghrib,
    ]) {
      expect(moved).toBeGreaterThanOrEqual(least);
      expect(moved).toBeLessThanOrEqual(most);
    }
  });
}

for (const [lang, share] of [
  ['en', 0.8],
  ['ar', 0.2],
]) {
  test(`an offset’s slider starts in the middle and follows the finger, in ${lang}`, async ({
    app,
    page,
  }) => {
    await app.open('/prayer-settings', { lang });
    const ishaAt = async () =>
      (await app.pending()).find(({ id }) => id.endsWith('isha'))?.at;
    const slider = page.getByTestId('slider').last();
    const { x, width } = await slider.boundingBox();
    const thumbShare = async () =>
      ((await slider.locator('> div').nth(1).boundingBox()).x + 10 - x) / width;
    expect(await thumbShare()).toBeCloseTo(0.5, 1);
    await expect.poll(ishaAt).toBeDefined();
    const before = await ishaAt();
    await slider.click({ position: { x: width * share, y: 22 } });
    await expect.poll(ishaAt).toBeGreaterThan(before + 15 * 60000);
    expect(await thumbShare()).toBeCloseTo(share, 1);
  });
}

test('bad coordinates are named and change nothing, and good ones bring their zone', async ({
  app,
}) => {
  await app.open('/location');
  await app.button('Enter coordinates').click();
  await app.role('textbox', 'Latitude').fill('133.92');
  await app.role('textbox', 'Longitude').fill('18,42');
  await app.button('Use these coordinates').click();
  await expect(app.role('alert')).toContainText('at most 90 degrees');
  await expect(app.text(/Asia\/Riyadh/)).toBeVisible();
  await app.role('textbox', 'Latitude').fill('٣٣٫٩٢-');
  await app.button('Use these coordinates').click();
  await expect(app.button(/Africa\/Johannesburg/)).toBeVisible();
});

test('Today says when exact alarms are missing, and opens the setting', async ({
  app,
  page,
}) => {
  await app.open('/today');
  await app.setPhone({ exactAlarms: 'refused' });
  await page.reload();
  await expect(app.text(/up to an hour late/)).toBeVisible();
  await app.button('Allow alarms').click();
  await expect(app.text(/up to an hour late/)).toBeHidden();
});

test('launch loads no places, mosques, coast or other language', async ({
  app,
  page,
}) => {
  await app.open('/today');
  await launchIsOver(page);
  await page.evaluate(() => window.ibkar.services.sharedStore.clear());
  const urls = [];
  page.on('request', request => urls.push(request.url()));
  await app.open('/today', { city: '' });
  await launchIsOver(page);
  expect(urls.join()).toContain('/localization/en/');
  expect(
    urls.filter(url =>
      /data\/places|\/files\/(coast|mosques)|tz-lookup|\/(ar|fr|ur|de)[/.]/.test(
        url,
      ),
    ),
  ).toEqual([]);
});
