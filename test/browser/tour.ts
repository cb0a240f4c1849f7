import { readdirSync } from 'node:fs';
import { inRoot } from '../../scripts/paths';
import format1 from '../fixtures/storeFormat1.json';

/** Every screen's link, and its heading in English. */
export const HEADINGS = {
  '/today': /Makkah|Mecca/,
  '/history': 'History',
  '/month': 'Month timetable',
  '/prayer-settings': 'Prayer settings',
  '/location': 'Location',
  '/qibla': 'Qibla',
  '/mosques': 'Mosques',
  '/calendar': 'Calendar',
  '/reflect': 'Reflect',
  '/reflect/2027-02-08': '8 February 2027',
  '/fasting': 'Fasting',
  '/fasting/settings': 'Fasting settings',
  '/remember': 'Remember',
  '/names': 'The 99 Names',
  '/names/1': '1 of 99',
  '/names/85': '85 of 99',
  '/names/study': 'Study',
  '/names/about': 'About this list',
  '/duaas': 'Duaas',
  '/duaas/travel': 'Travel',
  '/duaa/contentment': /Content/,
  '/azkar/morning': 'Morning azkar',
  '/azkar/evening': 'Evening azkar',
  '/tasbih': 'Tasbih',
  '/quran': 'Quran passages',
  '/quran/fatiha': /Fatiha/,
  '/more': 'More',
  '/appearance': 'Language and theme',
  '/private': 'Private mode',
  '/widgets': 'Widgets',
  '/export': 'Export and restore',
  '/premium': 'Premium',
  '/crash-reports': 'Crash reports',
  '/about': 'About',
};

/** The sheets of a screen, each by the wording of the button that opens it. */
const SHEETS = {
  '/today': ['prayers.isha'],
  '/history': ['history.markEarlier'],
  '/prayer-settings': ['methods.Egypt', 'prayers.maghrib'],
  '/location': ['place.enterCoordinates', 'place.zone'],
  '/calendar': ['calendar.correct'],
  '/reflect': ['reflect.anotherDay'],
  '/fasting': ['fasting.statuses.kept'],
  '/fasting/settings': ['fasting.owedBefore'],
  '/tasbih': ['tasbih.edit'],
  '/private': ['private.addPast'],
  '/more': ['erase.title'],
};

/** Opens each screen and sheet of a phone that has been in use, and gathers what `examine` finds there. */
export async function tour(app, page, scene, examine) {
  const words = Object.assign(
    {},
    ...readdirSync(inRoot('libs/localization', scene.lang))
      .filter(file => file.endsWith('.json'))
      .map(file => require(inRoot('libs/localization', scene.lang, file))),
  );
  const buttonSaying = key =>
    page
      .getByRole('button', {
        name: key.split('.').reduce((tree, name) => tree[name], words),
      })
      .first();

  const found = [];
  async function look(where) {
    await page.evaluate(() => document.fonts.ready);
    found.push(...(await examine()).map(fault => `${where}: ${fault}`));
  }

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/', { ...scene, city: '' });
  await look('greeting');
  await buttonSaying('welcome.next').click();
  await app.role('textbox').fill('Cairo');
  const cairo = app.button(/Cairo|القاهرة|قاہرہ/).first();
  await cairo.waitFor();
  await look('place');
  await cairo.click();
  await look('times');
  await buttonSaying('welcome.next').click();
  await look('adhan');

  const used = Object.entries(format1).filter(([key]) =>
    /\/|periods|tasbih/.test(key),
  );
  await page.evaluate(
    records => window.ibkar.services.storage.setMany(records),
    Object.fromEntries(
      used.map(([key, record]) => [key, JSON.stringify(record)]),
    ),
  );
  await app.open('/today', {
    ...scene,
    city: 'Cairo',
    now: '2027-02-14T11:00:00Z',
  });
  for (const path of Object.keys(HEADINGS)) {
    await app.visit(path);
    await look(path);
    for (const key of SHEETS[path] ?? []) {
      await buttonSaying(key).click();
      await app.role('dialog').waitFor();
      await look(key);
      await buttonSaying('actions.close').click();
    }
  }
  return [...new Set(found)];
}
