import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { sharedStyles } from '../../components/sharedStyles';
import { useWindowSize } from '../../components/WindowSizeProvider';
import { sizes, spacing } from '../../theme/tokens';

interface CompetitionListProps<Item> extends Omit<FlatListProps<Item>, 'ListHeaderComponent'> {
  /** The next step, the tabs and the tab's own controls. They scroll with the list. */
  header: ReactNode;
  /** True when the items are rows of a table, with no space between them. */
  isTable?: boolean;
}

/** The virtualised body of a competition's screen. */
export function CompetitionList<Item>({
  header,
  isTable,
  ...listProps
}: CompetitionListProps<Item>): ReactElement {
  return (
    <FlatList
      windowSize={3}
      {...listProps}
      ListHeaderComponent={<View style={[styles.header, isTable && styles.aboveTable]}>{header}</View>}
      contentContainerStyle={[sharedStyles.content, isTable ? styles.table : styles.cards]}
      testID="competition-list"
    />
  );
}

/** The width of an item of `CompetitionList`. */
export function useContentWidth(): number {
  return Math.min(useWindowSize().width, sizes.content) - 2 * spacing.lg;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.xs },
  aboveTable: { marginBottom: spacing.md },
  table: { gap: 0 },
  cards: { gap: spacing.sm },
});
