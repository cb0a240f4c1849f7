import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWED_FASTS_RANGE } from '../../../libs/common/constants/limits';
import { FASTING } from '../../../libs/common/records/catalogue';
import { patchRecord } from '../../../libs/redux/actions/records';
import { useAppDispatch, useSetting } from '../../../libs/redux/hooks/useStore';
import { NumberForm } from './NumberForm';

export function OwedForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <NumberForm
      label={t('fasting.daysOwed')}
      hint={t('fasting.owedHint')}
      initial={useSetting(FASTING).owedBefore || null}
      range={OWED_FASTS_RANGE}
      onSave={days =>
        dispatch(patchRecord(FASTING, { owedBefore: days ?? 0 })).then(onDone)
      }
    />
  );
}
