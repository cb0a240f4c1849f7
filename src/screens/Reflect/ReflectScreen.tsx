import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENTRIES } from '../../../libs/common/records/catalogue';
import { daysBetween } from '../../../libs/common/time/dates';
import type { DateKey } from '../../../libs/common/types/time';
import {
  Await,
  Button,
  EmptyState,
  IconButton,
  ListPage,
  Sheet,
} from '../../../libs/components';
import { useFamilyPages } from '../../../libs/redux/hooks/useFamily';
import { useCurrentDay } from '../../../libs/redux/hooks/useTimes';
import { DayPicker } from '../../sections/DayPicker';
import { EntryCard } from './EntryCard';
import { ThreadLine } from './ThreadLine';

const ENTRIES_A_PAGE = 12;

export function ReflectScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const thread = useFamilyPages(ENTRIES, ENTRIES_A_PAGE);
  const currentDay = useCurrentDay();
  const [picking, setPicking] = useState(false);
  const items = thread.value?.items ?? [];

  function open(date: DateKey): void {
    setPicking(false);
    navigate('DayEditor', { date });
  }
  const writeToday = (
    <Button
      icon="feather"
      label={t('reflect.writeToday')}
      onPress={() => open(currentDay)}
    />
  );

  return (
    <>
      <ListPage
        title={t('tabs.reflect')}
        actions={
          <IconButton
            icon="calendar-edit"
            ground="card"
            label={t('reflect.anotherDay')}
            onPress={() => setPicking(true)}
          />
        }
        items={items}
        keyOf={({ id }) => id}
        onEndReached={thread.value?.showMore}
        renderItem={({ id, value }, index) => (
          <View>
            {index > 0 && (
              <ThreadLine dashed={daysBetween(id, items[index - 1].id) > 1} />
            )}
            <EntryCard date={id} entry={value} onPress={() => open(id)} />
          </View>
        )}
      >
        {!items.some(({ id }) => id === currentDay) && (
          <Await loaded={thread}>
            {() =>
              items.length > 0 ? (
                writeToday
              ) : (
                <EmptyState
                  icon="notebook-outline"
                  title={t('reflect.emptyTitle')}
                  body={t('reflect.emptyBody')}
                >
                  {writeToday}
                </EmptyState>
              )
            }
          </Await>
        )}
      </ListPage>
      {picking && (
        <Sheet
          title={t('reflect.anotherDay')}
          onClose={() => setPicking(false)}
        >
          <DayPicker selected={currentDay} latest={currentDay} onPick={open} />
        </Sheet>
      )}
    </>
  );
}
