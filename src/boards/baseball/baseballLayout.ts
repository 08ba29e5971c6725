import { alignRect, splitColumns, splitRows, type Rect } from '../parts/rect';
import type { SideLayout } from '../parts/twoSidedLayout';

interface BaseballLayout {
  /** Home first. */
  sides: Pick<SideLayout, 'name' | 'score'>[];
  inning: Rect;
  diamond: Rect;
  /** Balls, strikes and outs. */
  count: Rect;
  lineScore: Rect;
}

/** A taller landscape board is laid out at this ratio and centred, since its digits are limited by the width. */
const MIN_ASPECT_RATIO = 1.5;

function getLandscapeLayout(area: Rect): BaseballLayout {
  const content = alignRect(area, area.width, Math.min(area.height, area.width / MIN_ASPECT_RATIO));
  // In percent of a 16:9 board's height, so a score gets 44.5%.
  const [names, , scores, , lineScore] = splitRows(content, [10, 2, 44.5, 3, 30.5]);
  const splitRow = (row: Rect): [Rect, Rect, Rect] => splitColumns(row, [42.2, 14, 42.2], area.width * 0.008);
  const [homeName, inning, awayName] = splitRow(names);
  const [homeScore, center, awayScore] = splitRow(scores);
  const [diamond, count] = splitRows(center, [19, 24], center.height * 0.03);
  const sides = [
    { name: homeName, score: homeScore },
    { name: awayName, score: awayScore },
  ];
  return { sides, inning, diamond, count, lineScore };
}

function getUprightLayout(area: Rect): BaseballLayout {
  const gap = area.height * 0.02;
  const [homeName, homeScore, awayName, awayScore, situation, lineScore] = splitRows(
    area,
    [6, 23, 6, 23, 14, 16],
    gap,
  );
  const [inning, diamond, count] = splitColumns(situation, [1, 1.2, 1.2], gap);
  const sides = [
    { name: homeName, score: homeScore },
    { name: awayName, score: awayScore },
  ];
  return { sides, inning: alignRect(inning, inning.width, inning.height / 2), diamond, count, lineScore };
}

export function getBaseballLayout(area: Rect): BaseballLayout {
  return area.height > area.width ? getUprightLayout(area) : getLandscapeLayout(area);
}
