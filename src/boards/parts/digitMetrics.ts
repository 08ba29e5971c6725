import { PLAIN_LINE_HEIGHT } from '../../theme/tokens';
import { estimateTextWidth, PLAIN_CAP_HEIGHT } from './textMetrics';

/** Scores to 999, clocks to 99:59, and tennis's advantage. */
const SEGMENT_TEXT = /^(\d{0,3}|AD|-|\d{1,2}:\d\d(\.\d{1,2})?|\d{1,2}\.\d{1,2})$/;

/** DSEG7's advance widths, in em. Its digits are 1 em high and its decimal point has no width. */
const SEGMENT_DIGIT_WIDTH = 0.816;
const SEGMENT_COLON_WIDTH = 0.2;
const SEGMENT_LINE_HEIGHT = 1.1;
/** Negative letter spacing, in em: tight within a score, looser where a colon or point needs room. */
const SCORE_TRACKING = -0.11;
const CLOCK_TRACKING = -0.02;

interface DigitLayout {
  /** Every segment of every position, or null for the plain face. */
  unlitText: string | null;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  width: number;
}

function canUseSegments(text: string): boolean {
  return SEGMENT_TEXT.test(text);
}

function getUnlitText(text: string, minDigitCount: number): string {
  const pattern = text.replace(/[^:.]/g, '8');
  const digitCount = pattern.replace(/[:.]/g, '').length;
  return '8'.repeat(Math.max(0, minDigitCount - digitCount)) + pattern;
}

/** The largest digits, at most `height` high, that fit `width`. */
export function layOutDigits(
  text: string,
  width: number,
  height: number,
  isSevenSegment: boolean,
  minDigitCount: number,
): DigitLayout {
  if (!isSevenSegment || !canUseSegments(text)) {
    const unitWidth = estimateTextWidth(text);
    const fontSize = Math.max(1, Math.min(height / PLAIN_CAP_HEIGHT, width / unitWidth));
    return {
      unlitText: null,
      fontSize,
      lineHeight: fontSize * PLAIN_LINE_HEIGHT,
      letterSpacing: 0,
      width: unitWidth * fontSize,
    };
  }
  const unlitText = getUnlitText(text, minDigitCount);
  const tracking = /[:.]/.test(text) ? CLOCK_TRACKING : SCORE_TRACKING;
  const digitCount = unlitText.split('8').length - 1;
  const unitWidth =
    digitCount * SEGMENT_DIGIT_WIDTH +
    (text.includes(':') ? SEGMENT_COLON_WIDTH : 0) +
    (unlitText.length - 1) * tracking;
  const fontSize = Math.max(1, Math.min(height, width / unitWidth));
  return {
    unlitText,
    fontSize,
    lineHeight: fontSize * SEGMENT_LINE_HEIGHT,
    letterSpacing: tracking * fontSize,
    width: unitWidth * fontSize,
  };
}
