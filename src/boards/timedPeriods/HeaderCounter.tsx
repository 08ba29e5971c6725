import type { ReactElement } from 'react';
import { memoizeByValue } from '../../components/memoizeByValue';
import type { Timer } from '../../domain/core/clock';
import type { ClockFormat } from '../../translations/formatClock';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { ClockDigits } from '../parts/ClockDigits';
import { Digits } from '../parts/Digits';
import { splitRows, type Rect } from '../parts/rect';

interface CaptionedProps {
  caption: string;
  rect: Rect;
  testID: string;
}

function splitCaption(rect: Rect): [caption: Rect, digits: Rect] {
  return splitRows(rect, [33, 64], rect.height * 0.03);
}

/** A number below its caption, beside the game clock: the period, the target, a shoot-out score. */
export const HeaderCounter = memoizeByValue(function HeaderCounter({
  caption,
  text,
  rect,
  testID,
}: CaptionedProps & { text: string }): ReactElement {
  const [captionRect, digitsRect] = splitCaption(rect);
  return (
    <>
      <BoardText text={caption} rect={captionRect} />
      <Digits text={text} rect={digitsRect} testID={testID} />
    </>
  );
});

/** A countdown below its caption, beside the game clock: the shot clock, a timeout. */
export function HeaderCountdown({
  caption,
  timer,
  format,
  rect,
  testID,
}: CaptionedProps & { timer: Timer; format?: ClockFormat }): ReactElement {
  const { theme } = useBoardAppearance();
  const [captionRect, digitsRect] = splitCaption(rect);
  return (
    <>
      <BoardText text={caption} rect={captionRect} />
      <ClockDigits
        timer={timer}
        format={format}
        rect={digitsRect}
        color={theme.alert}
        minDigitCount={2}
        testID={testID}
      />
    </>
  );
}
