import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GeoPoint } from '../../../libs/common/types/geo';
import {
  Copy,
  Directed,
  Panel,
  Section,
  useWidth,
} from '../../../libs/components';
import { useLoaded } from '../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../libs/core/hooks/useServices';
import type { NearbyMosque } from '../../../libs/core/ports/MosqueSource';
import { useWording } from '../../../libs/localization/WordingScope';
import { layout } from '../../../libs/styles/metrics';
import { MapGround } from './MapGround';
import {
  labelsThatFit,
  mapView,
  ringRadiusKm,
  type Box,
  type Spot,
} from './mapLayout';
import { Pin, PIN_SIZE } from './Pin';

const MOST_TOWNS = 14;
const LETTER_WIDTH = 6;
const ANCHOR = 200;

const labelAt = (spot: Spot, text: string) => ({
  ...spot,
  text,
  width: text.length * LETTER_WIDTH,
  height: 18,
});

function At({ x, y, children }: Spot & { children: ReactNode }): ReactNode {
  return (
    <View
      style={[
        layout.centre,
        styles.anchor,
        { left: x - ANCHOR / 2, top: y - ANCHOR / 2 },
      ]}
    >
      {children}
    </View>
  );
}

interface Props {
  centre: GeoPoint;
  /** Nearest first. */
  mosques: NearbyMosque[];
}

export function MosqueMap({ centre, mosques }: Props): ReactNode {
  const { t, format } = useWording();
  const { places } = useServices();
  const [size, onLayout] = useWidth();
  const radiusKm = ringRadiusKm(mosques[mosques.length - 1].distanceKm);
  const view = mapView(centre, radiusKm, size);
  const towns = useLoaded(
    useCallback(
      () => places.townsAround(centre, radiusKm * Math.SQRT2, MOST_TOWNS),
      [places, centre, radiusKm],
    ),
  );

  const middle = view.spotOf(centre);
  const pinAt = (spot: Spot): Box => ({
    ...spot,
    width: PIN_SIZE,
    height: PIN_SIZE,
  });
  const pins = mosques.map(view.spotOf).map(pinAt);
  const numbered = labelsThatFit(pins, [], size);
  const ringLabels = [0.5, 1].map(share =>
    labelAt(
      { x: middle.x, y: middle.y - view.reach * share - 8 },
      format.distance(radiusKm * share),
    ),
  );
  const townLabels = (towns.value ?? []).map(town => {
    const { x, y } = view.spotOf(town);
    return labelAt({ x, y: y + PIN_SIZE - 3 }, format.placeName(town));
  });
  const taken = [pinAt(middle), ...pins];

  return (
    <Section footnote="© OpenStreetMap contributors">
      <Panel flush style={styles.frame}>
        <Directed
          direction="ltr"
          accessible
          role="img"
          aria-label={t('mosques.map')}
          onLayout={onLayout}
        >
          <MapGround centre={centre} view={view} size={size} dots={pins} />
          {labelsThatFit([...ringLabels, ...townLabels], taken, size).map(
            ({ x, y, text }) => (
              <At key={`${x} ${y}`} x={x} y={y}>
                <Copy variant="micro" tone="muted">
                  {text}
                </Copy>
              </At>
            ),
          )}
          {pins.map(
            (pin, index) =>
              numbered.includes(pin) && (
                <At key={mosques[index].id} {...pin}>
                  <Pin number={index + 1} />
                </At>
              ),
          )}
        </Directed>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  anchor: { position: 'absolute', width: ANCHOR, height: ANCHOR },
});
