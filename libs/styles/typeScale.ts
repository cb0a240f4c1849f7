import type { TextStyle } from 'react-native';
import { FACES } from '../common/constants/appearance';
import type { Script } from '../common/types/script';

interface TypeRole {
  size: number;
  weight: '400' | '500' | '600' | '700' | '800';
  leading?: number;
  /** Text that is large already, or has a fixed place, grows only this much. */
  maxScale?: number;
}

const ROLES = {
  name: { size: 50, weight: '700', maxScale: 1 },
  countdown: { size: 46, weight: '800', leading: 1.15, maxScale: 1 },
  display: { size: 34, weight: '700', leading: 1.2, maxScale: 1.3 },
  title: { size: 28, weight: '700', leading: 1.25, maxScale: 1.3 },
  headline: { size: 20, weight: '700', maxScale: 1.4 },
  heading: { size: 17, weight: '700', maxScale: 1.6 },
  reading: { size: 16, weight: '400', leading: 1.55 },
  strong: { size: 15, weight: '700' },
  label: { size: 15, weight: '600' },
  body: { size: 15, weight: '400', leading: 1.45 },
  small: { size: 13, weight: '600' },
  caption: { size: 13, weight: '400' },
  fixed: { size: 14, weight: '600', maxScale: 1.2 },
  micro: { size: 11, weight: '500', maxScale: 1.2 },
  cell: { size: 12, weight: '500', maxScale: 1 },
  columnHead: { size: 10, weight: '500', maxScale: 1 },
  recited: { size: 21, weight: '400', maxScale: 1.6 },
} satisfies Record<string, TypeRole>;

export type TypeVariant = keyof typeof ROLES;

type TypeStyle = TextStyle & { lineHeight: number };

const SCRIPTS = {
  naskh: {
    regular: FACES.naskh,
    bold: FACES.naskhBold,
    size: 1.12,
    leading: 1.75,
  },
  nastaliq: {
    regular: FACES.nastaliq,
    bold: FACES.nastaliqBold,
    size: 1,
    leading: 2.5,
  },
};

const SMALLEST_ARABIC_SCRIPT = 13;
const VOWELLED_LEADING = 2.1;
const MAX_TEXT_SCALE = 2.4;

export function typeStyle(
  variant: TypeVariant,
  script: Script,
  textScale: number,
): TypeStyle {
  const role: TypeRole = ROLES[variant];
  const size = role.size * Math.min(textScale, role.maxScale ?? MAX_TEXT_SCALE);
  if (script === 'latin') {
    return {
      fontSize: size,
      lineHeight: Math.round(size * (role.leading ?? 1.35)),
      fontWeight: role.weight,
    };
  }
  const face = SCRIPTS[script];
  const leading = variant === 'recited' ? VOWELLED_LEADING : face.leading;
  const fontSize = Math.max(SMALLEST_ARABIC_SCRIPT, size * face.size);
  // No weight: Android would look for another file and fall back to its own face.
  return {
    fontFamily: Number(role.weight) >= 600 ? face.bold : face.regular,
    fontSize,
    lineHeight: Math.round(fontSize * leading),
  };
}

/** Phones clip a text to its box, and Nastaliq's strokes reach past it. This widens the box and moves nothing. */
export function overhang({ fontSize = 0 }: TextStyle): TextStyle {
  const [above, below, beside] = [0.35, 0.15, 0.5].map(em =>
    Math.ceil(em * fontSize),
  );
  return {
    paddingTop: above,
    marginTop: -above,
    paddingBottom: below,
    marginBottom: -below,
    paddingHorizontal: beside,
    marginHorizontal: -beside,
  };
}

export function quranStyle(textScale: number): TypeStyle {
  const fontSize = 24 * Math.min(textScale, ROLES.recited.maxScale);
  return {
    fontFamily: FACES.quran,
    fontSize,
    lineHeight: Math.round(fontSize * 2.5),
    // For the marks that hang under the last line.
    paddingBottom: Math.ceil(fontSize * 0.3),
  };
}
