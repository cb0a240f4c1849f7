import { createContext, useContext } from 'react';
import type { Background } from '../common/constants/appearance';
import { PALETTES, type Palette } from './palettes';

export interface Look {
  palette: Palette;
  background: Background | null;
  /** The phone's text size, where 1 is its default. */
  textScale: number;
}

export const PaletteScope = createContext<Look>({
  palette: PALETTES.light,
  background: null,
  textScale: 1,
});

export const useLook = (): Look => useContext(PaletteScope);

/** From here on, rows drop their decoration to leave the words room. */
export const useLargeText = (): boolean => useLook().textScale > 1.4;

export const usePalette = (): Palette => useLook().palette;
