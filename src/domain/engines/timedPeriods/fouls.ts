import { getOpponentIndex } from '../../core/sides';
import { getHalfIndex } from './periods';
import type { TimedPeriodsRules } from './rules';
import { getSide, type TimedPeriodsState } from './state';

type Bonus = 'bonus' | 'doubleBonus';

function hasOwnFoulCount(periodIndex: number, rules: TimedPeriodsRules): boolean {
  return periodIndex >= rules.periodCount && rules.overtimeBonusFromFoul > 0;
}

/** Periods with the same index share one count of team fouls. */
export function getFoulScopeIndex(periodIndex: number, rules: TimedPeriodsRules): number {
  if (hasOwnFoulCount(periodIndex, rules)) return periodIndex;
  if (rules.foulScope === 'match') return 0;
  const regulationIndex = Math.min(periodIndex, rules.periodCount - 1);
  return rules.foulScope === 'half' ? getHalfIndex(regulationIndex, rules) : regulationIndex;
}

/** What the opponent gets for a side's team foul number `foulNumber`. */
export function getFoulBonus(
  foulNumber: number,
  periodIndex: number,
  rules: TimedPeriodsRules,
): Bonus | null {
  if (!rules.countsFouls || rules.bonusFromFoul === 0) return null;
  if (rules.doubleBonusFromFoul > 0 && foulNumber >= rules.doubleBonusFromFoul) return 'doubleBonus';
  const firstFoul = hasOwnFoulCount(periodIndex, rules) ? rules.overtimeBonusFromFoul : rules.bonusFromFoul;
  return foulNumber >= firstFoul ? 'bonus' : null;
}

/** What the side gets for the opponent's next foul. */
export function getBonus(
  state: TimedPeriodsState,
  sideIndex: number,
  rules: TimedPeriodsRules,
): Bonus | null {
  return getFoulBonus(getSide(state, getOpponentIndex(sideIndex)).foulCount + 1, state.periodIndex, rules);
}
