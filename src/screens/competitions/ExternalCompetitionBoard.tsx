import type { ReactElement } from 'react';
import type { DisplaySize } from '../../adapters/adapters';

/** A competition's board on the TV. It is outside the navigation container. */
export function ExternalCompetitionBoard(_props: {
  competitionId: string;
  size: DisplaySize;
}): ReactElement | null {
  return null;
}
