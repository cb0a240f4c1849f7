import type { RecordRef } from '../../common/records/catalogue';
import type { Instant } from '../../common/types/time';
import { recordsChanged, recordsLoaded } from '../reducers/records';
import { selectAllLoaded, selectSlot } from '../selectors/records';
import { readSlots } from '../storage/readSlots';
import type { Thunk } from '../types';

/** Reads those not yet in memory, and tells whether all are now there. */
export function loadRecords(refs: RecordRef[]): Thunk<boolean> {
  return async (dispatch, getState, { storage }) => {
    const missing = refs.filter(ref => !selectAllLoaded(getState(), [ref]));
    if (missing.length > 0) {
      dispatch(recordsLoaded(await readSlots(storage, missing)));
    }
    return selectAllLoaded(getState(), refs);
  };
}

/**
 * The way to change a record. It acts at once on one that is in memory, and
 * not at all on one that fails to load, which is therefore never written over.
 */
export function changeRecord<Value>(
  ref: RecordRef<Value>,
  change: (value: Value, now: Instant) => Value,
): Thunk {
  return async (dispatch, getState, { clock }) => {
    if (!selectAllLoaded(getState(), [ref])) {
      await dispatch(loadRecords([ref]));
    }
    const before = selectSlot(getState(), ref)?.value;
    const after = before === undefined ? before : change(before, clock.now());
    if (after !== before) {
      dispatch(recordsChanged({ [ref.key]: after }));
    }
  };
}

export const patchRecord = <Value extends object>(
  ref: RecordRef<Value>,
  fields: Partial<Value>,
): Thunk => changeRecord(ref, value => ({ ...value, ...fields }));
