import type * as Library from '@notifee/react-native';

/** Notifee throws on import without its native module, so its adapters are handed it. */
export type NotifeeLibrary = typeof Library;
