import type { ReactElement } from 'react';
import type { MatchSession } from '../../domain/match/session';

/** Mounted over Control while `session.match.playerCreditOn`. */
export function PlayerCreditHost(_props: { session: MatchSession }): ReactElement | null {
  return null;
}
