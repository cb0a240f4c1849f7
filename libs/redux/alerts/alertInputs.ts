import { weakMapMemoize } from '@reduxjs/toolkit';
import { DAY_MS } from '../../common/constants/durations';
import {
  ADHAN,
  CALCULATION,
  FASTING,
  FASTS,
  HIJRI,
  PLACE,
  PREFERENCES,
  type RecordRef,
} from '../../common/records/catalogue';
import type { FastsByDate } from '../../common/records/fasts';
import type { Voice } from '../../common/types/recordings';
import type { Instant } from '../../common/types/time';
import type { AlertInputs } from '../../core/rules/alertPlan';
import { isMeant } from '../../core/rules/fastDays';
import { selectLocale } from '../selectors/appearance';
import { selectRecord, selectSlot } from '../selectors/records';
import { selectHijri, selectTimetable } from '../selectors/times';
import type { RootState } from '../types';
import { REFILL_DAYS } from './iosRefill';

/** Without these, an alert could come at a wrong time or with a sound that was turned off. */
const ESSENTIAL: RecordRef[] = [PLACE, CALCULATION, ADHAN];
const SETTINGS: RecordRef[] = [...ESSENTIAL, HIJRI, FASTING];

function fastRecords(now: Instant): RecordRef<FastsByDate>[] {
  const years = [-2, REFILL_DAYS + 2].map(days =>
    new Date(now + days * DAY_MS).getUTCFullYear(),
  );
  return [...new Set(years)].map(FASTS.of);
}

export const alertRecords = (now: Instant): RecordRef[] => [
  PREFERENCES,
  ...SETTINGS,
  ...fastRecords(now),
];

/** A read that failed may work next time. A damaged lesser record never will, and must not silence the adhan. */
export const canPlanAlerts = (state: RootState, now: Instant): boolean =>
  alertRecords(now).every(ref => {
    const { fault } = selectSlot(state, ref) ?? { fault: 'unreadable' };
    return !fault || (fault !== 'unreadable' && !ESSENTIAL.includes(ref));
  });

export function selectAlertInputs(
  state: RootState,
  voices: Voice[],
  now: Instant,
): AlertInputs {
  return {
    timetable: selectTimetable(state),
    hijri: selectHijri(state),
    adhan: selectRecord(state, ADHAN),
    voices,
    fasting: selectRecord(state, FASTING),
    fasts: Object.assign(
      {},
      ...fastRecords(now).map(ref => selectRecord(state, ref)),
    ),
  };
}

const meantDays = weakMapMemoize((fasts: FastsByDate): string =>
  Object.keys(fasts)
    .filter(date => isMeant(fasts[date]))
    .join(),
);

/** A change in any of these changes the alerts. */
export const alertsDependOn = (state: RootState, now: Instant): unknown[] => [
  selectLocale(state),
  ...SETTINGS.map(ref => selectSlot(state, ref)),
  ...fastRecords(now).map(ref => meantDays(selectRecord(state, ref))),
];
