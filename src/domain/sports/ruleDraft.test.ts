import * as z from 'zod';
import { HOUR_MS, MINUTE_MS } from '../core/durations';
import {
  createBooleanRule,
  createDurationRule,
  createIntegerRule,
  createListRule,
  createTableRule,
} from '../engines/ruleFields';
import { getSport, SPORTS } from './catalog';
import {
  appendListItem,
  appendTableRow,
  createRuleDrafts,
  getNumberError,
  validateRuleDrafts,
} from './ruleDraft';
import { getPresetRules } from './sportDef';

const rulesSchema = z
  .object({
    periodCount: createIntegerRule({ min: 1, max: 10 }),
    periodMs: createDurationRule({ min: 1000, max: 99 * MINUTE_MS }),
    hasOvertime: createBooleanRule(),
    overtimeCount: createIntegerRule({ min: 2, max: 9, canBeOff: true, dependsOn: 'hasOvertime' }),
    scoreValues: createListRule(createIntegerRule({ min: 1, max: 9 }), { minLength: 0, maxLength: 3 }),
    stages: createTableRule(
      { timeMs: createDurationRule({ min: 1000, max: 10 * HOUR_MS }) },
      { minLength: 1, maxLength: 3 },
    ),
  })
  .refine((rules) => rules.overtimeCount <= rules.periodCount, {
    path: ['overtimeCount'],
    message: 'tooMany',
  });
const sport = { engine: { rulesSchema }, ruleSchema: Object.keys(rulesSchema.shape) };
const rules = {
  periodCount: 4,
  periodMs: 10 * MINUTE_MS,
  hasOvertime: true,
  overtimeCount: 2,
  scoreValues: [],
  stages: [{ timeMs: 90 * MINUTE_MS }],
};
const drafts = createRuleDrafts(sport, rules);

function typeTexts(name, ...texts) {
  return {
    ...drafts[name],
    parts: drafts[name].parts.map((part, index) => ({ ...part, text: texts[index] })),
  };
}

function validateChanges(changes) {
  return validateRuleDrafts(sport, rules, { ...drafts, ...changes });
}

test('unchanged drafts give back the rules of every built-in preset', () => {
  for (const builtInSport of SPORTS) {
    for (const preset of builtInSport.presets) {
      const presetRules = getPresetRules(builtInSport, preset);
      expect(
        validateRuleDrafts(builtInSport, presetRules, createRuleDrafts(builtInSport, presetRules)).rules,
      ).toEqual(presetRules);
    }
  }
});

test('splits a long duration into hours, minutes and seconds', () => {
  expect(drafts.stages.rows[0].timeMs.parts.map((part) => part.text)).toEqual(['1', '30', '0']);
});

test('reads an empty part of a duration as 0', () => {
  expect(validateChanges({ periodMs: typeTexts('periodMs', '', '90') }).rules.periodMs).toBe(90_000);
});

test.each(['0', '11', '', '2.5', 'x', '1e1'])('states the limits for the period count %j', (text) => {
  expect(getNumberError(typeTexts('periodCount', text))).toEqual({
    key: 'setup.rules.error.integer',
    params: { min: 1, max: 10 },
  });
});

test('states the limits of a duration in whole units', () => {
  expect(getNumberError(typeTexts('periodMs', '100', '0')).params).toEqual({
    min: { key: 'setup.rules.amount.seconds', params: { amount: 1 } },
    max: { key: 'setup.rules.amount.minutes', params: { amount: 99 } },
  });
});

test('gives no rules while a visible field is invalid', () => {
  expect(validateChanges({ periodMs: typeTexts('periodMs', '99', '1') }).rules).toBeNull();
});

test('accepts 0 for a rule that can be off', () => {
  expect(getNumberError(typeTexts('overtimeCount', '0'))).toBeNull();
});

test('keeps the earlier value of a hidden field that is invalid', () => {
  const changes = {
    hasOvertime: { ...drafts.hasOvertime, value: false },
    overtimeCount: typeTexts('overtimeCount', ''),
  };
  expect(validateChanges(changes).rules.overtimeCount).toBe(2);
});

test('reports a conflict between rules at the rule that the engine names', () => {
  expect(validateChanges({ periodCount: typeTexts('periodCount', '1') }).conflicts).toEqual({
    overtimeCount: { key: 'tooMany' },
  });
});

test('the first item of a list starts at its minimum', () => {
  expect(validateChanges({ scoreValues: appendListItem(drafts.scoreValues) }).rules.scoreValues).toEqual([1]);
});

test('a new table row copies the last row', () => {
  expect(validateChanges({ stages: appendTableRow(drafts.stages) }).rules.stages).toEqual([
    rules.stages[0],
    rules.stages[0],
  ]);
});

test('a rule that an older preset lacks is edited as off', () => {
  const cricket = getSport('cricket');
  const { minBowlerCount: _minBowlerCount, ...olderRules } = cricket.defaultRules;
  const drafts = createRuleDrafts(cricket, olderRules);
  expect(validateRuleDrafts(cricket, olderRules, drafts).rules).toEqual({ ...olderRules, minBowlerCount: 0 });
});
