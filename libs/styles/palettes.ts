import type { Theme } from '../common/constants/appearance';

export type Hue =
  | 'accent'
  | 'gold'
  | 'red'
  | 'purple'
  | 'blue'
  | 'orange'
  | 'pink';

export interface Palette extends Record<Hue, string> {
  dark: boolean;
  page: string;
  card: string;
  field: string;
  hairline: string;
  /** The edge of a control that has no text of its own. */
  outline: string;
  text: string;
  muted: string;
  /** Text on any hue. */
  onHue: string;
  /** Grounds washed with the accent and with gold. */
  tint: string;
  goldTint: string;
  hero: string;
  onHero: string;
  /** White over the hero: its bubbles and buttons. */
  veil: string;
  /** Gold as a ground, where the gold of text would be brown. */
  sun: string;
  onSun: string;
  /** The ink of the drawn backgrounds. */
  ornament: string;
  sea: string;
  scrim: string;
}

const SHARED = {
  onHero: '#FFFFFF',
  veil: '#FFFFFF17',
  sun: '#F4D03F',
  onSun: '#2B2200',
};

const light: Palette = {
  ...SHARED,
  dark: false,
  page: '#F3F7FF',
  card: '#FFFFFF',
  field: '#E7ECF4',
  hairline: '#E1E5EC',
  outline: '#85858A',
  text: '#000000',
  muted: '#5E5E64',
  accent: '#117262',
  gold: '#7A6207',
  red: '#C80C00',
  purple: '#5F45DB',
  blue: '#0662C4',
  orange: '#B93A08',
  pink: '#BD2455',
  onHue: '#FFFFFF',
  tint: '#DFF4F0',
  goldTint: '#FCF3CF',
  hero: '#117262',
  ornament: '#D5EAEE',
  sea: '#D3E7FA',
  scrim: '#00000066',
};

const dark: Palette = {
  ...SHARED,
  dark: true,
  page: '#1A1F27',
  card: '#282C31',
  field: '#343940',
  hairline: '#3B4048',
  outline: '#8A8D94',
  text: '#FFFFFF',
  muted: '#ADADB4',
  accent: '#2CC4A9',
  gold: '#DDB61C',
  red: '#FE8A81',
  purple: '#B3A4FF',
  blue: '#6DB6FF',
  orange: '#FF9A73',
  pink: '#FF8FAE',
  onHue: '#0C1015',
  tint: '#223C3C',
  goldTint: '#3A3622',
  hero: '#0F5F52',
  ornament: '#1D3238',
  sea: '#1C3550',
  scrim: '#00000099',
};

const amoled: Palette = {
  ...dark,
  page: '#000000',
  card: '#1C1C1E',
  field: '#323236',
  hairline: '#303034',
  tint: '#17302D',
  goldTint: '#2E2912',
  hero: '#0B463D',
  ornament: '#0A211E',
};

export const PALETTES: Record<Theme, Palette> = { light, dark, amoled };

/** A hue thinned, as the ground of its own icon. */
export const washOf = (colour: string): string => `${colour}26`;

/** A hue as a filled ground, and the ink to use on it. */
export const solidOf = <Role extends Hue | 'onHero'>(
  hue: Role,
): { ground: Role | 'sun'; ink: 'onHue' | 'onSun' } =>
  hue === 'gold'
    ? { ground: 'sun', ink: 'onSun' }
    : { ground: hue, ink: 'onHue' };
