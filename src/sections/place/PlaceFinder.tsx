import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Place } from '../../../libs/common/records/settings';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { Button, SearchField, Section } from '../../../libs/components';
import { useServices } from '../../../libs/core/hooks/useServices';
import { placeOfPoint, placeOfTown } from '../../../libs/core/rules/savedPlace';
import { CoordinatesSheet } from './CoordinatesSheet';
import { TownResults } from './TownResults';
import { useFix } from './useFix';

export function PlaceFinder({
  onPick,
}: {
  onPick(place: Place): void;
}): ReactNode {
  const { t } = useTranslation();
  const { places, clock, phone } = useServices();
  const [query, setQuery] = useState('');
  const [typingPoint, setTypingPoint] = useState(false);

  // A point needs no place data: without it, the phone's zone is the one to check.
  async function pickPoint(
    point: GeoPoint,
    source: 'gps' | 'manual',
  ): Promise<void> {
    const around = await places
      .surroundings(point)
      .catch(() => ({ tz: phone.facts().tz }));
    onPick(placeOfPoint(point, around, source, clock.now()));
  }
  const { locate, locating, faultNote } = useFix(point =>
    pickPoint(point, 'gps'),
  );

  return (
    <>
      <SearchField
        label={t('place.search')}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() !== '' && (
        <TownResults
          query={query}
          onPick={town => {
            Keyboard.dismiss();
            setQuery('');
            onPick(placeOfTown(town, clock.now()));
          }}
        />
      )}
      <Section footnote={t('place.gpsReason')}>
        <Button
          icon="crosshairs-gps"
          label={t('place.useGps')}
          busy={locating}
          onPress={locate}
        />
      </Section>
      {faultNote}
      <Button
        kind="plain"
        label={t('place.enterCoordinates')}
        onPress={() => setTypingPoint(true)}
      />
      {typingPoint && (
        <CoordinatesSheet
          onPick={point => pickPoint(point, 'manual')}
          onClose={() => setTypingPoint(false)}
        />
      )}
    </>
  );
}
