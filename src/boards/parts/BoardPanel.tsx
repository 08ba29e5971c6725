import { colord } from 'colord';
import type { ReactElement } from 'react';
import { memoizeByValue } from '../../components/memoizeByValue';
import { BoardBox } from './BoardBox';
import { useBoardAppearance } from './BoardCanvas';
import type { Rect } from './rect';

/** The panel is fainter than the unlit segments, which stay visible on it. */
const PANEL_OPACITY = 0.55;

/** The background that groups one side's name and digits. */
export const BoardPanel = memoizeByValue(function BoardPanel({
  rect,
  radius,
}: {
  rect: Rect;
  radius: number;
}): ReactElement {
  const { theme } = useBoardAppearance();
  return (
    <BoardBox
      rect={rect}
      color={colord(theme.unlitDigit).alpha(PANEL_OPACITY).toRgbString()}
      radius={radius}
    />
  );
});
