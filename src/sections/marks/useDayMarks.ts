import { useMemo } from 'react';
import type { TrackedPrayer } from '../../../libs/common/constants/prayers';
import { MARKS, PERIODS } from '../../../libs/common/records/catalogue';
import { monthOf } from '../../../libs/common/time/dates';
import type { DateKey } from '../../../libs/common/types/time';
import {
  prayerStandings,
  type PrayerStanding,
} from '../../../libs/core/rules/excused';
import { useRecord } from '../../../libs/redux/hooks/useRecords';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectTimetable } from '../../../libs/redux/selectors/times';

export type StandingOf = (prayer: TrackedPrayer) => PrayerStanding;

export function useDayMarks(date: DateKey): StandingOf {
  const timetable = useAppSelector(selectTimetable);
  const marks = useRecord(MARKS.of(monthOf(date))).value?.[date];
  const periods = useRecord(PERIODS).value;
  return useMemo(
    () => prayerStandings(timetable, periods ?? [], date, marks),
    [timetable, periods, date, marks],
  );
}
