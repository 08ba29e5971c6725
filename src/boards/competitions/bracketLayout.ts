import type { Fixture } from '../../domain/competitions/fixture';
import { getItem } from '../../domain/core/arrays';
import type { ReadingDirection } from '../parts/readingDirection';
import { splitColumns, type Rect } from '../parts/rect';
import type { BracketSection } from './boardPages';

export interface BracketLayout {
  /** One for each round. */
  columns: Rect[];
  boxes: { fixture: Fixture; rect: Rect }[];
  /** Straight line segments. */
  connectors: Rect[];
  /** Above the third-place match. */
  thirdPlaceHeading: Rect | null;
  fontSize: number;
  /** The first round is at its start edge. */
  direction: ReadingDirection;
}

/** The least height of a fixture's box, in multiples of the font size. */
const MIN_BOX_HEIGHT = 2.4;

/** The number of box heights that `section` needs. The third-place match goes below the final. */
export function getBracketRowCount({ rounds, thirdPlaceFixture }: BracketSection): number {
  return Math.max(getItem(rounds, 0).fixtures.length, thirdPlaceFixture ? 3.15 : 1);
}

/** Places each fixture of `section` midway between the two that feed it, within `area`. */
export function layOutBracket(
  section: BracketSection,
  area: Rect,
  maxFontSize: number,
  direction: ReadingDirection,
): BracketLayout {
  const gap = area.width * (0.14 / section.rounds.length);
  const columns = splitColumns(
    area,
    section.rounds.map(() => 1),
    gap,
  );
  const columnWidth = getItem(columns, 0).width;
  const maxBoxHeight = (area.height / getBracketRowCount(section)) * 0.86;
  const fontSize = Math.min(maxFontSize, maxBoxHeight / MIN_BOX_HEIGHT, columnWidth / 8.5);
  const boxHeight = Math.min(maxBoxHeight, fontSize * 4.6);
  const thickness = Math.max(1.5, fontSize * 0.07);

  const boxes: BracketLayout['boxes'] = [];
  const connectors: Rect[] = [];
  section.rounds.forEach(({ fixtures }, roundIndex) => {
    const column = getItem(columns, roundIndex);
    const pitch = area.height / fixtures.length;
    fixtures.forEach((fixture, index) => {
      const centerY = area.y + (index + 0.5) * pitch;
      boxes.push({ fixture, rect: { ...column, y: centerY - boxHeight / 2, height: boxHeight } });
      if (roundIndex === 0) return;
      const line = { x: column.x - gap, y: centerY - thickness / 2, width: gap / 2, height: thickness };
      const jointX = column.x - gap / 2;
      connectors.push(
        { ...line, y: line.y - pitch / 4 },
        { ...line, y: line.y + pitch / 4 },
        { ...line, x: jointX },
        { x: jointX - thickness / 2, y: line.y - pitch / 4, width: thickness, height: pitch / 2 + thickness },
      );
    });
  });

  const thirdPlaceRect = {
    ...getItem(columns, columns.length - 1),
    y: area.y + area.height - boxHeight,
    height: boxHeight,
  };
  if (section.thirdPlaceFixture) boxes.push({ fixture: section.thirdPlaceFixture, rect: thirdPlaceRect });
  const headingHeight = Math.min(fontSize * 1.2, (area.height - 3 * boxHeight) / 2);
  const orientRect = (rect: Rect): Rect => direction.orientRect(rect, area);
  return {
    columns: columns.map(orientRect),
    boxes: boxes.map(({ fixture, rect }) => ({ fixture, rect: orientRect(rect) })),
    connectors: connectors.map(orientRect),
    thirdPlaceHeading:
      section.thirdPlaceFixture &&
      orientRect({ ...thirdPlaceRect, y: thirdPlaceRect.y - headingHeight, height: headingHeight }),
    fontSize,
    direction,
  };
}
