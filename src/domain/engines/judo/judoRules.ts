import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { createBooleanRule, createDurationRule, createIntegerRule } from '../ruleFields';

const PERIOD_LIMITS = { min: SECOND_MS, max: 99 * MINUTE_MS };
const HOLD_LIMITS = { min: SECOND_MS, max: MINUTE_MS };

export const judoRulesSchema = z
  .object({
    boutDurationMs: createDurationRule(PERIOD_LIMITS),
    hasGoldenScore: createBooleanRule(),
    goldenScoreLimitMs: createDurationRule({ ...PERIOD_LIMITS, canBeOff: true, dependsOn: 'hasGoldenScore' }),
    wazaAriForIppon: createIntegerRule({ min: 2, max: 9, canBeOff: true }),
    shidoLimit: createIntegerRule({ min: 1, max: 5 }),
    hasYuko: createBooleanRule(),
    yukoHoldMs: createDurationRule({ ...HOLD_LIMITS, dependsOn: 'hasYuko' }),
    wazaAriHoldMs: createDurationRule(HOLD_LIMITS),
    ipponHoldMs: createDurationRule(HOLD_LIMITS),
  })
  .refine((rules) => !rules.hasYuko || rules.yukoHoldMs < rules.wazaAriHoldMs, {
    path: ['yukoHoldMs'],
    message: 'judo.error.yukoHoldTooLong',
  })
  .refine((rules) => rules.wazaAriHoldMs < rules.ipponHoldMs, {
    path: ['wazaAriHoldMs'],
    message: 'judo.error.wazaAriHoldTooLong',
  });

export type JudoRules = z.infer<typeof judoRulesSchema>;

/** Lowest first. */
export const JUDO_SCORES = ['yuko', 'wazaAri', 'ippon'] as const;
export type JudoScore = (typeof JUDO_SCORES)[number];

/** The `value` of each score's event: its technical points. */
export const SCORE_VALUES: Record<JudoScore, number> = { yuko: 1, wazaAri: 10, ippon: 100 };

export const PENALTIES = ['shido', 'hansokuMake'] as const;
export type Penalty = (typeof PENALTIES)[number];

export function isScoreAllowed(score: JudoScore | undefined, rules: JudoRules): boolean {
  return score !== undefined && (score !== 'yuko' || rules.hasYuko);
}

/** The scores that `rules` allow, lowest first. */
export function listScores(rules: JudoRules): JudoScore[] {
  return JUDO_SCORES.filter((score) => isScoreAllowed(score, rules));
}

/** The shortest hold that earns `score`. */
export function getHoldDurationMs(score: JudoScore, rules: JudoRules): number {
  return rules[`${score}HoldMs`];
}

/** The score that a hold of `durationMs` earns, if any. */
export function findHoldScore(durationMs: number, rules: JudoRules): JudoScore | undefined {
  return listScores(rules).findLast((score) => durationMs >= getHoldDurationMs(score, rules));
}
