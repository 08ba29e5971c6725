import type { ReactElement } from 'react';
import type { BoardProps } from '../boardProps';

export function DartsBoard(_props: BoardProps): ReactElement | null {
  return null;
}
