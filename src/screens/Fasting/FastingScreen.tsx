import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf, yearOf } from '../../../libs/common/time/dates';
import type { DateKey, MonthKey } from '../../../libs/common/types/time';
import {
  Await,
  ChoicePills,
  IconButton,
  MonthGrid,
  Page,
} from '../../../libs/components';
import type { ShownFasts } from '../../../libs/core/rules/makeUpBalance';
import { useToday } from '../../../libs/redux/hooks/useTimes';
import { MonthPager } from '../../sections/MonthPager';
import { FastDay } from './FastDay';
import { FastSheet } from './FastSheet';
import { FastTotals } from './FastTotals';
import { Legend } from './Legend';
import { useFasts } from './useFasts';
import { YearGrid } from './YearGrid';

const VIEWS = ['month', 'year'] as const;

function FastCalendar({ fasts }: { fasts: ShownFasts }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [opened, setOpened] = useState<DateKey>();

  function openMonth(picked: MonthKey): void {
    setMonth(picked);
    setView('month');
  }
  const renderDay = (date: DateKey): ReactNode => (
    <FastDay
      date={date}
      fast={fasts[date]}
      isToday={date === today}
      onPress={() => setOpened(date)}
    />
  );

  return (
    <>
      <FastTotals fasts={fasts} year={yearOf(month)} />
      <ChoicePills
        label={t('fasting.view.label')}
        options={VIEWS}
        nameOf={each => t(`fasting.view.${each}`)}
        selected={view}
        onSelect={setView}
      />
      {view === 'month' ? (
        <>
          <MonthPager month={month} onChange={setMonth} />
          <MonthGrid month={month} renderDay={renderDay} />
        </>
      ) : (
        <YearGrid
          month={month}
          fasts={fasts}
          onMove={setMonth}
          onOpen={openMonth}
        />
      )}
      <Legend />
      {opened && (
        <FastSheet
          date={opened}
          fasts={fasts}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

export function FastingScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Page
      title={t('tabs.fasting')}
      actions={
        <IconButton
          icon="tune-variant"
          ground="card"
          label={t('fasting.settings')}
          onPress={() => navigate('FastingOptions')}
        />
      }
    >
      <Await loaded={useFasts()}>
        {fasts => <FastCalendar fasts={fasts} />}
      </Await>
    </Page>
  );
}
