import type { RuleField, Rules } from '../domain/engines/ruleFields';
import type { SportDef } from '../domain/sports/sportDef';
import { getSportRuleField, isRuleActive } from '../domain/sports/sportRules';
import { formatDuration } from './formatClock';
import type { Translator } from './translator';

interface RuleRow {
  name: string;
  value: string;
}

/** The names of one rule and of its parts, in one language. */
export interface RuleNames {
  name: string;
  formatChoice(choice: string): string;
  getColumnNames(column: string): RuleNames;
}

export function getRuleNames(sport: SportDef, rule: string, { translateLabel }: Translator): RuleNames {
  const engineId = sport.engine.id;
  const createNames = (nameKey: string, field: string): RuleNames => ({
    name: translateLabel({ key: nameKey }),
    formatChoice: (choice) => translateLabel({ key: `${engineId}.choice.${field}.${choice}` }),
    getColumnNames: (column) => createNames(`${engineId}.column.${rule}.${column}`, column),
  });
  return createNames(`${engineId}.rule.${rule}`, rule);
}

/** `value` must satisfy the schema that declared `field`. */
function formatRuleValue(field: RuleField, value: unknown, names: RuleNames, translator: Translator): string {
  const { translate } = translator;
  switch (field.kind) {
    case 'integer':
    case 'duration':
      if (!value && field.canBeOff) return translate('setup.rules.off');
      return field.kind === 'duration' ? formatDuration(value as number) : String(value);
    case 'boolean':
      return translate(value ? 'setup.rules.yes' : 'setup.rules.no');
    case 'choice':
      return names.formatChoice(value as string);
    case 'list': {
      const items = (value as unknown[]).map((item) => formatRuleValue(field.item, item, names, translator));
      return items.join(', ') || translate('setup.rules.none');
    }
    case 'table': {
      const formatRow = (row: Rules): string =>
        Object.entries(field.columns)
          .map(([column, columnField]) => {
            const columnNames = names.getColumnNames(column);
            return `${columnNames.name}: ${formatRuleValue(columnField, row[column], columnNames, translator)}`;
          })
          .join(', ');
      return (value as Rules[]).map(formatRow).join('\n') || translate('setup.rules.none');
    }
  }
}

/** One row for each rule that `sport` shows and that is in effect. A table's value has one line for each of its rows. */
export function formatRuleRows(sport: SportDef, rules: Rules, translator: Translator): RuleRow[] {
  return sport.ruleSchema
    .filter((rule) => isRuleActive(sport, rules, rule))
    .map((rule) => {
      const names = getRuleNames(sport, rule, translator);
      return {
        name: names.name,
        value: formatRuleValue(getSportRuleField(sport, rule), rules[rule], names, translator),
      };
    });
}

/** "4 × 10:00 · shot clock 24". */
export function formatRulesSummary(sport: SportDef, rules: Rules, { translateLabel }: Translator): string {
  return sport.engine
    .getRulesSummary(rules)
    .map((label) => translateLabel(label))
    .join(' · ');
}
