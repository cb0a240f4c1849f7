import { ENTITLEMENT } from '../../libs/common/records/catalogue';
import { datesFrom } from '../../libs/common/time/dates';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { savePeriod, writeEntry } from '../../libs/redux/actions/journal';
import { changeCounter } from '../../libs/redux/actions/tasbih';
import { previewRestore } from '../../libs/redux/backup/restoreData';
import { selectLaunchStage } from '../../libs/redux/selectors/launch';
import { CAIRO, LONDON } from '../fakes/places';
import { fakeServices } from '../fakes/services';
import { failing } from '../fakes/storage';
import format1 from '../fixtures/exportFormat1.json';
import {
  appAt,
  exported,
  launch,
  onDisk,
  preview,
  restore,
} from '../support/app';

const FILE = JSON.stringify(format1, null, 1);
const edited = fields => JSON.stringify({ ...format1, ...fields });
const newPhone = () => launch(fakeServices('2027-03-20T09:00:00Z'));

it.each([
  ['a byte-order mark', `\uFEFF${FILE}`],
  ['CRLF', `${FILE}\n`.replace(/\n/g, '\r\n')],
  ['tabs', JSON.stringify(format1, null, '\t')],
  [
    'its keys in another order',
    JSON.stringify(Object.fromEntries(Object.entries(format1).reverse())),
  ],
])('a file saved again with %s restores alike', async (_, text) => {
  const [plain, resaved] = [await newPhone(), await newPhone()];
  await restore(plain, FILE);
  await restore(resaved, text);
  expect(onDisk(resaved)).toEqual(onDisk(plain));
  expect(selectLaunchStage(resaved.state())).toBe('ready');
});

it.each([
  [{ fault: 'cutOff' }, { text: FILE.slice(0, -40) }],
  [{ fault: 'cutOff' }, { text: '' }],
  [{ fault: 'foreign' }, { text: '{"contacts":[]}' }],
  [{ fault: 'foreign' }, { text: 'record,date\nprayer,2027-01-01' }],
  [{ fault: 'newer' }, { text: edited({ format: 2 }) }],
  [
    { fault: 'badField', field: 'entries.0.date' },
    {
      text: edited({
        entries: [{ ...format1.entries[0], date: '2027-02-30' }],
      }),
    },
  ],
  [{ fault: 'tooLarge' }, 'tooLarge'],
  [null, 'cancelled'],
])('a file that gives %j changes nothing', async (outcome, picked) => {
  const app = await newPhone();
  app.sharing.picked = picked;
  expect(await app.run(previewRestore())).toEqual(outcome);
  expect(onDisk(app)).toEqual({});
});

it('says what it will add before it adds it', async () => {
  const app = await newPhone();
  expect((await preview(app, FILE)).additions).toEqual({
    settings: Object.keys(format1.settings),
    opensPeriod: false,
    marks: true,
    entries: 1,
    fasts: 2,
    periods: 1,
    counters: 1,
  });
  expect(onDisk(app)).toEqual({});
});

it.each([
  ['2027-02-01T00:00:00Z', format1.entries[0].intention],
  ['2027-03-01T00:00:00Z', 'Mine'],
])(
  'against an entry edited at %s, the newer one wins',
  async (now, intention) => {
    const app = await appAt(CAIRO, now);
    await app.run(
      writeEntry('2027-02-08', {
        intention: 'Mine',
        reflection: '',
        gratitude: [],
      }),
    );
    await restore(app, FILE);
    expect(onDisk(app)).toMatchObject({
      'entry/2027-02-08': { intention },
      place: { name: 'Cairo' },
    });
  },
);

it('a range left open in an old file does not swallow a later one', async () => {
  const app = await appAt(CAIRO, '2027-04-01T00:00:00Z');
  await app.run(
    savePeriod({ start: '2027-03-10T08:00', end: '2027-03-15T08:00' }),
  );
  await restore(
    app,
    edited({ periods: [{ ...format1.periods[0], end: null }] }),
  );
  expect(onDisk(app).periods.map(({ end }) => end.slice(0, 10))).toEqual([
    '2027-02-14',
    '2027-03-15',
  ]);
});

it('warns when the file would turn Private mode on', async () => {
  const { additions } = await preview(
    await newPhone(),
    edited({ periods: [{ ...format1.periods[0], end: null }] }),
  );
  expect(additions.opensPeriod).toBe(true);
});

it.each([
  [LONDON, format1.settings.calculation],
  [CAIRO, defaultCalculation('EG')],
])(
  'after onboarding in $name, a London file’s calculation is taken only in its own country',
  async (town, calculation) => {
    const app = await appAt(town, '2027-04-01T00:00:00Z');
    await restore(app, FILE);
    expect(onDisk(app)).toMatchObject({
      calculation,
      preferences: { crashReports: false },
    });
  },
);

it('a tap on the new phone’s tasbih does not cost the file’s counter', async () => {
  const app = await appAt(LONDON, '2027-04-01T00:00:00Z');
  await app.run(changeCounter(() => ({ count: 1 })));
  await restore(app, FILE);
  expect(onDisk(app).tasbih.counters.map(({ count }) => count)).toEqual([
    1, 41,
  ]);
});

it('a file never grants premium', async () => {
  const app = await newPhone();
  const entitlement = { premium: true, checkedAt: format1.exportedAt };
  await restore(
    app,
    edited({ entitlement, settings: { ...format1.settings, entitlement } }),
  );
  expect(await app.read(ENTITLEMENT)).toBeNull();
});

it('years of entries go in batches, and a restore that is cut off can be run again', async () => {
  const entries = datesFrom('2022-01-01', 1500).map(date => ({
    ...format1.entries[0],
    date,
  }));
  const app = await newPhone();
  let writes = 0;
  app.storage.before = call =>
    call === 'setMany' && ++writes > 2 && failing(call)(call);
  await expect(restore(app, edited({ entries }))).rejects.toThrow(
    'could not be saved',
  );
  app.storage.before = failing();
  const next = await launch(app.services);
  await restore(next, edited({ entries }));
  expect(JSON.parse(await exported(next)).entries).toEqual(entries);
});
