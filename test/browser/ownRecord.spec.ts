import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { datesFrom } from '../../libs/common/time/dates';
import { test } from './preview';

async function reflectOn(app, dates) {
  for (const date of dates) {
    await app.visit(`/reflect/${date}`);
    await app.role('textbox', 'Evening reflection').fill('A quiet day');
  }
  await app.button('Back').click();
}

test('History shows the three days with a mark, and counts nothing', async ({
  app,
  page,
}) => {
  await app.open('/today');
  for (const day of ['07', '09', '12']) {
    await app.setClock(`2027-01-${day}T10:00:00Z`);
    await app.role('checkbox', 'Dhuhr prayed').check();
  }
  await page.reload();
  await app.button('History').click();
  const rows = app.button(/January/);
  await expect(rows).toHaveCount(3);
  await expect(rows.first()).toHaveAccessibleName(
    'Tuesday 12 January 2027, Dhuhr: Prayed',
  );
  const spoken = await page.locator('#app').ariaSnapshot();
  expect(
    spoken.replace(/\d+ January 2027|.*(Asr at|timer).*|\[level=1\]/g, ''),
  ).not.toMatch(/\d|streak|missed/i);
});

test('a long press offers Prayed, Excused and Clear', async ({ app }) => {
  await app.open('/today');
  await app.role('checkbox', 'Fajr prayed').click({ delay: 900 });
  await expect(app.role('radio')).toHaveText(['Prayed', 'Excused', 'Clear']);
  await app.role('radio', 'Excused').click();
  await expect(app.button(/^Fajr, .*Excused/)).toBeVisible();
});

test('a range over 3 to 5 Ramadan excuses the prayers and leaves three fasts to make up', async ({
  app,
}) => {
  await app.open('/private', { now: '2027-02-10T07:00:00Z' });
  await app.role('switch').click();
  await app.setClock('2027-02-12T10:00:00Z');
  await app.role('tab', 'Fasting').click();
  await expect(app.button('To make up 3 days')).toBeVisible();
  await app.role('tab', 'Today').click();
  await expect(app.text('5 Ramadan 1448')).toBeVisible();
  await expect(app.role('checkbox', 'Dhuhr prayed')).toBeDisabled();

  await app.button(/^Dhuhr, .*Excused/).click();
  await app.button(/Private mode/).click();
  await app.role('switch').click();
  await app.button('Back').click();
  await expect(app.role('checkbox', 'Fajr prayed')).toBeDisabled();
  await expect(app.role('checkbox', 'Dhuhr prayed')).toBeEnabled();
});

test('past dates entered at night, with no time, mean whole days', async ({
  app,
}) => {
  await app.open('/private', { now: '2027-02-15T21:00:00+03:00' });
  await app.button('Add past dates').click();
  for (const [end, day] of [
    [/^Start/, /10 February/],
    [/^End/, /12 February/],
  ]) {
    await app.button(end).click();
    await app.role('radio', day).click();
    await app.button('Done').click();
  }
  await app.button('Save').click();
  await app.role('tab', 'Fasting').click();
  await expect(app.button('To make up 3 days')).toBeVisible();
});

test('a make-up fast against nothing owed asks for the fasts from before', async ({
  app,
}) => {
  await app.open('/fasting');
  await app.button(/^Today, /).click();
  await app.role('radio', 'Make-up').click();
  await app.role('radio', 'Kept').click();
  await app.role('textbox', 'Days owed from before').fill('٧');
  await app.button('Save').click();
  await app.button('Done').click();
  await expect(app.button('To make up 6 days')).toBeVisible();
});

test('quiet days are a dashed gap with no number, of one height however many', async ({
  app,
  page,
}) => {
  await app.open('/reflect', { premium: 'active' });
  await reflectOn(app, [
    '2026-11-01',
    '2027-01-01',
    '2027-01-04',
    '2027-01-05',
  ]);
  await expect(app.button(/A quiet day/)).toHaveCount(4);
  const gaps = page.getByTestId('quiet-days');
  await expect(gaps).toHaveText(['', '']);
  expect((await gaps.first().boundingBox()).height).toBe(
    (await gaps.last().boundingBox()).height,
  );
});

test('after premium ends, ten reflections stay open and an earlier day shows the upsell', async ({
  app,
}) => {
  await app.open('/reflect', { premium: 'active' });
  await reflectOn(app, datesFrom('2026-12-10', 10));
  await app.open('/reflect', { premium: 'expired' });
  await expect(app.button(/A quiet day/)).toHaveCount(10);
  await app.button(/10 December/).click();
  await app.role('textbox', 'Evening reflection').fill('Edited');
  await app.button('Back').click();
  await expect(app.button(/Edited/)).toBeVisible();
  await app.button('Write about an earlier day').click();
  await app.role('radio', 'Tuesday 5 January 2027').click();
  await expect(app.button('See Premium')).toBeVisible();
  await expect(app.role('textbox')).toHaveCount(0);
});

test('a reflection at 00:40 joins its morning’s intention, for free', async ({
  app,
}) => {
  await app.open('/today');
  await app.button(/^Morning intention/).click();
  await app.role('textbox', 'Morning intention').pressSequentially('To listen');
  await app.role('textbox', 'Morning intention').fill('x'.repeat(503));
  await expect(app.role('alert')).toContainText('3 over the limit of 500');
  await app.open('/reflect', { now: '2027-01-08T00:40:00+03:00' });
  await app.role('tab', 'Today').click();
  await app.button(/To listen/).click();
  await app.role('textbox', 'Evening reflection').fill('I did');
  await app.role('tab', 'Reflect').click();
  await expect(app.button(/January/)).toHaveText([
    /7 January.*To listen.*I did/,
  ]);
});

test('the free export holds everything, and brings it back after an erase', async ({
  app,
  page,
}) => {
  await app.open('/today');
  await app.role('checkbox', 'Fajr prayed').check();
  await reflectOn(app, ['2027-01-07']);
  await app.role('tab', 'Fasting').click();
  await app.button(/^Monday 4 January/).click();
  await app.role('radio', 'Kept').click();
  await app.button('Done').click();
  await app.visit('/private');
  await app.role('switch').click();
  await app.visit('/export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.button('Export').click(),
  ]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toMatchObject(
    {
      prayerLogs: [
        { prayer: 'fajr', status: 'prayed' },
        { prayer: 'dhuhr', status: 'excused' },
      ],
      entries: [{ date: '2027-01-07', reflection: 'A quiet day' }],
      fasts: [{ date: '2027-01-04', type: 'sunnah', status: 'kept' }],
      periods: [{ end: null }],
    },
  );

  await app.button('Back').click();
  await app.button('Erase everything').click();
  await app.button('Erase it all').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.button('Restore from an export').click(),
  ]);
  await chooser.setFiles(await download.path());
  await app.button('Restore').click();
  await expect(app.role('checkbox', 'Fajr prayed')).toBeChecked();
});
