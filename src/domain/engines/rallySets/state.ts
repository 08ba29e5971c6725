import { getItem, incrementItem, sumItems } from '../../core/arrays';
import { getLeaderIndex } from '../../core/sides';
import type { PlayBreak } from '../sets/breaks';
import { getWinnerIndex, ZERO_PAIR, type ScorePair } from '../sets/scorePairs';
import { getSetCondition, isDecidingSet, type RallyRules } from './rules';
import { createFirstServe, type Serve } from './serve';

export interface RallyState {
  /** The points of the current set. */
  points: ScorePair;
  completedSets: readonly ScorePair[];
  setWinCounts: ScorePair;
  serve: Serve;
  /** The serve that opened the current set. */
  firstServe: Serve;
  /** False until the first rally of the current set, which under side-out scoring may score no point. */
  hasSetStarted: boolean;
  /** True once the receiver has chosen one deciding point for the current set. */
  hasDecidingPoint: boolean;
  usedTimeoutCounts: ScorePair;
  /** True after an odd number of changes of ends. */
  areEndsSwapped: boolean;
  /** What the last rally calls for. The next rally clears it. */
  cue: 'changeEnds' | 'towelBreak' | null;
  playBreak: PlayBreak | null;
}

type Stake = 'setPoint' | 'matchPoint';

export function createInitialState(rules: RallyRules): RallyState {
  const serve = createFirstServe(0, rules);
  return {
    points: ZERO_PAIR,
    completedSets: [],
    setWinCounts: ZERO_PAIR,
    serve,
    firstServe: serve,
    hasSetStarted: false,
    hasDecidingPoint: false,
    usedTimeoutCounts: ZERO_PAIR,
    areEndsSwapped: false,
    cue: null,
    playBreak: null,
  };
}

export function isMatchDecided(setWinCounts: ScorePair, rules: RallyRules): boolean {
  return rules.fixedSetCount > 0
    ? sumItems(setWinCounts) >= rules.fixedSetCount
    : Math.max(...setWinCounts) >= rules.setsToWin;
}

export function hasPlayStarted(state: RallyState): boolean {
  return state.hasSetStarted || state.completedSets.length > 0;
}

/** The index of the set in play, or of the last set once the match is decided. */
export function getSetIndex(state: RallyState, rules: RallyRules): number {
  return state.completedSets.length - (isMatchDecided(state.setWinCounts, rules) ? 1 : 0);
}

/** The points of the set at `getSetIndex`. */
export function getDisplayedPoints(state: RallyState, rules: RallyRules): ScorePair {
  return state.completedSets[getSetIndex(state, rules)] ?? state.points;
}

export function canScore(state: RallyState, sideIndex: number, rules: RallyRules): boolean {
  return rules.scoring === 'rally' || state.serve.sideIndex === sideIndex;
}

export function winsSet(state: RallyState, points: ScorePair, rules: RallyRules): boolean {
  const condition = getSetCondition(state.completedSets.length, rules, state.hasDecidingPoint);
  return getWinnerIndex(points, condition) !== null;
}

/** What `sideIndex` wins with the next rally. */
export function getStake(state: RallyState, sideIndex: number, rules: RallyRules): Stake | null {
  if (isMatchDecided(state.setWinCounts, rules) || !canScore(state, sideIndex, rules)) return null;
  if (!winsSet(state, incrementItem(state.points, sideIndex), rules)) return null;
  const setWinCounts = incrementItem(state.setWinCounts, sideIndex);
  const winsMatch = isMatchDecided(setWinCounts, rules) && getLeaderIndex(setWinCounts) === sideIndex;
  return winsMatch ? 'matchPoint' : 'setPoint';
}

export function getRemainingTimeoutCount(state: RallyState, sideIndex: number, rules: RallyRules): number {
  return rules.timeoutCount - getItem(state.usedTimeoutCounts, sideIndex);
}

/** True before the first rally of a set whose server comes from a toss. */
export function isTossDue(state: RallyState, rules: RallyRules): boolean {
  if (state.hasSetStarted || isMatchDecided(state.setWinCounts, rules)) return false;
  const setIndex = state.completedSets.length;
  return setIndex === 0 || (rules.hasFinalSetToss && isDecidingSet(setIndex, rules));
}

export function canChooseDecidingPoint(state: RallyState, rules: RallyRules): boolean {
  if (!rules.winByTwo || !rules.hasDecidingPointChoice || state.hasDecidingPoint) return false;
  const { target } = getSetCondition(state.completedSets.length, rules);
  return state.points.every((score) => score === target - 1);
}
