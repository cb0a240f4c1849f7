import * as v from 'valibot';
import { TASBIH } from '../../common/records/catalogue';
import {
  tallySchema,
  type TasbihCounter,
} from '../../common/records/remembrance';
import { timestamp } from '../../common/time/timestamps';
import { newId } from '../../core/rules/ids';
import {
  activeCounter,
  isUsed,
  withCounter,
  withWidgetTaps,
} from '../../core/rules/tasbih';
import type { Thunk } from '../types';
import { changeRecord } from './records';

type CounterFields = Pick<TasbihCounter, 'label' | 'count' | 'target'>;

export const changeCounter = (
  change: (counter: TasbihCounter) => Partial<CounterFields>,
): Thunk =>
  changeRecord(TASBIH, (tasbih, now) => {
    const counter = activeCounter(tasbih);
    // Every phone starts with the same counter, and a restore must tell them apart.
    const id = isUsed(counter) ? counter.id : newId(now);
    return withCounter(
      tasbih,
      { ...counter, ...change(counter), id, updatedAt: timestamp(now) },
      counter.id,
    );
  });

/** Takes up the counter with this id where it left off, or starts one. */
export const startCounter = (
  { label, target }: Omit<CounterFields, 'count'>,
  id?: string,
): Thunk =>
  changeRecord(TASBIH, (tasbih, now) =>
    withCounter(
      tasbih,
      tasbih.counters.find(counter => counter.id === id) ?? {
        id: id ?? newId(now),
        label,
        count: 0,
        target,
        updatedAt: timestamp(now),
      },
    ),
  );

/** The last counter stays. */
export const deleteCounter = (id: string): Thunk =>
  changeRecord(TASBIH, tasbih => {
    const counters = tasbih.counters.filter(counter => counter.id !== id);
    return counters.length > 0 ? { ...tasbih, counters } : tasbih;
  });

export function collectWidgetTaps(): Thunk {
  return (dispatch, _getState, { sharedStore, widgetQueue }) =>
    widgetQueue('collect', async () => {
      const text = await sharedStore.readTally();
      if (text !== null) {
        const tally = v.parse(tallySchema, JSON.parse(text));
        await dispatch(
          changeRecord(TASBIH, (tasbih, now) =>
            withWidgetTaps(tasbih, tally, now),
          ),
        );
      }
    });
}
