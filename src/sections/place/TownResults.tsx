import { useCallback, type ReactNode } from 'react';
import type { Town } from '../../../libs/common/types/geo';
import { Await, ListRow, Note, RowGroup } from '../../../libs/components';
import { useLoaded, useSettled } from '../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../libs/core/hooks/useServices';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { useWhereabouts } from './useWhereabouts';

interface Props {
  query: string;
  onPick(town: Town): void;
}

export function TownResults({ query, onPick }: Props): ReactNode {
  const { t, format } = useWording();
  const { places } = useServices();
  const country = useAppSelector(state => state.phone.country);
  const whereabouts = useWhereabouts();
  const search = useCallback(
    () => places.search(query, country),
    [places, query, country],
  );
  const shown = useSettled(useLoaded(search));

  if (shown.status === 'failed') {
    return <Note kind="failure" text={t('place.searchFailed')} />;
  }
  return (
    <Await loaded={shown}>
      {towns =>
        towns.length === 0 ? (
          <Note icon="map-marker-question-outline" text={t('place.noMatch')} />
        ) : (
          <RowGroup>
            {towns.map(town => (
              <ListRow
                key={town.id}
                icon="map-marker-outline"
                title={format.placeName(town)}
                caption={whereabouts(town)}
                onPress={() => onPick(town)}
              />
            ))}
          </RowGroup>
        )
      }
    </Await>
  );
}
