import { TIMED_PERIODS_SPORTS } from '../../sports/timedPeriodsSports';
import { getSport } from '../../sports/catalog';
import { rulesSchema } from './rules';

function listIssuePaths(rules: object) {
  const result = rulesSchema.safeParse({ ...getSport('basketball').defaultRules, ...rules });
  return result.error?.issues.map(({ path }) => path[0]);
}

it.each([
  ['periodCount', 11],
  ['periodDurationMs', 100 * 60_000],
  ['shortShotClockMs', 24_000],
  ['doubleBonusFromFoul', 5],
  [
    'scoreTypes',
    [
      { kind: 'goal', value: 1 },
      { kind: 'goal', value: 1 },
    ],
  ],
])('refuses %s of %j at that rule', (rule, value) => {
  expect(listIssuePaths({ [rule]: value })).toEqual([rule]);
});

it.each(TIMED_PERIODS_SPORTS.map((sport) => [sport.id, sport] as const))(
  'lets the user edit every rule that a preset of %s changes',
  (_, sport) => {
    const changedRules = sport.presets.flatMap((preset) => Object.keys(preset.rules));
    expect(changedRules.filter((rule) => !sport.ruleSchema.includes(rule))).toEqual([]);
  },
);
