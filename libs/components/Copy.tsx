import type { ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { scriptOf } from '../localization/direction';
import { useWording } from '../localization/WordingScope';
import type { Hue } from '../styles/palettes';
import { useLook } from '../styles/PaletteScope';
import { overhang, typeStyle, type TypeVariant } from '../styles/typeScale';

export type Tone = Hue | 'text' | 'muted' | 'onHue' | 'onHero' | 'onSun';

type Align = 'start' | 'center' | 'end';

interface Props
  extends Pick<TextProps, 'style' | 'numberOfLines' | 'role' | 'selectable'> {
  children: string;
  variant?: TypeVariant;
  tone?: Tone;
  align?: Align;
  /** For Arabic that could pass for Urdu, such as a Name. */
  arabic?: boolean;
  tabular?: boolean;
  headingLevel?: 1 | 2;
}

/** Phones mirror `left` and `right` with the layout; a browser does not. */
function textAlign(align: Align, rtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') {
    return align;
  }
  const mirror = rtl && Platform.OS === 'web';
  return (align === 'start') === mirror ? 'right' : 'left';
}

const LONGEST_LABEL = 24;

/** Android clips at a text's side padding too, so there a label is given its room in spaces. */
const withRoom = (text: string): string =>
  Platform.OS === 'android' && text.length <= LONGEST_LABEL
    ? `\u2002${text}\u00A0\u00A0`
    : text;

/** All text but the Quran's. */
export function Copy({
  children,
  variant = 'body',
  tone = 'text',
  align = 'start',
  arabic,
  tabular,
  headingLevel,
  style,
  ...rest
}: Props): ReactNode {
  const { language, rtl } = useWording();
  const { palette, textScale } = useLook();
  const script = arabic ? 'naskh' : scriptOf(children, language);
  const base: TextStyle = {
    ...typeStyle(variant, script, textScale),
    color: palette[tone],
    textAlign: textAlign(align, rtl),
    writingDirection: script === 'latin' ? undefined : 'rtl',
    fontVariant: tabular ? ['tabular-nums'] : undefined,
  };
  return (
    <Text
      // `typeStyle` has applied the phone's text size, as far as this variant has room for.
      allowFontScaling={false}
      android_hyphenationFrequency={textScale > 1 ? 'normal' : 'none'}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...rest}
      style={[base, script === 'nastaliq' && overhang(base), style]}
    >
      {script === 'nastaliq' ? withRoom(children) : children}
    </Text>
  );
}
