import { alignRect, splitColumns, splitRows, type Rect } from '../parts/rect';

interface CricketLayout {
  battingName: Rect;
  /** The innings, powerplay or free hit. */
  phase: Rect;
  runs: Rect;
  wickets: Rect;
  /** The overs and the run rate. */
  overs: Rect;
  /** The name and score of the side in the field. */
  fieldingSide: Rect;
  thisOver: Rect;
  extras: Rect;
  /** The chase or the result. */
  situation: Rect;
}

/** A taller landscape board is laid out at this ratio and centred, since its digits are limited by the width. */
const MIN_ASPECT_RATIO = 1.5;

/** The two sides' regions from top to bottom, with the home side above. */
function splitSides(
  rect: Rect,
  weights: [batting: number, fielding: number],
  gap: number,
  isHomeBatting: boolean,
): [batting: Rect, fielding: Rect] {
  if (isHomeBatting) return splitRows(rect, weights, gap);
  const [fielding, batting] = splitRows(rect, [weights[1], weights[0]], gap);
  return [batting, fielding];
}

function getLandscapeLayout(area: Rect, isHomeBatting: boolean): CricketLayout {
  const content = alignRect(area, area.width, Math.min(area.height, area.width / MIN_ASPECT_RATIO));
  const gap = content.height * 0.018;
  const [sides, overRow, situation] = splitRows(content, [67, 9.5, 10], gap);
  const [batting, fieldingSide] = splitSides(sides, [56, 9.5], gap, isHomeBatting);
  const [nameRow, scoreRow] = splitRows(batting, [10, 44.5], gap);
  const [battingName, phase] = splitColumns(nameRow, [60, 40], gap);
  const [runs, wickets, overs] = splitColumns(scoreRow, [60, 20, 20], gap * 2.5);
  const [thisOver, extras] = splitColumns(overRow, [72, 28], gap);
  return { battingName, phase, runs, wickets, overs, fieldingSide, thisOver, extras, situation };
}

function getUprightLayout(area: Rect, isHomeBatting: boolean): CricketLayout {
  const gap = area.height * 0.022;
  const [phase, sides, thisOver, extras, situation] = splitRows(area, [5, 64, 6, 4, 9], gap);
  const [batting, fieldingSide] = splitSides(sides, [56, 5], gap * 1.5, isHomeBatting);
  const [battingName, runs, figureRow] = splitRows(batting, [7, 24, 22], gap);
  const [wickets, overs] = splitColumns(figureRow, [45, 55], gap);
  return { battingName, phase, runs, wickets, overs, fieldingSide, thisOver, extras, situation };
}

export function getCricketLayout(area: Rect, isHomeBatting: boolean): CricketLayout {
  return (area.height > area.width ? getUprightLayout : getLandscapeLayout)(area, isHomeBatting);
}
