import * as v from 'valibot';
import type { RecordRef } from '../../common/records/catalogue';

/** Stored with every record. A change of shape raises it, and migrates older records in `decodeRecord`. */
const STORE_FORMAT = 1;

export type LoadFault = 'unreadable' | 'damaged' | 'newer';

export type Slot<Value = unknown> =
  | { value: Value; fault?: undefined }
  | { value?: undefined; fault: LoadFault };

export const encodeRecord = (value: unknown): string =>
  JSON.stringify({ format: STORE_FORMAT, value });

export function decodeRecord<Value>(
  ref: RecordRef<Value>,
  text: string | null,
): Slot<Value> {
  if (text === null) {
    return { value: ref.empty };
  }
  try {
    const { format, value } = JSON.parse(text);
    if (format !== STORE_FORMAT) {
      return { fault: format > STORE_FORMAT ? 'newer' : 'damaged' };
    }
    return { value: v.parse(ref.schema, value) };
  } catch {
    return { fault: 'damaged' };
  }
}

/** A blank record is removed, so the store's keys tell which days and months hold something. */
export const isBlank = (value: unknown): boolean =>
  Object.keys(value ?? {}).length === 0;
