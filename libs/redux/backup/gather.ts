import {
  ENTRIES,
  FASTS,
  MARKS,
  PERIODS,
  SETTINGS,
  TASBIH,
  type RecordFamily,
  type RecordRef,
} from '../../common/records/catalogue';
import type { UserData, UserSettings } from '../../core/rules/backup/userData';
import { recordsLoaded, type RecordsState } from '../reducers/records';
import { familyIds, selectAllLoaded } from '../selectors/records';
import { readSlots } from '../storage/readSlots';
import type { Thunk } from '../types';

const FAMILIES: RecordFamily<unknown>[] = [MARKS, ENTRIES, FASTS];

/** Every record of the user's. Only their faults are kept in memory, to be shown. */
export function readEverything(): Thunk<RecordsState> {
  return async (dispatch, getState, { storage }) => {
    const keys = await storage.getAllKeys();
    const refs = [
      ...Object.values(SETTINGS),
      PERIODS,
      TASBIH,
      ...FAMILIES.flatMap(family => familyIds(family, keys, {}).map(family.of)),
    ];
    const stored = await readSlots(
      storage,
      refs.filter(ref => !selectAllLoaded(getState(), [ref])),
    );
    const { records } = getState();
    const news = Object.entries(stored).filter(
      ([key, slot]) => slot.fault || records[key]?.fault,
    );
    dispatch(recordsLoaded(Object.fromEntries(news)));
    if (news.some(([, slot]) => slot.fault === 'unreadable')) {
      throw new Error('The store could not be read');
    }
    return { ...stored, ...getState().records };
  };
}

export const valueIn = <Value>(
  records: RecordsState,
  ref: RecordRef<Value>,
): Value => (records[ref.key]?.value as Value | undefined) ?? ref.empty;

export function userDataOf(records: RecordsState): UserData {
  const members = <Value>(family: RecordFamily<Value>): [string, Value][] =>
    familyIds(family, [], records)
      .reverse()
      .map(id => [id, valueIn(records, family.of(id))]);
  const joined = <Table extends object>(family: RecordFamily<Table>): Table =>
    Object.assign({}, ...members(family).map(([, table]) => table));
  const settings = Object.entries<RecordRef>(SETTINGS).map(([name, ref]) => [
    name,
    valueIn(records, ref),
  ]);

  return {
    settings: Object.fromEntries(settings) as UserSettings,
    marks: joined(MARKS),
    entries: Object.fromEntries(
      members(ENTRIES).flatMap(([date, entry]) =>
        entry ? [[date, entry]] : [],
      ),
    ),
    fasts: joined(FASTS),
    periods: valueIn(records, PERIODS),
    counters: valueIn(records, TASBIH).counters,
  };
}
