import { alignRect, splitColumns, splitRows, type Rect } from './rect';

export interface SideLayout {
  name: Rect;
  score: Rect;
  /** Fouls, timeouts and other small counters. */
  counters: Rect;
}

export interface TwoSidedLayout {
  /** The clock, period, sets and banners. */
  header: Rect;
  sides: [SideLayout, SideLayout];
  /** Between the name bands: the possession arrow. */
  center: Rect;
  divider: Rect;
  /** A full-width row. Unless `isStacked`, it overlaps both sides' `counters`. */
  footer: Rect;
  /** True for an upright board, where the home side is above the away side. */
  isStacked: boolean;
}

/** In percent of a 16:9 board's height, so the clock gets 22.5% and a score 44.5%. */
const ROW_WEIGHTS = [22.5, 1.5, 9.5, 1.5, 44.5, 1, 9.5] as const;
/** A taller board is laid out at this ratio and centred, since its digits are limited by the width. */
const MIN_ASPECT_RATIO = 1.45;

function getColumnLayout(area: Rect): TwoSidedLayout {
  const content = alignRect(area, area.width, Math.min(area.height, area.width / MIN_ASPECT_RATIO));
  const [header, , names, , scores, , footer] = splitRows(content, ROW_WEIGHTS);
  const splitRow = (row: Rect): [Rect, Rect, Rect] => splitColumns(row, [46, 8, 46]);
  const [homeName, center, awayName] = splitRow(names);
  const [homeScore, scoreGap, awayScore] = splitRow(scores);
  const [homeCounters, , awayCounters] = splitRow(footer);
  return {
    header,
    sides: [
      { name: homeName, score: homeScore, counters: homeCounters },
      { name: awayName, score: awayScore, counters: awayCounters },
    ],
    center,
    divider: alignRect(scoreGap, Math.max(1, area.width * 0.003), scoreGap.height * 0.94),
    footer,
    isStacked: false,
  };
}

function getStackedSide(rect: Rect): SideLayout {
  const [name, score, counters] = splitRows(rect, [16, 70, 12], rect.height * 0.04);
  return { name, score, counters };
}

function getStackedLayout(area: Rect): TwoSidedLayout {
  const [header, home, gap, away, footer] = splitRows(area, [10, 38, 4, 38, 4], area.height * 0.012);
  return {
    header,
    sides: [getStackedSide(home), getStackedSide(away)],
    center: alignRect(gap, gap.height, gap.height),
    divider: alignRect(gap, 0, 0),
    footer,
    isStacked: true,
  };
}

/** The layout of a board with one large score for each of two sides, within the safe `area`. */
export function getTwoSidedLayout(area: Rect): TwoSidedLayout {
  return area.height > area.width ? getStackedLayout(area) : getColumnLayout(area);
}
