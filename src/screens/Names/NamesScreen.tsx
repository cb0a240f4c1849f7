import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Await,
  Button,
  ChoicePills,
  EmptyState,
  IconButton,
  ListPage,
  Panel,
  SearchField,
} from '../../../libs/components';
import { loadNames } from '../../../libs/content/names/names';
import { buildNameSearch } from '../../../libs/core/rules/names/nameSearch';
import { layout } from '../../../libs/styles/metrics';
import { useContent } from '../../sections/useContent';
import { NameRow } from './NameRow';
import { useFavourites } from './useFavourites';

const FILTERS = ['all', 'favourites'] as const;

export function NamesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const names = useContent(loadNames);
  const { favourites } = useFavourites();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const search = useMemo(
    () => buildNameSearch(names.value ?? []),
    [names.value],
  );
  const shown = search(query).filter(
    ({ number }) => filter === 'all' || favourites.includes(number),
  );
  const lack = query.trim() === '' ? 'noFavourites' : 'noMatch';

  return (
    <ListPage
      title={t('names.title')}
      actions={
        <IconButton
          icon="information-outline"
          ground="card"
          label={t('names.sources.title')}
          onPress={() => navigate('NamesSources')}
        />
      }
      items={shown}
      keyOf={({ number }) => String(number)}
      renderItem={name => (
        <Panel flush>
          <NameRow name={name} />
        </Panel>
      )}
    >
      <SearchField
        label={t('names.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <View style={layout.wrap}>
        <View style={layout.grow}>
          <ChoicePills
            label={t('names.filter.label')}
            options={FILTERS}
            nameOf={each => t(`names.filter.${each}`)}
            selected={filter}
            onSelect={setFilter}
          />
        </View>
        <Button
          grow
          kind="tonal"
          icon="cards-outline"
          label={t('names.study.title')}
          onPress={() => navigate('NamesStudy')}
        />
      </View>
      {shown.length === 0 && (
        <Await loaded={names}>
          {() => (
            <EmptyState
              icon={lack === 'noMatch' ? 'magnify' : 'heart-outline'}
              title={t(`names.${lack}.title`)}
              body={t(`names.${lack}.body`)}
            />
          )}
        </Await>
      )}
    </ListPage>
  );
}
