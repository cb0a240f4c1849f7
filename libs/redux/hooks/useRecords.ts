import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { RecordRef } from '../../common/records/catalogue';
import type { Loaded } from '../../core/hooks/useLoaded';
import { loadRecords } from '../actions/records';
import { retryStorage } from '../actions/repair';
import { selectSlot } from '../selectors/records';
import type { Slot } from '../storage/recordFormat';
import { useAppDispatch, useAppSelector } from './useStore';

/** These records' slots, reading any that is not in memory. */
export function useSlots<Value>(
  refs: RecordRef<Value>[],
): (Slot<Value> | undefined)[] {
  const dispatch = useAppDispatch();
  const slots = useAppSelector(
    state => refs.map(ref => selectSlot(state, ref)),
    shallowEqual,
  );
  useEffect(() => {
    if (slots.includes(undefined)) {
      dispatch(loadRecords(refs.filter((_, index) => !slots[index])));
    }
  });

  return slots;
}

/** Ready when every one of them is. */
export function useRecords<Value>(refs: RecordRef<Value>[]): Loaded<Value[]> {
  const dispatch = useAppDispatch();
  const slots = useSlots(refs);
  return useMemo(() => {
    if (slots.some(slot => slot?.fault)) {
      return { status: 'failed', retry: () => dispatch(retryStorage()) };
    }
    return slots.includes(undefined)
      ? { status: 'loading' }
      : { status: 'ready', value: slots.map(slot => slot?.value as Value) };
  }, [slots, dispatch]);
}

export function useRecord<Value>(ref: RecordRef<Value>): Loaded<Value> {
  const loaded = useRecords([ref]);
  return loaded.status === 'ready'
    ? { ...loaded, value: loaded.value[0] }
    : loaded;
}
