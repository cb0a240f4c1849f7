import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  COUNTER_TARGET_RANGE,
  TEXT_LIMITS,
} from '../../../../libs/common/constants/limits';
import type { TasbihCounter } from '../../../../libs/common/records/remembrance';
import {
  Button,
  ChoicePills,
  Deletable,
  Field,
  LimitedField,
  Panel,
  Sheet,
  useNumberField,
} from '../../../../libs/components';
import {
  changeCounter,
  deleteCounter,
} from '../../../../libs/redux/actions/tasbih';
import { useAppDispatch } from '../../../../libs/redux/hooks/useStore';

interface Props {
  counter: TasbihCounter;
  deletable: boolean;
  onClose(): void;
}

export function CounterSheet({
  counter,
  deletable,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { field, number: target } = useNumberField(
    counter.target,
    COUNTER_TARGET_RANGE,
  );
  const relabel = (label: string) => dispatch(changeCounter(() => ({ label })));

  function finish(): void {
    if (target !== undefined) {
      dispatch(changeCounter(() => ({ target })));
    }
    onClose();
  }

  return (
    <Sheet title={t('tasbih.edit')} onClose={finish}>
      <Deletable
        question={t('tasbih.deleteQuestion')}
        onDelete={
          deletable
            ? () => dispatch(deleteCounter(counter.id)).then(onClose)
            : undefined
        }
      >
        <Panel>
          <LimitedField
            label={t('tasbih.label')}
            limit={TEXT_LIMITS.counterLabel}
            value={counter.label}
            onChangeText={relabel}
          />
          <ChoicePills
            label={t('tasbih.suggestions')}
            options={t('tasbih.phrases', { returnObjects: true })}
            nameOf={phrase => phrase}
            selected={counter.label}
            onSelect={relabel}
          />
          <Field
            {...field}
            label={t('tasbih.target')}
            placeholder={t('tasbih.noTarget')}
          />
        </Panel>
        <Button
          label={t('actions.done')}
          disabled={target === undefined}
          onPress={finish}
        />
      </Deletable>
    </Sheet>
  );
}
