import type { RecordRef } from '../../common/records/catalogue';
import type { KeyValueStore } from '../../core/ports/KeyValueStore';
import { batchesOf } from './batches';
import { decodeRecord, type Slot } from './recordFormat';

/** Never rejects: a record that cannot be had comes back as its fault. */
export async function readSlots(
  storage: KeyValueStore,
  refs: RecordRef[],
): Promise<Record<string, Slot>> {
  const slots: Record<string, Slot> = {};
  for (const batch of batchesOf(refs)) {
    const texts = await storage
      .getMany(batch.map(({ key }) => key))
      .catch(() => null);
    for (const ref of batch) {
      slots[ref.key] = texts
        ? decodeRecord(ref, texts[ref.key])
        : { fault: 'unreadable' };
    }
  }
  return slots;
}
