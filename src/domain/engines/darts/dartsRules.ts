import * as z from 'zod';
import type { Label } from '../../core/label';
import { createBooleanRule, createChoiceRule, createIntegerRule } from '../ruleFields';

export const dartsRulesSchema = z.object({
  startScore: createIntegerRule({ min: 101, max: 1001 }),
  /** Per set, when `setsToWin` is above 1. */
  legsToWin: createIntegerRule({ min: 1, max: 21 }),
  /** 1 is a match of legs only. */
  setsToWin: createIntegerRule({ min: 1, max: 5 }),
  hasDoubleIn: createBooleanRule(),
  /** The last dart of a leg: a double, a double or treble (`master`), or any dart (`straight`). */
  outRule: createChoiceRule(['double', 'master', 'straight']),
  showsCheckoutHints: createBooleanRule(),
});

export type DartsRules = z.infer<typeof dartsRulesSchema>;
export type OutRule = DartsRules['outRule'];

export function hasSets(rules: DartsRules): boolean {
  return rules.setsToWin > 1;
}

/** The lowest score that can still be checked out. Leaving less is a bust. */
export function getLowestCheckout(rules: DartsRules): number {
  return rules.outRule === 'straight' ? 1 : 2;
}

export function getMatchLengthLabel(rules: DartsRules): Label {
  return hasSets(rules)
    ? { key: 'darts.summary.sets', params: { count: rules.setsToWin } }
    : { key: 'darts.summary.legs', params: { count: rules.legsToWin } };
}

export function getRulesSummary(rules: DartsRules): Label[] {
  const outRule = { key: `darts.choice.outRule.${rules.outRule}` };
  return [
    { key: 'darts.summary.startScore', params: { score: rules.startScore } },
    getMatchLengthLabel(rules),
    rules.hasDoubleIn ? { key: 'darts.summary.doubleIn', params: { outRule } } : outRule,
  ];
}
