import type { DateKey } from '../../common/types/time';
import { useWording } from '../../localization/WordingScope';
import { selectHijri } from '../selectors/times';
import { useAppSelector } from './useStore';

/** Writes a date in the Hijri calendar, with the user's correction. */
export function useHijriText(): (date: DateKey) => string {
  const { format } = useWording();
  const hijri = useAppSelector(selectHijri);
  return date => format.hijriDate(hijri.dateOf(date));
}
