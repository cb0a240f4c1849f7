import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ENTRIES } from '../../../libs/common/records/catalogue';
import type { ScreenProps } from '../../../libs/common/types/screens';
import {
  Await,
  ConfirmSheet,
  IconButton,
  Page,
} from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { deleteEntry } from '../../../libs/redux/actions/journal';
import { useGate } from '../../../libs/redux/hooks/useGate';
import { useRecord } from '../../../libs/redux/hooks/useRecords';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { useCurrentDay } from '../../../libs/redux/hooks/useTimes';
import { Upsell } from '../../sections/Upsell';
import { EntryForm } from './EntryForm';
import { NamePrompt } from './NamePrompt';

export function DayEditorScreen({
  route,
}: ScreenProps<'DayEditor'>): ReactNode {
  const { date, aboutName } = route.params;
  const { t, format } = useWording();
  const { goBack } = useNavigation();
  const dispatch = useAppDispatch();
  const entry = useRecord(ENTRIES.of(date));
  const [deleting, setDeleting] = useState(false);

  // Once open for writing, a day stays so, even if Fajr comes or its text is cleared.
  const allowed = useGate({
    kind: 'entry',
    date,
    currentDay: useCurrentDay(),
    exists: !!entry.value,
  });
  const [openDate, setOpenDate] = useState('');
  if (allowed && openDate !== date) {
    setOpenDate(date);
  }

  return (
    <Page
      title={format.date(date)}
      actions={
        entry.value && (
          <IconButton
            icon="trash-can-outline"
            ground="card"
            label={t('reflect.delete')}
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      {aboutName !== undefined && <NamePrompt number={aboutName} />}
      <Await loaded={entry}>
        {value =>
          openDate === date ? (
            <EntryForm key={date} date={date} entry={value} />
          ) : (
            <Upsell gate="entry" />
          )
        }
      </Await>
      {deleting && (
        <ConfirmSheet
          title={t('reflect.delete')}
          question={t('reflect.deleteQuestion')}
          confirmLabel={t('actions.delete')}
          onConfirm={() => dispatch(deleteEntry(date)).then(goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
