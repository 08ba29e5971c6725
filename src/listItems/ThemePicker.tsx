import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { BoardCanvas } from '../boards/parts/BoardCanvas';
import { Digits } from '../boards/parts/Digits';
import { sharedStyles } from '../components/sharedStyles';
import { BOARD_THEMES } from '../theme/boardThemes';
import { colors, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

const SWATCH = { width: 64, height: 48 };
const DIGITS_RECT = { x: 4, y: 11, width: 56, height: 26 };

const MIN_PITCH = SWATCH.width + 2 + spacing.md;

/** Widens the swatches until the row ends halfway through one, which shows that it scrolls. */
function getSwatchWidth(rowWidth: number): number {
  const visibleCount = Math.floor(rowWidth / MIN_PITCH - 0.5) + 0.5;
  return Math.max(MIN_PITCH, rowWidth / visibleCount) - spacing.md;
}

interface ThemePickerProps {
  themeId: string;
  isSevenSegment: boolean;
  onChange: (themeId: string) => void;
}

/** A scrolling row of the board themes. */
export function ThemePicker({ themeId, isSevenSegment, onChange }: ThemePickerProps): ReactElement {
  const { translateLabel } = useTranslator();
  const [rowWidth, setRowWidth] = useState(0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {BOARD_THEMES.map((theme) => (
        <Pressable
          key={theme.id}
          role="radio"
          aria-checked={theme.id === themeId}
          accessibilityLabel={translateLabel({ key: `common.theme.${theme.id}` })}
          onPress={() => onChange(theme.id)}
          testID={`theme-${theme.id}`}
          style={({ pressed }) => [
            styles.swatch,
            { width: getSwatchWidth(rowWidth), backgroundColor: theme.bg },
            theme.id === themeId && styles.selected,
            pressed && sharedStyles.pressed,
          ]}
        >
          <BoardCanvas {...SWATCH} theme={theme} isSevenSegment={isSevenSegment} isAnimated={false}>
            <Digits text="24" rect={DIGITS_RECT} />
          </BoardCanvas>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.xs + 1 },
  swatch: {
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
  selected: { outlineWidth: 3, outlineOffset: 2, outlineStyle: 'solid', outlineColor: colors.primary },
});
