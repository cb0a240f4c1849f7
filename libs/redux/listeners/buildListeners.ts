import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Instant } from '../../common/types/time';
import type { Clock } from '../../core/ports/Clock';
import { saveRecords } from '../actions/saving';
import { alertsDependOn } from '../alerts/alertInputs';
import { rescheduleAlerts } from '../alerts/rescheduleAlerts';
import { recordsChanged } from '../reducers/records';
import type { AppDispatch, RootState, Thunk } from '../types';
import {
  publishWidget,
  widgetDependsOn,
  WIDGETS,
} from '../widgets/publishWidgets';

interface Follower {
  dependsOn(state: RootState, now: Instant): unknown[];
  run(): Thunk;
}

const FOLLOWERS: Follower[] = [
  { dependsOn: alertsDependOn, run: rescheduleAlerts },
  ...WIDGETS.map(widget => ({
    dependsOn: (state: RootState) => widgetDependsOn(widget, state),
    run: () => publishWidget(widget),
  })),
];

/** Storage, alerts and widgets follow the records, so no screen has to remember them. */
export function buildListeners(clock: Clock): Middleware<object, RootState> {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();

  listeners.startListening({
    actionCreator: recordsChanged,
    effect({ payload }, { dispatch, getOriginalState, getState }) {
      const [before, after] = [getOriginalState(), getState()];
      dispatch(saveRecords(payload));
      const now = clock.now();
      for (const { dependsOn, run } of FOLLOWERS) {
        if (!shallowEqual(dependsOn(before, now), dependsOn(after, now))) {
          dispatch(run());
        }
      }
    },
  });

  return listeners.middleware;
}
