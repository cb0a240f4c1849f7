import { useCallback, type ReactNode } from 'react';
import {
  Await,
  Button,
  EmptyState,
  Icon,
  ListRow,
  Note,
  Page,
  RowGroup,
} from '../../../libs/components';
import { useLoaded } from '../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../libs/core/hooks/useServices';
import { useTask } from '../../../libs/core/hooks/useTask';
import type { NearbyMosque } from '../../../libs/core/ports/MosqueSource';
import { directionsLink, searchLink } from '../../../libs/core/rules/mapsLinks';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { useHere } from '../../sections/place/useHere';
import { MosqueMap } from './MosqueMap';
import { Pin } from './Pin';

const RADIUS_KM = 50;
const MOST_LISTED = 15;

export function MosquesScreen(): ReactNode {
  const { t, format } = useWording();
  const { mosques, links } = useServices();
  const platform = useAppSelector(state => state.phone.platform);
  const { point, name, locateButton, faultNote } = useHere();
  const nearby = useLoaded(
    useCallback(
      () => mosques.near(point, RADIUS_KM, MOST_LISTED),
      [mosques, point],
    ),
  );
  const opening = useTask(links.open);
  const none = nearby.value?.length === 0;

  const searchInMaps = (
    <Button
      kind={none ? 'primary' : 'tonal'}
      icon="map-search-outline"
      label={t('mosques.searchInMaps')}
      onPress={() =>
        opening.run(searchLink(platform, point, t('mosques.unnamed')))
      }
    />
  );
  const renderMosque = (mosque: NearbyMosque, index: number): ReactNode => (
    <ListRow
      key={mosque.id}
      leading={<Pin number={index + 1} />}
      title={mosque.name || t('mosques.unnamed')}
      caption={format.distance(mosque.distanceKm)}
      trailing={<Icon name="directions" size={26} />}
      role="link"
      onPress={() => opening.run(directionsLink(platform, mosque))}
    />
  );

  return (
    <Page
      title={t('mosques.title')}
      actions={locateButton}
      pinned={
        opening.failed && <Note kind="failure" text={t('mosques.noMapsApp')} />
      }
    >
      {faultNote}
      <Await
        loaded={nearby}
        failure={{
          title: t('mosques.failedTitle'),
          body: t('mosques.failedBody'),
        }}
      >
        {found =>
          none ? (
            <EmptyState
              icon="mosque-outline"
              title={t('mosques.noneTitle')}
              body={t('mosques.noneBody', {
                distance: format.distance(RADIUS_KM),
              })}
            >
              {searchInMaps}
            </EmptyState>
          ) : (
            <>
              <MosqueMap centre={point} mosques={found} />
              <RowGroup
                heading={format.line(name, t('mosques.tapForDirections'))}
              >
                {found.map(renderMosque)}
              </RowGroup>
            </>
          )
        }
      </Await>
      {!none && searchInMaps}
    </Page>
  );
}
