import * as z from 'zod';
import { createBooleanRule, createChoiceRule, createIntegerRule } from '../ruleFields';

export const raceRulesSchema = z.object({
  /** 0 leaves the distance open: an entrant laps until the operator records its finish. */
  lapCount: createIntegerRule({ min: 1, max: 999, canBeOff: true }),
  precision: createChoiceRule(['hundredths', 'tenths', 'seconds']),
  /** Times are taken with one button as entrants cross the line, and assigned afterwards in that order. */
  hasFinishQueue: createBooleanRule(),
});

export type RaceRules = z.infer<typeof raceRulesSchema>;
export type RacePrecision = RaceRules['precision'];
