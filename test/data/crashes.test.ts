import { PREFERENCES } from '../../libs/common/records/catalogue';
import { reportCrash } from '../../libs/redux/actions/crashes';
import { patchRecord } from '../../libs/redux/actions/records';
import { MAKKAH } from '../fakes/places';
import { appAt } from '../support/app';

const ERROR = new TypeError(
  'Cannot read "my private thought"\n    at 21.4225:39:82',
);

it('keeps no report unless the user has opted in', async () => {
  const app = await appAt(MAKKAH, '2027-01-07T09:00:00Z');
  await app.run(reportCrash(ERROR));
  expect(await app.crashSink.reports()).toEqual([]);
});

it('keeps where it happened, and nothing that the message quotes', async () => {
  const app = await appAt(MAKKAH, '2027-01-07T09:00:00Z');
  await app.run(patchRecord(PREFERENCES, { crashReports: true }));
  await app.run(reportCrash(ERROR));
  const [report] = await app.crashSink.reports();
  expect(report).toMatchObject({
    kind: 'TypeError',
    version: require('../../package.json').version,
  });
  expect(report.frames[0]).toContain('crashes.test.ts');
  expect(JSON.stringify(report)).not.toMatch(/private thought|21\.4225/);
});
