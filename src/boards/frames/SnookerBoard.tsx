import { Fragment, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import {
  getBallOnValue,
  getFrameIndex,
  getRemainingPoints,
  getRequiredSnookerCount,
  type SnookerRules,
  type SnookerState,
} from '../../domain/engines/frames/snookerState';
import { getBallColor } from '../../theme/snookerColors';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText } from '../parts/BoardText';
import { Digits } from '../parts/Digits';
import { alignRect, splitColumns, splitRows, type Rect } from '../parts/rect';
import { SideScores } from '../parts/SideScores';
import { getTwoSidedLayout } from '../parts/twoSidedLayout';
import { useResultText } from '../parts/useResultText';
import { StatusLines } from './StatusLines';

function FrameCount({ rect, framesWon }: { rect: Rect; framesWon: number }): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const [labelRect, countRect] = splitRows(rect, [30, 70], rect.height * 0.04);
  return (
    <>
      <BoardText text={translate('frames.form.framesWon')} rect={labelRect} />
      <Digits text={String(framesWon)} rect={countRect} color={theme.accent} />
    </>
  );
}

export function SnookerBoard({ session, area }: BoardProps<SnookerRules, SnookerState>): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const resultText = useResultText(session);
  const { rules, state, match } = session;
  const { frame } = state;
  const layout = getTwoSidedLayout(area);
  const [homeFrames, status, awayFrames] = splitColumns(layout.header, [17, 66, 17], area.width * 0.02);
  const isInPlay = resultText === null;
  const ballOnValue = getBallOnValue(frame);
  const ballSize = Math.min(layout.center.width, layout.center.height) * 0.8;
  const ballRect = alignRect(layout.center, ballSize, ballSize);
  const frameText = translate('frames.period.frame', { number: getFrameIndex(state, rules) + 1 });
  const remainingText = translate('frames.board.remaining', {
    points: getRemainingPoints(frame),
    count: frame.redCount,
  });

  function getCounterText(sideIndex: number): string | null {
    if (!isInPlay)
      return translate('frames.board.highestBreak', { points: getItem(state.highestBreaks, sideIndex) });
    if (sideIndex === frame.strikerIndex && frame.breakPoints > 0)
      return translate('frames.board.break', { points: frame.breakPoints });
    const count = getRequiredSnookerCount(frame, rules, sideIndex);
    return count > 0 ? translate('frames.board.snookersRequired', { count }) : null;
  }

  return (
    <>
      <StatusLines
        rect={layout.isStacked ? layout.header : status}
        banner={resultText ?? (frame.isRespottedBlack ? translate('frames.snooker.respottedBlack') : null)}
        title={frameText}
        caption={isInPlay ? remainingText : frameText}
      />
      <SideScores
        layout={layout}
        sides={match.sides}
        scoreTexts={frame.points.map(String)}
        marker={{ sideIndex: isInPlay ? frame.strikerIndex : null, icon: 'play' }}
      />
      {isInPlay &&
        (ballOnValue === null ? (
          <BoardIcon icon="palette" rect={ballRect} />
        ) : (
          <BoardBox
            rect={ballRect}
            radius={ballSize}
            color={getBallColor(ballOnValue)}
            borderColor={theme.label}
          />
        ))}
      {layout.sides.map(({ counters }, sideIndex) => {
        const framesWon = getItem(state.framesWon, sideIndex);
        const [stackedFramesRect, stackedCounterRect] = splitColumns(counters, [38, 62], area.width * 0.02);
        const counterText = getCounterText(sideIndex);
        return (
          <Fragment key={sideIndex}>
            {layout.isStacked ? (
              <BoardText
                text={translate('frames.board.framesWon', { framesWon })}
                rect={stackedFramesRect}
                alignment="left"
              />
            ) : (
              <FrameCount rect={sideIndex === 0 ? homeFrames : awayFrames} framesWon={framesWon} />
            )}
            {counterText !== null && (
              <BoardText
                text={counterText}
                rect={layout.isStacked ? stackedCounterRect : counters}
                alignment={layout.isStacked ? 'right' : 'center'}
                color={theme.accent}
                testID={`board-counter-${sideIndex}`}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
}
