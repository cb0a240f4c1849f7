import { useState, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { scriptOf } from '../localization/direction';
import { useWording } from '../localization/WordingScope';
import { layout, MIN_TARGET, RADII } from '../styles/metrics';
import { useLook } from '../styles/PaletteScope';
import { typeStyle } from '../styles/typeScale';
import { Copy } from './Copy';
import { FaultText } from './FaultText';

export interface FieldProps
  extends Pick<
    TextInputProps,
    | 'autoCapitalize'
    | 'autoCorrect'
    | 'autoFocus'
    | 'enterKeyHint'
    | 'inputMode'
    | 'onSubmitEditing'
    | 'placeholder'
  > {
  label: string;
  /** Where a heading or an icon beside it already says what it is for. */
  hideLabel?: boolean;
  value: string;
  onChangeText(text: string): void;
  error?: string;
  /** More than one makes it a text area, which grows with its text. */
  lines?: number;
  /** `card` for a field that stands on the page itself. */
  ground?: 'field' | 'card';
  leading?: ReactNode;
  trailing?: ReactNode;
}

const PADDING = 8;

export function Field({
  label,
  hideLabel,
  error,
  lines = 1,
  ground = 'field',
  leading,
  trailing,
  ...input
}: FieldProps): ReactNode {
  const { language, rtl } = useWording();
  const { palette, textScale } = useLook();
  const [focused, setFocused] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const script = scriptOf(input.value || input.placeholder || label, language);
  const type = typeStyle('reading', script, textScale);
  const multiline = lines > 1;
  const text: TextStyle = {
    ...type,
    // iOS sets a single line off centre if it is given a line height.
    lineHeight: multiline ? type.lineHeight : undefined,
    minHeight: Math.max(
      MIN_TARGET,
      lines * type.lineHeight + 2 * PADDING,
      contentHeight,
    ),
    color: palette.text,
    textAlign: rtl || script !== 'latin' ? 'right' : 'left',
    textAlignVertical: multiline ? 'top' : 'center',
  };
  const edge = focused ? palette.accent : palette.hairline;

  return (
    <View style={layout.tightStack}>
      {!hideLabel && <Copy variant="small">{label}</Copy>}
      <View
        style={[
          styles.box,
          !trailing && styles.closed,
          {
            backgroundColor: palette[ground],
            borderColor: error ? palette.red : edge,
          },
        ]}
      >
        {leading}
        <TextInput
          {...input}
          aria-label={label}
          allowFontScaling={false}
          multiline={multiline}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          scrollEnabled={!multiline}
          // A phone grows the input by itself.
          onContentSizeChange={
            multiline && Platform.OS === 'web'
              ? event => setContentHeight(event.nativeEvent.contentSize.height)
              : undefined
          }
          style={[styles.input, text]}
        />
        {trailing}
      </View>
      {!!error && <FaultText>{error}</FaultText>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 12,
    borderWidth: 1.5,
    borderRadius: RADII.field,
  },
  closed: { paddingEnd: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: PADDING,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
