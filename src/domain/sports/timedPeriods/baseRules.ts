import { MINUTE_MS } from '../../core/durations';
import type { PenaltyType, TimedPeriodsRules } from '../../engines/timedPeriods/rules';
import { timedPeriodsEngine } from '../../engines/timedPeriods/timedPeriodsEngine';
import { defineSport, TWO_TEAMS, type SportDef } from '../sportDef';

type RuleName = keyof TimedPeriodsRules;

/** One untimed period with every option off. Each sport lists its differences. */
const BASE_RULES: TimedPeriodsRules = {
  periodCount: 1,
  periodDurationMs: 0,
  countsUp: false,
  continuesReading: false,
  allowsAddedTime: false,
  showTenths: false,
  isRunningClock: false,
  stoppedClockFinalMs: 0,
  foulStopsClock: false,
  scoreStopsClock: false,
  scoreStopsClockFinalMs: 0,
  warningMs: 0,
  intervalMs: 0,
  halfTimeMs: 0,
  endsChange: 'halfTime',
  shotClockMs: 0,
  shortShotClockMs: 0,
  penaltyCornerMs: 0,
  scoreTypes: [{ kind: 'goal', value: 1 }],
  targetScore: 0,
  winByTwo: false,
  possessionMarker: 'none',
  countsFouls: false,
  foulScope: 'period',
  bonusFromFoul: 0,
  doubleBonusFromFoul: 0,
  overtimeBonusFromFoul: 0,
  playerFoulLimit: 0,
  penaltyTypes: [],
  secondYellowIsRed: false,
  playerSuspensionLimit: 0,
  runningSuspensionLimit: 0,
  timeoutCount: 0,
  timeoutScope: 'half',
  timeoutDurationMs: MINUTE_MS,
  secondHalfTimeoutCount: 0,
  halfTimeoutLimit: 0,
  finalTimeoutLimit: 0,
  finalTimeoutWindowMs: 2 * MINUTE_MS,
  overtimeTimeoutCount: 0,
  hasOvertime: false,
  overtimeDurationMs: 5 * MINUTE_MS,
  overtimePeriodCount: 1,
  overtimeRoundLimit: 1,
  overtimeEnd: 'time',
  overtimeTargetScore: 0,
  tieBreak: 'draw',
  shootOutAttemptCount: 5,
  shootOutAttemptMs: 0,
  downCount: 0,
  yardsToGain: 10,
  fieldLengthYards: 100,
  driveStartYards: 35,
  playClockMs: 0,
  shortPlayClockMs: 0,
};

/** Groups of rules that the Rules Editor shows together. */
export const RULE_GROUPS = {
  periods: ['periodCount', 'periodDurationMs'],
  intervals: ['intervalMs', 'halfTimeMs', 'endsChange'],
  reading: ['countsUp', 'continuesReading', 'allowsAddedTime', 'showTenths'],
  stoppages: ['isRunningClock', 'stoppedClockFinalMs', 'foulStopsClock', 'scoreStopsClock'],
  shotClock: ['shotClockMs', 'shortShotClockMs'],
  target: ['targetScore', 'winByTwo'],
  fouls: ['countsFouls', 'foulScope', 'bonusFromFoul'],
  timeouts: ['timeoutCount', 'timeoutScope', 'timeoutDurationMs', 'overtimeTimeoutCount'],
  finalTimeouts: ['finalTimeoutLimit', 'finalTimeoutWindowMs'],
  overtime: ['hasOvertime', 'overtimeDurationMs', 'overtimePeriodCount', 'overtimeRoundLimit', 'overtimeEnd'],
  tieBreak: ['tieBreak', 'shootOutAttemptCount'],
} as const satisfies Record<string, readonly RuleName[]>;

export function createPenalty(
  kind: PenaltyType['kind'],
  durationMs = 0,
  endsOn: PenaltyType['endsOn'] = 'time',
): PenaltyType {
  return { kind, durationMs, endsOn };
}

interface TimedSportFields extends Pick<SportDef<TimedPeriodsRules>, 'id' | 'icon' | 'presets'> {
  /** The differences from `BASE_RULES`. */
  rules: Partial<TimedPeriodsRules>;
  ruleSchema: readonly RuleName[];
}

export function defineTimedSport({ rules, ...fields }: TimedSportFields): SportDef {
  const defaultRules = { ...BASE_RULES, ...rules };
  return defineSport({
    ...fields,
    category: 'team',
    engine: timedPeriodsEngine,
    boardLayout: defaultRules.downCount > 0 ? 'americanFootball' : 'timedPeriods',
    defaultRules,
    sides: TWO_TEAMS,
  });
}
