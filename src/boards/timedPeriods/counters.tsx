import { createGameCountdown, type ClockState } from '../../domain/core/clock';
import type { Suspension } from '../../domain/engines/timedPeriods/state';
import { getTextColorOn } from '../../theme/contrast';
import { BoardBanner } from '../parts/BoardBanner';
import { BoardBox } from '../parts/BoardBox';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText } from '../parts/BoardText';
import { ClockText } from '../parts/ClockDigits';
import { CountDots } from '../parts/CountDots';
import { insetRect, splitColumns } from '../parts/rect';
import { estimateTextWidth } from '../parts/textMetrics';
import { CARD_COLORS } from './cardColors';
import type { Counter } from './CounterRow';

/** The font size of a caption and of a number, as fractions of the row's height. */
const CAPTION_SCALE = 0.56;
const NUMBER_SCALE = 0.88;
const SPACE_RATIO = 0.15;

export function createFoulCounter(
  caption: string,
  foulCount: number,
  color: string,
  testID: string,
): Counter {
  const ratios = [
    estimateTextWidth(caption.toUpperCase()) * CAPTION_SCALE,
    SPACE_RATIO,
    estimateTextWidth(String(foulCount)) * NUMBER_SCALE * 1.2,
  ] as const;
  return {
    key: 'fouls',
    aspectRatio: ratios[0] + ratios[1] + ratios[2],
    render(rect) {
      const [captionRect, , numberRect] = splitColumns(rect, ratios);
      return (
        <>
          <BoardText text={caption} rect={captionRect} alignment="left" />
          <BoardText
            text={String(foulCount)}
            rect={insetRect(numberRect, 0, -rect.height * 0.1)}
            color={color}
            alignment="left"
            testID={testID}
          />
        </>
      );
    },
  };
}

export function createBonusCounter(text: string, color: string, testID: string): Counter {
  return {
    key: 'bonus',
    aspectRatio: estimateTextWidth(text.toUpperCase()) * 0.5 + 0.35,
    render: (rect) => (
      <BoardBanner text={text} rect={insetRect(rect, 0, rect.height * 0.14)} color={color} testID={testID} />
    ),
  };
}

export function createTimeoutCounter(remainingCount: number, allowance: number): Counter {
  return {
    key: 'timeouts',
    aspectRatio: 0.65 + allowance * 0.52,
    render: (rect) => (
      <CountDots icon="timer-outline" filledCount={remainingCount} totalCount={allowance} rect={rect} />
    ),
  };
}

/** A card with the number shown to the side on it. */
export function createCardCounter(color: string, cardCount: number, testID: string): Counter {
  return {
    key: testID,
    aspectRatio: 0.75,
    render: (rect) => (
      <>
        <BoardBox rect={rect} color={color} />
        <BoardText
          text={String(cardCount)}
          rect={insetRect(rect, rect.width * 0.08)}
          color={getTextColorOn(color)}
          testID={testID}
        />
      </>
    ),
  };
}

/** The time left, after a tag in the card's colour that holds the player's number where it is known. */
export function createSuspensionCounter(
  suspension: Suspension,
  clock: ClockState,
  color: string,
  testID: string,
): Counter {
  const { seq, kind, playerNumber, startPlayedTimeMs, durationMs } = suspension;
  const tagColor = CARD_COLORS[kind] ?? color;
  const textColor = getTextColorOn(tagColor);
  const ratios = [0.9, SPACE_RATIO, estimateTextWidth('0:00') * NUMBER_SCALE] as const;
  return {
    key: `suspension-${seq}`,
    aspectRatio: ratios[0] + ratios[1] + ratios[2],
    render(rect) {
      const [tagColumn, , timeRect] = splitColumns(rect, ratios);
      const tagRect = insetRect(tagColumn, 0, rect.height * 0.1);
      const contentRect = insetRect(tagRect, rect.height * 0.05);
      return (
        <>
          <BoardBox rect={tagRect} color={tagColor} />
          {playerNumber === undefined ? (
            <BoardIcon icon="account-clock" rect={contentRect} color={textColor} />
          ) : (
            <BoardText text={String(playerNumber)} rect={contentRect} color={textColor} />
          )}
          <ClockText
            timer={createGameCountdown(clock, startPlayedTimeMs, durationMs)}
            rect={timeRect}
            color={color}
            alignment="left"
            testID={testID}
          />
        </>
      );
    },
  };
}

/** "+2" for the suspensions that the row has no room for. */
export function createOverflowCounter(hiddenCount: number, color: string): Counter {
  return {
    key: 'overflow',
    aspectRatio: 0.8,
    render: (rect) => <BoardText text={`+${hiddenCount}`} rect={rect} color={color} isLeftToRight />,
  };
}
