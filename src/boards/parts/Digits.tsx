import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { memoizeByValue } from '../../components/memoizeByValue';
import { fonts } from '../../theme/tokens';
import { useBoardAppearance } from './BoardCanvas';
import { layOutDigits } from './digitMetrics';
import { PulseOnChange } from './PulseOnChange';
import { alignRect, getRectStyle, insetRect, type Alignment, type Rect } from './rect';

/** Room beside the digits, in em, so that the text neither wraps nor clips. */
const SIDE_MARGIN = 0.15;

export interface DigitsProps {
  text: string;
  rect: Rect;
  /** The theme's digit colour by default. */
  color?: string;
  /** Unlit digits fill the positions before a shorter `text`. */
  minDigitCount?: number;
  alignment?: Alignment;
  /** Animates each change of `text`; for scores, not clocks. */
  pulses?: boolean;
  testID?: string;
}

/** A component of its own, so that a new number does not render it again. */
const UnlitDigits = memoizeByValue(function UnlitDigits({
  text,
  style,
}: {
  text: string;
  style: TextStyle;
}): ReactElement {
  const { theme } = useBoardAppearance();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.segment, style, { color: theme.unlitDigit }]}>
      {text}
    </Text>
  );
});

/** A number as high as `rect`, shrunk to fit its width, in the seven-segment face where that applies. */
export const Digits = memoizeByValue(function Digits({
  text,
  rect,
  color,
  minDigitCount = 1,
  alignment,
  pulses,
  testID,
}: DigitsProps): ReactElement {
  const { theme, isSevenSegment, isAnimated } = useBoardAppearance();
  const { unlitText, width, ...metrics } = layOutDigits(
    text,
    rect.width,
    rect.height,
    isSevenSegment,
    minDigitCount,
  );
  const margin = metrics.fontSize * SIDE_MARGIN;
  const frameStyle = getRectStyle(
    insetRect(alignRect(rect, width, metrics.lineHeight, alignment), -margin, 0),
  );
  // Both layers end at the same right edge, which puts each lit digit on its unlit one.
  const segmentStyle = { ...metrics, paddingRight: margin - metrics.letterSpacing };
  const faceStyle = unlitText === null ? [styles.plain, metrics] : [styles.segment, segmentStyle];
  const layers = (
    <>
      {unlitText !== null && <UnlitDigits text={unlitText} style={segmentStyle} />}
      <Text allowFontScaling={false} testID={testID} style={[faceStyle, { color: color ?? theme.digit }]}>
        {text}
      </Text>
    </>
  );
  if (!pulses || !isAnimated) return <View style={frameStyle}>{layers}</View>;
  return (
    <PulseOnChange value={text} style={frameStyle}>
      {layers}
    </PulseOnChange>
  );
});

const styles = StyleSheet.create({
  plain: { fontFamily: fonts.bold, textAlign: 'center', writingDirection: 'ltr', includeFontPadding: false },
  segment: {
    position: 'absolute',
    top: 0,
    right: 0,
    fontFamily: fonts.segment,
    writingDirection: 'ltr',
    includeFontPadding: false,
  },
});
