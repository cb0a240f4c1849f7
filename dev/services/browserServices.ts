import type { Services } from '../../libs/core/ports/Services';
import { bundledCoast } from '../../src/services/bundledCoast';
import { bundledMosques } from '../../src/services/bundledMosques';
import { bundledPlaces } from '../../src/services/bundledPlaces';
import { fileContentCache } from '../../src/services/fileContentCache';
import { tickingClock } from '../../src/services/tickingClock';
import { pretendPhone } from '../pretendPhone';
import { alertAccess, scheduler } from './alerts';
import { audio } from './audio';
import { pretendBilling } from './billing';
import { consoleCrashSink } from './crashSink';
import { bundledFiles, keptFiles } from './files';
import { links, sharing } from './outside';
import { phone } from './phone';
import { compass, locator } from './sensors';
import { sharedStore } from './sharedStore';
import { storage } from './storage';

export async function browserServices(): Promise<Services> {
  const clock = tickingClock(
    () => Date.now() + pretendPhone.get().clockAheadMs,
  );
  return {
    alertAccess,
    audio,
    billing: pretendBilling(clock),
    clock,
    coast: bundledCoast(bundledFiles),
    compass,
    contentCache: fileContentCache(keptFiles, storage, clock),
    crashSink: consoleCrashSink(storage),
    links,
    locator,
    mosques: bundledMosques(bundledFiles),
    phone,
    places: bundledPlaces(),
    recordings: await (await fetch('/data/manifest.json')).json(),
    scheduler,
    sharedStore,
    sharing,
    storage,
  };
}
