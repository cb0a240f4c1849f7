import { useState, type ReactNode } from 'react';
import {
  METHODS,
  type Method,
} from '../../../libs/common/constants/calculation';
import { ChoiceRow, ListRow, RowGroup, Sheet } from '../../../libs/components';
import { countryDefaults } from '../../../libs/core/rules/timetable/countryDefaults';
import { useWording } from '../../../libs/localization/WordingScope';
import { useTodayUnder, type CalculationProps } from './useTodayUnder';

export function MethodRow(props: CalculationProps): ReactNode {
  const { site, calculation, onChange } = props;
  const { t, format } = useWording();
  const todayUnder = useTodayUnder(props);
  const [choosing, setChoosing] = useState(false);
  const usual = countryDefaults(site.country).method;

  function textsOf(method: Method) {
    const clockOf = todayUnder({ method });
    const times = (['fajr', 'isha'] as const).map(
      name => `${t(`prayers.${name}`)} ${clockOf(name)}`,
    );
    return { title: t(`methods.${method}`), caption: format.line(...times) };
  }

  const renderMethod = (method: Method): ReactNode => (
    <ChoiceRow
      key={method}
      {...textsOf(method)}
      selected={method === calculation.method}
      onSelect={() => {
        setChoosing(false);
        onChange({ method });
      }}
    />
  );

  return (
    <>
      <ListRow
        icon="sun-compass"
        {...textsOf(calculation.method)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={t('calculation.method')}
          subtitle={t('calculation.methodHint')}
          onClose={() => setChoosing(false)}
        >
          <RowGroup heading={t('calculation.usualMethod')}>
            {renderMethod(usual)}
          </RowGroup>
          <RowGroup heading={t('calculation.otherMethods')}>
            {METHODS.filter(method => method !== usual).map(renderMethod)}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
