import { timestamp } from '../../libs/common/time/timestamps';
import type { Clock } from '../../libs/core/ports/Clock';
import type { ContentCache } from '../../libs/core/ports/ContentCache';
import type { KeyValueStore } from '../../libs/core/ports/KeyValueStore';

/** A folder among the app's documents, which bundled files are copied into under their own paths. */
export interface KeptFiles {
  isBundled(path: string): Promise<boolean>;
  isKept(path: string): Promise<boolean>;
  /** Replaces whatever is there. */
  keep(path: string): Promise<void>;
  locate(path: string): Promise<string>;
  clear(): Promise<void>;
}

const fileOf = (key: string): string => `recitations/${key}.mp3`;
const noteOf = (key: string): string => `cachedAt/${key}`;

export function fileContentCache(
  files: KeptFiles,
  storage: KeyValueStore,
  clock: Clock,
): ContentCache {
  // The note is written after the copy, so a copy that was cut off does not count.
  async function isCached(key: string): Promise<boolean> {
    const notes = await storage.getMany([noteOf(key)]);
    return notes[noteOf(key)] !== null && files.isKept(fileOf(key));
  }

  return {
    isAvailable: async key =>
      (await isCached(key)) || files.isBundled(fileOf(key)),
    async pathOf(key) {
      if (!(await isCached(key))) {
        await files.keep(fileOf(key));
        await storage.setMany({ [noteOf(key)]: timestamp(clock.now()) });
      }
      return files.locate(fileOf(key));
    },
    clear: files.clear,
  };
}
