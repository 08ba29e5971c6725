import { useTranslator } from '../../translations/TranslatorContext';
import { splitColumns, type Alignment, type Rect, type RectsFor } from './rect';

/** A board's coordinates always run left to right. A table of names uses this to follow the language instead. */
export interface ReadingDirection {
  start: Alignment;
  end: Alignment;
  /** Converts `rect`, laid out left to right within `frame`, to this direction. */
  orientRect(rect: Rect, frame: Rect): Rect;
  /** `splitColumns`, with the first column at the start edge. */
  splitColumns: typeof splitColumns;
}

function mirrorRect(rect: Rect, frame: Rect): Rect {
  return { ...rect, x: 2 * frame.x + frame.width - rect.x - rect.width };
}

const LEFT_TO_RIGHT_READING: ReadingDirection = {
  start: 'left',
  end: 'right',
  orientRect: (rect) => rect,
  splitColumns,
};

const RIGHT_TO_LEFT_READING: ReadingDirection = {
  start: 'right',
  end: 'left',
  orientRect: mirrorRect,
  splitColumns: (rect, weights, gap) =>
    splitColumns(rect, weights, gap).map((column) => mirrorRect(column, rect)) as RectsFor<typeof weights>,
};

export function useReadingDirection(): ReadingDirection {
  return useTranslator().isRightToLeft ? RIGHT_TO_LEFT_READING : LEFT_TO_RIGHT_READING;
}
