import type { ReactElement } from 'react';
import type { BoardProps } from '../boardProps';

export function AmericanFootballBoard(_props: BoardProps): ReactElement | null {
  return null;
}
