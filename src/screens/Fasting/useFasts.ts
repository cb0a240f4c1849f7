import { useMemo } from 'react';
import { FASTS, PERIODS } from '../../../libs/common/records/catalogue';
import { bothLoaded, type Loaded } from '../../../libs/core/hooks/useLoaded';
import { fastsInPeriods } from '../../../libs/core/rules/excused';
import {
  typedByCalendar,
  withExcusedFasts,
  type ShownFasts,
} from '../../../libs/core/rules/makeUpBalance';
import { useFamilyIds } from '../../../libs/redux/hooks/useFamily';
import { useRecord, useRecords } from '../../../libs/redux/hooks/useRecords';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { useCurrentDay } from '../../../libs/redux/hooks/useTimes';
import {
  selectHijri,
  selectTimetable,
} from '../../../libs/redux/selectors/times';

/** Every year's fasts, with those that Private mode excuses: the balance needs them all. */
export function useFasts(): Loaded<ShownFasts> {
  const timetable = useAppSelector(selectTimetable);
  const hijri = useAppSelector(selectHijri);
  const lastFajr = timetable.on(useCurrentDay()).fajr.at;
  const ids = useFamilyIds(FASTS);
  const years = useRecords((ids.value ?? []).map(FASTS.of));
  const periods = useRecord(PERIODS);

  const excused = useMemo(
    () => fastsInPeriods(timetable, hijri, periods.value ?? [], lastFajr),
    [timetable, hijri, periods.value, lastFajr],
  );
  const value = useMemo(
    () =>
      withExcusedFasts(
        typedByCalendar(Object.assign({}, ...(years.value ?? [])), hijri),
        excused,
      ),
    [years.value, hijri, excused],
  );
  const all = bothLoaded(bothLoaded(ids, years), periods);
  return all.status === 'ready' ? { ...all, value } : all;
}
