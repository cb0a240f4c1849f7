import { useCallback, useState, type ReactNode } from 'react';
import {
  Await,
  ChoiceRow,
  Note,
  RowGroup,
  SearchField,
  Sheet,
} from '../../../libs/components';
import { useLoaded, useSettled } from '../../../libs/core/hooks/useLoaded';
import { useMinute } from '../../../libs/core/hooks/useNow';
import { useServices } from '../../../libs/core/hooks/useServices';
import { zonesMatching } from '../../../libs/core/rules/zoneSearch';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';

interface Props {
  selected: string;
  onPick(tz: string): void;
  onClose(): void;
}

export function ZoneSheet({ selected, onPick, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const { places } = useServices();
  const phoneZone = useAppSelector(state => state.phone.tz);
  const now = useMinute();
  const [query, setQuery] = useState('');
  const found = useSettled(
    useLoaded(
      useCallback(
        async () =>
          query.trim() === ''
            ? [...new Set([selected, phoneZone])]
            : zonesMatching(
                query,
                await places.zones(),
                await places.search(query),
              ),
        [places, query, selected, phoneZone],
      ),
    ),
  );

  const renderZone = (tz: string): ReactNode => (
    <ChoiceRow
      key={tz}
      title={format.zoneName(tz)}
      caption={format.line(
        format.utcOffset(now, tz),
        tz === phoneZone && t('place.phoneZone'),
      )}
      value={format.clock(now, tz)}
      selected={tz === selected}
      onSelect={() => {
        onClose();
        onPick(tz);
      }}
    />
  );

  return (
    <Sheet title={t('place.zone')} onClose={onClose}>
      <SearchField
        label={t('place.searchZones')}
        value={query}
        onChangeText={setQuery}
      />
      <Await loaded={found}>
        {zones =>
          zones.length > 0 ? (
            <RowGroup>{zones.map(renderZone)}</RowGroup>
          ) : (
            <Note text={t('place.noZone')} />
          )
        }
      </Await>
    </Sheet>
  );
}
