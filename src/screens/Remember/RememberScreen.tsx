import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Page, RowGroup } from '../../../libs/components';
import { NameOfDayCard } from '../../sections/names/NameOfDayCard';

type Topic =
  | 'names'
  | 'duaas'
  | 'azkar.morning'
  | 'azkar.evening'
  | 'tasbih'
  | 'quran';

export function RememberScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const texts = (topic: Topic) => ({
    title: t(`${topic}.title`),
    caption: t(`${topic}.hint`),
  });
  return (
    <Page title={t('tabs.remember')}>
      <NameOfDayCard />
      <RowGroup>
        <ListRow
          icon="octagram-outline"
          hue="accent"
          {...texts('names')}
          onPress={() => navigate('Names')}
        />
        <ListRow
          icon="hand-heart-outline"
          hue="purple"
          {...texts('duaas')}
          onPress={() => navigate('Duaas')}
        />
        <ListRow
          icon="weather-sunset-up"
          hue="orange"
          {...texts('azkar.morning')}
          onPress={() => navigate('Azkar', { session: 'morning' })}
        />
        <ListRow
          icon="weather-night"
          hue="blue"
          {...texts('azkar.evening')}
          onPress={() => navigate('Azkar', { session: 'evening' })}
        />
        <ListRow
          icon="dots-circle"
          hue="pink"
          {...texts('tasbih')}
          onPress={() => navigate('Tasbih')}
        />
        <ListRow
          icon="book-open-page-variant-outline"
          hue="gold"
          {...texts('quran')}
          onPress={() => navigate('Passages')}
        />
      </RowGroup>
    </Page>
  );
}
