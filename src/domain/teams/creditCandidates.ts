import { isUndoOrRedo } from '../core/undo';
import type { PlayerCredit } from '../engines/engine';
import type { LineUpPlayer, MatchSide } from '../match/match';
import { getCreditedLines, getStepCredit, type CreditedPlayer } from '../match/playerCredit';
import { findStep, isRetroactive } from '../match/replay';
import type { MatchSession, ReplayStep } from '../match/session';
import { isTeamSide } from './lineUp';
import { comparePlayers } from './roster';
import type { Player } from './team';

export interface CreditCandidate extends CreditedPlayer {
  foulCount: number;
  /** The player can take no further part, for example after the last personal foul. */
  isOut: boolean;
  isSuggested: boolean;
}

/** The player of the creditable event directly before `step`, when that event is of the same kind. */
function findPreviousPlayerId(session: MatchSession, step: ReplayStep): string | undefined {
  const stepIndex = session.steps.lastIndexOf(step);
  const previous = session.steps.findLast(
    (other, index) => index < stepIndex && getStepCredit(session, other) !== null,
  )?.event;
  const { type, sideIndex, value } = step.event;
  const isSameKind = previous?.type === type && previous.sideIndex === sideIndex && previous.value === value;
  return isSameKind ? previous.playerId : undefined;
}

/**
 * `roster`, and the side's other players who were credited in this match, in shirt-number order. Those whom
 * the side's line-up leaves out come last.
 */
export function getCreditCandidates(
  session: MatchSession,
  step: ReplayStep,
  credit: PlayerCredit,
  roster: readonly Player[],
): CreditCandidate[] {
  const isOnSide = ({ sideIndex }: LineUpPlayer): boolean => sideIndex === credit.sideIndex;
  const lines = getCreditedLines(session).filter(isOnSide);
  const talliesById = new Map(lines.map((line) => [line.playerId, line.tallies]));
  const snapshotsById = new Map(lines.map((line) => [line.playerId, line.playerSnapshot]));
  for (const { id, name, number } of roster) snapshotsById.set(id, { name, number });
  const lineUpIds = new Set(session.match.lineUp?.filter(isOnSide).map(({ playerId }) => playerId));
  const isAbsent = ({ playerId }: CreditedPlayer): boolean =>
    lineUpIds.size > 0 && !lineUpIds.has(playerId) && !talliesById.has(playerId);
  const suggestedId = credit.suggestsPreviousPlayer ? findPreviousPlayerId(session, step) : undefined;
  return [...snapshotsById]
    .map(([playerId, playerSnapshot]) => {
      const tallies = talliesById.get(playerId) ?? {};
      return {
        playerId,
        playerSnapshot,
        foulCount: tallies.fouls ?? 0,
        isOut: session.sport.engine.isPlayerOut?.(tallies, session.rules) ?? false,
        isSuggested: playerId === suggestedId,
      };
    })
    .sort(
      (first, second) =>
        Number(isAbsent(first)) - Number(isAbsent(second)) ||
        comparePlayers(first.playerSnapshot, second.playerSnapshot),
    );
}

interface PendingCredit {
  step: ReplayStep;
  credit: PlayerCredit;
  side: MatchSide;
}

/** The operator's newest event, while it lacks a player. A side that is an individual player needs none. */
export function findPendingCredit(session: MatchSession): PendingCredit | null {
  const event = session.events.findLast(({ isAutomatic }) => !isAutomatic);
  if (!event || event.playerId !== undefined || isUndoOrRedo(event) || isRetroactive(event)) return null;
  const step = findStep(session, event.seq);
  const credit = step && getStepCredit(session, step);
  const side = credit && session.match.sides[credit.sideIndex];
  return step && credit && side && isTeamSide(session.sport, side) ? { step, credit, side } : null;
}
