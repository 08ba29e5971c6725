import { createRange } from '../../domain/core/arrays';
import { alignRect, insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';

/** One cell of each numeric column. `games` has no width on a board without games. */
interface ScoreCells {
  sets: Rect[];
  games: Rect;
  points: Rect;
}

export interface TennisSideLayout extends ScoreCells {
  panel: Rect;
  stripe: Rect;
  name: Rect;
  /** Who serves and from which court. */
  serve: Rect;
}

interface TennisLayout {
  banner: Rect;
  headings: ScoreCells;
  sides: TennisSideLayout[];
}

interface TennisColumns {
  /** The number of finished sets. */
  setCount: number;
  hasGames: boolean;
}

/** In row heights. A name that the finished sets would leave less room than this goes above them. */
const MIN_NAME_WIDTH = 0.95;
const SET_WIDTH = 0.46;
/** As a fraction of the header's height. */
const HEADING_HEIGHT = 0.74;

/** Splits `rect` into `setCount` cells of at most `maxCellWidth` at its right edge, and the rest. */
function splitSetCells(
  rect: Rect,
  setCount: number,
  maxCellWidth: number,
  maxShare: number,
): [rest: Rect, cells: Rect[]] {
  const width = Math.min(setCount * maxCellWidth, rect.width * maxShare);
  const cells = splitColumns(
    alignRect(rect, width, rect.height, 'right'),
    createRange(setCount).map(() => 1),
  );
  return [{ ...rect, width: rect.width - width }, cells];
}

function getStripe(panel: Rect): Rect {
  return { ...panel, width: Math.min(panel.height * 0.07, panel.width * 0.03) };
}

/** A panel without its stripe and padding. */
function getPanelContent(panel: Rect): Rect {
  const stripeWidth = getStripe(panel).width;
  return { ...panel, x: panel.x + 2 * stripeWidth, width: panel.width - 3 * stripeWidth };
}

function getRowLayout(area: Rect, { setCount, hasGames }: TennisColumns): TennisLayout {
  const [header, ...panels] = splitRows(area, [10, 44, 44], area.height * 0.015);
  const rowHeight = panels[0].height;
  const content = getPanelContent(panels[0]);
  const pointsWidth = Math.min(rowHeight * 1.26, content.width * 0.415);
  const gamesWidth = hasGames ? Math.min(pointsWidth * 0.54, content.width * 0.18) : 0;
  const gapWidth = content.width * (hasGames ? 0.005 : 0.03);
  const detailsWidth = content.width - gamesWidth - gapWidth - pointsWidth;
  const [details, games, , points] = splitColumns(content, [detailsWidth, gamesWidth, gapWidth, pointsWidth]);
  const isNameBesideSets = detailsWidth >= rowHeight * (MIN_NAME_WIDTH + setCount * SET_WIDTH);
  const [beforeSets, sets] = splitSetCells(details, setCount, rowHeight * SET_WIDTH, 0.66);
  const getCellRect = (column: Rect, row: Rect, heightShare: number): Rect =>
    alignRect({ ...column, y: row.y, height: row.height }, column.width, row.height * heightShare);

  const sides = panels.map((panel): TennisSideLayout => {
    const [upperRow, lowerRow] = splitRows(insetRect(panel, 0, rowHeight * 0.06), [42, 58]);
    const [, nameRow, serveRow] = splitRows(panel, [31, 38, 20, 11]);
    return {
      panel,
      stripe: getStripe(panel),
      name: isNameBesideSets ? getCellRect(beforeSets, nameRow, 1) : getCellRect(details, upperRow, 0.9),
      serve: isNameBesideSets ? getCellRect(beforeSets, serveRow, 1) : getCellRect(beforeSets, lowerRow, 0.4),
      sets: sets.map((column) =>
        isNameBesideSets ? getCellRect(column, panel, 0.52) : getCellRect(column, lowerRow, 0.85),
      ),
      games: getCellRect(insetRect(games, games.width * 0.06, 0), panel, 0.58),
      points: getCellRect(points, panel, 0.82),
    };
  });
  return {
    banner: { ...header, width: beforeSets.x + beforeSets.width - header.x },
    headings: {
      sets: sets.map((column) => getCellRect(column, header, HEADING_HEIGHT)),
      games: getCellRect(games, header, HEADING_HEIGHT),
      points: getCellRect(points, header, HEADING_HEIGHT),
    },
    sides,
  };
}

/** Upright, both sides' sets and games face the headings between the two panels. */
function getStackedLayout(area: Rect, { setCount, hasGames }: TennisColumns): TennisLayout {
  const [banner, pointsHeading, homePanel, headingRow, awayPanel] = splitRows(
    area,
    [6, 3.5, 42, 3, 42],
    area.height * 0.008,
  );
  const splitNumbers = (row: Rect): Omit<ScoreCells, 'points'> => {
    const content = { ...getPanelContent(homePanel), y: row.y, height: row.height };
    const [setsArea, games] = splitColumns(content, [70, hasGames ? 30 : 0]);
    const [, sets] = splitSetCells(
      setsArea,
      setCount,
      content.width / (hasGames ? 5 : Math.max(1, setCount)),
      1,
    );
    return { sets, games };
  };
  const createSide = (
    panel: Rect,
    name: Rect,
    serve: Rect,
    points: Rect,
    numbers: Rect,
  ): TennisSideLayout => ({
    panel,
    stripe: getStripe(panel),
    name,
    serve,
    points,
    ...splitNumbers(numbers),
  });
  const gap = homePanel.height * 0.025;
  const [homeName, homeServe, homePoints, homeNumbers] = splitRows(
    insetRect(getPanelContent(homePanel), 0, gap),
    [16, 8, 52, 20],
    gap,
  );
  const [awayNumbers, awayPoints, awayName, awayServe] = splitRows(
    insetRect(getPanelContent(awayPanel), 0, gap),
    [20, 52, 16, 8],
    gap,
  );
  return {
    banner,
    headings: { ...splitNumbers(headingRow), points: pointsHeading },
    sides: [
      createSide(homePanel, homeName, homeServe, homePoints, homeNumbers),
      createSide(awayPanel, awayName, awayServe, awayPoints, awayNumbers),
    ],
  };
}

export function getTennisLayout(area: Rect, columns: TennisColumns): TennisLayout {
  return area.height > area.width ? getStackedLayout(area, columns) : getRowLayout(area, columns);
}
