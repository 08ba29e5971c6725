import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { memoizeByValue } from '../../components/memoizeByValue';
import { createRange } from '../../domain/core/arrays';
import { BoardBox } from './BoardBox';
import { useBoardAppearance } from './BoardCanvas';
import { BoardIcon } from './BoardIcon';
import { alignRect, type Alignment, type Rect } from './rect';

/** The width of one dot's cell, and the dot's diameter, as fractions of the icon's size. */
const CELL_SCALE = 0.8;
const DOT_SCALE = 0.56;

interface CountDotsProps {
  filledCount: number;
  totalCount: number;
  rect: Rect;
  icon?: IconName;
  color?: string;
  alignment?: Alignment;
}

/** Filled and hollow dots after an optional icon: timeouts left, outs, penalties. */
export const CountDots = memoizeByValue(function CountDots({
  filledCount,
  totalCount,
  rect,
  icon,
  color,
  alignment,
}: CountDotsProps): ReactElement {
  const { theme } = useBoardAppearance();
  const dotColor = color ?? theme.label;
  const iconCount = icon ? 1 : 0;
  const unitWidth = iconCount + totalCount * CELL_SCALE;
  const size = Math.min(rect.height * 0.8, rect.width / unitWidth);
  const row = alignRect(rect, size * unitWidth, size, alignment);
  return (
    <>
      {icon && <BoardIcon icon={icon} rect={{ ...row, width: size }} color={dotColor} />}
      {createRange(totalCount).map((index) => {
        const cell = { ...row, x: row.x + size * (iconCount + index * CELL_SCALE), width: size * CELL_SCALE };
        const dot = alignRect(cell, size * DOT_SCALE, size * DOT_SCALE);
        return (
          <BoardBox
            key={index}
            rect={dot}
            radius={size}
            borderColor={dotColor}
            color={index < filledCount ? dotColor : undefined}
          />
        );
      })}
    </>
  );
});
