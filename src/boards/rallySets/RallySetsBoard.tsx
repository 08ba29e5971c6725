import { Fragment, type ReactElement } from 'react';
import { getServeIcon } from '../../components/serveIcon';
import { getItem } from '../../domain/core/arrays';
import type { RallyRules } from '../../domain/engines/rallySets/rules';
import {
  getDisplayedPoints,
  getRemainingTimeoutCount,
  type RallyState,
} from '../../domain/engines/rallySets/state';
import type { ScorePair } from '../../domain/engines/sets/scorePairs';
import { getResultLabel } from '../../domain/match/resultLabel';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { CountDots } from '../parts/CountDots';
import { Digits } from '../parts/Digits';
import { alignRect, splitColumns, type Rect } from '../parts/rect';
import { SideScores } from '../parts/SideScores';
import { getRallyLayout } from './rallyLayout';
import { RallyStatus } from './RallyStatus';

/** The width of one finished set's score, in row heights. */
const SET_SCORE_WIDTH = 2.9;

function SetHistory({
  completedSets,
  rect,
}: {
  completedSets: readonly ScorePair[];
  rect: Rect;
}): ReactElement {
  const row = alignRect(
    rect,
    Math.min(rect.width, completedSets.length * rect.height * SET_SCORE_WIDTH),
    rect.height,
  );
  const cells = splitColumns(
    row,
    completedSets.map(() => 1),
    row.width / completedSets.length / 8,
  );
  return (
    <>
      {cells.map((cell, setIndex) => (
        <BoardText
          key={setIndex}
          text={getItem(completedSets, setIndex).join('–')}
          rect={cell}
          isLeftToRight
          testID={`board-set-${setIndex}`}
        />
      ))}
    </>
  );
}

export function RallySetsBoard({ session, area }: BoardProps<RallyRules, RallyState>): ReactElement {
  const { state, rules, match } = session;
  const { translate } = useTranslator();
  const { theme } = useBoardAppearance();
  const layout = getRallyLayout(area, rules.timeoutCount > 0);
  const serverIndex = getResultLabel(session) ? null : state.serve.sideIndex;
  return (
    <>
      <RallyStatus session={session} rect={layout.status} />
      <SideScores
        layout={layout.scores}
        sides={match.sides}
        scoreTexts={getDisplayedPoints(state, rules).map(String)}
        marker={{ sideIndex: serverIndex, icon: getServeIcon(match.sportId) }}
      />
      {layout.sides.map((side, sideIndex) => (
        <Fragment key={sideIndex}>
          <BoardText text={translate(`rallySets.${rules.setName}.plural`)} rect={side.setsLabel} />
          <Digits
            text={String(getItem(state.setWinCounts, sideIndex))}
            rect={side.setCount}
            color={theme.accent}
            pulses
            testID={`board-sets-${sideIndex}`}
          />
          {rules.timeoutCount > 0 && (
            <CountDots
              icon="timer-outline"
              filledCount={getRemainingTimeoutCount(state, sideIndex, rules)}
              totalCount={rules.timeoutCount}
              rect={side.timeouts}
              alignment={side.timeoutsAlignment}
            />
          )}
        </Fragment>
      ))}
      {state.completedSets.length > 0 && (
        <SetHistory completedSets={state.completedSets} rect={layout.history} />
      )}
    </>
  );
}
