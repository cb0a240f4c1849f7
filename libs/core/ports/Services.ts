import type { Recordings } from '../../common/types/recordings';
import type { AlertAccess } from './AlertAccess';
import type { AudioPlayer } from './AudioPlayer';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { CoastSource } from './CoastSource';
import type { Compass } from './Compass';
import type { ContentCache } from './ContentCache';
import type { CrashSink } from './CrashSink';
import type { KeyValueStore } from './KeyValueStore';
import type { Links } from './Links';
import type { Locator } from './Locator';
import type { MosqueSource } from './MosqueSource';
import type { NotificationScheduler } from './NotificationScheduler';
import type { Phone } from './Phone';
import type { PlaceSearch } from './PlaceSearch';
import type { SharedStore } from './SharedStore';
import type { Sharing } from './Sharing';

/** Everything outside the app's own logic. An entry point hands these in. */
export interface Services {
  alertAccess: AlertAccess;
  audio: AudioPlayer;
  billing: Billing;
  clock: Clock;
  coast: CoastSource;
  compass: Compass;
  contentCache: ContentCache;
  crashSink: CrashSink;
  links: Links;
  locator: Locator;
  mosques: MosqueSource;
  phone: Phone;
  places: PlaceSearch;
  recordings: Recordings;
  scheduler: NotificationScheduler;
  sharedStore: SharedStore;
  sharing: Sharing;
  storage: KeyValueStore;
}
