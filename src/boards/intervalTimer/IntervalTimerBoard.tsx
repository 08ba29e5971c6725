import type { ReactElement } from 'react';
import type { BoardProps } from '../boardProps';

export function IntervalTimerBoard(_props: BoardProps): ReactElement | null {
  return null;
}
