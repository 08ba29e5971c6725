import { createRange, getItem } from '../../core/arrays';
import type { BaseballRules } from './baseballRules';
import {
  AWAY_SIDE_INDEX,
  getInningNumber,
  HOME_SIDE_INDEX,
  isBottomHalf,
  MAX_INNING_COUNT,
  type BaseballState,
} from './baseballState';
import { EMPTY_BASES } from './plays';

function getHomeLead({ runs }: BaseballState): number {
  return getItem(runs, HOME_SIDE_INDEX) - getItem(runs, AWAY_SIDE_INDEX);
}

function isLastInning(state: BaseballState, rules: BaseballRules): boolean {
  return getInningNumber(state.halfIndex) >= rules.inningCount;
}

/** The lead that ends the game once the trailing side has batted in this inning. Infinity when none does. */
function getWinningLead(state: BaseballState, rules: BaseballRules): number {
  if (isLastInning(state, rules)) return 1;
  const inningNumber = getInningNumber(state.halfIndex);
  return rules.mercyRules.reduce(
    (lead, rule) => (rule.inning <= inningNumber ? Math.min(lead, rule.lead) : lead),
    Infinity,
  );
}

function getRunsToWalkOff(state: BaseballState, rules: BaseballRules): number {
  return isBottomHalf(state.halfIndex) ? getWinningLead(state, rules) - getHomeLead(state) : Infinity;
}

function getRunsToRunLimit(state: BaseballState, rules: BaseballRules): number {
  if (rules.runLimit === 0 || isLastInning(state, rules)) return Infinity;
  return rules.runLimit - getItem(state.halfInningRuns, state.halfIndex);
}

/** The runs after which the batting side stops: a walk-off, the mercy rule or the run limit. Otherwise Infinity. */
export function getRunsToEndHalf(state: BaseballState, rules: BaseballRules): number {
  return Math.min(getRunsToWalkOff(state, rules), getRunsToRunLimit(state, rules));
}

/** Starts the half-inning at `halfIndex`, which is after the current one. */
export function startHalfInning(
  state: BaseballState,
  halfIndex: number,
  rules: BaseballRules,
): BaseballState {
  const hasRunner = rules.hasExtraInningRunner && getInningNumber(halfIndex) > rules.inningCount;
  return {
    ...state,
    halfIndex,
    halfInningRuns: createRange(halfIndex + 1).map((index) => state.halfInningRuns[index] ?? 0),
    ballCount: 0,
    strikeCount: 0,
    outCount: 0,
    bases: hasRunner ? [false, true, false] : EMPTY_BASES,
  };
}

/** Starts the next half-inning, unless the game is decided. A home side with a winning lead does not bat. */
export function endHalfInning(state: BaseballState, rules: BaseballRules): BaseballState {
  const isBottom = isBottomHalf(state.halfIndex);
  const isLast = isLastInning(state, rules);
  const lead = isBottom ? Math.abs(getHomeLead(state)) : getHomeLead(state);
  const allowsExtraInning = rules.hasExtraInnings && getInningNumber(state.halfIndex) < MAX_INNING_COUNT;
  if (lead >= getWinningLead(state, rules) || (isBottom && isLast && !allowsExtraInning)) {
    return { ...state, ballCount: 0, strikeCount: 0, bases: EMPTY_BASES, ending: isLast ? 'final' : 'mercy' };
  }
  return startHalfInning(state, state.halfIndex + 1, rules);
}

/** Ends the game or the half-inning when the runs or outs of `state` require it. */
export function resolveHalfInning(state: BaseballState, rules: BaseballRules): BaseballState {
  if (getRunsToWalkOff(state, rules) <= 0)
    return { ...state, ending: isLastInning(state, rules) ? 'walkOff' : 'mercy' };
  const isOver = state.outCount >= rules.outsPerHalfInning || getRunsToRunLimit(state, rules) <= 0;
  return isOver ? endHalfInning(state, rules) : state;
}
