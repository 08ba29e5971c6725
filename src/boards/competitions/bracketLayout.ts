import type { Fixture } from '../../domain/competitions/fixture';
import { getItem } from '../../domain/core/arrays';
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
}

/** The number of box heights that `section` needs. The third-place match goes below the final. */
export function getBracketRowCount({ rounds, thirdPlaceFixture }: BracketSection): number {
  return Math.max(getItem(rounds, 0).fixtures.length, thirdPlaceFixture ? 3.6 : 1);
}

/** Places each fixture of `section` midway between the two that feed it, within `area`. */
export function layOutBracket(section: BracketSection, area: Rect, maxFontSize: number): BracketLayout {
  const gap = area.width * (0.14 / section.rounds.length);
  const columns = splitColumns(
    area,
    section.rounds.map(() => 1),
    gap,
  );
  const columnWidth = getItem(columns, 0).width;
  const rowHeight = area.height / getBracketRowCount(section);
  const fontSize = Math.min(maxFontSize, rowHeight * 0.31, columnWidth / 8.5);
  const boxHeight = Math.min(rowHeight * 0.86, fontSize * 4.6);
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

  if (!section.thirdPlaceFixture) return { columns, boxes, connectors, thirdPlaceHeading: null, fontSize };
  const rect = {
    ...getItem(columns, columns.length - 1),
    y: area.y + area.height - boxHeight,
    height: boxHeight,
  };
  boxes.push({ fixture: section.thirdPlaceFixture, rect });
  const thirdPlaceHeading = { ...rect, y: rect.y - fontSize * 1.2, height: fontSize * 1.2 };
  return { columns, boxes, connectors, thirdPlaceHeading, fontSize };
}
