import { Fragment, type ReactElement } from 'react';
import { createRange, getItem } from '../../domain/core/arrays';
import type { DartsRules } from '../../domain/engines/darts/dartsRules';
import type { DartsState } from '../../domain/engines/darts/dartsState';
import type { BoardProps } from '../boardProps';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { Digits } from '../parts/Digits';
import { NameBand } from '../parts/NameBand';
import { insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';
import { LegCounters } from './LegCounters';
import { PlayerFigures } from './PlayerFigures';
import { VisitStatus } from './VisitStatus';

/** Up to this many players, an upright board has one column. */
const MAX_SINGLE_COLUMN_COUNT = 4;

/** One cell for each player in reading order: in two rows, or in one or two columns on an upright board. */
function getCells(rect: Rect, playerCount: number, isUpright: boolean, gap: number): Rect[] {
  const uprightColumnCount = playerCount > MAX_SINGLE_COLUMN_COUNT ? 2 : 1;
  const columnCount = isUpright ? uprightColumnCount : Math.ceil(playerCount / 2);
  const createWeights = (count: number): number[] => createRange(count).map(() => 1);
  return splitRows(rect, createWeights(Math.ceil(playerCount / columnCount)), gap).flatMap((row) =>
    splitColumns(row, createWeights(columnCount), gap),
  );
}

/** The board for three to eight players. The thrower's cell is outlined. */
export function PlayerGridBoard({ session, area }: BoardProps<DartsRules, DartsState>): ReactElement {
  const { theme } = useBoardAppearance();
  const { state, rules, match } = session;
  const isUpright = area.height > area.width;
  const gap = Math.min(area.width, area.height) * 0.016;
  const [header, grid] = splitRows(area, [10, 80], gap);
  const [headlineRect, detailRect] = (isUpright ? splitRows : splitColumns)(header, [1, 1], gap);
  const cells = getCells(grid, state.players.length, isUpright, gap);
  const markerIcon = state.winnerIndex === null ? 'bullseye-arrow' : 'trophy';
  return (
    <>
      <VisitStatus session={session} headlineRect={headlineRect} detailRect={detailRect} />
      {state.players.map((player, sideIndex) => {
        const cell = getItem(cells, sideIndex);
        const isThrower = sideIndex === state.throwerIndex;
        const [nameRect, scoreRow, figuresRect] = splitRows(insetRect(cell, gap), [8, 21, 6], gap / 2);
        const [scoreRect, legsRect] = splitColumns(scoreRow, [78, 20], gap);
        return (
          <Fragment key={sideIndex}>
            <BoardBox
              rect={cell}
              borderColor={isThrower ? theme.accent : theme.unlitDigit}
              radius={gap * 1.5}
            />
            <NameBand
              team={getItem(match.sides, sideIndex).teamSnapshot}
              rect={nameRect}
              markerIcon={isThrower ? markerIcon : undefined}
              markerTestID={`board-marker-${sideIndex}`}
            />
            <Digits
              text={String(player.remaining)}
              rect={scoreRect}
              minDigitCount={3}
              pulses
              testID={`board-score-${sideIndex}`}
            />
            <LegCounters player={player} sideIndex={sideIndex} rules={rules} rect={legsRect} />
            <PlayerFigures player={player} sideIndex={sideIndex} rect={figuresRect} />
          </Fragment>
        );
      })}
    </>
  );
}
