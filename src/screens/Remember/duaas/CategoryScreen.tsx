import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../../libs/common/types/screens';
import { Await, ListRow, Page, RowGroup } from '../../../../libs/components';
import { byId } from '../../../../libs/content/byId';
import { DUAA_CATEGORIES, DUAAS } from '../../../../libs/content/duaas/duaas';
import { loadDuaaTexts } from '../../../../libs/content/duaas/duaaTexts';
import { useWording } from '../../../../libs/localization/WordingScope';
import { useContent } from '../../../sections/useContent';

export function CategoryScreen({
  route,
}: ScreenProps<'DuaaCategory'>): ReactNode {
  const { t, format } = useWording();
  const { navigate } = useNavigation();
  const category = byId(DUAA_CATEGORIES, route.params.id);
  const loaded = useContent(loadDuaaTexts);
  return (
    <Page title={loaded.value?.category(category.id) ?? t('duaas.title')}>
      <Await loaded={loaded}>
        {texts => (
          <RowGroup>
            {category.duaaIds.map(id => (
              <ListRow
                key={id}
                title={texts.title(id)}
                caption={format.digits(texts.source(byId(DUAAS, id).source))}
                onPress={() => navigate('Duaa', { id })}
              />
            ))}
          </RowGroup>
        )}
      </Await>
    </Page>
  );
}
