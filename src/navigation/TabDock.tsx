import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Copy, Hairline, Icon, Tap } from '../../libs/components';
import { layout, MAX_CONTENT_WIDTH } from '../../libs/styles/metrics';
import { usePalette } from '../../libs/styles/PaletteScope';
import { NextPrayerStrip } from './NextPrayerStrip';
import { TABS } from './tabs';

export function TabDock({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { card } = usePalette();
  const onToday = state.index === 0 && !state.routes[0].state?.index;

  function open(index: number): void {
    const { key, name } = state.routes[index];
    // The stack hears this, and returns to its first screen if it is open already.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) {
      navigation.navigate(name);
    }
  }

  return (
    <View>
      {onToday ? <Hairline /> : <NextPrayerStrip />}
      <View style={{ backgroundColor: card, paddingBottom: insets.bottom }}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ label, icon, activeIcon }, index) => {
            const active = index === state.index;
            const tone = active ? 'accent' : 'muted';
            return (
              <Tap
                key={label}
                role="tab"
                aria-selected={active}
                onPress={() => open(index)}
                style={[layout.centre, styles.tab]}
              >
                <Icon name={active ? activeIcon : icon} size={26} tone={tone} />
                <Copy variant="micro" tone={tone} align="center">
                  {t(label)}
                </Copy>
              </Tap>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  tab: { flex: 1, minHeight: 56, paddingTop: 4 },
});
