import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADII } from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';
import { Copy } from './Copy';
import { Tap } from './Tap';

interface Props<Value> {
  /** The spoken name of the whole choice. */
  label: string;
  options: readonly Value[];
  nameOf(option: Value): string;
  selected: Value | undefined;
  onSelect(option: NoInfer<Value>): void;
}

export function ChoicePills<Value extends string | number>({
  label,
  options,
  nameOf,
  selected,
  onSelect,
}: Props<Value>): ReactNode {
  const { field, card, accent } = usePalette();
  // Until one is chosen, each stands out from the track, to show that it can be tapped.
  const untouched = !options.includes(selected as Value);
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={[styles.track, { backgroundColor: field }]}
    >
      {options.map(option => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === selected}
          onPress={() => onSelect(option)}
          style={[
            layout.centre,
            layout.grow,
            styles.pill,
            untouched && { backgroundColor: card },
            option === selected && { backgroundColor: accent },
          ]}
        >
          <Copy
            variant="small"
            align="center"
            tone={option === selected ? 'onHue' : 'text'}
          >
            {nameOf(option)}
          </Copy>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    padding: 4,
    borderRadius: RADII.pill,
  },
  pill: { paddingHorizontal: 8, borderRadius: RADII.pill - 4 },
});
