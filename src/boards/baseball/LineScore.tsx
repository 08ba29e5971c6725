import { Fragment, type ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import { SIDE_INDEXES } from '../../domain/core/sides';
import type { BaseballRules } from '../../domain/engines/baseball/baseballRules';
import {
  AWAY_SIDE_INDEX,
  getHalfIndex,
  getInningNumber,
  getLineScore,
  getListedInningCount,
  HOME_SIDE_INDEX,
  UNPLAYED_HALF_MARK,
  type BaseballState,
} from '../../domain/engines/baseball/baseballState';
import type { MatchSession } from '../../domain/match/session';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { NameBand } from '../parts/NameBand';
import { insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';

/** A longer game shows the innings up to the current one. */
const MAX_SHOWN_INNING_COUNT = { landscape: 10, upright: 6 };
const TOTALS = ['runs', 'hits', 'errors'] as const;
const NAME_COLUMN_WEIGHT = 3.4;

interface Column {
  id: string;
  heading: string;
  /** By side index. */
  texts: string[];
  color: string;
  /** The side that is batting in this inning now. */
  activeSideIndex?: number;
}

interface LineScoreProps {
  session: MatchSession<BaseballRules, BaseballState>;
  rect: Rect;
  isUpright: boolean;
}

/** Runs by inning, then runs, hits and errors. The away side bats first, so its row is on top. */
export function LineScore({
  session: { state, rules, match },
  rect,
  isUpright,
}: LineScoreProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const inningNumber = getInningNumber(state.halfIndex);
  const shownCount = MAX_SHOWN_INNING_COUNT[isUpright ? 'upright' : 'landscape'];
  const firstIndex = Math.max(0, inningNumber - shownCount);
  const inningColumns = getLineScore(state, getListedInningCount(state, rules)).map(
    (scores, inningIndex): Column => ({
      id: `inning${inningIndex + 1}`,
      heading: String(inningIndex + 1),
      texts: scores.map((runs) =>
        String(runs ?? (state.ending && inningIndex < inningNumber ? UNPLAYED_HALF_MARK : '')),
      ),
      color: theme.accent,
      activeSideIndex: SIDE_INDEXES.find(
        (sideIndex) => !state.ending && getHalfIndex(inningIndex, sideIndex) === state.halfIndex,
      ),
    }),
  );
  const columns: Column[] = [
    ...inningColumns.slice(firstIndex, firstIndex + shownCount),
    ...TOTALS.map((total) => ({
      id: total,
      heading: translate(`baseball.board.${total}`),
      texts: state[total].map(String),
      color: theme.digit,
    })),
  ];
  const gap = rect.width * 0.005;
  const weights = [NAME_COLUMN_WEIGHT, ...columns.map(() => 1)];
  const [headingRow, awayRow, homeRow] = splitRows(rect, [8, 11, 11], gap);
  const headingCells = splitColumns(headingRow, weights, gap);

  function renderSide(sideIndex: number, row: Rect): ReactElement {
    const cells = splitColumns(row, weights, gap);
    return (
      <>
        <NameBand team={getItem(match.sides, sideIndex).teamSnapshot} rect={getItem(cells, 0)} />
        {columns.map(({ id, texts, color, activeSideIndex }, index) => {
          const cell = getItem(cells, index + 1);
          const isActive = activeSideIndex === sideIndex;
          const text = getItem(texts, sideIndex);
          return (
            <Fragment key={id}>
              <BoardBox rect={cell} color={isActive ? color : theme.unlitDigit} />
              {text !== '' && (
                <BoardText
                  text={text}
                  rect={insetRect(cell, cell.width * 0.14, gap)}
                  color={isActive ? theme.bg : color}
                  testID={`board-${id}-${sideIndex}`}
                />
              )}
            </Fragment>
          );
        })}
      </>
    );
  }

  return (
    <>
      {columns.map(({ id, heading }, index) => (
        <BoardText key={id} text={heading} rect={insetRect(getItem(headingCells, index + 1), gap * 1.5, 0)} />
      ))}
      {renderSide(AWAY_SIDE_INDEX, awayRow)}
      {renderSide(HOME_SIDE_INDEX, homeRow)}
    </>
  );
}
