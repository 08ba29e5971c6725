import { createRange } from '../../domain/core/arrays';
import { getSafeArea, splitColumns, type Rect } from '../parts/rect';

export interface PageLayout {
  /** The font size of names and numbers: 8% of a 16:9 board's height. */
  fontSize: number;
  title: Rect;
  caption: Rect;
  /** Column headings. */
  headings: Rect;
  body: Rect;
  /** The top of `body`: on an upright board, a tree as high as the body would be mostly connectors. */
  bracket: Rect;
  maxRowCount: number;
  isUpright: boolean;
}

/** Row heights, in multiples of the font size. */
const MIN_ROW_HEIGHT = 1.45;
const MIN_UPRIGHT_ROW_HEIGHT = 1.9;
const MAX_ROW_HEIGHT = 3.2;
const ROW_GAP = 0.12;

export function getPageLayout(width: number, height: number): PageLayout {
  const area = getSafeArea(width, height);
  const fontSize = Math.min(area.height * 0.089, area.width / 20);
  const isUpright = height > width;
  const header = { ...area, height: fontSize * 1.4 };
  const [title, caption] = isUpright
    ? [header, { ...area, y: area.y + header.height, height: fontSize * 1.3 }]
    : splitColumns(header, [55, 45], fontSize / 2);
  const headings = { ...area, y: caption.y + caption.height, height: fontSize * (isUpright ? 1.5 : 1) };
  const bodyY = headings.y + headings.height;
  const body = { ...area, y: bodyY, height: area.y + area.height - bodyY };
  const minRowHeight = fontSize * (isUpright ? MIN_UPRIGHT_ROW_HEIGHT : MIN_ROW_HEIGHT);
  const maxRowCount = Math.max(1, Math.floor(body.height / minRowHeight) || 1);
  const bracket = { ...body, height: Math.min(body.height, body.width) };
  return { fontSize, title, caption, headings, body, bracket, maxRowCount, isUpright };
}

/** Rows that grow to fill the body when there are few. */
export function getRowRects({ body, fontSize }: PageLayout, rowCount: number): Rect[] {
  const pitch = Math.min(body.height / rowCount, fontSize * MAX_ROW_HEIGHT);
  return createRange(rowCount).map((rowIndex) => ({
    ...body,
    y: body.y + rowIndex * pitch,
    height: pitch - fontSize * ROW_GAP,
  }));
}
