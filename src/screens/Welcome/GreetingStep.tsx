import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page } from '../../../libs/components';
import { BrandHero } from '../../sections/BrandHero';
import { LanguageChoice } from '../../sections/LanguageChoice';
import { RestoreButton } from '../../sections/restore/RestoreButton';
import { ThemeChoice } from '../../sections/ThemeChoice';

export function GreetingStep({ onNext }: { onNext(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page footer={<Button label={t('welcome.next')} onPress={onNext} />}>
      <BrandHero
        headingLevel={1}
        title={t('app.name')}
        text={t('app.promise')}
      />
      <LanguageChoice />
      <ThemeChoice />
      <RestoreButton />
    </Page>
  );
}
