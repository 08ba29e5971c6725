import { appendItem, getItem, replaceItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import { getOpponentIndex, isSideIndex } from '../../core/sides';
import type { CricketRules } from './cricketRules';
import { applySetScore, validateSetScore } from './cricketScoreForm';
import {
  createInningsPair,
  createSuperOver,
  getCurrentInnings,
  getSideInningsIndex,
  isChasing,
  isInningsComplete,
  isMatchDecided,
  isSuperOverDue,
  type CricketState,
  type Extras,
  type Innings,
} from './cricketState';
import {
  getCallRuns,
  isBowlerDismissal,
  isDeliveryAction,
  MAX_DELIVERY_RUNS,
  readDelivery,
  type Delivery,
} from './delivery';

const MAX_LISTED_DELIVERY_COUNT = 10;

const createRejection = createLabelFactory('cricket.rejection');

function validateDelivery(innings: Innings, { runs, call, byeKind, dismissal }: Delivery): Label | null {
  if (runs < 0 || runs > MAX_DELIVERY_RUNS) return createRejection('impossibleRuns');
  if (byeKind && call === 'wide') return createRejection('byesOnWide');
  if (byeKind && runs === 0) return createRejection('byesWithoutRuns');
  if (!dismissal || !isBowlerDismissal(dismissal)) return null;
  if (innings.isFreeHit) return createRejection('dismissalOnFreeHit');
  if (call === 'noBall') return createRejection('dismissalOnNoBall');
  if (call === 'wide' && dismissal !== 'stumped' && dismissal !== 'hitWicket') {
    return createRejection('dismissalOnWide');
  }
  return runs > 0 ? createRejection('runsWithDismissal') : null;
}

/** Why the side of `event` cannot bat now, or null. */
function validateBatting(state: CricketState, event: MatchEvent, rules: CricketRules): Label | null {
  if (isInningsComplete(state, rules)) {
    return createRejection(isMatchDecided(state, rules) ? 'matchDecided' : 'inningsComplete');
  }
  const { sideIndex } = getCurrentInnings(state);
  return (event.sideIndex ?? sideIndex) === sideIndex ? null : createRejection('notBatting');
}

function validateSide(event: MatchEvent): Label | null {
  return isSideIndex(event.sideIndex) ? null : createRejection('unknownEvent');
}

export function validateEvent(state: CricketState, event: MatchEvent, rules: CricketRules): Label | null {
  if (isDeliveryAction(event)) {
    return (
      validateBatting(state, event, rules) ??
      validateDelivery(getCurrentInnings(state), readDelivery(event, rules))
    );
  }
  switch (event.type) {
    // Penalty runs can be awarded after the last ball.
    case 'score':
      return validateSide(event);
    case 'retired_out':
    case 'retired_not_out':
    case 'period_end':
      return validateBatting(state, event, rules);
    case 'bowler': {
      const battingSideIndex = getOpponentIndex(event.sideIndex ?? 0);
      return validateSide(event) ?? validateBatting(state, { ...event, sideIndex: battingSideIndex }, rules);
    }
    case 'bat_first':
      return state.hasStarted ? createRejection('alreadyStarted') : validateSide(event);
    case 'period_start':
      if (isMatchDecided(state, rules)) return createRejection('matchDecided');
      return isInningsComplete(state, rules) ? null : createRejection('inningsInProgress');
    case 'set_score':
      return validateSetScore(state, event, rules);
    default:
      return createRejection('unknownEvent');
  }
}

function addExtras(extras: Extras, { runs, call, byeKind }: Delivery, callRuns: number): Extras {
  if (!call && !byeKind) return extras;
  return {
    wides: extras.wides + (call === 'wide' ? callRuns + runs : 0),
    noBalls: extras.noBalls + (call === 'noBall' ? callRuns : 0),
    byes: extras.byes + (byeKind === 'bye' ? runs : 0),
    legByes: extras.legByes + (byeKind === 'legBye' ? runs : 0),
    penalty: extras.penalty,
  };
}

function addDelivery(innings: Innings, delivery: Delivery, rules: CricketRules): Innings {
  const callRuns = getCallRuns(delivery.call, rules);
  const totalRuns = delivery.runs + callRuns;
  const overIndex = Math.floor(innings.ballCount / rules.ballsPerOver);
  const over = overIndex === innings.over.index ? innings.over : { runs: 0, deliveries: [] };
  // A wide on a free hit is bowled again as a free hit.
  const isFreeHit =
    delivery.call === 'noBall' ? rules.hasFreeHit : delivery.call === 'wide' && innings.isFreeHit;
  // Each field is named, because in a replay a spread of this object costs more than the rules do.
  return {
    sideIndex: innings.sideIndex,
    overLimit: innings.overLimit,
    wicketLimit: innings.wicketLimit,
    revisedTarget: innings.revisedTarget,
    isClosed: innings.isClosed,
    runs: innings.runs + totalRuns,
    wickets: innings.wickets + (delivery.dismissal ? 1 : 0),
    ballCount: innings.ballCount + (delivery.call ? 0 : 1),
    extras: addExtras(innings.extras, delivery, callRuns),
    over: {
      index: overIndex,
      runs: over.runs + totalRuns,
      deliveries: appendItem(over.deliveries.slice(1 - MAX_LISTED_DELIVERY_COUNT), delivery),
    },
    isFreeHit,
  };
}

function updateInnings(state: CricketState, inningsIndex: number, innings: Innings): CricketState {
  return {
    innings: replaceItem(state.innings, inningsIndex, innings),
    inningsIndex: state.inningsIndex,
    hasStarted: true,
  };
}

function addPenaltyRuns(state: CricketState, sideIndex: number, runs: number): CricketState {
  const inningsIndex = getSideInningsIndex(state, sideIndex);
  const innings = getItem(state.innings, inningsIndex);
  return updateInnings(state, inningsIndex, {
    ...innings,
    runs: innings.runs + runs,
    extras: { ...innings.extras, penalty: innings.extras.penalty + runs },
    over: { ...innings.over, runs: innings.over.runs + runs },
  });
}

/** The side that batted second bats first in a super over. Nothing starts when a correction has removed the tie. */
function startNextInnings(state: CricketState, rules: CricketRules): CricketState {
  const inningsIndex = state.inningsIndex + 1;
  if (!isChasing(state)) return { ...state, inningsIndex, hasStarted: true };
  if (!isSuperOverDue(state, rules)) return state;
  const superOver = createSuperOver(getCurrentInnings(state).sideIndex, rules);
  return { ...state, innings: [...state.innings, ...superOver], inningsIndex };
}

export function applyEvent(state: CricketState, event: MatchEvent, rules: CricketRules): CricketState {
  const innings = getCurrentInnings(state);
  if (isDeliveryAction(event)) {
    return updateInnings(state, state.inningsIndex, addDelivery(innings, readDelivery(event, rules), rules));
  }
  switch (event.type) {
    case 'score':
      return addPenaltyRuns(state, event.sideIndex ?? 0, event.value ?? 0);
    case 'retired_out':
      return updateInnings(state, state.inningsIndex, { ...innings, wickets: innings.wickets + 1 });
    case 'period_end':
      return updateInnings(state, state.inningsIndex, { ...innings, isClosed: true });
    case 'period_start':
      return startNextInnings(state, rules);
    case 'bowler':
      return { ...state, hasStarted: true };
    case 'bat_first':
      return {
        ...state,
        innings: createInningsPair(event.sideIndex ?? 0, rules.overCount, rules.wicketCount),
      };
    case 'set_score':
      return applySetScore(state, event, rules);
    default:
      return state;
  }
}
