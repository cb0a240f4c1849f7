import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Slot } from '../storage/recordFormat';

/** The records in memory, by key. One that is absent has not been asked for yet. */
export type RecordsState = Readonly<Record<string, Slot | undefined>>;

export const recordsLoaded =
  createAction<Record<string, Slot>>('records/loaded');
export const recordsChanged =
  createAction<Record<string, unknown>>('records/changed');
/** Drops these from memory, so that whoever needs one reads it again. */
export const recordsForgotten = createAction<string[]>('records/forgotten');

// Values are replaced whole, so this skips Immer, which would walk and freeze each one.
export function recordsReducer(
  state: RecordsState = {},
  action: UnknownAction,
): RecordsState {
  if (recordsLoaded.match(action)) {
    // A slow read must not undo a change made while it was under way.
    const fresh = Object.entries(action.payload).filter(
      ([key]) => !state[key] || state[key].fault,
    );
    return { ...state, ...Object.fromEntries(fresh) };
  }
  if (recordsChanged.match(action)) {
    const next = { ...state };
    for (const key of Object.keys(action.payload)) {
      next[key] = { value: action.payload[key] };
    }
    return next;
  }
  if (recordsForgotten.match(action)) {
    const next = { ...state };
    action.payload.forEach(key => delete next[key]);
    return next;
  }
  return state;
}
