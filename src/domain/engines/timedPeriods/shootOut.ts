import { getOpponentIndex, SIDE_INDEXES } from '../../core/sides';
import { getStage } from './periods';
import type { TimedPeriodsRules } from './rules';
import { getSide, type TimedPeriodsContext, type TimedPeriodsState } from './state';

const MAX_SHOOT_OUT_ATTEMPT_COUNT = 99;

export function isShootOut({ state, rules }: TimedPeriodsContext): boolean {
  return getStage(state.periodIndex, rules) === 'shootOut';
}

export function getShootOutScore(state: TimedPeriodsState, sideIndex: number): number {
  return getSide(state, sideIndex).shootOutAttempts.filter((hasScored) => hasScored).length;
}

export function getShootOutScores(state: TimedPeriodsState): number[] {
  return SIDE_INDEXES.map((sideIndex) => getShootOutScore(state, sideIndex));
}

/** The attempts that each side is due: the rule's number, then one more for each round of sudden death. */
export function getShootOutRoundCount(state: TimedPeriodsState, rules: TimedPeriodsRules): number {
  return Math.max(rules.shootOutAttemptCount, ...state.sides.map((side) => side.shootOutAttempts.length));
}

/** True when one side cannot draw level with the attempts that it has left. */
export function isShootOutDecided(state: TimedPeriodsState, rules: TimedPeriodsRules): boolean {
  const roundCount = getShootOutRoundCount(state, rules);
  return SIDE_INDEXES.some((sideIndex) => {
    const remainingCount = roundCount - getSide(state, sideIndex).shootOutAttempts.length;
    return (
      getShootOutScore(state, sideIndex) + remainingCount <
      getShootOutScore(state, getOpponentIndex(sideIndex))
    );
  });
}

/** Either side may open a round, but neither may get two attempts ahead. */
export function canTakeAttempt(state: TimedPeriodsState, sideIndex: number): boolean {
  const takenCount = getSide(state, sideIndex).shootOutAttempts.length;
  const opponentCount = getSide(state, getOpponentIndex(sideIndex)).shootOutAttempts.length;
  return takenCount <= opponentCount && takenCount < MAX_SHOOT_OUT_ATTEMPT_COUNT;
}
