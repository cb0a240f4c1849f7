import type { ReactNode } from 'react';
import { LANGUAGES } from '../../libs/common/constants/appearance';
import { PREFERENCES } from '../../libs/common/records/catalogue';
import { ChoiceRow, RowGroup } from '../../libs/components';
import { LANGUAGE_NAMES } from '../../libs/localization/locale';
import { useWording } from '../../libs/localization/WordingScope';
import { patchRecord } from '../../libs/redux/actions/records';
import { useAppDispatch } from '../../libs/redux/hooks/useStore';

export function LanguageChoice(): ReactNode {
  const { t, language: current } = useWording();
  const dispatch = useAppDispatch();
  return (
    <RowGroup heading={t('appearance.language')}>
      {LANGUAGES.map(language => (
        <ChoiceRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          selected={language === current}
          onSelect={() => dispatch(patchRecord(PREFERENCES, { language }))}
        />
      ))}
    </RowGroup>
  );
}
