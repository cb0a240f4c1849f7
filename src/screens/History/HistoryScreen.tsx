import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKS } from '../../../libs/common/records/catalogue';
import { addDays } from '../../../libs/common/time/dates';
import type { DateKey } from '../../../libs/common/types/time';
import {
  Await,
  EmptyState,
  IconButton,
  ListPage,
} from '../../../libs/components';
import { useFamilyPages } from '../../../libs/redux/hooks/useFamily';
import { useCurrentDay } from '../../../libs/redux/hooks/useTimes';
import { CorrectDaySheet } from './CorrectDaySheet';
import { MarkedDay } from './MarkedDay';

const MONTHS_A_PAGE = 2;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const months = useFamilyPages(MARKS, MONTHS_A_PAGE);
  const currentDay = useCurrentDay();
  const [opened, setOpened] = useState<DateKey>();
  const dates = (months.value?.items ?? []).flatMap(({ value = {} }) =>
    Object.keys(value).sort().reverse(),
  );

  return (
    <>
      <ListPage
        title={t('history.title')}
        actions={
          <IconButton
            icon="calendar-edit"
            ground="card"
            label={t('history.markEarlier')}
            onPress={() => setOpened(addDays(currentDay, -1))}
          />
        }
        items={dates}
        keyOf={date => date}
        renderItem={date => (
          <MarkedDay date={date} onPress={() => setOpened(date)} />
        )}
        onEndReached={months.value?.showMore}
      >
        {!months.value?.items.length && (
          <Await loaded={months}>
            {() => (
              <EmptyState
                icon="check-circle-outline"
                title={t('history.emptyTitle')}
                body={t('history.emptyBody')}
              />
            )}
          </Await>
        )}
      </ListPage>
      {opened && (
        <CorrectDaySheet
          date={opened}
          onMove={setOpened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
