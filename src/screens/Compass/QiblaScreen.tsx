import type { ReactNode } from 'react';
import { Button, EmptyState, Page } from '../../../libs/components';
import { needsFreshFix } from '../../../libs/core/rules/qibla';
import { useWording } from '../../../libs/localization/WordingScope';
import { useHere } from '../../sections/place/useHere';
import { QiblaFinder } from './QiblaFinder';

export function QiblaScreen(): ReactNode {
  const { t } = useWording();
  const here = useHere();
  return (
    <Page title={t('qibla.title')} actions={here.locateButton}>
      {here.faultNote}
      {!here.isFix && needsFreshFix(here.point) ? (
        <EmptyState
          icon="crosshairs-question"
          title={t('qibla.locationNeeded')}
          body={t('qibla.nearKaaba')}
        >
          <Button
            icon="crosshairs-gps"
            label={t('place.useGps')}
            busy={here.locating}
            onPress={here.locate}
          />
        </EmptyState>
      ) : (
        <QiblaFinder point={here.point} placeName={here.name} />
      )}
    </Page>
  );
}
