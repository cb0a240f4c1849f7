import type { KeyValueStore } from '../../core/ports/KeyValueStore';
import { buildQueue } from '../queue';
import { batchesOf } from './batches';
import { encodeRecord, isBlank } from './recordFormat';

export interface RecordWriter {
  /**
   * Writes these values and any that are still unsaved. After a rejection they
   * stay queued for the next call.
   */
  save(values: Record<string, unknown>): Promise<void>;
  erase(): Promise<void>;
}

export function buildRecordWriter(storage: KeyValueStore): RecordWriter {
  const unsaved = new Map<string, unknown>();
  const inTurn = buildQueue();

  async function flush(): Promise<void> {
    for (const batch of batchesOf([...unsaved])) {
      const filled = batch.filter(([, value]) => !isBlank(value));
      const blank = batch.filter(([, value]) => isBlank(value));
      if (filled.length > 0) {
        await storage.setMany(
          Object.fromEntries(
            filled.map(([key, value]) => [key, encodeRecord(value)]),
          ),
        );
      }
      if (blank.length > 0) {
        await storage.removeMany(blank.map(([key]) => key));
      }
      for (const [key, value] of batch) {
        if (unsaved.get(key) === value) {
          unsaved.delete(key);
        }
      }
    }
  }

  async function erase(): Promise<void> {
    await storage.clear();
    unsaved.clear();
  }

  return {
    save(values) {
      Object.keys(values).forEach(key => unsaved.set(key, values[key]));
      return inTurn('flush', flush);
    },
    erase: () => inTurn('erase', erase),
  };
}
