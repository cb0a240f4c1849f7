import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../../../libs/common/constants/durations';
import { AZKAR_PROGRESS } from '../../../../libs/common/records/catalogue';
import type { AzkarSession } from '../../../../libs/common/records/remembrance';
import type { Loaded } from '../../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../../libs/core/hooks/useServices';
import { azkarDay, countsOn } from '../../../../libs/core/rules/azkarDay';
import { changeRecord } from '../../../../libs/redux/actions/records';
import { useRecord } from '../../../../libs/redux/hooks/useRecords';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../../libs/redux/hooks/useStore';
import { selectTimetable } from '../../../../libs/redux/selectors/times';

/** Someone away for less than this is still in the same sitting. */
const PAUSE_MS = 30 * MINUTE_MS;

type Counts = Record<string, number>;

/**
 * How often each zikr has been said. The day is settled as a sitting begins,
 * so Fajr or Maghrib never resets it under the reader's thumb.
 */
export function useAzkarCounts(
  session: AzkarSession,
): [Loaded<Counts>, (change: (counts: Counts) => Counts) => void] {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const timetable = useAppSelector(selectTimetable);
  const progress = useRecord(AZKAR_PROGRESS);
  const [satDownAt, setSatDownAt] = useState(clock.now);
  const date = azkarDay(session, timetable, satDownAt);

  const leftAt = useRef(satDownAt);
  useFocusEffect(
    useCallback(() => {
      const leave = (): void => {
        leftAt.current = clock.now();
      };
      const comeBack = (): void => {
        if (clock.now() - leftAt.current > PAUSE_MS) {
          setSatDownAt(clock.now());
        }
      };
      comeBack();
      const changes = AppState.addEventListener('change', state =>
        state === 'active' ? comeBack() : leave(),
      );
      return () => {
        changes.remove();
        leave();
      };
    }, [clock]),
  );

  return [
    progress.status === 'ready'
      ? { ...progress, value: countsOn(progress.value, session, date) }
      : progress,
    change =>
      dispatch(
        changeRecord(AZKAR_PROGRESS, stored => ({
          ...stored,
          [session]: { date, counts: change(countsOn(stored, session, date)) },
        })),
      ),
  ];
}
