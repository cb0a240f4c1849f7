import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/metrics';
import { solidOf, washOf, type Hue } from '../styles/palettes';
import { usePalette } from '../styles/PaletteScope';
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
  const palette = usePalette();
  const { ground, ink } = solidOf(hue);
  const box = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: solid ? palette[ground] : washOf(palette[hue]),
  };
  return (
    <View style={[layout.centre, box]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.58)}
        tone={solid ? ink : hue}
      />
    </View>
  );
}
