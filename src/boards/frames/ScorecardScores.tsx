import { Fragment, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { getItem } from '../../domain/core/arrays';
import type { Scorecard } from '../../domain/engines/frames/scorecard';
import type { MatchSide } from '../../domain/match/match';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { splitColumns } from '../parts/rect';
import { SideScores } from '../parts/SideScores';
import type { TwoSidedLayout } from '../parts/twoSidedLayout';

const SHOWN_ROUND_COUNT = 7;

interface ScorecardScoresProps {
  layout: TwoSidedLayout;
  sides: readonly MatchSide[];
  scorecard: Scorecard;
  marker: { sideIndex: number | null; icon: IconName };
}

/** Both scores, each above that side's points in the latest rounds. */
export function ScorecardScores({ layout, sides, scorecard, marker }: ScorecardScoresProps): ReactElement {
  const { theme } = useBoardAppearance();
  const rounds = scorecard.rounds.slice(-SHOWN_ROUND_COUNT);
  return (
    <>
      <SideScores layout={layout} sides={sides} scoreTexts={scorecard.points.map(String)} marker={marker} />
      {layout.sides.map(({ counters }, sideIndex) =>
        splitColumns(counters, Array<number>(SHOWN_ROUND_COUNT).fill(1), counters.height * 0.12).map(
          (cell, index) => {
            const round = rounds[index];
            const points = round && getItem(round.points, sideIndex);
            return (
              <Fragment key={`${sideIndex}-${index}`}>
                <BoardBox rect={cell} color={theme.unlitDigit} />
                {points !== undefined && (
                  <BoardText
                    text={points === 0 ? '–' : String(points)}
                    rect={cell}
                    color={points === 0 ? theme.label : theme.accent}
                  />
                )}
              </Fragment>
            );
          },
        ),
      )}
    </>
  );
}
