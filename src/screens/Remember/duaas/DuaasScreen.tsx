import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Await,
  ListRow,
  Page,
  RowGroup,
  type IconName,
} from '../../../../libs/components';
import {
  DUAA_CATEGORIES,
  type DuaaCategoryId,
} from '../../../../libs/content/duaas/duaas';
import { loadDuaaTexts } from '../../../../libs/content/duaas/duaaTexts';
import { useContent } from '../../../sections/useContent';

const ICONS: Record<DuaaCategoryId, IconName> = {
  prayer: 'mosque-outline',
  quran: 'book-open-page-variant-outline',
  protection: 'shield-outline',
  food: 'silverware-fork-knife',
  sleep: 'bed-outline',
  daily: 'home-outline',
  travel: 'bag-suitcase-outline',
  hardship: 'weather-cloudy',
  forgiveness: 'water-outline',
  illness: 'heart-pulse',
};

export function DuaasScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Page title={t('duaas.title')}>
      <Await loaded={useContent(loadDuaaTexts)}>
        {texts => (
          <RowGroup>
            {DUAA_CATEGORIES.map(({ id }) => (
              <ListRow
                key={id}
                icon={ICONS[id]}
                title={texts.category(id)}
                onPress={() => navigate('DuaaCategory', { id })}
              />
            ))}
          </RowGroup>
        )}
      </Await>
    </Page>
  );
}
