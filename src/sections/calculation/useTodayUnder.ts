import { dateInZone } from '../../../libs/common/time/zones';
import type { DayTime } from '../../../libs/common/constants/prayers';
import type { Calculation, Site } from '../../../libs/common/types/timetable';
import { useNow } from '../../../libs/core/hooks/useNow';
import { buildTimetable } from '../../../libs/core/rules/timetable/buildTimetable';
import { useWording } from '../../../libs/localization/WordingScope';

export interface CalculationProps {
  site: Site;
  calculation: Calculation;
  onChange(fields: Partial<Calculation>): void;
}

/** Today's clock times as they would be under a change of settings. */
export function useTodayUnder({
  site,
  calculation,
}: CalculationProps): (
  change: Partial<Calculation>,
) => (name: DayTime) => string {
  const { format } = useWording();
  const today = useNow(now => dateInZone(now, site.tz));
  return change => {
    const times = buildTimetable(site, { ...calculation, ...change }).on(today);
    return name => format.clock(times[name].at, site.tz);
  };
}
