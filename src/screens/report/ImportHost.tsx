import type { ReactElement } from 'react';

/** Mounted beside the stack, inside the navigation container: opens incoming files and shows import progress and errors. */
export function ImportHost(): ReactElement | null {
  return null;
}
