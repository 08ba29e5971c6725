import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardCanvas } from '../boards/parts/BoardCanvas';
import { Digits } from '../boards/parts/Digits';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { DEFAULT_THEME } from '../theme/boardThemes';
import { spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

const BOARD_SIZE = { width: 280, height: 148 };
const SCORE_RECTS = [0, 160].map((x) => ({ x, y: 36, width: 120, height: 76 }));

/** Home's empty state: a board at 0–0 above the button that starts the first match. */
export function NoMatchesCard({ action }: { action: ReactNode }): ReactElement {
  const { translate } = useTranslator();
  return (
    <Card style={styles.card} testID="no-matches">
      <View aria-hidden style={styles.board}>
        <BoardCanvas {...BOARD_SIZE} theme={DEFAULT_THEME} isSevenSegment isAnimated={false}>
          {SCORE_RECTS.map((rect) => (
            <Digits key={rect.x} text="0" minDigitCount={2} rect={rect} />
          ))}
        </BoardCanvas>
      </View>
      <View style={styles.content}>
        <AppText role="heading" variant="heading" isCentered>
          {translate('setup.home.emptyTitle')}
        </AppText>
        <AppText isCentered style={styles.message}>
          {translate('setup.home.emptyMessage')}
        </AppText>
        {action}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  board: { alignItems: 'center', backgroundColor: DEFAULT_THEME.bg },
  content: { gap: spacing.xs, padding: spacing.lg + spacing.xs },
  message: { marginBottom: spacing.lg },
});
