import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  initialWindowMetrics,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  CARD_GAP,
  GUTTER,
  layout,
  MAX_CONTENT_WIDTH,
  RADII,
  sideInset,
} from '../styles/metrics';
import { usePalette } from '../styles/PaletteScope';
import { Copy } from './Copy';
import { Directed } from './Directed';
import { IconButton } from './IconButton';
import { useEasedValue } from './useEasedValue';

interface Props {
  title: string;
  subtitle?: string;
  children: ReactNode;
  onClose(): void;
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  children,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { page, scrim, outline } = usePalette();
  const insets = useSafeAreaInsets();
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);
  const opacity = useEasedValue(1, 0);
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [160, 0],
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Directed style={styles.window} onAccessibilityEscape={onClose}>
        <Animated.View
          style={[layout.overlay, { opacity, backgroundColor: scrim }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={layout.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.floor,
            {
              paddingTop: (initialWindowMetrics?.insets ?? insets).top + GUTTER,
              paddingHorizontal: sideInset(insets),
            },
          ]}
        >
          <Animated.View
            style={[
              styles.sheet,
              { backgroundColor: page, opacity, transform: [{ translateY }] },
            ]}
          >
            <View style={[styles.handle, { backgroundColor: outline }]} />
            <View style={[layout.row, styles.head]}>
              <View style={layout.fill}>
                <Copy variant="heading" headingLevel={1}>
                  {title}
                </Copy>
                {subtitle && (
                  <Copy variant="caption" tone="muted">
                    {subtitle}
                  </Copy>
                )}
              </View>
              <IconButton
                icon="close"
                tone="muted"
                label={t('actions.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + GUTTER },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  floor: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    opacity: 0.5,
  },
  head: { paddingStart: 20, paddingEnd: 8, paddingVertical: 4 },
  content: { paddingHorizontal: GUTTER, paddingTop: 6, gap: CARD_GAP },
});
