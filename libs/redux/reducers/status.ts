import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '../../common/types/time';
import type { AlertObstacle } from '../../core/ports/AlertAccess';

/** How the app's own work is going. None of it is stored. */
export interface Status {
  saveFailed: boolean;
  alertsFailed: boolean;
  alertObstacles: AlertObstacle[];
  /** The last pending alert: null if there is none, absent until known. */
  alertsUntil?: Instant | null;
  testAlertAt?: Instant;
  widgetsFailed: Record<string, boolean>;
  /** What the prayer widget's year was last made from. */
  prayerYearKey?: string;
}

const initialState: Status = {
  saveFailed: false,
  alertsFailed: false,
  alertObstacles: [],
  widgetsFailed: {},
};

const slice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Partial<Status>>) {
      Object.assign(state, payload);
    },
    widgetSettled(
      state,
      { payload }: PayloadAction<{ name: string; failed: boolean }>,
    ) {
      state.widgetsFailed[payload.name] = payload.failed;
    },
    statusReset: () => initialState,
  },
});

export const { statusChanged, widgetSettled, statusReset } = slice.actions;
export const statusReducer = slice.reducer;
