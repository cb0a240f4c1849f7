import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DAY_TIMES } from '../../../libs/common/constants/prayers';
import { datesOfMonth, monthOf } from '../../../libs/common/time/dates';
import { Page, RowGroup, useWidth } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { useToday } from '../../../libs/redux/hooks/useTimes';
import {
  selectCalculation,
  selectPlace,
  selectTimetable,
} from '../../../libs/redux/selectors/times';
import { MonthPager } from '../../sections/MonthPager';
import { TimetableHead, TimetableRow } from './TimetableRow';

const NARROWEST_TABLE = 310;

export function MonthScreen(): ReactNode {
  const { t, format } = useWording();
  const timetable = useAppSelector(selectTimetable);
  const place = useAppSelector(selectPlace);
  const { method } = useAppSelector(selectCalculation);
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [width] = useWidth();
  const intoGutters = {
    marginHorizontal: Math.min(0, (width - NARROWEST_TABLE) / 2),
  };
  const dates = datesOfMonth(month);
  const estimated = dates.some(date =>
    DAY_TIMES.some(name => timetable.on(date)[name].estimated),
  );

  return (
    <Page
      title={t('month.title')}
      pinned={
        <>
          <MonthPager month={month} onChange={setMonth} />
          <View style={intoGutters}>
            <TimetableHead />
          </View>
        </>
      }
    >
      <View style={intoGutters}>
        <RowGroup
          footnote={format.line(
            estimated && `* ${t('today.estimated')}`,
            format.placeName(place),
            t(`methods.${method}`),
          )}
        >
          {dates.map(date => (
            <TimetableRow
              key={date}
              date={date}
              timetable={timetable}
              isToday={date === today}
            />
          ))}
        </RowGroup>
      </View>
    </Page>
  );
}
