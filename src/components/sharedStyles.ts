import { StyleSheet, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, sizes, spacing } from '../theme/tokens';

/** Keeps boards, clocks, score lines and scoring columns left to right in Hebrew. */
export const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  mirrored: { transform: [{ scaleX: -1 }] },
  /** The `contentContainerStyle` of a management screen's scroll view or list. */
  content: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.md,
  },
});
