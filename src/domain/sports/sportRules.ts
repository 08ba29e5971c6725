import { getRuleField, type RuleField, type Rules } from '../engines/ruleFields';
import type { SportDef } from './sportDef';

export function getSportRuleField(sport: SportDef, ruleName: string): RuleField {
  const schema = sport.engine.rulesSchema.shape[ruleName];
  if (schema === undefined) throw new Error(`engine "${sport.engine.id}" has no rule "${ruleName}"`);
  return getRuleField(schema);
}

/** False while a rule that `ruleName` depends on, directly or not, is 0 or false. */
export function isRuleActive(sport: SportDef, rules: Rules, ruleName: string): boolean {
  const { dependsOn } = getSportRuleField(sport, ruleName);
  if (dependsOn === undefined) return true;
  return rules[dependsOn] !== 0 && rules[dependsOn] !== false && isRuleActive(sport, rules, dependsOn);
}

/** Compares two valid rule sets of `sport`. Parsing puts their keys in the same order. */
export function areRulesEqual(sport: SportDef, first: Rules, second: Rules): boolean {
  const { rulesSchema } = sport.engine;
  return JSON.stringify(rulesSchema.parse(first)) === JSON.stringify(rulesSchema.parse(second));
}
