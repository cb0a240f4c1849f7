import { StyleSheet } from 'react-native';

export const GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;

export const RADII = { field: 14, card: 20, hero: 28, pill: 26 };

export const CARD_SHADOW = '0px 2px 8px rgba(16, 32, 64, 0.07)';

/** The same on both sides, so that content stays centred in either direction. */
export const sideInset = (insets: { left: number; right: number }): number =>
  Math.max(insets.left, insets.right);

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  /** Ends apart while they fit on a line, and one under the other when text grows. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1, flexShrink: 1 },
  stack: { gap: CARD_GAP },
  tightStack: { gap: 4 },

  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
  },
});
