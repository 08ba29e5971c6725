import { getSport, SPORTS } from '../domain/sports/catalog';
import { getPresetRules } from '../domain/sports/sportDef';
import { formatRuleRows, getRuleNames } from './ruleRows';
import { TRANSLATORS } from './translator';

const chess = getSport('chess');

function formatChessRule(rule, changes) {
  const { name } = getRuleNames(chess, rule, TRANSLATORS.en);
  return formatRuleRows(chess, { ...chess.defaultRules, ...changes }, TRANSLATORS.en).find(
    (row) => row.name === name,
  )?.value;
}

test('shows a duration as a clock reading', () => {
  expect(formatChessRule('initialTimeMs', { initialTimeMs: 330_000 })).toBe('5:30');
});

test('shows 0 as off where the rule can be off', () => {
  expect(formatChessRule('lowTimeWarningMs', { lowTimeWarningMs: 0 })).toBe('Off');
});

test('shows a rule that an older match lacks as off', () => {
  const cricket = getSport('cricket');
  const rows = formatRuleRows(
    cricket,
    { ...cricket.defaultRules, minBowlerCount: undefined },
    TRANSLATORS.en,
  );
  expect(rows).toContainEqual({ name: 'Bowlers who must share the overs', value: 'Off' });
});

test('omits a rule while the rule that it depends on is off', () => {
  expect(formatChessRule('blackIncrementMs', { hasTimeOdds: false })).toBeUndefined();
});

test('gives each row of a table its own line', () => {
  const stages = [40, 60].map((afterMove) => ({ afterMove, addedTimeMs: 60_000 }));
  expect(formatChessRule('stages', { stages })).toMatch(/^.+: 40, .+: 1:00\n.+: 60, .+: 1:00$/);
});

test.each(['en', 'he'])('translates the rules of every preset into %s', (language) => {
  const rows = SPORTS.flatMap((sport) =>
    sport.presets.flatMap((preset) =>
      formatRuleRows(sport, getPresetRules(sport, preset), TRANSLATORS[language]),
    ),
  );
  expect(rows.filter(({ name, value }) => (name + value).includes('[missing'))).toEqual([]);
});
