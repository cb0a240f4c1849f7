import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy, Countdown, Icon, PRAYER_ICONS } from '../../libs/components';
import { useNextPrayer } from '../../libs/redux/hooks/useNextPrayer';
import { GUTTER, layout } from '../../libs/styles/metrics';
import { usePalette } from '../../libs/styles/PaletteScope';

export function NextPrayerStrip(): ReactNode {
  const { prayer, at, label } = useNextPrayer();
  return (
    <View
      style={[
        layout.tightRow,
        styles.strip,
        { backgroundColor: usePalette().hero },
      ]}
    >
      <Icon name={PRAYER_ICONS[prayer]} size={18} tone="onHero" />
      <Copy variant="fixed" tone="onHero" style={layout.fill}>
        {label}
      </Copy>
      <Countdown until={at} variant="fixed" tone="onHero" />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 38,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
});
