import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

/** Numbers in a table's fixed columns grow only this much with the system font size. */
export const MAX_CELL_FONT_SCALE = 1.2;

/** Rows of a virtualised list that together look like one card. */
export const tableStyles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlightedRow: {
    paddingStart: spacing.sm - 3,
    borderStartWidth: 4,
    borderStartColor: colors.primary,
    backgroundColor: colors.accentFill,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  emptyRow: { padding: spacing.lg },
  cells: { flexDirection: 'row', alignItems: 'center' },
});
