import type { MatchAction } from '../core/events';
import type { Label } from '../core/label';
import { isUndoOrRedo } from '../core/undo';
import type { PlayerCredit } from '../engines/engine';
import { isInProgress, type LineUpPlayer, type MatchSide } from '../match/match';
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
  /** Why the player is the likely one, or null. */
  suggestion: Label | null;
  /** How much of the credit's quota the player has used. Null without a quota, or before any use. */
  quotaUse: { count: number; max: number } | null;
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

function getSuggestion(
  session: MatchSession,
  step: ReplayStep | null,
  credit: PlayerCredit,
): PlayerCredit['suggestion'] {
  if (!step || !credit.suggestsPreviousPlayer) return credit.suggestion;
  return { playerId: findPreviousPlayerId(session, step), label: { key: 'teams.credit.suggested' } };
}

/**
 * `roster`, and the side's other players who were credited in this match, in shirt-number order. Those whom
 * the side's line-up leaves out come last. `step` is null for an event that is not logged yet.
 */
export function getCreditCandidates(
  session: MatchSession,
  step: ReplayStep | null,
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
  const suggestion = getSuggestion(session, step, credit);
  const { quota } = credit;
  return [...snapshotsById]
    .map(([playerId, playerSnapshot]) => {
      const tallies = talliesById.get(playerId) ?? {};
      const count = quota && tallies[quota.tally];
      return {
        playerId,
        playerSnapshot,
        foulCount: tallies.fouls ?? 0,
        isOut: session.sport.engine.isPlayerOut?.(tallies, session.rules) ?? false,
        suggestion: playerId === suggestion?.playerId ? suggestion.label : null,
        quotaUse: quota && count ? { count, max: quota.max } : null,
      };
    })
    .sort(
      (first, second) =>
        Number(isAbsent(first)) - Number(isAbsent(second)) ||
        comparePlayers(first.playerSnapshot, second.playerSnapshot),
    );
}

/** What the player sheet asks: who made the logged `step`, or who `action` is to be logged with. */
export type PendingCredit = { credit: PlayerCredit; side: MatchSide } & (
  { step: ReplayStep } | { step: null; action: MatchAction }
);

/** Undefined for a side that is one person, who needs no sheet. */
function findTeamSide({ match, sport }: MatchSession, { sideIndex }: PlayerCredit): MatchSide | undefined {
  const side = match.sides[sideIndex];
  return side && isTeamSide(sport, side) ? side : undefined;
}

/**
 * The operator's newest event, while it lacks a player. A correction has had its chance of one in the Log,
 * except the one with `sheetCorrectionSeq`, which the sheet itself made.
 */
export function findPendingCredit(session: MatchSession, sheetCorrectionSeq?: number): PendingCredit | null {
  const event = session.events.findLast(({ isAutomatic }) => !isAutomatic);
  if (!event || event.playerId !== undefined || isUndoOrRedo(event)) return null;
  if (isRetroactive(event) && event.seq !== sheetCorrectionSeq) return null;
  const step = findStep(session, event.seq);
  const credit = step && getStepCredit(session, step);
  const side = credit && findTeamSide(session, credit);
  return step && credit && side ? { step, credit, side } : null;
}

/** The player whom the rules need before play goes on, such as the bowler of the next over. */
export function findPlayerRequest(session: MatchSession): PendingCredit | null {
  if (!isInProgress(session.match)) return null;
  const request = session.sport.engine.getPlayerRequest?.(session.state, session.rules);
  const side = request && findTeamSide(session, request);
  return request && side ? { step: null, action: request.action, credit: request, side } : null;
}
