import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import {
  createBooleanRule,
  createChoiceRule,
  createDurationRule,
  createIntegerRule,
  createTableRule,
} from '../ruleFields';

export const SCORE_KINDS = [
  'point',
  'goal',
  'freeThrow',
  'twoPointer',
  'threePointer',
  'try',
  'conversion',
  'penaltyGoal',
  'dropGoal',
  'penaltyTry',
  'touchdown',
  'extraPoint',
  'twoPointConversion',
  'fieldGoal',
  'safety',
] as const;

export const PENALTY_KINDS = [
  'greenCard',
  'yellowCard',
  'redCard',
  'suspension',
  'exclusion',
  'penaltyFoul',
  'minor',
  'doubleMinor',
  'major',
  'misconduct',
] as const;

export const MAX_SCORE_VALUE = 99;
export const MAX_DOWN_COUNT = 6;
export const MAX_FIELD_LENGTH_YARDS = 110;
export const MAX_SHORT_CLOCK_MS = 99 * SECOND_MS;

function createOptionalDuration(maxMs: number, dependsOn?: string): z.ZodType<number> {
  return createDurationRule({ min: SECOND_MS, max: maxMs, canBeOff: true, dependsOn });
}

function createOptionalCount(max: number, dependsOn?: string): z.ZodType<number> {
  return createIntegerRule({ min: 1, max, canBeOff: true, dependsOn });
}

const MAX_PERIOD_MS = 99 * MINUTE_MS;

const clockRules = {
  periodCount: createIntegerRule({ min: 1, max: 10 }),
  /** 0 is a match without a game clock. */
  periodDurationMs: createOptionalDuration(MAX_PERIOD_MS),
  countsUp: createBooleanRule({ dependsOn: 'periodDurationMs' }),
  /** The second half starts at 45:00 instead of 0:00. */
  continuesReading: createBooleanRule({ dependsOn: 'countsUp' }),
  allowsAddedTime: createBooleanRule({ dependsOn: 'countsUp' }),
  showTenths: createBooleanRule({ dependsOn: 'periodDurationMs' }),
  /** Fouls and scores do not stop a running clock, until `stoppedClockFinalMs` remains. */
  isRunningClock: createBooleanRule({ dependsOn: 'periodDurationMs' }),
  stoppedClockFinalMs: createOptionalDuration(MAX_PERIOD_MS, 'isRunningClock'),
  foulStopsClock: createBooleanRule({ dependsOn: 'periodDurationMs' }),
  scoreStopsClock: createBooleanRule({ dependsOn: 'periodDurationMs' }),
  /** Limits `scoreStopsClock` to the end of the last period and of overtime. */
  scoreStopsClockFinalMs: createOptionalDuration(MAX_PERIOD_MS, 'scoreStopsClock'),
  /** The time left in each half at which the horn sounds a warning. */
  warningMs: createOptionalDuration(10 * MINUTE_MS, 'periodDurationMs'),
  intervalMs: createOptionalDuration(60 * MINUTE_MS),
  halfTimeMs: createOptionalDuration(60 * MINUTE_MS),
  endsChange: createChoiceRule(['never', 'halfTime', 'everyPeriod']),
  shotClockMs: createOptionalDuration(MAX_SHORT_CLOCK_MS, 'periodDurationMs'),
  shortShotClockMs: createOptionalDuration(MAX_SHORT_CLOCK_MS, 'shotClockMs'),
  penaltyCornerMs: createOptionalDuration(MAX_SHORT_CLOCK_MS),
};

const scoringRules = {
  /** The first row is the largest button. */
  scoreTypes: createTableRule(
    { kind: createChoiceRule(SCORE_KINDS), value: createIntegerRule({ min: 1, max: MAX_SCORE_VALUE }) },
    { minLength: 1, maxLength: 5 },
  ),
  targetScore: createOptionalCount(999),
  winByTwo: createBooleanRule({ dependsOn: 'targetScore' }),
  possessionMarker: createChoiceRule(['none', 'arrow', 'centrePass']),
};

const disciplineRules = {
  countsFouls: createBooleanRule(),
  foulScope: createChoiceRule(['period', 'half', 'match'], { dependsOn: 'countsFouls' }),
  /** The first team foul that gives the opponent a bonus. */
  bonusFromFoul: createOptionalCount(30, 'countsFouls'),
  doubleBonusFromFoul: createOptionalCount(30, 'bonusFromFoul'),
  /** 0 continues the last period's count in overtime. */
  overtimeBonusFromFoul: createOptionalCount(30, 'bonusFromFoul'),
  playerFoulLimit: createOptionalCount(20),
  penaltyTypes: createTableRule(
    {
      kind: createChoiceRule(PENALTY_KINDS),
      durationMs: createOptionalDuration(30 * MINUTE_MS),
      endsOn: createChoiceRule(['time', 'powerPlayGoal', 'goalOrPossession']),
    },
    { minLength: 0, maxLength: 4 },
  ),
  secondYellowIsRed: createBooleanRule(),
  playerSuspensionLimit: createOptionalCount(9),
  /** Further suspensions of a side wait until one ends. */
  runningSuspensionLimit: createOptionalCount(5),
};

const timeoutRules = {
  timeoutCount: createOptionalCount(9),
  /** The span that `timeoutCount` covers. Only `match` carries unused timeouts into overtime. */
  timeoutScope: createChoiceRule(['period', 'half', 'regulation', 'match'], { dependsOn: 'timeoutCount' }),
  timeoutDurationMs: createDurationRule({ min: SECOND_MS, max: 10 * MINUTE_MS, dependsOn: 'timeoutCount' }),
  /** 0 gives the second half `timeoutCount` too. */
  secondHalfTimeoutCount: createOptionalCount(9, 'timeoutCount'),
  halfTimeoutLimit: createOptionalCount(9, 'timeoutCount'),
  /** The most that a side may take in the last `finalTimeoutWindowMs` of regulation. */
  finalTimeoutLimit: createOptionalCount(9, 'timeoutCount'),
  finalTimeoutWindowMs: createDurationRule({
    min: SECOND_MS,
    max: MAX_PERIOD_MS,
    dependsOn: 'finalTimeoutLimit',
  }),
  overtimeTimeoutCount: createOptionalCount(9, 'timeoutCount'),
};

const tieRules = {
  hasOvertime: createBooleanRule(),
  /** 0 is an untimed overtime. */
  overtimeDurationMs: createOptionalDuration(MAX_PERIOD_MS, 'hasOvertime'),
  /** The periods of one round of overtime. The score is compared after each round. */
  overtimePeriodCount: createIntegerRule({ min: 1, max: 2, dependsOn: 'hasOvertime' }),
  /** 0 repeats overtime until a side leads. */
  overtimeRoundLimit: createOptionalCount(9, 'hasOvertime'),
  overtimeEnd: createChoiceRule(['time', 'goldenGoal', 'bothPossessions'], { dependsOn: 'hasOvertime' }),
  overtimeTargetScore: createOptionalCount(99, 'hasOvertime'),
  /** What follows a tie after regulation and any overtime. */
  tieBreak: createChoiceRule(['draw', 'shootOut', 'twoGoalLead']),
  shootOutAttemptCount: createIntegerRule({ min: 1, max: 10 }),
  shootOutAttemptMs: createOptionalDuration(MAX_SHORT_CLOCK_MS),
};

const downRules = {
  downCount: createOptionalCount(MAX_DOWN_COUNT),
  yardsToGain: createIntegerRule({ min: 1, max: 50, dependsOn: 'downCount' }),
  fieldLengthYards: createIntegerRule({ min: 20, max: MAX_FIELD_LENGTH_YARDS, dependsOn: 'downCount' }),
  driveStartYards: createIntegerRule({ min: 1, max: 50, dependsOn: 'downCount' }),
  playClockMs: createOptionalDuration(MAX_SHORT_CLOCK_MS),
  shortPlayClockMs: createOptionalDuration(MAX_SHORT_CLOCK_MS, 'playClockMs'),
};

function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size < values.length;
}

function createIssue(rule: string): { path: string[]; message: string } {
  return { path: [rule], message: `timedPeriods.ruleError.${rule}` };
}

export const rulesSchema = z
  .object({ ...clockRules, ...scoringRules, ...disciplineRules, ...timeoutRules, ...tieRules, ...downRules })
  .refine(
    (rules) => rules.shotClockMs === 0 || rules.shortShotClockMs < rules.shotClockMs,
    createIssue('shortShotClockMs'),
  )
  .refine(
    (rules) => rules.playClockMs === 0 || rules.shortPlayClockMs < rules.playClockMs,
    createIssue('shortPlayClockMs'),
  )
  .refine(
    (rules) => rules.doubleBonusFromFoul === 0 || rules.doubleBonusFromFoul > rules.bonusFromFoul,
    createIssue('doubleBonusFromFoul'),
  )
  .refine((rules) => rules.driveStartYards < rules.fieldLengthYards, createIssue('driveStartYards'))
  .refine(
    (rules) => !hasDuplicates(rules.scoreTypes.map(({ kind, value }) => `${kind}:${value}`)),
    createIssue('scoreTypes'),
  )
  .refine((rules) => !hasDuplicates(rules.penaltyTypes.map(({ kind }) => kind)), createIssue('penaltyTypes'));

export type TimedPeriodsRules = z.infer<typeof rulesSchema>;
export type ScoreType = TimedPeriodsRules['scoreTypes'][number];
export type PenaltyType = TimedPeriodsRules['penaltyTypes'][number];

export function hasGameClock(rules: TimedPeriodsRules): boolean {
  return rules.periodDurationMs > 0;
}

export function hasShotClock(rules: TimedPeriodsRules): boolean {
  return hasGameClock(rules) && rules.shotClockMs > 0;
}

export function hasAddedTime(rules: TimedPeriodsRules): boolean {
  return hasGameClock(rules) && rules.countsUp && rules.allowsAddedTime;
}
