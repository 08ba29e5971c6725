import type { MatchAction } from '../core/events';
import { getOpponentIndex } from '../core/sides';
import type { MatchResult } from '../engines/engine';
import { findEndEvent } from './appendEvent';
import type { MatchSession } from './session';

export const END_REASONS = ['completed', 'forfeit', 'retirement'] as const;
export type EndReason = (typeof END_REASONS)[number];

export interface MatchOutcome extends MatchResult {
  /** Null while the match is undecided and has not ended, and for a draw. */
  winnerSideIndex: number | null;
  /** Null until End Match. */
  endReason: EndReason | null;
}

/** `loserSideIndex` is the side that forfeited or retired. */
export function createEndAction(reason: EndReason = 'completed', loserSideIndex?: number): MatchAction {
  return { type: 'match_end', sideIndex: loserSideIndex, detail: { reason } };
}

export function getEndReason(endAction: MatchAction): EndReason {
  return END_REASONS.find((reason) => reason === endAction.detail?.reason) ?? 'completed';
}

/** The engine's result, with the effect of End Match, a forfeit or a retirement. */
export function getMatchOutcome(session: MatchSession): MatchOutcome {
  const result = session.sport.engine.getMatchResult(session.state, session.rules);
  const endEvent = findEndEvent(session);
  if (!endEvent)
    return { ...result, winnerSideIndex: result.isDecided ? result.leaderSideIndex : null, endReason: null };
  const endReason = getEndReason(endEvent);
  if (endReason === 'completed' || endEvent.sideIndex === undefined) {
    return { ...result, winnerSideIndex: result.leaderSideIndex, endReason };
  }
  const note = { key: `match.event.end.${endReason}`, sideIndex: endEvent.sideIndex };
  return { ...result, winnerSideIndex: getOpponentIndex(endEvent.sideIndex), endReason, note };
}
