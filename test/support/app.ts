import { placeOfTown } from '../../libs/core/rules/savedPlace';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { eachTime } from '../../libs/core/rules/timetable/eachTime';
import { wake } from '../../libs/redux/actions/lifecycle';
import {
  changeCalculation,
  finishOnboarding,
} from '../../libs/redux/actions/place';
import { loadRecords } from '../../libs/redux/actions/records';
import { exportData } from '../../libs/redux/backup/exportData';
import {
  applyRestore,
  previewRestore,
} from '../../libs/redux/backup/restoreData';
import { buildStore } from '../../libs/redux/buildStore';
import { selectRecord } from '../../libs/redux/selectors/records';
import { fakeServices } from '../fakes/services';

/** Lets all work that waits on no timer finish. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A new process on the same phone: nothing is in memory. */
export function start(services) {
  const store = buildStore(services);
  async function run(thunk) {
    const result = await store.dispatch(thunk);
    await settle();
    return result;
  }
  return {
    ...services,
    services,
    store,
    run,
    state: store.getState,
    read: ref =>
      run(loadRecords([ref])).then(() => selectRecord(store.getState(), ref)),
  };
}

export async function launch(services) {
  const app = start(services);
  await app.run(wake());
  return app;
}

export async function onboarded(services, town, calculation = {}) {
  const app = await launch(services);
  await app.run(
    finishOnboarding(
      placeOfTown(town, app.clock.now()),
      { ...defaultCalculation(town.country), ...calculation },
      'voice',
    ),
  );
  return app;
}

/** The app just after onboarding, on a phone in that town's zone. */
export function appAt(town, now, { calculation = {}, ...facts } = {}) {
  const services = fakeServices(now);
  Object.assign(services.facts, { tz: town.tz }, facts);
  return onboarded(services, town, calculation);
}

export const offsetBy = minutes =>
  changeCalculation({ offsets: { ...eachTime(() => 0), ...minutes } });

export async function exported(app, kind = 'json', withPeriods = true) {
  await app.run(exportData(kind, withPeriods));
  return app.sharing.shared;
}

export function preview(app, text) {
  app.sharing.picked = { text };
  return app.run(previewRestore());
}

export const restore = async (app, text) =>
  app.run(applyRestore((await preview(app, text)).backup));

/** What is on the phone's disk, by key. */
export const onDisk = ({ storage }) =>
  Object.fromEntries(
    [...storage.texts].map(([key, text]) => [key, JSON.parse(text).value]),
  );
