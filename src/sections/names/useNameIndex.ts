import { dateInZone } from '../../../libs/common/time/zones';
import { useNow } from '../../../libs/core/hooks/useNow';
import { nameIndexOn } from '../../../libs/core/rules/names/nameOfDay';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';

/** Today's Name by the phone's own date, as the widget has it. */
export function useNameIndex(): number {
  const tz = useAppSelector(state => state.phone.tz);
  return useNow(now => nameIndexOn(dateInZone(now, tz)));
}
