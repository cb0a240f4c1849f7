import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../libs/components';
import { LanguageChoice } from '../../sections/LanguageChoice';
import { ThemeChoice } from '../../sections/ThemeChoice';
import { BackgroundChoice } from './BackgroundChoice';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('appearance.title')}>
      <LanguageChoice />
      <ThemeChoice />
      <BackgroundChoice />
    </Page>
  );
}
