import { Fragment, type ReactElement } from 'react';
import { createRange, getItem } from '../../domain/core/arrays';
import { hasSets, type DartsRules } from '../../domain/engines/darts/dartsRules';
import type { DartsState } from '../../domain/engines/darts/dartsState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText } from '../parts/BoardText';
import { Digits } from '../parts/Digits';
import { NameBand } from '../parts/NameBand';
import { alignRect, insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';
import { PlayerFigures } from './PlayerFigures';
import { VisitStatus } from './VisitStatus';

/** Up to this many players, an upright board has one column. */
const MAX_SINGLE_COLUMN_COUNT = 4;
/** Up to this many players, a landscape board has one row. */
const MAX_SINGLE_ROW_COUNT = 3;
/** A cell is at most this high for its width, which limits the digits. */
const MAX_CELL_HEIGHT_RATIO = 1.25;

/** One cell for each player in reading order: in one or two rows, or on an upright board in one or two columns. */
function getCells(rect: Rect, playerCount: number, isUpright: boolean, gap: number): Rect[] {
  const uprightColumnCount = playerCount > MAX_SINGLE_COLUMN_COUNT ? 2 : 1;
  const landscapeColumnCount = playerCount > MAX_SINGLE_ROW_COUNT ? Math.ceil(playerCount / 2) : playerCount;
  const columnCount = isUpright ? uprightColumnCount : landscapeColumnCount;
  const createWeights = (count: number): number[] => createRange(count).map(() => 1);
  return splitRows(rect, createWeights(Math.ceil(playerCount / columnCount)), gap).flatMap((row) =>
    splitColumns(row, createWeights(columnCount), gap),
  );
}

/** The board for three to eight players. The thrower's cell is outlined. */
export function PlayerGridBoard({ session, area }: BoardProps<DartsRules, DartsState>): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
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
        const slot = getItem(cells, sideIndex);
        const cell = alignRect(slot, slot.width, Math.min(slot.height, slot.width * MAX_CELL_HEIGHT_RATIO));
        const isThrower = sideIndex === state.throwerIndex;
        const [nameRect, scoreRect, legsRect, figuresRect] = splitRows(
          insetRect(cell, gap * 1.7, gap * 1.2),
          [7.5, 18, 5.5, 4.5],
          gap * 0.6,
        );
        const markerSize = Math.min(legsRect.height, legsRect.width * 0.15);
        const legsText = translate(hasSets(rules) ? 'darts.board.setsAndLegs' : 'darts.board.legs', {
          sets: player.setCount,
          legs: player.legCount,
        });
        return (
          <Fragment key={sideIndex}>
            <BoardBox rect={cell} color={isThrower ? theme.accent : theme.unlitDigit} radius={gap * 1.5} />
            <BoardBox rect={insetRect(cell, gap * 0.4)} color={theme.bg} radius={gap * 1.1} />
            <NameBand team={getItem(match.sides, sideIndex).teamSnapshot} rect={nameRect} />
            {isThrower && (
              <BoardIcon
                icon={markerIcon}
                rect={alignRect(legsRect, markerSize, markerSize, 'left')}
                color={theme.accent}
                testID={`board-marker-${sideIndex}`}
              />
            )}
            <Digits
              text={String(player.remaining)}
              rect={scoreRect}
              minDigitCount={3}
              pulses
              testID={`board-score-${sideIndex}`}
            />
            <BoardText
              text={legsText}
              rect={insetRect(legsRect, markerSize * 1.2, 0)}
              color={theme.accent}
              testID={`board-legs-${sideIndex}`}
            />
            <PlayerFigures
              player={player}
              sideIndex={sideIndex}
              rect={insetRect(figuresRect, gap * 0.4, 0)}
            />
          </Fragment>
        );
      })}
    </>
  );
}
