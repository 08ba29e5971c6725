import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from '../../components/sharedStyles';
import { useWindowSize } from '../../components/WindowSizeProvider';
import { CONTROL_DEFS } from '../../controls/controlDefs';
import { CONTROL_GAP } from '../../controls/parts/ButtonRow';
import { UNDO_BAR_HEIGHT } from '../../controls/parts/UndoBar';
import type { MatchSession } from '../../domain/match/session';
import { darkColors, sizes } from '../../theme/tokens';
import { BoardPreview } from './BoardPreview';

const MIN_PREVIEW_HEIGHT = 72;
const BAR_HEIGHT = UNDO_BAR_HEIGHT + CONTROL_GAP;

interface ControlLayoutProps {
  session: MatchSession;
  /** False behind the fullscreen board, where the preview is left out. */
  isVisible: boolean;
  header: ReactNode;
  /** End Match, once the rules have decided the match. As high as `undoBar`, and out of reach of a late scoring tap. */
  resultBar: ReactNode;
  undoBar: ReactNode;
}

/**
 * Upright, the preview is above the panel and takes the height that the panel leaves. In landscape they are side by side.
 * Both layouts hold the panel in a `ScrollView` with one `key`, so that a rotation keeps its open dialog and typed digits.
 */
export function ControlLayout({
  session,
  isVisible,
  header,
  resultBar,
  undoBar,
}: ControlLayoutProps): ReactElement {
  const { width, height } = useWindowSize();
  const insets = useSafeAreaInsets();
  const {
    Panel,
    hidesPreview,
    decidedMinHeight,
    minHeight: playingMinHeight,
  } = CONTROL_DEFS[session.sport.boardLayout];
  const minHeight = resultBar ? (decidedMinHeight ?? playingMinHeight) : playingMinHeight;
  const paddingBottom = Math.max(insets.bottom, CONTROL_GAP);
  const freeHeight = height - insets.top - sizes.header - paddingBottom - BAR_HEIGHT * (resultBar ? 2 : 1);

  if (width > height) {
    const sideInset = Math.max(insets.left, insets.right);
    const columnWidth = width / 2 - sideInset;
    return (
      <View style={[styles.page, styles.landscape, { paddingBottom, paddingHorizontal: sideInset }]}>
        <View style={styles.column}>
          {header}
          <View style={[sharedStyles.fill, styles.previewFrame]}>
            {isVisible && (
              <BoardPreview
                session={session}
                width={columnWidth}
                height={Math.min(columnWidth * 0.75, freeHeight - CONTROL_GAP)}
              />
            )}
          </View>
          {resultBar}
          {undoBar}
        </View>
        <ScrollView
          key="panel"
          style={sharedStyles.fill}
          contentContainerStyle={[styles.landscapePanel, { minHeight, paddingTop: insets.top + CONTROL_GAP }]}
        >
          <Panel session={session} />
        </ScrollView>
      </View>
    );
  }

  const previewHeight = Math.max(
    MIN_PREVIEW_HEIGHT,
    Math.min((width * 9) / 16, freeHeight - minHeight - CONTROL_GAP),
  );
  return (
    <View style={[styles.page, styles.column, { paddingBottom }]}>
      <View>
        {header}
        {isVisible && !hidesPreview && (
          <BoardPreview session={session} width={width} height={previewHeight} />
        )}
      </View>
      {resultBar}
      <ScrollView
        key="panel"
        scrollEnabled={false}
        style={sharedStyles.fill}
        contentContainerStyle={styles.column}
        testID="control-panel"
      >
        <Panel session={session} />
      </ScrollView>
      {undoBar}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkColors.page },
  landscape: { flexDirection: 'row' },
  column: { flex: 1, gap: CONTROL_GAP },
  previewFrame: { justifyContent: 'center' },
  landscapePanel: { flexGrow: 1, gap: CONTROL_GAP },
});
