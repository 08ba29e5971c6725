import type { ReactElement } from 'react';
import { BoardText, fitText, type BoardTextProps } from '../parts/BoardText';
import { alignRect } from '../parts/rect';

/** The height of a `BoardText` rect that gives one line, or two lines, a font size of 1. */
const SINGLE_LINE_HEIGHT = 1 / 0.86;
const TWO_LINE_HEIGHT = 1 / 0.41;

/** Board text of at most `fontSize` in its own case. Text too long for one line uses the height of `rect` for two. */
export function SizedText({
  fontSize,
  rect,
  ...textProps
}: BoardTextProps & { fontSize: number }): ReactElement {
  const singleLineRect = alignRect(rect, rect.width, fontSize * SINGLE_LINE_HEIGHT);
  const twoLineRect = alignRect(rect, rect.width, Math.min(rect.height, fontSize * TWO_LINE_HEIGHT));
  const fitsOneLine =
    fitText(textProps.text, singleLineRect, true).fontSize >= twoLineRect.height / TWO_LINE_HEIGHT;
  return <BoardText keepsCase {...textProps} rect={fitsOneLine ? singleLineRect : twoLineRect} />;
}
