import type {
  DayTime,
  TrackedPrayer,
} from '../../../libs/common/constants/prayers';
import type { DateKey } from '../../../libs/common/types/time';
import type { Timetable } from '../../../libs/common/types/timetable';
import { tahajjudWindow } from '../../../libs/core/rules/tahajjud';
import type { Wording } from '../../../libs/localization/wording';

export type TileName = DayTime | TrackedPrayer;

export interface Tile {
  date: DateKey;
  name: TileName;
}

export function tileTime(
  { date, name }: Tile,
  timetable: Timetable,
  { t, format }: Wording,
): string {
  const { tz } = timetable;
  if (name !== 'tahajjud') {
    return format.clock(timetable.on(date)[name].at, tz);
  }
  const { start, end } = tahajjudWindow(timetable, date);
  return t('dates.timeRange', {
    from: format.clock(start, tz),
    to: format.clock(end, tz),
  });
}
