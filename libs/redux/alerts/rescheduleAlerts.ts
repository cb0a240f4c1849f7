import { PLACE } from '../../common/records/catalogue';
import type { Voice } from '../../common/types/recordings';
import type { Instant } from '../../common/types/time';
import type {
  Alert,
  PendingAlert,
} from '../../core/ports/NotificationScheduler';
import {
  PENDING_LIMITS,
  planAlerts,
  SCHEDULED_DAYS,
  testAlert,
} from '../../core/rules/alertPlan';
import { loadWording } from '../../localization/wording';
import { loadRecords } from '../actions/records';
import { fails } from '../fails';
import { phoneRead } from '../reducers/phone';
import { statusChanged } from '../reducers/status';
import { selectLocale } from '../selectors/appearance';
import { selectRecord } from '../selectors/records';
import type { RootState, Thunk } from '../types';
import { alertRecords, canPlanAlerts, selectAlertInputs } from './alertInputs';
import { wordAlert, type WordedAlert } from './alertTexts';
import { REFILL_DAYS, refillPlan, withClosingLine } from './iosRefill';

async function alertsAhead(
  state: RootState,
  voices: Voice[],
  now: Instant,
  days: number,
  testAt: Instant = 0,
): Promise<WordedAlert[]> {
  const place = selectRecord(state, PLACE);
  if (!place) {
    return [];
  }
  const wording = await loadWording(selectLocale(state));
  const plan = planAlerts(selectAlertInputs(state, voices, now), now, days);
  const test = testAt > now ? testAlert(plan, testAt) : [];
  return [...test, ...plan].map(alert =>
    wordAlert(alert, place, voices, wording),
  );
}

/** Without permission nothing is added, but what is pending and still right can stay. */
const alreadyPending = (alerts: Alert[], pending: PendingAlert[]): Alert[] =>
  alerts.filter(({ id }) => pending.some(other => other.id === id));

function armTheWeek(): Thunk {
  return async (dispatch, getState, tools) => {
    const { alertAccess, clock, recordings, scheduler, sharedStore } = tools;
    dispatch(phoneRead(tools.phone.facts()));
    await dispatch(loadRecords(alertRecords(clock.now())));
    const state = getState();
    const now = clock.now();
    if (!canPlanAlerts(state, now)) {
      throw new Error('The settings could not be read');
    }

    const { platform } = state.phone;
    const { voices } = recordings;
    const planned = await alertsAhead(
      state,
      voices,
      now,
      SCHEDULED_DAYS,
      state.status.testAlertAt,
    );
    const capped = planned.slice(0, PENDING_LIMITS[platform]);
    const week = platform === 'ios' ? withClosingLine(capped) : capped;

    const alertObstacles =
      week.length > 0
        ? await alertAccess.obstacles(week.map(({ sound }) => sound))
        : [];
    dispatch(statusChanged({ alertObstacles }));
    const items = alertObstacles.includes('permission')
      ? alreadyPending(week, await scheduler.pending())
      : week;

    try {
      await (items.length > 0
        ? scheduler.schedule(items)
        : scheduler.cancelAll());
      dispatch(statusChanged({ alertsUntil: items.at(-1)?.at ?? null }));
    } finally {
      if (platform === 'ios') {
        const ahead = await alertsAhead(state, voices, now, REFILL_DAYS);
        await sharedStore.publish('refill', refillPlan(ahead));
      }
    }
  };
}

/**
 * The one function that schedules alerts: on launch, on resume, after a change
 * of settings and from background events. It writes no user data, and cancels
 * nothing after a failed read.
 */
export function rescheduleAlerts(): Thunk {
  return (dispatch, _getState, { alertQueue }) =>
    alertQueue('reschedule', async () => {
      const alertsFailed = await fails(dispatch(armTheWeek()));
      dispatch(statusChanged({ alertsFailed }));
    });
}
