import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { THEMES } from '../../libs/common/constants/appearance';
import { PREFERENCES } from '../../libs/common/records/catalogue';
import { ChoicePills, Panel, Section } from '../../libs/components';
import { patchRecord } from '../../libs/redux/actions/records';
import {
  useAppDispatch,
  useAppSelector,
} from '../../libs/redux/hooks/useStore';
import { selectTheme } from '../../libs/redux/selectors/appearance';

export function ThemeChoice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Section heading={t('appearance.theme')}>
      <Panel>
        <ChoicePills
          label={t('appearance.theme')}
          options={THEMES}
          nameOf={theme => t(`appearance.themes.${theme}`)}
          selected={useAppSelector(selectTheme)}
          onSelect={theme => dispatch(patchRecord(PREFERENCES, { theme }))}
        />
      </Panel>
    </Section>
  );
}
