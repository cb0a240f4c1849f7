import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CARD_GAP,
  GUTTER,
  layout,
  MAX_CONTENT_WIDTH,
  sideInset,
} from '../../styles/metrics';
import { useLook } from '../../styles/PaletteScope';
import { Backdrop } from '../art/Backdrop';
import { Copy } from '../Copy';
import { IconButton } from '../IconButton';
import { useStackBack } from './useStackBack';

export interface PageProps {
  /** A screen without one brings its own heading. */
  title?: string;
  /** Outside a stack, where Back has to be given. */
  onBack?(): void;
  /** Icon buttons at the end of the title. */
  actions?: ReactNode;
  /** Stays in view above the content. */
  pinned?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function PageFrame({
  title,
  onBack,
  actions,
  pinned,
  footer,
  children,
}: PageProps): ReactNode {
  const { t } = useTranslation();
  const { palette, background } = useLook();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const back = useStackBack() ?? onBack;
  const ground = {
    backgroundColor: palette.page,
    paddingTop: insets.top,
    marginBottom: aboveTabBar ? 0 : insets.bottom,
    paddingHorizontal: sideInset(insets),
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[layout.fill, ground]}
    >
      {background && <Backdrop background={background} />}
      {title && (
        <View style={[pageStyles.column, pageStyles.header]}>
          {back && (
            <IconButton
              icon="arrow-left"
              ground="card"
              label={t('actions.back')}
              onPress={back}
            />
          )}
          <View style={pageStyles.title}>
            <Copy variant={back ? 'headline' : 'title'} headingLevel={1}>
              {title}
            </Copy>
          </View>
          {actions}
        </View>
      )}
      {pinned && (
        <View style={[pageStyles.column, pageStyles.pinned]}>{pinned}</View>
      )}
      {children}
      {footer && (
        <View style={[pageStyles.column, pageStyles.footer]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const pageStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 64 },
  title: { flex: 1, paddingHorizontal: 4 },
  content: { paddingTop: 8, paddingBottom: 24, gap: CARD_GAP },
  pinned: { gap: 8 },
  footer: { paddingVertical: 10, gap: 4 },
});

/** What every page's scrolling content shares. */
export const PAGE_SCROLL = {
  tabIndex: 0,
  // On iOS this also scrolls the focused field into view.
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: StyleSheet.compose(
    pageStyles.column,
    pageStyles.content,
  ),
} as const;
