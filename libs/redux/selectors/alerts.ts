import { createSelector } from '@reduxjs/toolkit';
import type { AlertObstacle } from '../../core/ports/AlertAccess';
import type { RootState } from '../types';

export type Trouble = AlertObstacle | 'failed';

/** Gravest first. */
export const selectAlertTroubles: (state: RootState) => Trouble[] =
  createSelector(
    [
      (state: RootState) => state.status.alertsFailed,
      (state: RootState) => state.status.alertObstacles,
    ],
    (failed, obstacles): Trouble[] =>
      failed ? ['failed', ...obstacles] : obstacles,
  );
