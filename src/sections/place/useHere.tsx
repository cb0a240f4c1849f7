import { useState, type ReactNode } from 'react';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { IconButton } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectPlace } from '../../../libs/redux/selectors/times';
import { useFix, type Fix } from './useFix';

interface Here extends Fix {
  point: GeoPoint;
  name: string;
  isFix: boolean;
  locateButton: ReactNode;
}

/** The saved place or, for someone out and about, where the phone is now. That fix is not stored. */
export function useHere(): Here {
  const { t, format } = useWording();
  const place = useAppSelector(selectPlace);
  const [point, setPoint] = useState<GeoPoint>();
  const fix = useFix(setPoint);
  return {
    ...fix,
    point: point ?? place,
    name: point ? t('place.whereYouAre') : format.placeName(place),
    isFix: !!point,
    locateButton: (
      <IconButton
        icon="crosshairs-gps"
        ground="card"
        label={t('place.fromHere')}
        disabled={fix.locating}
        onPress={fix.locate}
      />
    ),
  };
}
