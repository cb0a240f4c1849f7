import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MADHABS } from '../../../libs/common/constants/calculation';
import { ChoiceRow, RowGroup } from '../../../libs/components';
import { useTodayUnder, type CalculationProps } from './useTodayUnder';

export function AsrChoice(props: CalculationProps): ReactNode {
  const { t } = useTranslation();
  const todayUnder = useTodayUnder(props);
  return (
    <RowGroup heading={t('calculation.asr')}>
      {MADHABS.map(madhab => (
        <ChoiceRow
          key={madhab}
          title={t(`calculation.madhabs.${madhab}.name`)}
          caption={t(`calculation.madhabs.${madhab}.hint`)}
          value={todayUnder({ madhab })('asr')}
          selected={madhab === props.calculation.madhab}
          onSelect={() => props.onChange({ madhab })}
        />
      ))}
    </RowGroup>
  );
}
