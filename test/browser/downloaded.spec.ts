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

test('a British postcode is found', async ({ app }) => {
  await app.open('/location');
  await app.role('textbox').fill('E1 6AN');
  await expect(app.button(/E1 .*United Kingdom/)).toBeVisible();
});
