import type { RecordFamily, RecordRef } from '../../common/records/catalogue';
import type { RecordsState } from '../reducers/records';
import { isBlank, type LoadFault, type Slot } from '../storage/recordFormat';
import type { RootState } from '../types';

export const selectSlot = <Value>(
  state: RootState,
  ref: RecordRef<Value>,
): Slot<Value> | undefined => state.records[ref.key] as Slot<Value> | undefined;

/** A record's value, or its default while it is not to be had. */
export const selectRecord = <Value>(
  state: RootState,
  ref: RecordRef<Value>,
): Value => selectSlot(state, ref)?.value ?? ref.empty;

export const selectAllLoaded = (state: RootState, refs: RecordRef[]): boolean =>
  refs.every(ref => selectSlot(state, ref)?.value !== undefined);

export const selectKeysWithFault = (
  { records }: RootState,
  fault: LoadFault,
): string[] =>
  Object.keys(records).filter(key => records[key]?.fault === fault);

const FAULTS: LoadFault[] = ['unreadable', 'damaged', 'newer'];

/** The fault to deal with first, if any record has one. */
export const selectLoadFault = (state: RootState): LoadFault | undefined =>
  FAULTS.find(fault => selectKeysWithFault(state, fault).length > 0);

/** Newest first. */
export const keysOfFamily = (
  { prefix }: RecordFamily<unknown>,
  keys: string[],
): string[] =>
  keys
    .filter(key => key.startsWith(prefix))
    .sort()
    .reverse();

/** The ids in a family that hold something, newest first. Memory is ahead of the stored keys. */
export function familyIds(
  family: RecordFamily<unknown>,
  storedKeys: string[],
  records: RecordsState,
): string[] {
  const unread = storedKeys.filter(key => !records[key]);
  const isEmptied = (key: string): boolean =>
    records[key]?.value !== undefined && isBlank(records[key].value);
  return keysOfFamily(family, unread.concat(Object.keys(records)))
    .filter(key => !isEmptied(key))
    .map(key => key.slice(family.prefix.length));
}
