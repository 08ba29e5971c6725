import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { createPenalty, defineTimedSport, RULE_GROUPS } from './baseRules';

export const general = defineTimedSport({
  id: 'general',
  icon: 'scoreboard-outline',
  rules: { scoreTypes: [{ kind: 'point', value: 1 }], endsChange: 'never' },
  ruleSchema: [
    ...RULE_GROUPS.target,
    ...RULE_GROUPS.periods,
    'scoreTypes',
    ...RULE_GROUPS.reading,
    ...RULE_GROUPS.stoppages,
    ...RULE_GROUPS.shotClock,
    ...RULE_GROUPS.intervals,
    ...RULE_GROUPS.fouls,
    ...RULE_GROUPS.timeouts,
    ...RULE_GROUPS.overtime,
    'overtimeTargetScore',
    ...RULE_GROUPS.tieBreak,
    'possessionMarker',
    'penaltyTypes',
  ],
  presets: [
    { id: 'open', rules: {} },
    {
      id: 'dodgeball',
      rules: {
        periodCount: 2,
        periodDurationMs: 10 * MINUTE_MS,
        halfTimeMs: 2 * MINUTE_MS,
        endsChange: 'halfTime',
      },
    },
    { id: 'pool', rules: { targetScore: 5 } },
    {
      id: 'ultimate',
      rules: { targetScore: 15, timeoutCount: 4, timeoutScope: 'match', timeoutDurationMs: 75 * SECOND_MS },
    },
    {
      id: 'floorball',
      rules: {
        periodCount: 3,
        periodDurationMs: 20 * MINUTE_MS,
        countsUp: true,
        foulStopsClock: true,
        scoreStopsClock: true,
        intervalMs: 10 * MINUTE_MS,
        endsChange: 'everyPeriod',
        scoreTypes: [{ kind: 'goal', value: 1 }],
        penaltyTypes: [
          createPenalty('minor', 2 * MINUTE_MS, 'powerPlayGoal'),
          createPenalty('doubleMinor', 4 * MINUTE_MS, 'powerPlayGoal'),
          createPenalty('misconduct', 10 * MINUTE_MS),
        ],
        timeoutCount: 1,
        timeoutScope: 'match',
        timeoutDurationMs: 30 * SECOND_MS,
      },
    },
  ],
});
