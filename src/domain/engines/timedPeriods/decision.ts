import { sumItems } from '../../core/arrays';
import { getLeaderIndex, getOpponentIndex } from '../../core/sides';
import { getLastPeriodIndex, getStage, isDecidingPeriod } from './periods';
import type { TimedPeriodsRules } from './rules';
import { isShootOutDecided } from './shootOut';
import { getScores, getSide, type TimedPeriodsState } from './state';

function getLeadMargin(state: TimedPeriodsState): number {
  return Math.abs(getSide(state, 0).score - getSide(state, 1).score);
}

function isTargetReached(state: TimedPeriodsState, rules: TimedPeriodsRules): boolean {
  if (rules.targetScore === 0) return false;
  return (
    Math.max(...getScores(state)) >= rules.targetScore && getLeadMargin(state) >= (rules.winByTwo ? 2 : 1)
  );
}

function isOvertimeWon(state: TimedPeriodsState, rules: TimedPeriodsRules): boolean {
  const leaderIndex = getLeaderIndex(getScores(state));
  if (leaderIndex === null) return false;
  if (rules.overtimeEnd === 'goldenGoal') return true;
  if (rules.overtimeEnd === 'bothPossessions') {
    return getSide(state, getOpponentIndex(leaderIndex)).hasHadOvertimePossession;
  }
  const overtimeScore = sumItems(getSide(state, leaderIndex).periodScores.slice(rules.periodCount));
  return rules.overtimeTargetScore > 0 && overtimeScore >= rules.overtimeTargetScore;
}

/** True when the score has won the match whatever the clock shows: a target, a golden goal or a shoot-out. */
export function isWonOnScore(state: TimedPeriodsState, rules: TimedPeriodsRules): boolean {
  switch (getStage(state.periodIndex, rules)) {
    case 'regulation':
      return isTargetReached(state, rules);
    case 'overtime':
      return isOvertimeWon(state, rules);
    case 'twoGoalLead':
      return getLeadMargin(state) >= 2;
    case 'shootOut':
      return isShootOutDecided(state, rules);
  }
}

/** True when the period has ended and none follows. A score at the horn can still change that. */
function isFullTime(state: TimedPeriodsState, rules: TimedPeriodsRules): boolean {
  if (!state.isPeriodEnded || !isDecidingPeriod(state.periodIndex, rules)) return false;
  return getLeadMargin(state) > 0 || state.periodIndex >= getLastPeriodIndex(rules);
}

export function isMatchDecided(state: TimedPeriodsState, rules: TimedPeriodsRules): boolean {
  return isWonOnScore(state, rules) || isFullTime(state, rules);
}

/** True between two periods. */
export function isInterval(state: TimedPeriodsState, rules: TimedPeriodsRules): boolean {
  return state.isPeriodEnded && !isMatchDecided(state, rules);
}
