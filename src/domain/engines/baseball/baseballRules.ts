import * as z from 'zod';
import type { Label } from '../../core/label';
import { createBooleanRule, createIntegerRule, createTableRule } from '../ruleFields';

export const baseballRulesSchema = z.object({
  inningCount: createIntegerRule({ min: 1, max: 12 }),
  outsPerHalfInning: createIntegerRule({ min: 1, max: 6 }),
  ballsPerWalk: createIntegerRule({ min: 2, max: 6 }),
  strikesPerOut: createIntegerRule({ min: 2, max: 6 }),
  hasExtraInnings: createBooleanRule(),
  /** Each half of an extra inning starts with a runner on second base. */
  hasExtraInningRunner: createBooleanRule({ dependsOn: 'hasExtraInnings' }),
  /** The game ends when a side leads by `lead` runs and the other side has batted in `inning` innings. */
  mercyRules: createTableRule(
    { inning: createIntegerRule({ min: 1, max: 12 }), lead: createIntegerRule({ min: 1, max: 30 }) },
    { minLength: 0, maxLength: 3 },
  ),
  /** The runs that end a half-inning before the last scheduled inning. */
  runLimit: createIntegerRule({ min: 1, max: 20, canBeOff: true }),
});

export type BaseballRules = z.infer<typeof baseballRulesSchema>;

export function getRulesSummary(rules: BaseballRules): Label[] {
  return [
    { key: 'baseball.summary.innings', params: { count: rules.inningCount } },
    ...(rules.hasExtraInnings ? [{ key: 'baseball.summary.extraInnings' }] : []),
    ...(rules.mercyRules.length > 0 ? [{ key: 'baseball.summary.mercyRule' }] : []),
  ];
}
