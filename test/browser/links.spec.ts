import { expect } from '@playwright/test';
import { test } from './preview';
import { HEADINGS } from './tour';

test('every link opens its screen, and a bad one opens Today', async ({
  app,
  page,
}) => {
  for (const [path, heading] of Object.entries({
    ...HEADINGS,
    '/names/100': HEADINGS['/today'],
  })) {
    await app.open(path);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  }
});

test('Back from a linked screen leads up to its tab', async ({ app, page }) => {
  await app.open('/names/7');
  await app.button('Back').click();
  await expect(page).toHaveURL(/\/names$/);
  await app.button('Back').click();
  await expect(app.role('heading', 'Remember')).toBeVisible();
});
