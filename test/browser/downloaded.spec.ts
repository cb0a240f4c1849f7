import { expect } from '@playwright/test';
import { test } from './preview';

test('the chosen muadhin plays at prayer time', async ({ app }) => {
  await app.open('/prayer-settings');
  await app.button(/^Asr /).click();
  await app.role('radio', 'Ahmed Khalaf').click();
  await app.button('Close').click();
  const [asr] = await app.pending();
  await app.setClock(asr.at - 1000);
  await app.expectAudio(/adhan_khalaf\.ogg$/);
});

test('the mosques of Phuket are listed, and a tap asks for directions', async ({
  app,
}) => {
  await app.open('/mosques', { city: 'Phuket' });
  await expect(app.role('link')).toHaveCount(15);
  await app.role('link').first().click();
  await expect(app.role('status')).toContainText(/geo:7\.\d+,98\./);
});

test('a British postcode is found', async ({ app }) => {
  await app.open('/location');
  await app.role('textbox').fill('E1 6AN');
  await expect(app.button(/E1 .*United Kingdom/)).toBeVisible();
});
