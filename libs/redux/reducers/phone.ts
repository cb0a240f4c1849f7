import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';
import type { PhoneFacts } from '../../core/ports/Phone';
import { sameJson } from '../../core/rules/sameJson';

export const phoneRead = createAction<PhoneFacts>('phone/read');

export const phoneReducer = (atLaunch: PhoneFacts): Reducer<PhoneFacts> =>
  createReducer(atLaunch, builder =>
    builder.addCase(phoneRead, (state, { payload }) =>
      sameJson(state, payload) ? state : payload,
    ),
  );
