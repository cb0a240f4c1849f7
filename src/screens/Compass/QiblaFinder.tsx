import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { Copy, Note, Panel, useAnnouncement } from '../../../libs/components';
import { useServices } from '../../../libs/core/hooks/useServices';
import { kmToKaaba, qiblaBearing } from '../../../libs/core/rules/qibla';
import { useWording } from '../../../libs/localization/WordingScope';
import { Dial } from './Dial';
import { useHeading } from './useHeading';

export function QiblaFinder({
  point,
  placeName,
}: {
  point: GeoPoint;
  placeName: string;
}): ReactNode {
  const { t, format } = useWording();
  const { phone } = useServices();
  const reading = useHeading(point);
  const heading = typeof reading === 'string' ? undefined : reading;
  const bearing = qiblaBearing(point);
  const advice = heading?.unreliable ? 'calibrate' : heading?.turn;
  const words = !!advice && t(`qibla.advice.${advice}`);
  const aligned = advice === 'aligned';

  useAnnouncement(words);
  useEffect(() => {
    if (aligned) {
      phone.haptic('success');
    }
  }, [aligned, phone]);

  return (
    <>
      {reading === 'absent' ? (
        <Note icon="compass-off-outline" text={t('qibla.noCompass')} />
      ) : (
        <Copy
          variant="headline"
          align="center"
          tone={aligned ? 'accent' : 'text'}
        >
          {words || t('qibla.holdFlat')}
        </Copy>
      )}
      <Dial
        heading={heading?.degrees ?? 0}
        bearing={bearing}
        aligned={aligned}
      />
      {heading?.unreliable && (
        <Note
          kind="attention"
          icon="infinity"
          text={t('qibla.howToCalibrate')}
        />
      )}
      <Panel>
        <View>
          <Copy variant="display" align="center">
            {format.degrees(bearing)}
          </Copy>
          <Copy variant="label" align="center">
            {t('qibla.fromTrueNorth')}
          </Copy>
          <Copy variant="caption" tone="muted" align="center">
            {format.line(
              placeName,
              t('qibla.distance', {
                distance: format.distance(kmToKaaba(point)),
              }),
            )}
          </Copy>
        </View>
      </Panel>
    </>
  );
}
