import type { ReactElement } from 'react';
import type { Bases } from '../../domain/engines/baseball/plays';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { alignRect, type Rect } from '../parts/rect';

/** The offsets of first, second and third base from the diamond's top left corner, in base widths. */
const BASE_OFFSETS = [
  { x: 1, y: 0.5 },
  { x: 0.5, y: 0 },
  { x: 0, y: 0.5 },
];

/** The three bases as seen from home plate. An occupied base is filled. */
export function Diamond({ bases, rect }: { bases: Bases; rect: Rect }): ReactElement {
  const { theme } = useBoardAppearance();
  const size = Math.min(rect.width / 2, rect.height / 1.5);
  const frame = alignRect(rect, size * 2, size * 1.5);
  return (
    <>
      {BASE_OFFSETS.map(({ x, y }, baseIndex) => (
        <BoardIcon
          key={baseIndex}
          icon={bases[baseIndex] ? 'rhombus' : 'rhombus-outline'}
          rect={{ x: frame.x + x * size, y: frame.y + y * size, width: size, height: size }}
          color={bases[baseIndex] ? theme.accent : theme.label}
          testID={bases[baseIndex] ? `board-runner-${baseIndex + 1}` : undefined}
        />
      ))}
    </>
  );
}
