import type {
  FastingOptions,
  FastsByDate,
} from '../../../common/records/fasts';
import type {
  DayEntry,
  MonthMarks,
  PeriodRange,
} from '../../../common/records/journal';
import type {
  AzkarProgress,
  NamesProgress,
  TasbihCounter,
} from '../../../common/records/remembrance';
import type {
  AdhanPrefs,
  Place,
  Preferences,
  StoredCalculation,
} from '../../../common/records/settings';
import type { HijriCorrection } from '../../../common/types/hijri';
import type { DateKey } from '../../../common/types/time';

export interface UserSettings {
  preferences: Preferences;
  place: Place | null;
  calculation: StoredCalculation | null;
  adhan: AdhanPrefs;
  hijri: HijriCorrection[];
  fasting: FastingOptions;
  names: NamesProgress;
  azkar: AzkarProgress;
}

/** All that is the user's own. The entitlement is the store's, and is never part of it. */
export interface UserData {
  settings: UserSettings;
  marks: MonthMarks;
  entries: Record<DateKey, DayEntry>;
  fasts: FastsByDate;
  periods: PeriodRange[];
  counters: TasbihCounter[];
}
