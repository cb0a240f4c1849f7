import type { AzkarSession } from '../records/remembrance';
import type { DateKey } from './time';

/** Every screen can open in any tab's stack, so Back always returns whence it came. */
export type ScreenParams = {
  Today: undefined;
  History: undefined;
  Month: undefined;
  PrayerOptions: undefined;
  Place: undefined;
  Qibla: undefined;
  Mosques: undefined;
  Calendar: undefined;
  Reflect: undefined;
  DayEditor: { date: DateKey; aboutName?: number };
  Fasting: undefined;
  FastingOptions: undefined;
  Remember: undefined;
  Names: undefined;
  Name: { number: number };
  NamesStudy: undefined;
  NamesSources: undefined;
  Duaas: undefined;
  DuaaCategory: { id: string };
  Duaa: { id: string };
  Azkar: { session: AzkarSession };
  Tasbih: undefined;
  Passages: undefined;
  Passage: { id: string };
  More: undefined;
  Appearance: undefined;
  PrivateMode: undefined;
  Widgets: undefined;
  Export: undefined;
  Premium: undefined;
  CrashReports: undefined;
  About: undefined;
};

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
