import { expect } from '@playwright/test';
import { FACES } from '../../libs/common/constants/appearance';
import { foldText } from '../../libs/core/rules/fold';
import { test } from './preview';

/** The faces that Chromium really drew an element with. */
async function facesOf(page, selector) {
  const session = await page.context().newCDPSession(page);
  await session.send('DOM.enable');
  await session.send('CSS.enable');
  const { root } = await session.send('DOM.getDocument');
  const { nodeId } = await session.send('DOM.querySelector', {
    nodeId: root.nodeId,
    selector,
  });
  const { fonts } = await session.send('CSS.getPlatformFontsForNode', {
    nodeId,
  });
  return fonts.map(({ postScriptName }) => postScriptName);
}

/** Half a minute of silence: 8-bit mono at 8 kHz. */
function silentWave() {
  const wave = Buffer.alloc(44 + 30 * 8000, 128);
  wave.write('RIFF....WAVEfmt ....................data');
  for (const [offset, value] of [
    [4, wave.length - 8],
    [16, 16],
    [20, 0x10001],
    [24, 8000],
    [28, 8000],
    [32, 0x80001],
    [40, wave.length - 44],
  ]) {
    wave.writeUInt32LE(value, offset);
  }
  return wave;
}

test('Arabic turns the layout round at once, and the Quran is in its own face', async ({
  app,
  page,
}) => {
  await app.open('/appearance');
  await app.role('radio', 'العربية').click();
  await app.role('tab', 'اليوم').click();
  const x = async locator => (await locator.boundingBox()).x;
  expect(await x(app.role('tab', 'اليوم'))).toBeGreaterThan(
    await x(app.role('tab', 'المزيد')),
  );
  expect(await x(app.button(/^الفجر,/))).toBeGreaterThan(
    await x(app.button(/^الشروق,/)),
  );
  await app.visit('/quran/fatiha');
  await page.getByTestId('quran-text').waitFor();
  expect(await facesOf(page, '[data-testid=quran-text]')).toEqual([
    FACES.quran,
  ]);
});

test('a Name’s verse is drawn in the Quran face alone, with its word marked', async ({
  app,
  page,
}) => {
  await app.open('/names');
  await app.role('textbox').fill('noor');
  await app.button(/^93, /).click();
  expect(
    foldText(await page.getByTestId('marked-word').first().textContent()),
  ).toBe('نور');
  expect(await facesOf(page, '[data-testid=quran-text]')).toEqual([
    FACES.quran,
  ]);
});

test('a favourite and the place in study are kept', async ({ app }) => {
  await app.open('/names/1');
  await app.button('Next Name').click();
  await app.role('checkbox', 'Favourite').check();
  await app.button('Back').click();
  await app.button('Study').click();
  await app.button('Next Name').click({ clickCount: 2 });
  await expect(app.role('heading', '3 of 99')).toBeVisible();
  await app.open('/names');
  await app.role('radio', 'Favourites').click();
  await expect(app.button(/^\d+, /)).toHaveAccessibleName(/^2, /);
  await app.button('Study').click();
  await expect(app.text(/King/)).toBeHidden();
  await app.button('Show the meaning').click();
  await expect(app.text(/King/)).toBeVisible();
});

test('azkar keep their place through a restart and through Fajr, and begin afresh after it', async ({
  app,
}) => {
  await app.open('/azkar/morning');
  await app
    .button(/3 times to go/)
    .first()
    .click();
  await expect(app.text('2 times to go')).toBeVisible();
  await app.open('/azkar/morning');
  await app.setClock('2027-01-08T07:00:00+03:00');
  await expect(app.text('2 times to go')).toBeVisible();
  await app.open('/azkar/morning', { now: '2027-01-08T07:00:00+03:00' });
  await expect(app.text('2 times to go')).toBeHidden();
});

test('the tasbih loses none of a hundred quick taps', async ({ app, page }) => {
  await app.open('/tasbih');
  await app.button(/^Count one/).click({ clickCount: 100, delay: 10 });
  await expect(app.button(/^Count one, 100,/)).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(
        async () =>
          (
            await window.ibkar.services.storage.getMany(['tasbih'])
          ).tasbih,
      ),
    )
    .toContain('"count":100');
});

test.describe('when a file cannot be had', () => {
  test.use({ expectedError: /Failed to load resource/ });

  test('a verse gives an error, and no other face', async ({ app, page }) => {
    await page.route(`**/${FACES.quran}.ttf`, route => route.abort());
    await app.open('/names/1');
    await expect(app.role('alert').first()).toContainText(
      'typeface did not load',
    );
    await expect(page.getByTestId('quran-text')).toHaveCount(0);
  });

  test('a duaa plays only if it has been played before', async ({
    app,
    page,
  }) => {
    const recitations = [
      { key: 'sample', duaaId: 'contentment', credit: 'Sample' },
    ];
    let online = false;
    await page.route('**/data/manifest.json', route =>
      route.fulfill({ json: { voices: [], recitations } }),
    );
    await page.route('**/recitations/sample.mp3', route =>
      online ? route.fulfill({ body: silentWave() }) : route.abort(),
    );
    await app.open('/duaa/contentment');
    await expect(app.text('Play once online to keep')).toBeVisible();
    await expect(app.button('Listen')).toBeDisabled();

    for (online of [true, false]) {
      await app.open('/duaa/contentment');
      await expect(app.text(/I am content with Allah/).last()).toBeVisible();
      await app.button('Listen').click();
      await app.expectAudio(/^blob:/);
    }
  });
});
