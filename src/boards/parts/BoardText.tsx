import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getLineStyle } from '../../components/getLineStyle';
import { memoizeByValue } from '../../components/memoizeByValue';
import { fonts } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useBoardAppearance } from './BoardCanvas';
import { alignRect, getRectStyle, insetRect, type Alignment, type Rect } from './rect';
import { estimateBlockWidth, splitIntoTwoLines } from './textMetrics';

const LINE_HEIGHT = 1.2;
/** The font size of one line, and of two lines, as a fraction of the rect's height. */
const SINGLE_LINE_SCALE = 0.86;
const TWO_LINE_SCALE = 0.41;
const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export interface BoardTextProps {
  text: string;
  rect: Rect;
  /** The theme's label colour by default. */
  color?: string;
  alignment?: Alignment;
  /** Text is upper case by default. */
  keepsCase?: boolean;
  isRegular?: boolean;
  /** For a score line or signed number that stands alone. */
  isLeftToRight?: boolean;
  testID?: string;
}

/** The lines and font size at which `text` fills the height of `rect`, shrunk or wrapped to fit its width. */
export function fitText(
  text: string,
  rect: Rect,
  keepsCase = false,
): { lineCount: number; fontSize: number; width: number } {
  const shownText = keepsCase ? text : text.toUpperCase();
  const fitLines = (lines: string[], scale: number): ReturnType<typeof fitText> => {
    const unitWidth = estimateBlockWidth(lines);
    const fontSize = Math.max(1, Math.min(rect.height * scale, rect.width / unitWidth));
    return { lineCount: lines.length, fontSize, width: unitWidth * fontSize };
  };
  const singleLine = fitLines([shownText], SINGLE_LINE_SCALE);
  if (singleLine.fontSize >= rect.height * TWO_LINE_SCALE) return singleLine;
  const twoLines = fitLines(splitIntoTwoLines(shownText), TWO_LINE_SCALE);
  return twoLines.fontSize > singleLine.fontSize ? twoLines : singleLine;
}

/** Plain-face text that always fits `rect`. */
export const BoardText = memoizeByValue(function BoardText({
  text,
  rect,
  color,
  alignment = 'center',
  keepsCase,
  isRegular,
  isLeftToRight,
  testID,
}: BoardTextProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { isRightToLeft } = useTranslator();
  const { lineCount, fontSize, width } = fitText(text, rect, keepsCase);
  const lineHeight = fontSize * LINE_HEIGHT;
  const frame = alignRect(rect, rect.width, Math.max(rect.height, lineHeight * lineCount + 1));
  return (
    <View
      style={[
        getRectStyle(insetRect(frame, -1, 0)),
        styles.frame,
        { alignItems: FLEX_ALIGNMENTS[alignment] },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={lineCount}
        testID={testID}
        style={[
          styles.text,
          !keepsCase && styles.upperCase,
          isRegular && styles.regular,
          getLineStyle(fontSize, lineHeight),
          // The width of the longer line makes the text wrap where `fitText` split it.
          lineCount > 1 && { maxWidth: width + 2 },
          {
            color: color ?? theme.label,
            textAlign: alignment,
            writingDirection: isRightToLeft && !isLeftToRight ? 'rtl' : 'ltr',
          },
        ]}
      >
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  text: { fontFamily: fonts.bold, includeFontPadding: false },
  regular: { fontFamily: fonts.regular },
  upperCase: { textTransform: 'uppercase' },
});
