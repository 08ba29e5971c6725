import * as z from 'zod';
import type { Label } from '../../core/label';
import { createAddedIntegerRule, createBooleanRule, createIntegerRule } from '../ruleFields';

export const cricketRulesSchema = z.object({
  overCount: createIntegerRule({ min: 1, max: 50 }),
  ballsPerOver: createIntegerRule({ min: 4, max: 8 }),
  /** The wickets that end an innings. */
  wicketCount: createIntegerRule({ min: 1, max: 10 }),
  powerplayOverCount: createIntegerRule({ min: 1, max: 50, canBeOff: true }),
  /** No bowler may bowl more than the innings' overs divided by this, rounded up. */
  minBowlerCount: createAddedIntegerRule({ min: 2, max: 11 }),
  wideRuns: createIntegerRule({ min: 1, max: 5 }),
  noBallRuns: createIntegerRule({ min: 1, max: 5 }),
  hasFreeHit: createBooleanRule(),
  hasSuperOver: createBooleanRule(),
});

export type CricketRules = z.infer<typeof cricketRulesSchema>;

export function getRulesSummary(rules: CricketRules): Label[] {
  return [
    { key: 'cricket.count.overs', params: { count: rules.overCount } },
    { key: 'cricket.count.wickets', params: { count: rules.wicketCount } },
    ...(rules.hasSuperOver ? [{ key: 'cricket.summary.superOver' }] : []),
  ];
}
