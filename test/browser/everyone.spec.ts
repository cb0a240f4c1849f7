import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { LANGUAGES } from '../../libs/common/constants/appearance';
import { test } from './preview';
import { tour } from './tour';

/** Runs in the page. */
function layoutFaults() {
  const root =
    document.querySelector('[aria-modal]') ?? document.getElementById('app');
  // A published translation is shown unchanged, and at 200% these are wider than a line.
  const UNHYPHENATED = ['Knotenanbläserinnen', 'Davonschleichers'];
  const faults = [];

  for (const target of root.querySelectorAll(
    'button, [role=radio], [role=checkbox], [role=tab], [role=link]',
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (target.checkVisibility() && Math.min(width, height) < 43.9) {
      faults.push(
        `too small to tap: ${target.ariaLabel ?? target.textContent}`,
      );
    }
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const node = texts.currentNode;
    for (const { 0: word, index } of node.parentElement.checkVisibility()
      ? node.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)
      : []) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      // After a soft hyphen, the first box is the hyphen on the line above.
      const boxes = [...range.getClientRects()]
        .filter(({ width }) => width > 0)
        .slice(node.data[index - 1] === '\u00AD' ? 1 : 0);
      if (
        boxes.some(({ left, right }) => left < 0 || right > window.innerWidth)
      ) {
        faults.push(`off the screen: ${word}`);
      } else if (
        !UNHYPHENATED.includes(word) &&
        boxes.some(({ top }) => Math.abs(top - boxes[0].top) > 8)
      ) {
        faults.push(`broken: ${word}`);
      }
    }
  }
  return faults;
}

test('the theme follows the phone while the app is open', async ({
  app,
  page,
}) => {
  await app.open('/more');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.role('heading', 'More')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

for (const lang of LANGUAGES) {
  for (const text of ['100', '200']) {
    test(`every screen fits the smallest phone in ${lang}, with text at ${text}%`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      expect(
        await tour(app, page, { lang, text }, () =>
          page.evaluate(layoutFaults),
        ),
      ).toEqual([]);
    });
  }
}

for (const [lang, theme] of [
  ['en', 'light'],
  ['ar', 'dark'],
  ['de', 'amoled'],
]) {
  test(`axe finds no violation on any screen in ${lang}, ${theme}`, async ({
    app,
    page,
  }) => {
    async function violations() {
      const results = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return results.violations.map(
        ({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`,
      );
    }
    expect(await tour(app, page, { lang, theme }, violations)).toEqual([]);
  });
}
