import { getItem, incrementItem, sumItems } from '../../core/arrays';
import { getOpponentIndex } from '../../core/sides';
import { createBreak, type PlayBreak } from '../sets/breaks';
import { ZERO_PAIR, type ScorePair } from '../sets/scorePairs';
import { getSetCondition, isDecidingSet, isLastPossibleSet, type RallyRules } from './rules';
import { advancePlayer, getNextServe, getNextSetServe } from './serve';
import { canScore, isMatchDecided, winsSet, type RallyState } from './state';

/** A point that did not end its set. */
interface ScoredPoint {
  points: ScorePair;
  scorerIndex: number;
  setIndex: number;
  epochMs: number;
}

/** True when the scorer is the first side to reach `score`. Never true for a `score` of 0. */
function isFirstToReach({ points, scorerIndex }: ScoredPoint, score: number): boolean {
  return getItem(points, scorerIndex) === score && getItem(points, getOpponentIndex(scorerIndex)) < score;
}

function isTotalMultipleOf({ points }: ScoredPoint, pointCount: number): boolean {
  return pointCount > 0 && sumItems(points) % pointCount === 0;
}

function isFinalSetEndsChange(point: ScoredPoint, rules: RallyRules): boolean {
  return isLastPossibleSet(point.setIndex, rules) && isFirstToReach(point, rules.finalSetEndsChangeScore);
}

function isPeriodicEndsChange(point: ScoredPoint, rules: RallyRules): boolean {
  if (rules.endsChangeEveryPoints === 0) return false;
  const finalSetPointCount = isDecidingSet(point.setIndex, rules) ? rules.finalSetEndsChangeEveryPoints : 0;
  return isTotalMultipleOf(point, finalSetPointCount || rules.endsChangeEveryPoints);
}

function getMidSetBreak(point: ScoredPoint, rules: RallyRules): PlayBreak | null {
  if (isFirstToReach(point, rules.midSetIntervalScore)) {
    return createBreak({ key: 'rallySets.break.interval' }, point.epochMs, rules.midSetIntervalMs);
  }
  if (sumItems(point.points) === rules.technicalTimeoutPoints && !isDecidingSet(point.setIndex, rules)) {
    return createBreak({ key: 'rallySets.break.technicalTimeout' }, point.epochMs, rules.technicalTimeoutMs);
  }
  return null;
}

function completeSet(state: RallyState, point: ScoredPoint, rules: RallyRules): RallyState {
  const setWinCounts = incrementItem(state.setWinCounts, point.scorerIndex);
  const completedSets = [...state.completedSets, point.points];
  const completedState = {
    ...state,
    points: ZERO_PAIR,
    completedSets,
    setWinCounts,
    hasDecidingPoint: false,
  };
  if (isMatchDecided(setWinCounts, rules)) return { ...completedState, cue: null, playBreak: null };
  const serve = getNextSetServe(state.firstServe, point.scorerIndex, rules);
  return {
    ...completedState,
    serve,
    firstServe: serve,
    hasSetStarted: false,
    usedTimeoutCounts: rules.timeoutScope === 'set' ? ZERO_PAIR : state.usedTimeoutCounts,
    areEndsSwapped: state.areEndsSwapped !== rules.changesEndsAfterSet,
    cue: rules.changesEndsAfterSet ? 'changeEnds' : null,
    playBreak: createBreak({ key: 'rallySets.break.interval' }, point.epochMs, rules.setIntervalMs),
  };
}

/** The state after `winnerIndex` won a rally at `epochMs`. */
export function applyRally(
  state: RallyState,
  winnerIndex: number,
  epochMs: number,
  rules: RallyRules,
): RallyState {
  const setIndex = state.completedSets.length;
  const isPoint = canScore(state, winnerIndex, rules);
  const points = isPoint ? incrementItem(state.points, winnerIndex) : state.points;
  const point = { points, scorerIndex: winnerIndex, setIndex, epochMs };
  if (winsSet(state, points, rules)) return completeSet(state, point, rules);

  const { target } = getSetCondition(setIndex, rules);
  const serve = getNextServe(
    state.serve,
    { winnerIndex, pointsBefore: state.points, pointsAfter: points, target },
    rules,
  );
  if (!isPoint) return { ...state, serve, hasSetStarted: true, cue: null, playBreak: null };

  const isFinalSetChange = isFinalSetEndsChange(point, rules);
  const changesEnds = isFinalSetChange || isPeriodicEndsChange(point, rules);
  // With serve turns, the receiving pair reverses its order at the final set's change of ends.
  const swapsReceivers = isFinalSetChange && rules.servesPerTurn > 0;
  const towelCue = isTotalMultipleOf(point, rules.towelBreakEveryPoints) ? 'towelBreak' : null;
  // Each field is named, because in a replay a spread of this object costs more than the rules do.
  return {
    points,
    completedSets: state.completedSets,
    setWinCounts: state.setWinCounts,
    firstServe: state.firstServe,
    hasDecidingPoint: state.hasDecidingPoint,
    usedTimeoutCounts: state.usedTimeoutCounts,
    serve: swapsReceivers ? advancePlayer(serve, getOpponentIndex(serve.sideIndex), rules) : serve,
    hasSetStarted: true,
    areEndsSwapped: state.areEndsSwapped !== changesEnds,
    cue: changesEnds ? 'changeEnds' : towelCue,
    playBreak: getMidSetBreak(point, rules),
  };
}
