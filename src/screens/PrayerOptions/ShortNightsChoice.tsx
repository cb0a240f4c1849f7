import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HIGH_LAT_RULES } from '../../../libs/common/constants/calculation';
import { ChoiceRow, ListRow, RowGroup } from '../../../libs/components';
import { profileFor } from '../../../libs/core/rules/timetable/profiles';
import type { CalculationProps } from '../../sections/calculation/useTodayUnder';

export function ShortNightsChoice({
  site,
  calculation,
  onChange,
}: CalculationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup
      heading={t('calculation.highLat')}
      footnote={t('calculation.highLatHint')}
    >
      {profileFor(site, calculation).shortNights ? (
        <ListRow
          title={t('calculation.ownRule')}
          caption={t(`methods.${calculation.method}`)}
        />
      ) : (
        HIGH_LAT_RULES.map(highLatRule => (
          <ChoiceRow
            key={highLatRule}
            title={t(`calculation.highLatRules.${highLatRule}`)}
            selected={highLatRule === calculation.highLatRule}
            onSelect={() => onChange({ highLatRule })}
          />
        ))
      )}
    </RowGroup>
  );
}
