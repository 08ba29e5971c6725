import type { ReactElement } from 'react';
import type { BoardProps } from '../boardProps';

export function BaseballBoard(_props: BoardProps): ReactElement | null {
  return null;
}
