import { MARKS } from '../../libs/common/records/catalogue';
import { markPrayer, writeEntry } from '../../libs/redux/actions/journal';
import { loadLaunchRecords } from '../../libs/redux/actions/lifecycle';
import {
  eraseEverything,
  retryStorage,
  setDamagedAside,
} from '../../libs/redux/actions/repair';
import { exportData } from '../../libs/redux/backup/exportData';
import { readEverything } from '../../libs/redux/backup/gather';
import { selectLaunchStage } from '../../libs/redux/selectors/launch';
import { selectLoadFault } from '../../libs/redux/selectors/records';
import { MAKKAH } from '../fakes/places';
import { fakeServices } from '../fakes/services';
import { failing, fakeStorage } from '../fakes/storage';
import format1 from '../fixtures/storeFormat1.json';
import { appAt, launch, onDisk, start } from '../support/app';

const NOW = '2027-02-14T09:00:00Z';
const ENTRY = { intention: 'Patience', reflection: '', gratitude: [] };

function watched(storage) {
  const calls = [];
  storage.before = (call, keys) => calls.push([call, ...keys].join(' '));
  return calls;
}

it('a store in format 1 opens whole', async () => {
  const storage = fakeStorage(
    Object.entries(format1).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );
  const app = start(fakeServices(NOW, storage));
  await app.run(loadLaunchRecords());
  const records = await app.run(readEverything());
  for (const [key, { value }] of Object.entries(format1)) {
    expect([key, records[key]]).toEqual([key, { value }]);
  }
});

it('launch reads no marks or entries, and a tap touches one month', async () => {
  const old = await appAt(MAKKAH, NOW);
  await old.run(markPrayer('2026-03-01', 'fajr', 'prayed'));
  await old.run(writeEntry('2026-03-01', ENTRY));
  const calls = watched(old.storage);
  const app = await launch(old.services);
  expect(calls.splice(0).join()).not.toMatch(/marks|entry|getAllKeys|setMany/);
  await app.run(markPrayer('2027-02-14', 'fajr', 'prayed'));
  expect(calls).toEqual(['getMany marks/2027-02', 'setMany marks/2027-02']);
});

it('two taps made while their month is still loading are both kept', async () => {
  const app = await appAt(MAKKAH, NOW);
  await Promise.all(
    ['fajr', 'dhuhr'].map(prayer =>
      app.run(markPrayer('2027-02-14', prayer, 'prayed')),
    ),
  );
  expect(Object.keys(onDisk(app)['marks/2027-02']['2027-02-14'])).toEqual([
    'fajr',
    'dhuhr',
  ]);
});

it('a cleared mark and an emptied entry leave no trace', async () => {
  const app = await appAt(MAKKAH, NOW);
  const before = onDisk(app);
  await app.run(markPrayer('2027-02-14', 'fajr', 'prayed'));
  await app.run(writeEntry('2027-02-14', ENTRY));
  await app.run(markPrayer('2027-02-14', 'fajr', null));
  await app.run(writeEntry('2027-02-14', { ...ENTRY, intention: ' ' }));
  expect(onDisk(app)).toEqual(before);
});

it.each([
  ['damaged', '{"format":1,"value":{"2027-02-01":{"fa'],
  ['damaged', '{"format":1,"value":{"2027-02-01":{"fajr":7}}}'],
  ['damaged', 'null'],
  ['newer', '{"format":2,"value":[]}'],
])(
  'a record that is %s is reported and never written over: %s',
  async (fault, text) => {
    const app = await appAt(MAKKAH, NOW);
    app.storage.texts.set('marks/2027-02', text);
    await app.run(markPrayer('2027-02-14', 'fajr', 'prayed'));
    expect(selectLoadFault(app.state())).toBe(fault);
    expect(app.storage.texts.get('marks/2027-02')).toBe(text);
    expect(await app.run(exportData('json', true))).toBe('partial');
  },
);

it('a damaged record that is set aside is kept byte for byte, and its month works again', async () => {
  const app = await appAt(MAKKAH, NOW);
  app.storage.texts.set('marks/2027-02', '{"form');
  await app.read(MARKS.of('2027-02'));
  await app.run(setDamagedAside());
  await app.run(markPrayer('2027-02-14', 'fajr', 'prayed'));
  expect(app.storage.texts.get(`aside/${app.clock.now()}/marks/2027-02`)).toBe(
    '{"form',
  );
  expect(await start(app.services).read(MARKS.of('2027-02'))).toHaveProperty(
    '2027-02-14',
  );
});

it('a failed read at launch does not start onboarding again', async () => {
  const { services } = await appAt(MAKKAH, NOW);
  services.storage.before = failing('getMany');
  const app = await launch(services);
  expect(selectLaunchStage(app.state())).toBe('unreadable');
  services.storage.before = failing();
  await app.run(retryStorage());
  expect(selectLaunchStage(app.state())).toBe('ready');
});

it('erasing leaves no record, alert or place behind', async () => {
  const app = await appAt(MAKKAH, NOW, { platform: 'ios' });
  await app.run(writeEntry('2027-02-14', ENTRY));
  await app.run(eraseEverything());
  expect([onDisk(app), app.scheduler.held]).toEqual([{}, []]);
  expect(JSON.stringify(app.sharedStore.files)).not.toContain('Makkah');
  expect(selectLaunchStage(app.state())).toBe('welcome');
});
