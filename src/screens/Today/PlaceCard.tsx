import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Copy,
  Hairline,
  Icon,
  IconButton,
  Panel,
  Tap,
} from '../../../libs/components';
import { useMinute } from '../../../libs/core/hooks/useNow';
import { clocksDiffer } from '../../../libs/core/rules/travel';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectPlace } from '../../../libs/redux/selectors/times';
import { layout } from '../../../libs/styles/metrics';

const SHORTCUTS = [
  { screen: 'Qibla', icon: 'compass-outline', label: 'qibla.title' },
  { screen: 'Mosques', icon: 'mosque-outline', label: 'mosques.title' },
  {
    screen: 'Calendar',
    icon: 'calendar-month-outline',
    label: 'calendar.title',
  },
] as const;

export function PlaceCard(): ReactNode {
  const { t, format } = useWording();
  const { navigate } = useNavigation();
  const place = useAppSelector(selectPlace);
  const phoneZone = useAppSelector(state => state.phone.tz);
  const now = useMinute();
  const name = format.placeName(place);
  const zone = format.line(
    clocksDiffer(now, place.tz, phoneZone) && format.zoneName(place.tz),
    format.utcOffset(now, place.tz),
  );

  return (
    <Panel flush>
      <View style={styles.top}>
        <Tap
          accessibilityHint={t('place.change')}
          onPress={() => navigate('Place')}
          style={[layout.fill, layout.tightRow]}
        >
          <Icon name="map-marker" />
          <View style={[layout.fill, layout.spread]}>
            <Copy variant="strong" headingLevel={1} style={layout.shrink}>
              {name}
            </Copy>
            <Copy variant="caption" tone="muted" style={layout.shrink}>
              {zone}
            </Copy>
          </View>
        </Tap>
        <IconButton
          icon="tune-variant"
          tone="accent"
          label={t('calculation.title')}
          onPress={() => navigate('PrayerOptions')}
        />
      </View>
      <Hairline />
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ screen, icon, label }, index) => (
          <Fragment key={screen}>
            {index > 0 && <Hairline />}
            <Tap
              onPress={() => navigate(screen)}
              style={[layout.centre, styles.shortcut]}
            >
              <Icon name={icon} />
              <Copy variant="fixed" align="center">
                {t(label)}
              </Copy>
            </Tap>
          </Fragment>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 14,
    paddingEnd: 6,
    paddingVertical: 4,
  },
  shortcuts: { flexDirection: 'row' },
  shortcut: { flex: 1, paddingTop: 10, paddingBottom: 8, gap: 2 },
});
