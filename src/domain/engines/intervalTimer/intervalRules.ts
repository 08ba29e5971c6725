import * as z from 'zod';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import { createBooleanRule, createDurationRule, createIntegerRule, createListRule } from '../ruleFields';

const LENGTH_LIMITS = { min: SECOND_MS, max: 10 * HOUR_MS };
const OPTIONAL_LIMITS = { min: SECOND_MS, max: 99 * MINUTE_MS, canBeOff: true };

/** A countdown is a single round. */
export const intervalRulesSchema = z.object({
  roundCount: createIntegerRule({ min: 1, max: 99 }),
  durationMs: createDurationRule(LENGTH_LIMITS),
  restMs: createDurationRule(OPTIONAL_LIMITS),
  preparationMs: createDurationRule(OPTIONAL_LIMITS),
  warningMs: createDurationRule(OPTIONAL_LIMITS),
  /** Further readings of a round at which the horn sounds. */
  signalReadingsMs: createListRule(createDurationRule(LENGTH_LIMITS), { minLength: 0, maxLength: 6 }),
  allowsOverrun: createBooleanRule(),
  showTenths: createBooleanRule(),
});

export type IntervalRules = z.infer<typeof intervalRulesSchema>;
