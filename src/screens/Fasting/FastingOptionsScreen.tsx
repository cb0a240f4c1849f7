import { useState, type ReactNode } from 'react';
import {
  FAST_GOAL_RANGE,
  SUHOOR_LEAD_RANGE,
} from '../../../libs/common/constants/limits';
import { FASTING } from '../../../libs/common/records/catalogue';
import type { FastingOptions } from '../../../libs/common/records/fasts';
import { yearOf } from '../../../libs/common/time/dates';
import {
  ListRow,
  Page,
  RowGroup,
  Sheet,
  SliderRow,
  SwitchRow,
} from '../../../libs/components';
import { withKey } from '../../../libs/core/rules/withKey';
import { useWording } from '../../../libs/localization/WordingScope';
import { patchRecord } from '../../../libs/redux/actions/records';
import { useGate } from '../../../libs/redux/hooks/useGate';
import { useAppDispatch, useSetting } from '../../../libs/redux/hooks/useStore';
import { useToday } from '../../../libs/redux/hooks/useTimes';
import { Upsell } from '../../sections/Upsell';
import { NumberForm } from './NumberForm';
import { OwedForm } from './OwedForm';

export function FastingOptionsScreen(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const options = useSetting(FASTING);
  const year = yearOf(useToday());
  const maySetGoal = useGate({ kind: 'fastingGoal' });
  const [editing, setEditing] = useState<'goal' | 'owed'>();
  const goal = options.goals[year] ?? null;
  const goalTitle = t('fasting.goalFor', { year });

  const close = (): void => setEditing(undefined);
  const change = (fields: Partial<FastingOptions>) =>
    dispatch(patchRecord(FASTING, fields));
  const switchFor = (
    option: 'suhoorAlert' | 'iftarAlert' | 'allowTashriq',
  ) => ({
    title: t(`fasting.options.${option}.title`),
    caption: t(`fasting.options.${option}.hint`),
    value: options[option],
    onChange: (on: boolean) => change({ [option]: on }),
  });

  return (
    <Page title={t('fasting.settings')}>
      <RowGroup
        heading={t('fasting.reminders')}
        footnote={t('fasting.remindersHint')}
      >
        <SwitchRow icon="weather-sunset" {...switchFor('suhoorAlert')} />
        {options.suhoorAlert && (
          <SliderRow
            label={t('fasting.beforeFajr')}
            value={options.suhoorMinutes}
            range={SUHOOR_LEAD_RANGE}
            step={5}
            describe={format.duration}
            onChange={suhoorMinutes => change({ suhoorMinutes })}
          />
        )}
        <SwitchRow icon="weather-sunset-down" {...switchFor('iftarAlert')} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title={goalTitle}
          value={goal ? t('units.days', { count: goal }) : t('fasting.noGoal')}
          onPress={maySetGoal ? () => setEditing('goal') : undefined}
        />
      </RowGroup>
      {!maySetGoal && <Upsell gate="fastingGoal" />}
      <RowGroup>
        <ListRow
          icon="calendar-refresh-outline"
          title={t('fasting.owedBefore')}
          value={
            options.owedBefore
              ? t('units.days', { count: options.owedBefore })
              : t('fasting.none')
          }
          onPress={() => setEditing('owed')}
        />
        <SwitchRow
          icon="calendar-check-outline"
          {...switchFor('allowTashriq')}
        />
      </RowGroup>
      {editing === 'goal' && (
        <Sheet title={goalTitle} onClose={close}>
          <NumberForm
            label={t('fasting.goalDays')}
            hint={t('fasting.goalHint')}
            initial={goal}
            range={FAST_GOAL_RANGE}
            onSave={days =>
              change({
                goals: withKey(options.goals, String(year), days),
              }).then(close)
            }
          />
        </Sheet>
      )}
      {editing === 'owed' && (
        <Sheet title={t('fasting.owedBefore')} onClose={close}>
          <OwedForm onDone={close} />
        </Sheet>
      )}
    </Page>
  );
}
