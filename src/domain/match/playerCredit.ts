import { replaceItem } from '../core/arrays';
import type { PlayerSnapshot } from '../core/events';
import { findEntry } from '../core/undo';
import type { PlayerCredit } from '../engines/engine';
import { createReplayStep } from './replay';
import type { MatchSession, ReplayStep } from './session';

export interface CreditedPlayer {
  playerId: string;
  playerSnapshot: PlayerSnapshot;
}

interface PlayerLine extends CreditedPlayer {
  sideIndex: number;
  tallies: Record<string, number>;
}

export function getStepCredit(session: MatchSession, step: ReplayStep): PlayerCredit | null {
  if (step.rejection !== null || step.event.type === 'match_end') return null;
  return session.sport.engine.getPlayerCredit?.(step.event, session.rules, step) ?? null;
}

/** Fills in the player of the live event with `seq`, and reapplies the steps from it on. */
export function creditPlayer(session: MatchSession, seq: number, player: CreditedPlayer): MatchSession {
  const storedEvent = findEntry(session.events, seq);
  const stepIndex = session.steps.findLastIndex((step) => step.event.seq === seq);
  const creditedStep = session.steps[stepIndex];
  if (!storedEvent || !creditedStep) return session;
  const steps = session.steps.slice(0, stepIndex);
  let state = creditedStep.before;
  for (const { event } of session.steps.slice(stepIndex)) {
    const step = createReplayStep(
      session.sport.engine,
      state,
      event.seq === seq ? { ...event, ...player } : event,
      session.rules,
    );
    steps.push(step);
    state = step.after;
  }
  return {
    ...session,
    events: replaceItem(session.events, seq - 1, { ...storedEvent, ...player }),
    steps,
    state,
  };
}

/** The player credited with `step`: the event's own, or the saved individual player who is that side. */
function findCreditedPlayer(
  session: MatchSession,
  step: ReplayStep,
  sideIndex: number,
): CreditedPlayer | null {
  const { playerId, playerSnapshot } = step.event;
  if (playerId !== undefined && playerSnapshot !== undefined) return { playerId, playerSnapshot };
  const side = session.match.sides[sideIndex];
  return side?.playerId === undefined
    ? null
    : { playerId: side.playerId, playerSnapshot: { name: side.teamSnapshot.name } };
}

/** The tallies of each credited player over the counted events, in order of first credit. */
export function getCreditedLines(session: MatchSession): PlayerLine[] {
  const hasIndividualPlayer = session.match.sides.some((side) => side.playerId !== undefined);
  const lines = new Map<string, PlayerLine>();
  for (const step of session.steps) {
    if (step.event.playerId === undefined && !hasIndividualPlayer) continue;
    const credit = getStepCredit(session, step);
    const player = credit && findCreditedPlayer(session, step, credit.sideIndex);
    if (!credit || !player) continue;
    const line = lines.get(player.playerId) ?? { ...player, sideIndex: credit.sideIndex, tallies: {} };
    lines.set(player.playerId, line);
    const tallies = session.sport.engine.getPlayerTallies?.(step.event, session.rules, step) ?? {};
    for (const [name, amount] of Object.entries(tallies))
      line.tallies[name] = (line.tallies[name] ?? 0) + amount;
  }
  return [...lines.values()];
}

/** The credited players, then the rest of the line-up. Nobody has played a match in which nothing happened. */
export function getPlayerLines(session: MatchSession): PlayerLine[] {
  const creditedLines = getCreditedLines(session);
  if (session.steps.every(({ event }) => event.type === 'match_end')) return creditedLines;
  const creditedIds = new Set(creditedLines.map(({ playerId }) => playerId));
  const uncreditedPlayers = (session.match.lineUp ?? []).filter(({ playerId }) => !creditedIds.has(playerId));
  return [...creditedLines, ...uncreditedPlayers.map((player) => ({ ...player, tallies: {} }))];
}
