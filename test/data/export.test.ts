import Papa from 'papaparse';
import { PRAYERS } from '../../libs/common/constants/prayers';
import { HIJRI } from '../../libs/common/records/catalogue';
import { correctMonth } from '../../libs/core/rules/hijri';
import {
  logFast,
  markPrayer,
  writeEntry,
} from '../../libs/redux/actions/journal';
import { changeRecord } from '../../libs/redux/actions/records';
import { fakeServices } from '../fakes/services';
import format1 from '../fixtures/exportFormat1.json';
import { exported, launch, onDisk, restore } from '../support/app';

async function restored() {
  const app = await launch(fakeServices(format1.exportedAt));
  await restore(app, JSON.stringify(format1));
  return app;
}

const csvRows = async app =>
  Papa.parse(await exported(app, 'csv'), { header: true }).data;

it('an export in format 1 restores whole', async () => {
  expect(JSON.parse(await exported(await restored()))).toEqual(format1);
});

it('prayers and fasts inside a range are exported as excused, though none is stored', async () => {
  const app = await restored();
  const rows = (await csvRows(app)).filter(({ date }) => date === '2027-02-11');
  expect(rows.map(({ item, status }) => `${item} ${status}`)).toEqual(
    [...PRAYERS, 'ramadan'].map(item => `${item} excused`),
  );
  expect(JSON.stringify(onDisk(app))).not.toContain('2027-02-11');
});

it.each(['json', 'csv'])(
  '%s without the private dates has no trace of them',
  async kind => {
    const app = await restored();
    await app.run(markPrayer('2027-02-10', 'asr', 'excused'));
    await app.run(
      logFast('2027-02-12', { type: 'ramadan', status: 'excused', note: '' }),
    );
    const text = await exported(app, kind, false);
    expect(text).toContain('2027-02-08');
    expect(text).not.toMatch(/2027-02-1[012]|derived/);
  },
);

describe('CSV', () => {
  it('gives a fast the type that the app shows after a Hijri correction', async () => {
    const app = await restored();
    await app.run(changeRecord(HIJRI, () => correctMonth([], 1448, 9, 1)));
    expect(
      (await csvRows(app)).find(({ record }) => record === 'fast'),
    ).toMatchObject({ date: '2027-02-08', item: 'voluntary' });
  });
  it('starts with the mark that tells a spreadsheet it is UTF-8, and keeps Arabic, commas and lines', async () => {
    const app = await restored();
    expect((await exported(app, 'csv'))[0]).toBe('\uFEFF');
    expect(
      (await csvRows(app)).find(({ item }) => item === 'reflection').text,
    ).toBe(format1.entries[0].reflection);
  });

  it.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    ' =1+1',
    '\t=1',
    '=1+1\nand more',
    '＝1+1',
  ])('keeps %j as text', async intention => {
    const app = await restored();
    await app.run(
      writeEntry('2027-01-01', { intention, reflection: '', gratitude: [] }),
    );
    expect(
      (await csvRows(app)).find(({ date }) => date === '2027-01-01').text,
    ).toBe(`'${intention}`);
  });
});
