import { appendItem, replaceItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import { DARTS_PER_VISIT, isFinishingDart, isOnDartboard, MAX_DART_POINTS, type Dart } from './dartboard';
import { readDart, readDartCount } from './dartsActions';
import { getLowestCheckout, hasSets, type DartsRules } from './dartsRules';
import { applySetScore, validateSetScore } from './dartsScoreForm';
import {
  EMPTY_VISIT,
  getPeriodIndex,
  getThrower,
  needsDoubleIn,
  type DartsPlayer,
  type DartsState,
  type Visit,
} from './dartsState';
import { isPossibleCheckout, isPossibleTotal } from './visitTotals';

const createRejection = createLabelFactory('darts.rejection');

/** True when a visit of `total` with `dartCount` darts wins the leg for the thrower. */
export function isCheckout(state: DartsState, total: number, dartCount: number, rules: DartsRules): boolean {
  return (
    total === getThrower(state).remaining &&
    isPossibleCheckout(total, dartCount, needsDoubleIn(state, rules), rules.outRule)
  );
}

function validateVisitTotal(state: DartsState, event: MatchEvent, rules: DartsRules): Label | null {
  const total = event.value ?? 0;
  const dartCount = readDartCount(event);
  if (state.visit.dartCount > 0) return createRejection('visitInProgress');
  if (!isPossibleTotal(total, DARTS_PER_VISIT, false)) return createRejection('impossibleTotal', { total });
  if (needsDoubleIn(state, rules) && !isPossibleTotal(total, DARTS_PER_VISIT, true)) {
    return createRejection('impossibleDoubleIn', { total });
  }
  if (dartCount !== DARTS_PER_VISIT && !isCheckout(state, total, dartCount, rules)) {
    return createRejection('impossibleCheckout', { total, count: dartCount });
  }
  return null;
}

function validateThrow(state: DartsState, event: MatchEvent, rules: DartsRules): Label | null {
  if (state.winnerIndex !== null) return createRejection('matchDecided');
  // After a correction, a throw must not move to another leg or player.
  if (event.periodIndex !== getPeriodIndex(state, rules)) return createRejection('otherLeg');
  if ((event.sideIndex ?? state.throwerIndex) !== state.throwerIndex) return createRejection('otherThrower');
  if (event.type === 'bust') {
    const highestTotal = (DARTS_PER_VISIT - state.visit.dartCount) * MAX_DART_POINTS;
    const canBust = getThrower(state).remaining - highestTotal < getLowestCheckout(rules);
    return canBust ? null : createRejection('impossibleBust');
  }
  const dart = readDart(event);
  if (!dart) return validateVisitTotal(state, event, rules);
  return isOnDartboard(dart) ? null : createRejection('impossibleDart', { points: dart.points });
}

export function validateEvent(state: DartsState, event: MatchEvent, rules: DartsRules): Label | null {
  switch (event.type) {
    case 'score':
    case 'bust':
      return validateThrow(state, event, rules);
    case 'first_thrower':
      if (state.hasStarted) return createRejection('alreadyStarted');
      return (event.sideIndex ?? Infinity) < state.players.length ? null : createRejection('unknownEvent');
    case 'set_score':
      return validateSetScore(state, event, rules);
    default:
      return createRejection('unknownEvent');
  }
}

function getNextSideIndex(state: DartsState, sideIndex: number): number {
  return (sideIndex + 1) % state.players.length;
}

/** Awards the leg to the thrower, with the set and match that it decides, and starts the next leg. */
function awardLeg(state: DartsState, rules: DartsRules): DartsState {
  const thrower = getThrower(state);
  const legCount = thrower.legCount + 1;
  const winsSet = legCount === rules.legsToWin;
  const setCount = thrower.setCount + (winsSet ? 1 : 0);
  const players = replaceItem(state.players, state.throwerIndex, { ...thrower, legCount, setCount });
  const period = {
    periodIndex: getPeriodIndex(state, rules),
    scores: players.map((player) => (hasSets(rules) ? player.legCount : rules.startScore - player.remaining)),
  };
  const completedPeriods =
    winsSet || !hasSets(rules) ? [...state.completedPeriods, period] : state.completedPeriods;
  if (setCount === rules.setsToWin)
    return { ...state, players, completedPeriods, winnerIndex: state.throwerIndex };

  const setStarterIndex = winsSet ? getNextSideIndex(state, state.setStarterIndex) : state.setStarterIndex;
  const legStarterIndex = winsSet ? setStarterIndex : getNextSideIndex(state, state.legStarterIndex);
  return {
    ...state,
    players: players.map((player, sideIndex) => ({
      ...player,
      remaining: rules.startScore,
      legCount: winsSet ? 0 : player.legCount,
      lastVisit: sideIndex === state.throwerIndex ? player.lastVisit : null,
    })),
    completedPeriods,
    throwerIndex: legStarterIndex,
    legStarterIndex,
    setStarterIndex,
  };
}

/** Replaces the thrower's visit with `visit`, and passes the turn when `visit` is complete. */
function updateVisit(state: DartsState, visit: Visit, rules: DartsRules): DartsState {
  const thrower = getThrower(state);
  const isComplete = visit.outcome !== 'inProgress';
  const isLegWon = visit.outcome === 'checkout';
  // Each field is named, because in a replay spreads of these objects cost more than the rules do.
  const nextThrower: DartsPlayer = {
    remaining: thrower.remaining + state.visit.points - visit.points,
    legCount: thrower.legCount,
    setCount: thrower.setCount,
    totalPoints: thrower.totalPoints + (isComplete ? visit.points : 0),
    totalDartCount: thrower.totalDartCount + (isComplete ? visit.dartCount : 0),
    lastVisit: isComplete ? visit : thrower.lastVisit,
  };
  const nextState: DartsState = {
    players: replaceItem(state.players, state.throwerIndex, nextThrower),
    throwerIndex: isComplete && !isLegWon ? getNextSideIndex(state, state.throwerIndex) : state.throwerIndex,
    legStarterIndex: state.legStarterIndex,
    setStarterIndex: state.setStarterIndex,
    visit: isComplete ? EMPTY_VISIT : visit,
    completedPeriods: state.completedPeriods,
    hasStarted: true,
    winnerIndex: state.winnerIndex,
  };
  return isLegWon ? awardLeg(nextState, rules) : nextState;
}

function getVisitAfterDart(state: DartsState, dart: Dart, rules: DartsRules): Visit {
  const darts = appendItem(state.visit.darts, dart);
  const dartCount = darts.length;
  const dartPoints = needsDoubleIn(state, rules) && dart.ring !== 'double' ? 0 : dart.points;
  const remaining = getThrower(state).remaining - dartPoints;
  const points = state.visit.points + dartPoints;
  if (remaining === 0 && isFinishingDart(dart, rules.outRule))
    return { darts, dartCount, points, outcome: 'checkout' };
  if (remaining < getLowestCheckout(rules)) return { darts, dartCount, points: 0, outcome: 'bust' };
  return { darts, dartCount, points, outcome: dartCount === DARTS_PER_VISIT ? 'scored' : 'inProgress' };
}

function getVisitFromTotal(state: DartsState, event: MatchEvent, rules: DartsRules): Visit {
  const points = event.value ?? 0;
  const dartCount = readDartCount(event);
  if (isCheckout(state, points, dartCount, rules))
    return { darts: [], dartCount, points, outcome: 'checkout' };
  const isBust = getThrower(state).remaining - points < getLowestCheckout(rules);
  return { darts: [], dartCount, points: isBust ? 0 : points, outcome: isBust ? 'bust' : 'scored' };
}

/** The thrower's visit once the `score` or `bust` `event` is applied. */
export function getVisitAfterEvent(state: DartsState, event: MatchEvent, rules: DartsRules): Visit {
  if (event.type === 'bust')
    return { ...state.visit, dartCount: DARTS_PER_VISIT, points: 0, outcome: 'bust' };
  const dart = readDart(event);
  return dart ? getVisitAfterDart(state, dart, rules) : getVisitFromTotal(state, event, rules);
}

export function applyEvent(state: DartsState, event: MatchEvent, rules: DartsRules): DartsState {
  switch (event.type) {
    case 'score':
    case 'bust':
      return updateVisit(state, getVisitAfterEvent(state, event, rules), rules);
    case 'first_thrower': {
      const sideIndex = event.sideIndex ?? 0;
      return { ...state, throwerIndex: sideIndex, legStarterIndex: sideIndex, setStarterIndex: sideIndex };
    }
    case 'set_score':
      return applySetScore(state, event, rules);
    default:
      return state;
  }
}
