import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../localization/WordingScope';
import { usePalette } from '../styles/PaletteScope';
import type { Tone } from './Copy';

export type IconName = MaterialDesignIconsIconName;

const POINTS_ALONG_THE_TEXT: IconName[] = [
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'open-in-new',
];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone | 'outline';
}

/** Always decoration: whatever holds it carries the label. */
export function Icon({ name, size = 22, tone = 'accent' }: Props): ReactNode {
  const mirrored = useWording().rtl && POINTS_ALONG_THE_TEXT.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
