import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { createPenalty, defineTimedSport, RULE_GROUPS } from './baseRules';

export const iceHockey = defineTimedSport({
  id: 'iceHockey',
  icon: 'hockey-puck',
  rules: {
    periodCount: 3,
    periodDurationMs: 20 * MINUTE_MS,
    showTenths: true,
    foulStopsClock: true,
    scoreStopsClock: true,
    intervalMs: 15 * MINUTE_MS,
    endsChange: 'everyPeriod',
    penaltyTypes: [
      createPenalty('minor', 2 * MINUTE_MS, 'powerPlayGoal'),
      createPenalty('doubleMinor', 4 * MINUTE_MS, 'powerPlayGoal'),
      createPenalty('major', 5 * MINUTE_MS),
      createPenalty('misconduct', 10 * MINUTE_MS),
    ],
    runningSuspensionLimit: 2,
    timeoutCount: 1,
    timeoutScope: 'match',
    timeoutDurationMs: 30 * SECOND_MS,
    hasOvertime: true,
    overtimeEnd: 'goldenGoal',
    tieBreak: 'shootOut',
  },
  ruleSchema: [
    ...RULE_GROUPS.periods,
    ...RULE_GROUPS.stoppages,
    ...RULE_GROUPS.reading,
    ...RULE_GROUPS.intervals,
    ...RULE_GROUPS.timeouts,
    ...RULE_GROUPS.overtime,
    ...RULE_GROUPS.tieBreak,
    'penaltyTypes',
    'runningSuspensionLimit',
  ],
  presets: [
    { id: 'iihf', rules: {} },
    { id: 'nhl', rules: { intervalMs: 18 * MINUTE_MS, shootOutAttemptCount: 3 } },
    {
      id: 'playoffs',
      rules: { overtimeDurationMs: 20 * MINUTE_MS, overtimeRoundLimit: 0, tieBreak: 'draw' },
    },
    {
      id: 'recreational',
      rules: {
        periodDurationMs: 15 * MINUTE_MS,
        isRunningClock: true,
        intervalMs: MINUTE_MS,
        hasOvertime: false,
        tieBreak: 'draw',
      },
    },
    { id: 'inline', rules: { periodCount: 2, intervalMs: MINUTE_MS, halfTimeMs: 5 * MINUTE_MS } },
  ],
});

export const fieldHockey = defineTimedSport({
  id: 'fieldHockey',
  icon: 'hockey-sticks',
  rules: {
    periodCount: 4,
    periodDurationMs: 15 * MINUTE_MS,
    foulStopsClock: true,
    scoreStopsClock: true,
    intervalMs: 2 * MINUTE_MS,
    halfTimeMs: 10 * MINUTE_MS,
    penaltyCornerMs: 40 * SECOND_MS,
    penaltyTypes: [
      createPenalty('greenCard', 2 * MINUTE_MS),
      createPenalty('yellowCard', 5 * MINUTE_MS),
      createPenalty('redCard'),
    ],
    shootOutAttemptMs: 8 * SECOND_MS,
  },
  ruleSchema: [
    ...RULE_GROUPS.periods,
    ...RULE_GROUPS.stoppages,
    ...RULE_GROUPS.reading,
    'penaltyCornerMs',
    ...RULE_GROUPS.intervals,
    ...RULE_GROUPS.overtime,
    ...RULE_GROUPS.tieBreak,
    'shootOutAttemptMs',
    'penaltyTypes',
  ],
  presets: [
    { id: 'fih', rules: {} },
    { id: 'knockout', rules: { tieBreak: 'shootOut' } },
    {
      id: 'club',
      rules: {
        periodCount: 2,
        periodDurationMs: 35 * MINUTE_MS,
        isRunningClock: true,
        halfTimeMs: 5 * MINUTE_MS,
      },
    },
    {
      id: 'indoor',
      rules: {
        periodDurationMs: 10 * MINUTE_MS,
        intervalMs: MINUTE_MS,
        halfTimeMs: 3 * MINUTE_MS,
        penaltyCornerMs: 30 * SECOND_MS,
        penaltyTypes: [
          createPenalty('greenCard', MINUTE_MS),
          createPenalty('yellowCard', 2 * MINUTE_MS),
          createPenalty('redCard'),
        ],
        shootOutAttemptCount: 3,
        shootOutAttemptMs: 6 * SECOND_MS,
      },
    },
  ],
});
