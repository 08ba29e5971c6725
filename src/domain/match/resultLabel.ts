import type { Label } from '../core/label';
import { getMatchOutcome } from './outcome';
import type { MatchSession } from './session';

/** "Lions win" or "Draw" once the match is decided or has ended; otherwise null. */
export function getResultLabel(session: MatchSession): Label | null {
  const { isDecided, endReason, winnerSideIndex } = getMatchOutcome(session);
  if (!isDecided && endReason === null) return null;
  if (winnerSideIndex !== null) return { key: 'match.result.winner', sideIndex: winnerSideIndex };
  return { key: session.match.sides.length === 2 ? 'match.result.draw' : 'match.result.finished' };
}
