import { useState, type ReactNode } from 'react';
import type { Place } from '../../../libs/common/records/settings';
import { ListRow, RowGroup } from '../../../libs/components';
import { useMinute } from '../../../libs/core/hooks/useNow';
import { pointText } from '../../../libs/core/rules/savedPlace';
import { useWording } from '../../../libs/localization/WordingScope';
import { useWhereabouts } from './useWhereabouts';
import { ZoneSheet } from './ZoneSheet';

interface Props {
  place: Place;
  onChange(place: Place): void;
}

export function PlaceSummary({ place, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const whereabouts = useWhereabouts();
  const now = useMinute();
  const [choosingZone, setChoosingZone] = useState(false);
  return (
    <>
      <RowGroup heading={t('place.saved')}>
        <ListRow
          icon="map-marker"
          title={format.placeName(place)}
          caption={`${whereabouts(place)}\n${format.line(
            pointText(place),
          )}`.trim()}
        />
        <ListRow
          icon="web-clock"
          title={t('place.zone')}
          caption={format.line(
            format.zoneName(place.tz),
            t('place.timeThere', { time: format.clock(now, place.tz) }),
          )}
          onPress={() => setChoosingZone(true)}
        />
      </RowGroup>
      {choosingZone && (
        <ZoneSheet
          selected={place.tz}
          onPick={tz => onChange({ ...place, tz })}
          onClose={() => setChoosingZone(false)}
        />
      )}
    </>
  );
}
