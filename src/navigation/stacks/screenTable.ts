import type { ComponentType } from 'react';
import type {
  ScreenName,
  ScreenProps,
} from '../../../libs/common/types/screens';
import { CalendarScreen } from '../../screens/Calendar/CalendarScreen';
import { QiblaScreen } from '../../screens/Compass/QiblaScreen';
import { ExportScreen } from '../../screens/Export/ExportScreen';
import { FastingOptionsScreen } from '../../screens/Fasting/FastingOptionsScreen';
import { FastingScreen } from '../../screens/Fasting/FastingScreen';
import { HistoryScreen } from '../../screens/History/HistoryScreen';
import { MonthScreen } from '../../screens/Month/MonthScreen';
import { AboutScreen } from '../../screens/More/about/AboutScreen';
import { AppearanceScreen } from '../../screens/More/AppearanceScreen';
import { CrashReportsScreen } from '../../screens/More/CrashReportsScreen';
import { MoreScreen } from '../../screens/More/MoreScreen';
import { WidgetsScreen } from '../../screens/More/widgets/WidgetsScreen';
import { MosquesScreen } from '../../screens/Mosques/MosquesScreen';
import { NameScreen } from '../../screens/Names/NameScreen';
import { NamesScreen } from '../../screens/Names/NamesScreen';
import { SourcesScreen } from '../../screens/Names/SourcesScreen';
import { StudyScreen } from '../../screens/Names/StudyScreen';
import { PlaceScreen } from '../../screens/Place/PlaceScreen';
import { PrayerOptionsScreen } from '../../screens/PrayerOptions/PrayerOptionsScreen';
import { PremiumScreen } from '../../screens/Premium/PremiumScreen';
import { PrivateModeScreen } from '../../screens/PrivateMode/PrivateModeScreen';
import { DayEditorScreen } from '../../screens/Reflect/DayEditorScreen';
import { ReflectScreen } from '../../screens/Reflect/ReflectScreen';
import { AzkarScreen } from '../../screens/Remember/azkar/AzkarScreen';
import { CategoryScreen } from '../../screens/Remember/duaas/CategoryScreen';
import { DuaaScreen } from '../../screens/Remember/duaas/DuaaScreen';
import { DuaasScreen } from '../../screens/Remember/duaas/DuaasScreen';
import { PassageScreen } from '../../screens/Remember/passages/PassageScreen';
import { PassagesScreen } from '../../screens/Remember/passages/PassagesScreen';
import { RememberScreen } from '../../screens/Remember/RememberScreen';
import { TasbihScreen } from '../../screens/Remember/tasbih/TasbihScreen';
import { TodayScreen } from '../../screens/Today/TodayScreen';

/** Metro inlines each import at its use, so a screen's code first runs when it opens. */
export const SCREENS: {
  [Name in ScreenName]: () => ComponentType<ScreenProps<Name>>;
} = {
  Today: () => TodayScreen,
  History: () => HistoryScreen,
  Month: () => MonthScreen,
  PrayerOptions: () => PrayerOptionsScreen,
  Place: () => PlaceScreen,
  Qibla: () => QiblaScreen,
  Mosques: () => MosquesScreen,
  Calendar: () => CalendarScreen,
  Reflect: () => ReflectScreen,
  DayEditor: () => DayEditorScreen,
  Fasting: () => FastingScreen,
  FastingOptions: () => FastingOptionsScreen,
  Remember: () => RememberScreen,
  Names: () => NamesScreen,
  Name: () => NameScreen,
  NamesStudy: () => StudyScreen,
  NamesSources: () => SourcesScreen,
  Duaas: () => DuaasScreen,
  DuaaCategory: () => CategoryScreen,
  Duaa: () => DuaaScreen,
  Azkar: () => AzkarScreen,
  Tasbih: () => TasbihScreen,
  Passages: () => PassagesScreen,
  Passage: () => PassageScreen,
  More: () => MoreScreen,
  Appearance: () => AppearanceScreen,
  PrivateMode: () => PrivateModeScreen,
  Widgets: () => WidgetsScreen,
  Export: () => ExportScreen,
  Premium: () => PremiumScreen,
  CrashReports: () => CrashReportsScreen,
  About: () => AboutScreen,
};
