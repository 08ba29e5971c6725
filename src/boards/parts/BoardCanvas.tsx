import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEFT_TO_RIGHT } from '../../components/sharedStyles';
import { DEFAULT_THEME, type BoardTheme } from '../../theme/boardThemes';

interface BoardAppearance {
  theme: BoardTheme;
  isSevenSegment: boolean;
  /** Off on the TV, which is drawn from plain state. */
  isAnimated: boolean;
}

export interface BoardCanvasProps extends BoardAppearance {
  width: number;
  height: number;
  testID?: string;
}

const BoardAppearanceContext = createContext<BoardAppearance>({
  theme: DEFAULT_THEME,
  isSevenSegment: true,
  isAnimated: false,
});

export function useBoardAppearance(): BoardAppearance {
  return useContext(BoardAppearanceContext);
}

/** The read-only, left-to-right surface on which board parts are positioned by `Rect`. */
export function BoardCanvas({
  width,
  height,
  theme,
  isSevenSegment,
  isAnimated,
  testID,
  children,
}: BoardCanvasProps & { children: ReactNode }): ReactElement {
  const appearance = useMemo(
    () => ({ theme, isSevenSegment, isAnimated }),
    [theme, isSevenSegment, isAnimated],
  );
  return (
    <View
      testID={testID}
      style={[styles.canvas, LEFT_TO_RIGHT, { width, height, backgroundColor: theme.bg }]}
    >
      <BoardAppearanceContext value={appearance}>{children}</BoardAppearanceContext>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { overflow: 'hidden', pointerEvents: 'none' } });
