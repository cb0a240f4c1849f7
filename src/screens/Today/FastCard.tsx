import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FASTING, FASTS } from '../../../libs/common/records/catalogue';
import { addDays, yearOf } from '../../../libs/common/time/dates';
import { Copy, Countdown, IconBadge, Panel } from '../../../libs/components';
import { useNow } from '../../../libs/core/hooks/useNow';
import { hasSuhoorAndIftar } from '../../../libs/core/rules/fastDays';
import { useWording } from '../../../libs/localization/WordingScope';
import { useRecord } from '../../../libs/redux/hooks/useRecords';
import { useAppSelector, useSetting } from '../../../libs/redux/hooks/useStore';
import { useCurrentDay } from '../../../libs/redux/hooks/useTimes';
import {
  selectHijri,
  selectTimetable,
} from '../../../libs/redux/selectors/times';
import { layout } from '../../../libs/styles/metrics';

/** Counts to iftar through a day of fasting, and to the end of suhoor through the night before one. */
export function FastCard(): ReactNode {
  const { t, format } = useWording();
  const { navigate } = useNavigation();
  const timetable = useAppSelector(selectTimetable);
  const hijri = useAppSelector(selectHijri);
  const { allowTashriq } = useSetting(FASTING);
  const currentDay = useCurrentDay();
  const afterSunset = useNow(
    now => now >= timetable.on(currentDay).maghrib.alertAt,
  );
  const date = afterSunset ? addDays(currentDay, 1) : currentDay;
  const fast = useRecord(FASTS.of(yearOf(date))).value?.[date];

  if (!hasSuhoorAndIftar(hijri.dateOf(date), fast, allowTashriq)) {
    return null;
  }
  const { at, alertAt } = timetable.on(date)[afterSunset ? 'fajr' : 'maghrib'];
  const time = format.clock(at, timetable.tz);
  return (
    <Panel
      ground="goldTint"
      onPress={() => navigate('Fasting')}
      style={layout.row}
    >
      <IconBadge solid icon="moon-waning-crescent" hue="gold" size={44} />
      <View style={layout.fill}>
        <Copy variant="strong">
          {t(afterSunset ? 'today.suhoorEnds' : 'today.iftarAt', { time })}
        </Copy>
        <Countdown until={alertAt} variant="title" tone="gold" />
      </View>
    </Panel>
  );
}
