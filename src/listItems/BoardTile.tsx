import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { toIconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import type { BoardDef } from '../domain/sports/sportDef';
import { spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

/** The longest name of one word still fits two columns on a small phone. */
const MAX_FONT_SCALE = 1.6;

interface BoardTileProps {
  board: BoardDef;
  columnCount: number;
  onPress: () => void;
  testID: string;
}

/** A cell of the picker's grid. */
export function BoardTile({ board, columnCount, onPress, testID }: BoardTileProps): ReactElement {
  const name = useTranslator().translateLabel({ key: board.nameKey });
  return (
    <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
      <Card onPress={onPress} accessibilityLabel={name} style={styles.card} testID={testID}>
        <IconTile icon={toIconName(board.icon)} />
        <AppText variant="label" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: spacing.xs },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + 2,
  },
});
