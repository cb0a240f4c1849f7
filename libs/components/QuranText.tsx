import { Fragment, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { FACES } from '../common/constants/appearance';
import { useLoaded } from '../core/hooks/useLoaded';
import { useServices } from '../core/hooks/useServices';
import { ARABIC_DIGITS, inDigits } from '../localization/locale';
import { useLook } from '../styles/PaletteScope';
import { quranStyle } from '../styles/typeScale';
import { Note } from './Note';

interface Props {
  /** A verse without `ayah` is drawn unnumbered, as the basmala above a surah is. */
  verses: { text: string; ayah?: number }[];
  /** Words to mark, counting from 1. */
  marked?: number[];
}

const verseEnd = (ayah: number): string =>
  `\u00A0\u06DD${inDigits(String(ayah), ARABIC_DIGITS)}`;

/** Draws all Quran text: in the bundled face, or not at all. */
export function QuranText({ verses, marked = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { palette, textScale } = useLook();
  const face = useLoaded(
    useCallback(() => phone.isFontLoaded(FACES.quran), [phone]),
  );
  const type = quranStyle(textScale);
  const mark = { color: palette.accent, backgroundColor: palette.tint };

  if (face.status === 'loading') {
    return <View style={{ height: type.lineHeight }} />;
  }
  if (!face.value) {
    return <Note kind="failure" text={t('quran.fontFailed')} />;
  }

  // Whole words only: a style that changed inside one would break its joins.
  const withMarks = (text: string): ReactNode =>
    text.split(' ').map((word, index) => (
      <Fragment key={index}>
        {index > 0 && ' '}
        {marked.includes(index + 1) ? (
          <Text testID="marked-word" style={[styles.marked, mark]}>
            {word}
          </Text>
        ) : (
          word
        )}
      </Fragment>
    ));

  return (
    <Text
      testID="quran-text"
      accessibilityLanguage="ar"
      allowFontScaling={false}
      style={[styles.text, type, { color: palette.text }]}
    >
      {verses.map(({ text, ayah }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {marked.length > 0 ? withMarks(text) : text}
          {ayah !== undefined && (
            <Text style={{ color: palette.gold }}>{verseEnd(ayah)}</Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', writingDirection: 'rtl' },
  marked: { borderRadius: 12 },
});
