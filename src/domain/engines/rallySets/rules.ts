import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import type { Label } from '../../core/label';
import { createBooleanRule, createChoiceRule, createDurationRule, createIntegerRule } from '../ruleFields';
import type { WinCondition } from '../sets/scorePairs';

export const MAX_PLAYER_COUNT = 9;

const POINTS = { min: 1, max: 99 };
const OPTIONAL_POINTS = { ...POINTS, canBeOff: true };
const BREAK_LENGTH = { min: SECOND_MS, max: 30 * MINUTE_MS };

export const rallyRulesSchema = z
  .object({
    setName: createChoiceRule(['set', 'game']),
    setsToWin: createIntegerRule({ min: 1, max: 5 }),
    /** Replaces `setsToWin`: exactly this many sets are played, so an even count can end in a draw. */
    fixedSetCount: createIntegerRule({ min: 1, max: 9, canBeOff: true }),
    pointsToWinSet: createIntegerRule(POINTS),
    /** 0 means `pointsToWinSet`. */
    pointsToWinFinalSet: createIntegerRule(OPTIONAL_POINTS),
    winByTwo: createBooleanRule(),
    pointCap: createIntegerRule({ ...OPTIONAL_POINTS, dependsOn: 'winByTwo' }),
    /** When both sides are one point from the target, the receiver may choose one deciding point. */
    hasDecidingPointChoice: createBooleanRule({ dependsOn: 'winByTwo' }),
    scoring: createChoiceRule(['rally', 'sideOut']),

    playerCount: createIntegerRule({ min: 1, max: MAX_PLAYER_COUNT }),
    /** 0 means that the winner of a rally serves the next one. */
    servesPerTurn: createIntegerRule({ min: 1, max: 10, canBeOff: true }),
    serviceCourt: createChoiceRule(['none', 'scoreParity', 'alternating']),
    nextSetServer: createChoiceRule(['alternate', 'setWinner', 'setLoser']),
    hasFinalSetToss: createBooleanRule(),
    replayCalls: createChoiceRule(['none', 'let', 'letAndStroke']),

    changesEndsAfterSet: createBooleanRule(),
    /** Ends change when the leader reaches this score in the last possible set. */
    finalSetEndsChangeScore: createIntegerRule(OPTIONAL_POINTS),
    /** Ends change whenever the sum of both scores is a multiple of this. */
    endsChangeEveryPoints: createIntegerRule(OPTIONAL_POINTS),
    /** 0 means `endsChangeEveryPoints`. */
    finalSetEndsChangeEveryPoints: createIntegerRule({
      ...OPTIONAL_POINTS,
      dependsOn: 'endsChangeEveryPoints',
    }),

    timeoutCount: createIntegerRule({ min: 1, max: 5, canBeOff: true }),
    timeoutScope: createChoiceRule(['set', 'match'], { dependsOn: 'timeoutCount' }),
    timeoutMs: createDurationRule({ ...BREAK_LENGTH, dependsOn: 'timeoutCount' }),
    /** An interval starts when the leader reaches this score. */
    midSetIntervalScore: createIntegerRule(OPTIONAL_POINTS),
    midSetIntervalMs: createDurationRule({ ...BREAK_LENGTH, dependsOn: 'midSetIntervalScore' }),
    /** A technical timeout starts when the sum of both scores reaches this, except in a deciding set. */
    technicalTimeoutPoints: createIntegerRule(OPTIONAL_POINTS),
    technicalTimeoutMs: createDurationRule({ ...BREAK_LENGTH, dependsOn: 'technicalTimeoutPoints' }),
    towelBreakEveryPoints: createIntegerRule(OPTIONAL_POINTS),
    setIntervalMs: createDurationRule({ ...BREAK_LENGTH, canBeOff: true }),
    warmUpMs: createDurationRule({ ...BREAK_LENGTH, canBeOff: true }),
  })
  .refine(
    (rules) =>
      !rules.winByTwo ||
      rules.pointCap === 0 ||
      rules.pointCap >= Math.max(rules.pointsToWinSet, rules.pointsToWinFinalSet),
    { path: ['pointCap'], message: 'rallySets.ruleError.capBelowTarget' },
  )
  .refine((rules) => rules.scoring === 'rally' || rules.servesPerTurn === 0, {
    path: ['servesPerTurn'],
    message: 'rallySets.ruleError.sideOutWithTurns',
  });

export type RallyRules = z.infer<typeof rallyRulesSchema>;

export function getMaxSetCount(rules: RallyRules): number {
  return rules.fixedSetCount || 2 * rules.setsToWin - 1;
}

export function isLastPossibleSet(setIndex: number, rules: RallyRules): boolean {
  return setIndex === getMaxSetCount(rules) - 1;
}

/** The last possible set of a match with more than one. */
export function isDecidingSet(setIndex: number, rules: RallyRules): boolean {
  return setIndex > 0 && isLastPossibleSet(setIndex, rules);
}

export function getSetCondition(setIndex: number, rules: RallyRules, hasDecidingPoint = false): WinCondition {
  const target = (isDecidingSet(setIndex, rules) && rules.pointsToWinFinalSet) || rules.pointsToWinSet;
  return { target, cap: rules.winByTwo && !hasDecidingPoint ? rules.pointCap || Infinity : target };
}

/** Side-out doubles gives both partners a turn to serve before the serve changes sides. */
export function hasTwoServers(rules: RallyRules): boolean {
  return rules.scoring === 'sideOut' && rules.playerCount === 2 && rules.serviceCourt === 'scoreParity';
}

/** True in doubles where the rules also fix which partner receives. */
export function hasFixedReceiver(rules: RallyRules): boolean {
  return rules.playerCount === 2 && (rules.servesPerTurn > 0 || rules.serviceCourt === 'scoreParity');
}

export function getSetLabel(setIndex: number, rules: RallyRules): Label {
  return { key: `rallySets.${rules.setName}.numbered`, params: { number: setIndex + 1 } };
}
