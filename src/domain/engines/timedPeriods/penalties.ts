import type { MatchAction, MatchEvent } from '../../core/events';
import { hasGameClock, type PenaltyType, type TimedPeriodsRules } from './rules';
import { getSide, updateSide, type SideState, type TimedPeriodsState } from './state';
import { addSuspension } from './suspensions';

export const MAX_CARD_COUNT = 99;

export function createPenaltyAction(penaltyType: PenaltyType, sideIndex?: number): MatchAction {
  return { type: 'penalty', sideIndex, detail: { penaltyType: penaltyType.kind } };
}

export function findPenaltyType(action: MatchAction, rules: TimedPeriodsRules): PenaltyType | undefined {
  return rules.penaltyTypes.find(({ kind }) => kind === action.detail?.penaltyType);
}

function getPlayerCard(side: SideState, event: MatchEvent): string | undefined {
  return event.playerId === undefined ? undefined : side.playerCards.get(event.playerId);
}

/** True when `event` shows a yellow card to a credited player who has one, and that makes a red card. */
export function isSecondYellow(side: SideState, event: MatchEvent, rules: TimedPeriodsRules): boolean {
  const isYellow = event.detail?.penaltyType === 'yellowCard';
  return isYellow && rules.secondYellowIsRed && getPlayerCard(side, event) === 'yellowCard';
}

function addCard(side: SideState, card: 'yellowCard' | 'redCard', event: MatchEvent): Partial<SideState> {
  const counts =
    card === 'redCard'
      ? { redCardCount: side.redCardCount + 1 }
      : { yellowCardCount: side.yellowCardCount + 1 };
  if (event.playerId === undefined) return counts;
  return { ...counts, playerCards: new Map(side.playerCards).set(event.playerId, card) };
}

function applyPenaltyType(
  state: TimedPeriodsState,
  sideIndex: number,
  penaltyType: PenaltyType,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const { kind, durationMs } = penaltyType;
  const isCard = kind === 'yellowCard' || kind === 'redCard';
  const carded = isCard
    ? updateSide(state, sideIndex, addCard(getSide(state, sideIndex), kind, event))
    : state;
  if (durationMs === 0 || !hasGameClock(rules)) return carded;
  const suspension = {
    ...penaltyType,
    seq: event.replacesSeq ?? event.seq,
    playerNumber: event.playerSnapshot?.number,
  };
  return addSuspension(carded, sideIndex, suspension, event.playedTimeMs, rules);
}

/** A player is sent off once: the red card that follows a second yellow adds nothing. */
export function applyPenalty(
  state: TimedPeriodsState,
  sideIndex: number,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const side = getSide(state, sideIndex);
  const penaltyType = findPenaltyType(event, rules);
  if (!penaltyType || getPlayerCard(side, event) === 'redCard') return state;
  const redCard =
    isSecondYellow(side, event, rules) && rules.penaltyTypes.find(({ kind }) => kind === 'redCard');
  if (!redCard) return applyPenaltyType(state, sideIndex, penaltyType, event, rules);
  const booked = updateSide(state, sideIndex, addCard(side, 'yellowCard', event));
  return applyPenaltyType(booked, sideIndex, redCard, event, rules);
}
