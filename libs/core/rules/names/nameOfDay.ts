import { NAME_COUNT } from '../../../common/records/remembrance';
import { dayNumber } from '../../../common/time/dates';
import type { DateKey } from '../../../common/types/time';

/** All 99 in turn, counting from 0. The widgets apply the same rule to the phone's date. */
export const nameIndexOn = (date: DateKey): number =>
  ((dayNumber(date) % NAME_COUNT) + NAME_COUNT) % NAME_COUNT;
