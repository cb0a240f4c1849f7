import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { layout } from '../../../libs/styles/metrics';
import { usePalette } from '../../../libs/styles/PaletteScope';

export const PIN_SIZE = 26;

/** The same number marks a mosque on the map and in the list. */
export function Pin({ number }: { number: number }): ReactNode {
  const { accent, card } = usePalette();
  return (
    <View
      aria-hidden
      style={[
        layout.centre,
        styles.pin,
        { backgroundColor: accent, borderColor: card },
      ]}
    >
      <Copy variant="micro" tone="onHue">
        {useWording().format.number(number)}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
  },
});
