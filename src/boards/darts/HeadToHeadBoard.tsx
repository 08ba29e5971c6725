import { Fragment, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import type { DartsRules } from '../../domain/engines/darts/dartsRules';
import type { DartsState } from '../../domain/engines/darts/dartsState';
import type { BoardProps } from '../boardProps';
import { splitColumns, splitRows } from '../parts/rect';
import { SideScores } from '../parts/SideScores';
import { getTwoSidedLayout } from '../parts/twoSidedLayout';
import { LegCounters } from './LegCounters';
import { PlayerFigures } from './PlayerFigures';
import { VisitStatus } from './VisitStatus';

/** The board for two players. */
export function HeadToHeadBoard({ session, area }: BoardProps<DartsRules, DartsState>): ReactElement {
  const { state, rules, match } = session;
  const layout = getTwoSidedLayout(area);
  const [homeLegs, status, awayLegs] = splitColumns(layout.header, [22, 52, 22], area.width * 0.02);
  const [headlineRect, detailRect] = splitRows(status, [11, 9], status.height * 0.06);
  return (
    <>
      <VisitStatus session={session} headlineRect={headlineRect} detailRect={detailRect} />
      <SideScores
        layout={layout}
        sides={match.sides}
        scoreTexts={state.players.map((player) => String(player.remaining))}
        marker={{
          sideIndex: state.throwerIndex,
          icon: state.winnerIndex === null ? 'bullseye-arrow' : 'trophy',
        }}
      />
      {state.players.map((player, sideIndex) => (
        <Fragment key={sideIndex}>
          <LegCounters
            player={player}
            sideIndex={sideIndex}
            rules={rules}
            rect={sideIndex === 0 ? homeLegs : awayLegs}
          />
          <PlayerFigures
            player={player}
            sideIndex={sideIndex}
            rect={getItem(layout.sides, sideIndex).counters}
          />
        </Fragment>
      ))}
    </>
  );
}
