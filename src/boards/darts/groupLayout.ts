import { createRange } from '../../domain/core/arrays';
import { alignRect, insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';

export interface PlayerLayout {
  /** Null for the thrower of a landscape board, who has the whole top row. */
  panel: Rect | null;
  name: Rect;
  legs: Rect;
  score: Rect;
  /** The average and the last visit; null on a card that is too low for them. */
  figures: Rect | null;
}

interface GroupLayout {
  /** The checkout hint and the darts of this visit. */
  headline: Rect;
  detail: Rect;
  /** The thrower, then the other players in throwing order. */
  players: PlayerLayout[];
}

/** With more waiting players, a landscape board has two rows of them and an upright board two columns. */
const MAX_SINGLE_ROW_COUNT = 4;
const MAX_SINGLE_COLUMN_COUNT = 2;
/** The height of three seven-segment digits over their width. */
const SCORE_HEIGHT_RATIO = 0.449;
/** The height of two lines of figures over their width. */
const MAX_FIGURES_HEIGHT_RATIO = 0.4;
/** In multiples of the name's height. */
const MIN_BODY_HEIGHT_WITH_FIGURES = 2.8;
/** A board or card of at least this aspect ratio, such as a short phone's preview, sets its small text side by side. */
const MIN_WIDE_BOARD_ASPECT_RATIO = 2.1;
const MIN_WIDE_CARD_ASPECT_RATIO = 2.4;

/** A name row of at least this aspect ratio has room for the caption of the legs. */
const MIN_CAPTIONED_ASPECT_RATIO = 6;

function splitNameRow(row: Rect): Pick<PlayerLayout, 'name' | 'legs'> {
  const legsWidth = row.height * (row.width / row.height < MIN_CAPTIONED_ASPECT_RATIO ? 1.1 : 2.4);
  const [name, legs] = splitColumns(row, [row.width - legsWidth, legsWidth], row.height * 0.1);
  return { name, legs };
}

/** `nameHeight` is fixed; the score takes the height that its width allows, and the figures the rest. */
function getCardLayout(panel: Rect, nameHeight: number): PlayerLayout {
  const padding = nameHeight * 0.14;
  const [nameRow, body] = splitRows(panel, [nameHeight, panel.height - nameHeight]);
  const content = insetRect(body, Math.max(padding, panel.width * 0.05), padding);
  if (content.height < nameHeight * MIN_BODY_HEIGHT_WITH_FIGURES) {
    return { ...splitNameRow(nameRow), panel, score: content, figures: null };
  }
  if (content.width / content.height >= MIN_WIDE_CARD_ASPECT_RATIO) {
    const [score, figures] = splitColumns(content, [52, 48], padding);
    return { ...splitNameRow(nameRow), panel, score, figures: insetRect(figures, 0, figures.height * 0.15) };
  }
  const spareHeight = Math.max(nameHeight * 0.65, content.height - content.width * SCORE_HEIGHT_RATIO);
  const figuresHeight = Math.min(spareHeight, content.width * MAX_FIGURES_HEIGHT_RATIO);
  const [score, figures] = splitRows(content, [content.height - figuresHeight, figuresHeight], padding / 2);
  return { ...splitNameRow(nameRow), panel, score, figures };
}

/** `cardCount` equal cards in reading order. A short last row is centred. */
function splitCards(rect: Rect, cardCount: number, columnCount: number, gap: number): Rect[] {
  const createWeights = (count: number): number[] => createRange(count).map(() => 1);
  const columnGap = gap * 1.3;
  const pitch = (rect.width + columnGap) / columnCount;
  return splitRows(rect, createWeights(Math.ceil(cardCount / columnCount)), gap).flatMap((row, rowIndex) => {
    const count = Math.min(columnCount, cardCount - rowIndex * columnCount);
    return splitColumns(
      alignRect(row, count * pitch - columnGap, row.height),
      createWeights(count),
      columnGap,
    );
  });
}

function splitThrowerDetails(
  rect: Rect,
  isWide: boolean,
  gap: number,
): [name: Rect, headline: Rect, detail: Rect, figures: Rect] {
  if (!isWide) return splitRows(rect, [10.3, 9.7, 6.5, 6.5], gap);
  const [name, status, figures] = splitRows(rect, [12, 11.5, 10], gap);
  const [headline, detail] = splitColumns(status, [56, 44], 3 * gap);
  return [name, headline, detail, figures];
}

function getLandscapeLayout(area: Rect, waitingCount: number): GroupLayout {
  const gap = area.height * 0.028;
  const [throwerRow, waitingRect] = splitRows(area, [36.5, 50.5], gap * 1.2);
  const scoreWidth = Math.min(throwerRow.height / SCORE_HEIGHT_RATIO, area.width * 0.57);
  const [details, score] = splitColumns(throwerRow, [area.width - scoreWidth, scoreWidth], gap);
  const [nameRow, headline, detail, figures] = splitThrowerDetails(
    details,
    area.width / area.height >= MIN_WIDE_BOARD_ASPECT_RATIO,
    gap * 0.4,
  );
  const isSingleRow = waitingCount <= MAX_SINGLE_ROW_COUNT;
  const cards = splitCards(waitingRect, waitingCount, Math.ceil(waitingCount / (isSingleRow ? 1 : 2)), gap);
  const nameHeight = area.height * (isSingleRow ? 0.104 : 0.09);
  return {
    headline,
    detail,
    players: [
      { ...splitNameRow(nameRow), panel: null, score, figures },
      ...cards.map((card) => getCardLayout(card, nameHeight)),
    ],
  };
}

function getUprightLayout(area: Rect, waitingCount: number): GroupLayout {
  const gap = area.height * 0.016;
  const [headline, detail, throwerCard, waitingRect] = splitRows(area, [6, 4, 33, 54], gap);
  const cards = splitCards(waitingRect, waitingCount, waitingCount > MAX_SINGLE_COLUMN_COUNT ? 2 : 1, gap);
  return {
    headline,
    detail,
    players: [
      getCardLayout(throwerCard, area.height * 0.055),
      ...cards.map((card) => getCardLayout(card, area.height * 0.038)),
    ],
  };
}

export function getGroupLayout(area: Rect, playerCount: number): GroupLayout {
  return (area.height > area.width ? getUprightLayout : getLandscapeLayout)(area, playerCount - 1);
}
