import type { FastType } from '../../../libs/common/constants/fasting';
import type { Hue } from '../../../libs/styles/palettes';

export type Shape = 'circle' | 'rhombus' | 'square' | 'triangle';

export const STATUS_ICONS = {
  planned: 'clock-outline',
  missed: 'redo',
  excused: 'minus',
} as const;

/** Each type has a shape as well as a colour. */
export const FAST_LOOKS: Record<FastType, { hue: Hue; shape: Shape }> = {
  ramadan: { hue: 'gold', shape: 'circle' },
  sunnah: { hue: 'accent', shape: 'rhombus' },
  voluntary: { hue: 'blue', shape: 'square' },
  makeup: { hue: 'purple', shape: 'triangle' },
};
