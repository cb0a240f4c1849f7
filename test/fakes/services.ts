import type { Voice } from '../../libs/common/types/recordings';
import type { PhoneFacts } from '../../libs/core/ports/Phone';
import type { Services } from '../../libs/core/ports/Services';
import { storedCrashSink } from '../../src/services/storedCrashSink';
import { fakeClock, type FakeClock } from './clock';
import { fakeMosques } from './mosques';
import { fakePlaces } from './places';
import { fakeScheduler, type FakeScheduler } from './scheduler';
import { fakeSharedStore, type FakeSharedStore } from './sharedStore';
import { fakeSharing, type FakeSharing } from './sharing';
import { fakeStorage, type FakeStorage } from './storage';

export interface FakeServices extends Services {
  clock: FakeClock;
  /** What `phone.facts()` gives. */
  facts: PhoneFacts;
  scheduler: FakeScheduler;
  sharedStore: FakeSharedStore;
  sharing: FakeSharing;
  storage: FakeStorage;
}

const sampleVoice = (id: string, fajr: boolean): Voice => ({
  id,
  fajr,
  credit: `Sample ${id}`,
  licence: 'CC0',
  page: `https://example.org/${id}`,
});

const nothing = async (): Promise<undefined> => undefined;

export function fakeServices(
  now: string,
  storage: FakeStorage = fakeStorage(),
): FakeServices {
  const facts: PhoneFacts = {
    platform: 'android',
    languages: ['en'],
    tz: 'UTC',
    uses24HourClock: true,
    prefersDark: false,
    textScale: 1,
  };
  return {
    alertAccess: {
      obstacles: async () => [],
      requestPermission: async () => true,
      openSetting: nothing,
    },
    audio: { play: () => ({ finished: nothing(), stop: nothing }) },
    billing: {
      products: async () => [],
      buy: async () => 'cancelled',
      restore: async () => ({ premium: false }),
      entitlement: async () => ({ premium: false }),
    },
    clock: fakeClock(now),
    coast: { seaAround: async () => [] },
    compass: { watch: () => nothing },
    contentCache: {
      isAvailable: async () => false,
      pathOf: async key => key,
      clear: nothing,
    },
    crashSink: storedCrashSink(storage),
    facts,
    links: {
      initial: async () => null,
      subscribe: () => nothing,
      open: nothing,
    },
    locator: { locate: async () => ({ fault: 'refused' }) },
    mosques: fakeMosques,
    phone: {
      facts: () => ({ ...facts }),
      isFontLoaded: async () => true,
      haptic: nothing,
    },
    places: fakePlaces,
    recordings: {
      voices: [
        sampleVoice('first', false),
        sampleVoice('second', false),
        sampleVoice('dawn', true),
      ],
      recitations: [],
    },
    scheduler: fakeScheduler(),
    sharedStore: fakeSharedStore(),
    sharing: fakeSharing(),
    storage,
  };
}
