import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import type { NumberRange } from '../common/constants/limits';
import { useWording } from '../localization/WordingScope';
import { GUTTER, layout, MIN_TARGET } from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';
import { Copy } from './Copy';
import { Directed } from './Directed';
import { Stepper } from './Stepper';

/** On a phone `inverted` mirrors the whole slider. In a browser it turns only the touches round. */
const TRACK_DIRECTION = Platform.OS === 'web' ? undefined : 'ltr';

interface Props {
  label: string;
  value: number;
  range: NumberRange;
  step: number;
  describe(value: number): string;
  /** Called when the thumb is let go, not while it moves. */
  onChange(value: number): void;
}

/** The slider is for speed. The buttons give single steps, and serve screen readers. */
export function SliderRow({
  label,
  value,
  range,
  step,
  describe,
  onChange,
}: Props): ReactNode {
  const { rtl } = useWording();
  const { accent, outline } = usePalette();
  const [dragged, setDragged] = useState<number | null>(null);

  // The slider takes a value of 0 for none, so it counts notches from 1.
  const notchOf = (amount: number): number => 1 + (amount - range.min) / step;
  const amountAt = (notch: number): number =>
    range.min + (Math.round(notch) - 1) * step;

  function commit(wanted: number): void {
    const within = Math.min(range.max, Math.max(range.min, wanted));
    const next = Number(within.toFixed(1));
    setDragged(null);
    onChange(next);
    AccessibilityInfo.announceForAccessibility(describe(next));
  }

  return (
    <View style={styles.row}>
      <View style={layout.spread}>
        <Copy variant="label" style={layout.shrink}>
          {label}
        </Copy>
        <Copy variant="small" tone="accent" tabular style={layout.shrink}>
          {describe(dragged ?? value)}
        </Copy>
      </View>
      <Stepper
        label={label}
        onStep={direction => commit(value + direction * step)}
      >
        <Directed direction={TRACK_DIRECTION} aria-hidden>
          <Slider
            testID="slider"
            value={notchOf(value)}
            minimumValue={1}
            maximumValue={notchOf(range.max)}
            step={1}
            inverted={rtl}
            tapToSeek
            minimumTrackTintColor={accent}
            maximumTrackTintColor={outline}
            thumbTintColor={accent}
            onValueChange={notch => setDragged(amountAt(notch))}
            onSlidingComplete={notch => commit(amountAt(notch))}
            style={styles.slider}
          />
        </Directed>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 6 },
  slider: { height: MIN_TARGET, marginHorizontal: 6 },
});
