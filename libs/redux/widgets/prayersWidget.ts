import type { Theme } from '../../common/constants/appearance';
import {
  CALCULATION,
  HIJRI,
  PLACE,
  type RecordRef,
} from '../../common/records/catalogue';
import { addDays, datesFrom } from '../../common/time/dates';
import type { PrayerDay } from '../../common/types/sharedStore';
import { prayerDate } from '../../core/rules/prayerDay';
import type { Wording } from '../../localization/wording';
import { statusChanged } from '../reducers/status';
import { selectLocale } from '../selectors/appearance';
import { selectRecord } from '../selectors/records';
import { selectHijri, selectPlace, selectTimetable } from '../selectors/times';
import type { Thunk } from '../types';
import { prayerDay, prayersSnapshot } from './prayersSnapshot';
import type { Widget } from './widget';

const RECORDS: RecordRef[] = [PLACE, CALCULATION, HIJRI];
const DAYS_A_SLICE = 8;
const DAYS_AHEAD = 368;

/**
 * The first week goes out at once, so that the widget is right even if the app
 * is closed now. The year follows in slices, between frames.
 */
function publishPrayers(wording: Wording, theme: Theme): Thunk {
  return async (dispatch, getState, { clock, sharedStore, widgetQueue }) => {
    const state = getState();
    if (!selectRecord(state, PLACE)) {
      return;
    }
    const timetable = selectTimetable(state);
    const first = prayerDate(timetable, clock.now());
    const prayerYearKey = JSON.stringify([
      first,
      theme,
      selectLocale(state),
      RECORDS.map(ref => selectRecord(state, ref)),
    ]);
    const isCurrent = (): boolean =>
      getState().status.prayerYearKey === prayerYearKey;
    if (isCurrent()) {
      return;
    }

    const days: PrayerDay[] = [];
    function addSlice(): void {
      for (const date of datesFrom(addDays(first, days.length), DAYS_A_SLICE)) {
        days.push(prayerDay(date, timetable, selectHijri(state), wording));
      }
    }
    const publish = (): Promise<void> =>
      sharedStore.publish(
        'prayers',
        prayersSnapshot([...days], selectPlace(state), wording, theme),
      );
    async function finishTheYear(): Promise<void> {
      while (days.length < DAYS_AHEAD && isCurrent()) {
        await clock.idle();
        addSlice();
      }
      await widgetQueue(prayerYearKey, async () =>
        isCurrent() ? publish() : undefined,
      );
    }

    addSlice();
    await publish();
    dispatch(statusChanged({ prayerYearKey }));
    finishTheYear().catch(() =>
      dispatch(statusChanged({ prayerYearKey: undefined })),
    );
  };
}

export const prayersWidget: Widget = {
  name: 'prayers',
  records: RECORDS,
  publish: publishPrayers,
};
