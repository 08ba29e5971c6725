import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { createGameCountdown, type ClockState } from '../../domain/core/clock';
import type { Suspension } from '../../domain/engines/timedPeriods/state';
import { getTextColorOn } from '../../theme/contrast';
import { BoardBanner } from '../parts/BoardBanner';
import { BoardBox } from '../parts/BoardBox';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText } from '../parts/BoardText';
import { ClockText } from '../parts/ClockDigits';
import { CountDots } from '../parts/CountDots';
import { insetRect, splitColumns, type Rect } from '../parts/rect';
import { estimateTextWidth } from '../parts/textMetrics';
import { CARD_COLORS } from './cardColors';
import type { Counter } from './CounterRow';

/** The font size of a caption and of a number, as fractions of the row's height. */
const CAPTION_SCALE = 0.56;
const NUMBER_SCALE = 0.88;
const SPACE_RATIO = 0.15;
const ICON_RATIO = 0.7;

/** A number after an icon: the abbreviated form of the fouls and the timeouts. */
function createIconCounter(
  key: string,
  icon: IconName,
  count: number,
  color?: string,
  testID?: string,
): Counter {
  const ratios = [ICON_RATIO, estimateTextWidth(String(count)) * NUMBER_SCALE] as const;
  return {
    key,
    aspectRatio: ratios[0] + ratios[1],
    render(rect) {
      const [iconRect, numberRect] = splitColumns(rect, ratios);
      return (
        <>
          <BoardIcon icon={icon} rect={iconRect} />
          <BoardText text={String(count)} rect={numberRect} color={color} testID={testID} />
        </>
      );
    },
  };
}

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
    abbreviate: () => createIconCounter('fouls', 'whistle', foulCount, color, testID),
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

export function createBonusCounter(text: string, shortText: string, color: string, testID: string): Counter {
  return {
    key: 'bonus',
    abbreviate: () => createBonusCounter(shortText, shortText, color, testID),
    aspectRatio: estimateTextWidth(text.toUpperCase()) * 0.5 + 0.35,
    render: (rect) => (
      <BoardBanner text={text} rect={insetRect(rect, 0, rect.height * 0.14)} color={color} testID={testID} />
    ),
  };
}

export function createTimeoutCounter(remainingCount: number, allowance: number): Counter {
  return {
    key: 'timeouts',
    isOptional: true,
    abbreviate: () => createIconCounter('timeouts', 'timer-outline', remainingCount),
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
    isOptional: true,
    render: (rect) => (
      <>
        <BoardBox rect={rect} color={color} />
        <BoardText
          text={String(cardCount)}
          rect={insetRect(rect, rect.width * 0.08, 0)}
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
  const key = `suspension-${seq}`;
  const renderTime = (rect: Rect): ReactElement => (
    <ClockText
      timer={createGameCountdown(clock, startPlayedTimeMs, durationMs)}
      rect={rect}
      color={color}
      alignment="left"
      testID={testID}
    />
  );
  return {
    key,
    abbreviate: () => ({ key, aspectRatio: ratios[2], render: renderTime }),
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
          {renderTime(timeRect)}
        </>
      );
    },
  };
}

/** "+2" for the suspensions that the row has no room for. */
export function createOverflowCounter(hiddenCount: number, color: string): Counter {
  return {
    key: 'overflow',
    aspectRatio: 1,
    render: (rect) => <BoardText text={`+${hiddenCount}`} rect={rect} color={color} isLeftToRight />,
  };
}
