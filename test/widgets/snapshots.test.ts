import { PLAN_IDS } from '../../libs/common/constants/app';
import {
  HIJRI,
  PREFERENCES,
  TASBIH,
} from '../../libs/common/records/catalogue';
import { loadNames } from '../../libs/content/names/names';
import { foldText } from '../../libs/core/rules/fold';
import { correctMonth } from '../../libs/core/rules/hijri';
import { placeOfPoint } from '../../libs/core/rules/savedPlace';
import { activeCounter } from '../../libs/core/rules/tasbih';
import {
  logFast,
  markPrayer,
  savePeriod,
} from '../../libs/redux/actions/journal';
import { wake } from '../../libs/redux/actions/lifecycle';
import { savePlace } from '../../libs/redux/actions/place';
import { changeRecord, patchRecord } from '../../libs/redux/actions/records';
import { changeCounter } from '../../libs/redux/actions/tasbih';
import { PALETTES } from '../../libs/styles/palettes';
import { MAKKAH } from '../fakes/places';
import { failing } from '../fakes/storage';
import { sharedFields } from '../native/sharedFields';
import { appAt, launch, offsetBy, settle } from '../support/app';

const NOW = '2027-02-08T09:00:00Z';

async function subscriber() {
  const app = await appAt(MAKKAH, NOW);
  app.billing.entitlement = async () => ({
    premium: true,
    productId: PLAN_IDS.yearly,
  });
  await app.run(wake());
  return app;
}

const countOf = async app => activeCounter(await app.read(TASBIH)).count;

it('what is published has exactly the fields that the native readers are held to', async () => {
  const { names, prayers, tasbih, refill } = (
    await appAt(MAKKAH, NOW, { platform: 'ios' })
  ).sharedStore.files;
  const published = {
    NamesSnapshot: names,
    NameCard: names.cards[0],
    WidgetLook: names.look,
    PrayersSnapshot: prayers,
    PrayerDay: prayers.days[0],
    TasbihSnapshot: tasbih,
    RefillPlan: refill,
    RefillAlert: refill.alerts[0],
  };
  const declared = sharedFields();
  for (const [name, content] of Object.entries(published)) {
    expect(Object.keys(content).sort()).toEqual(declared[name].sort());
  }
});

it('nothing private enters the shared store or an alert', async () => {
  const app = await appAt(MAKKAH, NOW, { platform: 'ios' });
  const outside = () =>
    JSON.stringify([app.sharedStore.files, app.scheduler.held]);
  const before = outside();
  await app.run(savePeriod({ start: '2027-02-07T10:00', end: null }));
  await app.run(
    logFast('2027-02-08', {
      type: 'ramadan',
      status: 'excused',
      note: 'Unwell',
    }),
  );
  await app.run(markPrayer('2027-02-08', 'fajr', 'excused'));
  await launch(app.services);
  expect(outside()).toBe(before);
  expect(before).not.toMatch(/21\.42|39\.82/);
});

describe('the Name widget', () => {
  it('follows the app’s language and theme', async () => {
    const app = await appAt(MAKKAH, NOW);
    await app.run(
      patchRecord(PREFERENCES, { language: 'ur', theme: 'amoled' }),
    );
    const { look, cards } = app.sharedStore.files.names;
    expect(look).toMatchObject({
      language: 'ur',
      rtl: true,
      background: PALETTES.amoled.card,
    });
    expect(cards).toHaveLength(99);
    expect(cards[0]).toMatchObject({
      meaning: (await loadNames('ur'))[0].meaning,
      link: 'ibkar://names/1',
    });
  });

  it('never shows ad-Darr without an-Nafi', async () => {
    const { cards } = (await appAt(MAKKAH, NOW)).sharedStore.files.names;
    expect(foldText(cards[90].arabic)).toBe('الضار النافع');
    expect(cards[91].arabic).toBe(cards[90].arabic);
  });
});

describe('the prayer widget', () => {
  it('gets a week without waiting, and a year once the app is idle', async () => {
    const { services } = await appAt(MAKKAH, NOW);
    let becomeIdle;
    const idle = new Promise(resolve => (becomeIdle = resolve));
    services.clock.idle = () => idle;
    await launch(services);
    expect(services.sharedStore.files.prayers.days).toHaveLength(8);
    becomeIdle();
    await settle();
    expect(services.sharedStore.files.prayers.days.length).toBeGreaterThan(366);
  });

  it('follows an offset and a Hijri correction', async () => {
    const app = await appAt(MAKKAH, NOW);
    await app.run(offsetBy({ maghrib: 4 }));
    await app.run(changeRecord(HIJRI, () => correctMonth([], 1448, 9, 1)));
    const [today] = app.sharedStore.files.prayers.days;
    expect([today.clocks[4], today.hijri]).toEqual([
      '18:19',
      '30 Sha’ban 1448',
    ]);
  });

  it('does not show the coordinates of a place that has no name', async () => {
    const app = await appAt(MAKKAH, NOW);
    await app.run(
      savePlace(
        placeOfPoint({ lat: 20, lon: 50 }, { tz: MAKKAH.tz }, 'manual', 0),
      ),
    );
    expect(app.sharedStore.files.prayers.place).toBe('Your place');
  });
});

describe('the tasbih widget', () => {
  it('leads to Premium without it', async () => {
    expect((await appAt(MAKKAH, NOW)).sharedStore.files.tasbih).toMatchObject({
      enabled: false,
      link: 'ibkar://premium',
    });
  });

  it('has each tap counted once, over any number of launches', async () => {
    const app = await subscriber();
    app.sharedStore.files.tally = { tallyId: 'a', taps: { first: 5 } };
    await app.run(wake());
    await app.run(changeCounter(({ count }) => ({ count: count + 1 })));
    app.sharedStore.files.tally = { tallyId: 'a', taps: { first: 7 } };
    await launch(app.services);
    expect(await countOf(await launch(app.services))).toBe(8);
    expect(app.sharedStore.files.tasbih).toMatchObject({
      enabled: true,
      count: 8,
      tapsSeen: 7,
    });
  });

  it('loses no tap when the app is ended before it can save', async () => {
    const app = await subscriber();
    app.sharedStore.files.tally = { tallyId: 'a', taps: { first: 5 } };
    app.storage.before = failing('setMany');
    await app.run(wake());
    app.storage.before = failing();
    expect(await countOf(await launch(app.services))).toBe(5);
  });
});
