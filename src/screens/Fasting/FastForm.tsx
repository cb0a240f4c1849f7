import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FastType } from '../../../libs/common/constants/fasting';
import { TEXT_LIMITS } from '../../../libs/common/constants/limits';
import { FASTING } from '../../../libs/common/records/catalogue';
import type { DateKey } from '../../../libs/common/types/time';
import {
  Button,
  ChoicePills,
  Copy,
  Deletable,
  LimitedField,
  Note,
  Panel,
} from '../../../libs/components';
import { fastStatusesOn } from '../../../libs/core/rules/fastDays';
import {
  makeUpBalance,
  repays,
  type ShownFast,
  type ShownFasts,
} from '../../../libs/core/rules/makeUpBalance';
import { logFast } from '../../../libs/redux/actions/journal';
import { useAppDispatch, useSetting } from '../../../libs/redux/hooks/useStore';
import { useToday } from '../../../libs/redux/hooks/useTimes';
import { OwedForm } from './OwedForm';

interface Props {
  date: DateKey;
  fasts: ShownFasts;
  /** The types that fit the date. */
  types: FastType[];
  onClose(): void;
}

/** What is logged stays on offer, though a Hijri correction or the days passing may have ruled it out. */
const including = <Option,>(options: Option[], logged?: Option): Option[] =>
  logged && !options.includes(logged) ? [...options, logged] : options;

/** Choosing a status logs the fast, and each change after that is saved as it is made. */
export function FastForm({ date, fasts, types, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { owedBefore } = useSetting(FASTING);
  const statuses = fastStatusesOn(date, useToday());
  const fast: ShownFast | undefined = fasts[date];
  const offered = including(types, fast?.type);
  const [type, setType] = useState(fast?.type ?? types[0]);
  const [askingOwed, setAskingOwed] = useState(false);

  function change(fields: Partial<ShownFast>): void {
    const status = fields.status ?? fast?.status;
    setType(fields.type ?? type);
    if (status) {
      const next = { type, note: fast?.note ?? '', ...fields, status };
      const newlyRepays = repays(next) && !(fast && repays(fast));
      setAskingOwed(newlyRepays && makeUpBalance(fasts, owedBefore) === 0);
      dispatch(logFast(date, next));
    }
  }

  if (askingOwed) {
    return (
      <>
        <Note kind="done" text={t('fasting.nothingOwed')} />
        <OwedForm onDone={() => setAskingOwed(false)} />
      </>
    );
  }
  return (
    <Deletable
      question={t('fasting.deleteQuestion')}
      onDelete={fast && (() => dispatch(logFast(date, null)).then(onClose))}
    >
      <Panel>
        <Copy variant="small">{t('fasting.type')}</Copy>
        {offered.length > 1 ? (
          <ChoicePills
            label={t('fasting.type')}
            options={offered}
            nameOf={each => t(`fasting.types.${each}`)}
            selected={type}
            onSelect={each => change({ type: each })}
          />
        ) : (
          <Copy>{t(`fasting.types.${type}`)}</Copy>
        )}
        <Copy variant="small">{t('fasting.status')}</Copy>
        <ChoicePills
          label={t('fasting.status')}
          options={including(statuses, fast?.status)}
          nameOf={each => t(`fasting.statuses.${each}`)}
          selected={fast?.status}
          onSelect={status => change({ status })}
        />
        {fast ? (
          <LimitedField
            label={t('fasting.note')}
            limit={TEXT_LIMITS.fastNote}
            value={fast.note}
            onChangeText={note => change({ note })}
          />
        ) : (
          <Copy variant="caption" tone="muted">
            {t('fasting.chooseStatus')}
          </Copy>
        )}
      </Panel>
      {fast && <Button label={t('actions.done')} onPress={onClose} />}
    </Deletable>
  );
}
