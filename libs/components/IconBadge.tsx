import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';
import { washOf, type Hue } from '../styles/palettes';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  hue?: Hue | 'onHero';
  size?: number;
  solid?: boolean;
}

export function IconBadge({
  icon,
  hue = 'accent',
  size = 32,
  solid,
}: Props): ReactNode {
  const colour = usePalette()[hue];
  const box = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: solid ? colour : washOf(colour),
  };
  return (
    <View style={[layout.centre, box]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.58)}
        tone={solid ? 'onHue' : hue}
      />
    </View>
  );
}
