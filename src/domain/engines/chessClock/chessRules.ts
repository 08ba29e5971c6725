import * as z from 'zod';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import {
  createBooleanRule,
  createChoiceRule,
  createDurationRule,
  createIntegerRule,
  createTableRule,
} from '../ruleFields';

export const WHITE_INDEX = 0;
export const BLACK_INDEX = 1;

const TIME_LIMITS = { min: SECOND_MS, max: 10 * HOUR_MS };
const INCREMENT_LIMITS = { min: 0, max: 60 * SECOND_MS };

export const chessRulesSchema = z.object({
  initialTimeMs: createDurationRule(TIME_LIMITS),
  incrementMs: createDurationRule(INCREMENT_LIMITS),
  timingMode: createChoiceRule(['fischer', 'bronstein', 'delay', 'none']),
  /** Each side gains `addedTimeMs` on completing its move number `afterMove`. */
  stages: createTableRule(
    { afterMove: createIntegerRule({ min: 1, max: 200 }), addedTimeMs: createDurationRule(TIME_LIMITS) },
    { minLength: 0, maxLength: 4 },
  ),
  hasTimeOdds: createBooleanRule(),
  blackInitialTimeMs: createDurationRule({ ...TIME_LIMITS, dependsOn: 'hasTimeOdds' }),
  blackIncrementMs: createDurationRule({ ...INCREMENT_LIMITS, dependsOn: 'hasTimeOdds' }),
  blackWinsDraw: createBooleanRule(),
  lowTimeWarningMs: createDurationRule({ min: SECOND_MS, max: 10 * MINUTE_MS, canBeOff: true }),
  soundsLowTimeWarning: createBooleanRule({ dependsOn: 'lowTimeWarningMs' }),
  showTenths: createBooleanRule(),
});

export type ChessRules = z.infer<typeof chessRulesSchema>;

interface TimeControl {
  initialTimeMs: number;
  /** The increment or delay of each move; 0 in the mode `none`. */
  incrementMs: number;
}

export function getTimeControl(rules: ChessRules, sideIndex: number): TimeControl {
  const usesBlackRules = rules.hasTimeOdds && sideIndex === BLACK_INDEX;
  const incrementMs = usesBlackRules ? rules.blackIncrementMs : rules.incrementMs;
  return {
    initialTimeMs: usesBlackRules ? rules.blackInitialTimeMs : rules.initialTimeMs,
    incrementMs: rules.timingMode === 'none' ? 0 : incrementMs,
  };
}

/** The time that a side gains from new stages on completing `moveNumber`. */
export function getStageTimeMs(rules: ChessRules, moveNumber: number): number {
  return rules.stages.reduce(
    (totalMs, stage) => (stage.afterMove === moveNumber ? totalMs + stage.addedTimeMs : totalMs),
    0,
  );
}
