import * as notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import type { Services } from '../../libs/core/ports/Services';
import { bundledCoast } from './bundledCoast';
import { bundledMosques } from './bundledMosques';
import { bundledPlaces } from './bundledPlaces';
import { bundledRecordings } from './bundledRecordings';
import { compassHeading } from './compassHeading';
import { deviceBundledFiles, deviceKeptFiles } from './deviceFiles';
import { deviceLinks } from './deviceLinks';
import { deviceLocator } from './deviceLocator';
import { devicePhone } from './devicePhone';
import { deviceSharing } from './deviceSharing';
import { fileContentCache } from './fileContentCache';
import NativeBilling from './native/NativeIbkarBilling';
import { notifeeAccess } from './notifee/notifeeAccess';
import { notifeeScheduler } from './notifee/notifeeScheduler';
import { soundPlayer } from './soundPlayer';
import { storeBilling } from './storeBilling';
import { storedCrashSink } from './storedCrashSink';
import { tickingClock } from './tickingClock';
import { widgetPublisher } from './widgetPublisher';

export function deviceServices(): Services {
  const clock = tickingClock(Date.now);
  // A named instance is the uncapped SQLite store; the default export is the old one.
  const storage = createAsyncStorage('ibkar');
  return {
    alertAccess: notifeeAccess(notifee, devicePhone.facts().platform, () =>
      Linking.openSettings(),
    ),
    audio: soundPlayer,
    billing: storeBilling(NativeBilling, clock),
    clock,
    coast: bundledCoast(deviceBundledFiles),
    compass: compassHeading,
    contentCache: fileContentCache(deviceKeptFiles, storage, clock),
    crashSink: storedCrashSink(storage),
    links: deviceLinks,
    locator: deviceLocator,
    mosques: bundledMosques(deviceBundledFiles),
    phone: devicePhone,
    places: bundledPlaces(),
    recordings: bundledRecordings,
    scheduler: notifeeScheduler(notifee, clock),
    sharedStore: widgetPublisher,
    sharing: deviceSharing,
    storage,
  };
}
