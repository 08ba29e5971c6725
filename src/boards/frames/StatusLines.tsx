import type { ReactElement } from 'react';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { splitRows, type Rect } from '../parts/rect';

interface StatusLinesProps {
  rect: Rect;
  /** Replaces `title`. */
  banner: string | null;
  title: string;
  caption: string;
}

/** The two lines in the middle of a board's header. */
export function StatusLines({ rect, banner, title, caption }: StatusLinesProps): ReactElement {
  const { theme } = useBoardAppearance();
  const [titleRect, captionRect] = splitRows(rect, [56, 44], rect.height * 0.04);
  return (
    <>
      {banner === null ? (
        <BoardText text={title} rect={titleRect} color={theme.accent} />
      ) : (
        <BoardBanner text={banner} rect={titleRect} testID="board-banner" />
      )}
      <BoardText text={caption} rect={captionRect} testID="board-caption" />
    </>
  );
}
