import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { sharedStyles } from '../../components/sharedStyles';
import { colors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

/** Keeps the height of an empty cell. */
const NO_BREAK_SPACE = '\u00A0';

interface ReportTableRow {
  name: string;
  cells: readonly (string | number)[];
  total?: string;
}

interface ReportTableProps {
  nameHeading?: string;
  headings: readonly string[];
  /** Adds a last column, of each row's `total`. */
  totalHeading?: string;
  rows: readonly ReportTableRow[];
  testID: string;
}

/** Every cell has one line of the same height, which keeps the separate columns aligned. */
function Cell({ style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText numberOfLines={1} maxFontSizeMultiplier={1.5} style={[styles.cell, style]} {...textProps} />
  );
}

/** Names and totals stay in place while the columns between them scroll. */
export function ReportTable({
  nameHeading = NO_BREAK_SPACE,
  headings,
  totalHeading,
  rows,
  testID,
}: ReportTableProps): ReactElement {
  const { translate } = useTranslator();
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const hasHiddenColumns = contentWidth > visibleWidth + 1;
  const table = (
    <View style={styles.table} testID={testID}>
      <View
        style={headings.length === 0 ? [styles.names, sharedStyles.fill] : [styles.names, styles.narrowNames]}
      >
        <Cell variant="caption">{nameHeading}</Cell>
        {rows.map((row, rowIndex) => (
          <Cell key={rowIndex} variant="label" style={styles.name}>
            {row.name}
          </Cell>
        ))}
      </View>
      {headings.length > 0 && (
        <ScrollView
          horizontal
          persistentScrollbar
          onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
          style={[sharedStyles.fill, hasHiddenColumns && styles.scrollingColumns]}
          contentContainerStyle={styles.columns}
        >
          {headings.map((heading, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              <Cell variant="caption">{heading}</Cell>
              {rows.map(({ name, cells }, rowIndex) => (
                <Cell
                  key={rowIndex}
                  variant="large"
                  isLeftToRight
                  accessibilityLabel={`${name}, ${heading}, ${cells[columnIndex]}`}
                >
                  {cells[columnIndex]}
                </Cell>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      {totalHeading !== undefined && (
        <View style={styles.column}>
          <Cell variant="caption">{totalHeading}</Cell>
          {rows.map(({ name, total }, rowIndex) => (
            <Cell
              key={rowIndex}
              variant="title"
              isLeftToRight
              accessibilityLabel={`${name}, ${totalHeading}, ${total}`}
            >
              {total}
            </Cell>
          ))}
        </View>
      )}
    </View>
  );
  return (
    <>
      {table}
      {hasHiddenColumns && (
        <View aria-hidden style={[sharedStyles.row, sharedStyles.centered]}>
          <Icon name="swap-horizontal" size={16} color={colors.caption} />
          <AppText variant="caption" style={sharedStyles.shrink}>
            {translate('common.moreColumns')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: spacing.xs },
  names: { alignItems: 'flex-start' },
  narrowNames: { minWidth: '16%', maxWidth: '40%' },
  name: { maxWidth: '100%' },
  columns: { flexGrow: 1, justifyContent: 'space-around' },
  scrollingColumns: { borderEndWidth: 1, borderColor: colors.border },
  column: { alignItems: 'center', paddingHorizontal: spacing.xs + 2 },
  cell: { lineHeight: 30 },
});
