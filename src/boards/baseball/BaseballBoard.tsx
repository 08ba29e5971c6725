import { Fragment, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import type { BaseballRules } from '../../domain/engines/baseball/baseballRules';
import {
  getBattingSideIndex,
  getInningNumber,
  isBottomHalf,
  type BaseballState,
} from '../../domain/engines/baseball/baseballState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText } from '../parts/BoardText';
import { CountDots } from '../parts/CountDots';
import { Digits } from '../parts/Digits';
import { NameBand } from '../parts/NameBand';
import { alignRect, splitColumns, splitRows } from '../parts/rect';
import { useResultText } from '../parts/useResultText';
import { getBaseballLayout } from './baseballLayout';
import { Diamond } from './Diamond';
import { LineScore } from './LineScore';

type BaseballBoardProps = BoardProps<BaseballRules, BaseballState>;

/** The inning, with an arrow that points up in the top half. */
function Inning({ session: { state }, area }: BaseballBoardProps): ReactElement {
  const { theme } = useBoardAppearance();
  const [arrowRect, numberRect] = splitColumns(area, [1, 1.1]);
  return (
    <>
      <BoardIcon
        icon={isBottomHalf(state.halfIndex) ? 'triangle-down' : 'triangle'}
        rect={alignRect(arrowRect, area.height * 0.8, area.height * 0.6, 'right')}
        color={theme.accent}
      />
      <Digits
        text={String(getInningNumber(state.halfIndex))}
        rect={numberRect}
        color={theme.accent}
        alignment="left"
        testID="board-inning"
      />
    </>
  );
}

function Count({ session: { state, rules }, area }: BaseballBoardProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const counters = [
    { name: 'balls', count: state.ballCount, limit: rules.ballsPerWalk, color: theme.accent },
    { name: 'strikes', count: state.strikeCount, limit: rules.strikesPerOut, color: theme.digit },
    { name: 'outs', count: state.outCount, limit: rules.outsPerHalfInning, color: theme.alert },
  ] as const;
  const rows = splitRows(area, [1, 1, 1]);
  return (
    <>
      {counters.map(({ name, count, limit, color }, index) => {
        const [labelRect, dotsRect] = splitColumns(getItem(rows, index), [1, 2.3]);
        return (
          <Fragment key={name}>
            <BoardText text={translate(`baseball.board.${name}`)} rect={labelRect} />
            <CountDots
              filledCount={count}
              totalCount={limit - 1}
              rect={dotsRect}
              color={color}
              alignment="left"
            />
          </Fragment>
        );
      })}
    </>
  );
}

export function BaseballBoard({ session, area }: BaseballBoardProps): ReactElement {
  const { translate } = useTranslator();
  const { state, match } = session;
  const layout = getBaseballLayout(area);
  const resultText = useResultText(session);
  const [lineScoreRect, resultRect] = splitRows(layout.lineScore, [21, 9], layout.lineScore.height * 0.04);
  const battingSideIndex = resultText ? null : getBattingSideIndex(state.halfIndex);
  return (
    <>
      {layout.sides.map(({ name, score }, sideIndex) => (
        <Fragment key={sideIndex}>
          <NameBand
            team={getItem(match.sides, sideIndex).teamSnapshot}
            rect={name}
            markerIcon={sideIndex === battingSideIndex ? 'baseball-bat' : undefined}
            markerTestID={`board-marker-${sideIndex}`}
          />
          <Digits
            text={String(getItem(state.runs, sideIndex))}
            rect={score}
            minDigitCount={2}
            pulses
            testID={`board-score-${sideIndex}`}
          />
        </Fragment>
      ))}
      <LineScore
        session={session}
        rect={resultText ? lineScoreRect : layout.lineScore}
        isUpright={area.height > area.width}
      />
      {resultText ? (
        <>
          <BoardText text={translate('baseball.ending.final')} rect={layout.inning} />
          <BoardIcon icon="baseball" rect={layout.diamond} />
          {state.ending !== null && state.ending !== 'final' && (
            <BoardText text={translate(`baseball.ending.${state.ending}`)} rect={layout.count} />
          )}
          <BoardBanner text={resultText} rect={resultRect} testID="board-result" />
        </>
      ) : (
        <>
          <Inning session={session} area={layout.inning} />
          <Diamond bases={state.bases} rect={layout.diamond} />
          <Count session={session} area={layout.count} />
        </>
      )}
    </>
  );
}
