import { useState, type ReactNode } from 'react';
import { monthOf } from '../../../libs/common/time/dates';
import type { DateKey } from '../../../libs/common/types/time';
import { ListRow, MonthGrid, Page, RowGroup } from '../../../libs/components';
import { upcomingOccasions } from '../../../libs/core/rules/occasions';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { useToday } from '../../../libs/redux/hooks/useTimes';
import { selectHijri } from '../../../libs/redux/selectors/times';
import { MonthPager } from '../../sections/MonthPager';
import { CalendarDay } from './CalendarDay';
import { CorrectionSheet } from './CorrectionSheet';

export function CalendarScreen(): ReactNode {
  const { t, format } = useWording();
  const hijri = useAppSelector(selectHijri);
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [correcting, setCorrecting] = useState(false);

  const renderDay = (date: DateKey): ReactNode => (
    <CalendarDay
      date={date}
      hijri={hijri.dateOf(date)}
      isToday={date === today}
    />
  );

  return (
    <Page title={t('calendar.title')}>
      <MonthPager month={month} onChange={setMonth} />
      <MonthGrid month={month} renderDay={renderDay} />
      <RowGroup>
        <ListRow
          icon="moon-waning-crescent"
          title={t('calendar.correct')}
          caption={t('calendar.correctHint')}
          onPress={() => setCorrecting(true)}
        />
      </RowGroup>
      <RowGroup
        heading={t('calendar.upcoming')}
        footnote={t('calendar.source')}
      >
        {upcomingOccasions(hijri, today).map(({ id, date, daysLeft }) => (
          <ListRow
            key={id}
            title={t(`calendar.occasions.${id}`)}
            caption={format.date(date)}
            value={
              daysLeft === 0
                ? t('dates.today')
                : t('calendar.inDays', { count: daysLeft })
            }
          />
        ))}
      </RowGroup>
      {correcting && (
        <CorrectionSheet today={today} onClose={() => setCorrecting(false)} />
      )}
    </Page>
  );
}
