import type { MatchEvent } from '../../core/events';
import { getOpponentIndex } from '../../core/sides';
import type { PlayerCredit, PlayerRequest, Transition } from '../engine';
import type { CricketRules } from './cricketRules';
import {
  getCurrentInnings,
  isInningsComplete,
  isSuperOver,
  type ActivePlayers,
  type CricketState,
  type Innings,
} from './cricketState';
import { getBatterRuns, isBowlerDismissal, isDeliveryAction, readDelivery, type Delivery } from './delivery';

function swapStrike({ strikerId, nonStrikerId, bowlerId }: ActivePlayers): ActivePlayers {
  return { strikerId: nonStrikerId, nonStrikerId: strikerId, bowlerId };
}

/** The operator's credit overrules the tracked strike. */
function setStriker(players: ActivePlayers, strikerId: string): ActivePlayers {
  return strikerId === players.nonStrikerId ? swapStrike(players) : { ...players, strikerId };
}

/** A run out does not say which batter is out, so it leaves both unknown. */
function applyDelivery(players: ActivePlayers, delivery: Delivery, playerId?: string): ActivePlayers {
  const { dismissal, runs } = delivery;
  if (dismissal)
    return isBowlerDismissal(dismissal)
      ? { ...players, strikerId: undefined }
      : { bowlerId: players.bowlerId };
  const credited =
    playerId !== undefined && getBatterRuns(delivery) > 0 ? setStriker(players, playerId) : players;
  return runs % 2 === 1 ? swapStrike(credited) : credited;
}

function getNextPlayers(
  players: ActivePlayers,
  event: MatchEvent,
  innings: Innings,
  rules: CricketRules,
): ActivePlayers {
  if (isDeliveryAction(event)) {
    const delivery = readDelivery(event, rules);
    const nextPlayers = applyDelivery(players, delivery, event.playerId);
    const endsOver = !delivery.call && innings.ballCount % rules.ballsPerOver === 0;
    return endsOver ? { ...swapStrike(nextPlayers), bowlerId: undefined } : nextPlayers;
  }
  switch (event.type) {
    case 'bowler':
      return { ...players, bowlerId: event.playerId };
    case 'retired_out':
    case 'retired_not_out':
      return { bowlerId: players.bowlerId };
    case 'period_start':
    case 'set_score':
      return {};
    default:
      return players;
  }
}

/** `after`, with the batters and the bowler that follow from `event`. */
export function trackPlayers(
  event: MatchEvent,
  rules: CricketRules,
  { before, after }: Transition<CricketState>,
): CricketState {
  if (!before.players && event.playerId === undefined) return after;
  return { ...after, players: getNextPlayers(before.players ?? {}, event, getCurrentInnings(after), rules) };
}

function getBowlerCredit({ sideIndex, overLimit }: Innings, { minBowlerCount }: CricketRules): PlayerCredit {
  return {
    sideIndex: getOpponentIndex(sideIndex),
    prompt: { key: 'cricket.credit.bowler' },
    quota: minBowlerCount ? { tally: 'overs', max: Math.ceil(overLimit / minBowlerCount) } : undefined,
  };
}

/** The bowler, before the first delivery of each over. */
export function getPlayerRequest(state: CricketState, rules: CricketRules): PlayerRequest | null {
  const innings = getCurrentInnings(state);
  const { ballCount, over } = innings;
  const isBeforeOver =
    ballCount % rules.ballsPerOver === 0 &&
    (over.deliveries.length === 0 || over.index < ballCount / rules.ballsPerOver);
  const needsBowler = isBeforeOver && state.players?.bowlerId === undefined;
  if (!needsBowler || isSuperOver(state.inningsIndex) || isInningsComplete(state, rules)) return null;
  const credit = getBowlerCredit(innings, rules);
  return { ...credit, action: { type: 'bowler', sideIndex: credit.sideIndex } };
}

/** The bowler for an over or a wicket, and the batter for runs off the bat. A super over counts in no player's record. */
export function getPlayerCredit(
  event: MatchEvent,
  rules: CricketRules,
  { before }: Transition<CricketState>,
): PlayerCredit | null {
  if (isSuperOver(before.inningsIndex)) return null;
  const innings = getCurrentInnings(before);
  if (event.type === 'bowler') return getBowlerCredit(innings, rules);
  if (!isDeliveryAction(event)) return null;
  const delivery = readDelivery(event, rules);
  if (delivery.dismissal && isBowlerDismissal(delivery.dismissal)) {
    return {
      sideIndex: getOpponentIndex(innings.sideIndex),
      prompt: { key: 'cricket.credit.wicket' },
      suggestion: { playerId: before.players?.bowlerId, label: { key: 'cricket.credit.bowling' } },
    };
  }
  const count = getBatterRuns(delivery);
  if (count === 0) return null;
  return {
    sideIndex: innings.sideIndex,
    prompt: { key: 'cricket.credit.runs', params: { count } },
    suggestion: { playerId: before.players?.strikerId, label: { key: 'cricket.credit.onStrike' } },
  };
}

export function getPlayerTallies(event: MatchEvent, rules: CricketRules): Record<string, number> {
  if (event.type === 'bowler') return { overs: 1 };
  const runs = getBatterRuns(readDelivery(event, rules));
  if (runs === 0) return { wickets: 1 };
  return { points: runs, fours: runs === 4 ? 1 : 0, sixes: runs === 6 ? 1 : 0 };
}
