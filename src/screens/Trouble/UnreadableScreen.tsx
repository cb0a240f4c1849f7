import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page } from '../../../libs/components';

/** The notice above it names the cause and offers the way out. */
export function UnreadableScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('app.name')}>
      <EmptyState
        icon="database-alert-outline"
        title={t('storage.noSettingsTitle')}
        body={t('storage.noSettingsBody')}
      />
    </Page>
  );
}
