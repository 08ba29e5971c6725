import type { ReactElement } from 'react';
import type { BoardProps } from '../boardProps';

export function FramesBoard(_props: BoardProps): ReactElement | null {
  return null;
}
