import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Copy, Hairline, Icon, Tap } from '../../libs/components';
import {
  layout,
  MAX_CONTENT_WIDTH,
  sideInset,
} from '../../libs/styles/metrics';
import { usePalette } from '../../libs/styles/PaletteScope';
import { NextPrayerStrip } from './NextPrayerStrip';
import { TABS } from './tabs';

/** iOS has no trait for a tab, and would not say that it can be tapped. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabDock({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { card } = usePalette();
  const sides = { paddingHorizontal: sideInset(insets) };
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
      {onToday ? (
        <Hairline />
      ) : (
        <View style={sides}>
          <NextPrayerStrip />
        </View>
      )}
      <View
        style={[sides, { backgroundColor: card, paddingBottom: insets.bottom }]}
      >
        <View role="tablist" collapsable={false} style={styles.tabs}>
          {TABS.map(({ label, icon, activeIcon }, index) => {
            const active = index === state.index;
            const tone = active ? 'accent' : 'muted';
            return (
              <Tap
                key={label}
                role={TAB_ROLE}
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
