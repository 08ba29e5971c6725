import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEFT_TO_RIGHT } from '../../components/sharedStyles';
import { sizes } from '../../theme/tokens';

/** The space between Control's buttons. */
export const CONTROL_GAP = 6;

interface ButtonRowProps {
  children: ReactNode;
  /** The row's share of the column's free height. Without it the row is `minHeight` high. */
  flex?: number;
  minHeight?: number;
  /** True for a row that stands directly in the panel, which has no padding of its own. */
  isInset?: boolean;
  /** For keypads, and for buttons that correspond to the board's sides. */
  isLeftToRight?: boolean;
}

export function ButtonRow({
  children,
  flex,
  minHeight = sizes.touchTarget,
  isInset,
  isLeftToRight,
}: ButtonRowProps): ReactElement {
  return (
    <View style={[styles.row, { flex, minHeight }, isInset && styles.inset, isLeftToRight && LEFT_TO_RIGHT]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CONTROL_GAP },
  inset: { paddingHorizontal: CONTROL_GAP + 2 },
});
