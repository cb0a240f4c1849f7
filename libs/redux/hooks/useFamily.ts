import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { RecordFamily } from '../../common/records/catalogue';
import { useLoaded, type Loaded } from '../../core/hooks/useLoaded';
import { useServices } from '../../core/hooks/useServices';
import { familyIds, keysOfFamily } from '../selectors/records';
import { useSlots } from './useRecords';
import { useAppSelector } from './useStore';

/** The newest days, months or years of a family that hold something. */
export function useFamilyIds(
  family: RecordFamily<unknown>,
  limit: number = Infinity,
): Loaded<string[]> {
  const { storage } = useServices();
  const keys = useLoaded(useCallback(() => storage.getAllKeys(), [storage]));
  const stored = useMemo(
    () => keysOfFamily(family, keys.value ?? []),
    [family, keys.value],
  );
  const ids = useAppSelector(({ records }) => {
    // Each record in memory can have emptied at most one stored key.
    const enough = stored.slice(0, limit + Object.keys(records).length);
    return familyIds(family, enough, records).slice(0, limit);
  }, shallowEqual);
  return keys.status === 'ready' ? { ...keys, value: ids } : keys;
}

export interface FamilyPages<Value> {
  /** Newest first. One that cannot be read has no value. */
  items: { id: string; value?: Value }[];
  showMore(): void;
}

/** Reads a family a page at a time, so that a list opens as quickly after years as after days. */
export function useFamilyPages<Value>(
  family: RecordFamily<Value>,
  pageSize: number,
): Loaded<FamilyPages<Value>> {
  const [count, setCount] = useState(pageSize);
  const all = useFamilyIds(family, count);
  const ids = all.value ?? [];
  const slots = useSlots(ids.map(family.of));
  const arrived = slots.includes(undefined)
    ? slots.indexOf(undefined)
    : ids.length;

  if (all.status !== 'ready') {
    return all;
  }
  if (arrived < Math.min(ids.length, 1)) {
    return { status: 'loading' };
  }
  const items = ids
    .slice(0, arrived)
    .map((id, index) => ({ id, value: slots[index]?.value }));
  return {
    status: 'ready',
    value: {
      items,
      showMore: () => setCount(Math.max(count, arrived + pageSize)),
    },
  };
}
