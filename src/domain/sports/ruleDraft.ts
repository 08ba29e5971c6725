import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../core/durations';
import type { Label, LabelParameter } from '../core/label';
import type { RuleField, Rules } from '../engines/ruleFields';
import { getSportRuleField, isRuleActive } from './sportRules';
import type { SportDef } from './sportDef';

type FieldOfKind<Kind> = RuleField & { kind: Kind };

type NumberUnit = 'count' | 'hours' | 'minutes' | 'seconds';

export type NumberDraft = FieldOfKind<'integer' | 'duration'> & {
  parts: { unit: NumberUnit; text: string }[];
};
type ListDraft = FieldOfKind<'list'> & { items: RuleDraft[] };
type TableDraft = FieldOfKind<'table'> & { rows: RuleDrafts[] };

/** A rule's field together with what the user has typed into it, which may be invalid. */
export type RuleDraft =
  | NumberDraft
  | (FieldOfKind<'boolean'> & { value: boolean })
  | (FieldOfKind<'choice'> & { value: string })
  | ListDraft
  | TableDraft;

type RuleDrafts = Record<string, RuleDraft>;

interface DraftValidation {
  /** The complete rules, or null while any rule is invalid. */
  rules: Rules | null;
  /** The names of the rules that the editor shows, in order. */
  activeNames: string[];
  /** The errors that involve several rules, by rule name. A field's own error comes from `getNumberError`. */
  conflicts: Record<string, Label>;
}

const UNIT_SIZES: Record<NumberUnit, number> = {
  count: 1,
  hours: HOUR_MS,
  minutes: MINUTE_MS,
  seconds: SECOND_MS,
};
const MAX_SECONDS_ONLY_MS = 2 * MINUTE_MS;
const MAX_WITHOUT_HOURS_MS = 100 * MINUTE_MS;

function getUnits(field: FieldOfKind<'integer' | 'duration'>): NumberUnit[] {
  if (field.kind === 'integer') return ['count'];
  if (field.max <= MAX_SECONDS_ONLY_MS) return ['seconds'];
  return field.max <= MAX_WITHOUT_HOURS_MS ? ['minutes', 'seconds'] : ['hours', 'minutes', 'seconds'];
}

export function createNumberDraft(field: FieldOfKind<'integer' | 'duration'>, value: number): NumberDraft {
  let remainder = value;
  const parts = getUnits(field).map((unit) => {
    const amount = unit === 'seconds' ? remainder / SECOND_MS : Math.floor(remainder / UNIT_SIZES[unit]);
    remainder -= amount * UNIT_SIZES[unit];
    return { unit, text: String(amount) };
  });
  return { ...field, parts };
}

function mapValues<Value, Result>(
  record: Record<string, Value>,
  mapValue: (value: Value, name: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, mapValue(value, name)]));
}

/** `value` must satisfy the schema that declared `field`. */
function createRuleDraft(field: RuleField, value: unknown): RuleDraft {
  switch (field.kind) {
    case 'integer':
    case 'duration':
      return createNumberDraft(field, (value ?? 0) as number);
    case 'boolean':
      return { ...field, value: value as boolean };
    case 'choice':
      return { ...field, value: value as string };
    case 'list':
      return { ...field, items: (value as unknown[]).map((item) => createRuleDraft(field.item, item)) };
    case 'table':
      return {
        ...field,
        rows: (value as Rules[]).map((row) =>
          mapValues(field.columns, (column, name) => createRuleDraft(column, row[name])),
        ),
      };
  }
}

/** A valid draft for a new list item or table cell. */
function createMinimalDraft(field: RuleField): RuleDraft {
  switch (field.kind) {
    case 'integer':
    case 'duration':
      return createNumberDraft(field, field.min);
    case 'boolean':
      return createRuleDraft(field, false);
    case 'choice':
      return createRuleDraft(field, field.choices[0]);
    default:
      return createRuleDraft(field, []);
  }
}

/** Appends a copy of the last item. */
export function appendListItem(draft: ListDraft): ListDraft {
  return { ...draft, items: [...draft.items, draft.items.at(-1) ?? createMinimalDraft(draft.item)] };
}

/** Appends a copy of the last row. */
export function appendTableRow(draft: TableDraft): TableDraft {
  return {
    ...draft,
    rows: [...draft.rows, draft.rows.at(-1) ?? mapValues(draft.columns, createMinimalDraft)],
  };
}

export function createRuleDrafts(sport: SportDef, rules: Rules): RuleDrafts {
  return Object.fromEntries(
    sport.ruleSchema.map((name) => [name, createRuleDraft(getSportRuleField(sport, name), rules[name])]),
  );
}

/** NaN unless the parts hold numbers. An empty part counts as 0 beside a filled one. */
export function parseNumberDraft({ parts }: NumberDraft): number {
  if (parts.every(({ text }) => text.trim() === '')) return NaN;
  return parts.reduce((total, { unit, text }) => {
    const pattern = unit === 'seconds' ? /^\d*(\.\d{1,3})?$/ : /^(-?\d+)?$/;
    return total + (pattern.test(text.trim()) ? Math.round(Number(text) * UNIT_SIZES[unit]) : NaN);
  }, 0);
}

function parseRuleDraft(draft: RuleDraft): unknown {
  switch (draft.kind) {
    case 'integer':
    case 'duration':
      return parseNumberDraft(draft);
    case 'list':
      return draft.items.map(parseRuleDraft);
    case 'table':
      return draft.rows.map((row) => mapValues(row, parseRuleDraft));
    default:
      return draft.value;
  }
}

/** `durationMs` in the largest of `units` that gives a whole number: "99 min". */
function getDurationLabel(durationMs: number, units: NumberUnit[]): Label {
  const unit = units.find((name) => durationMs > 0 && durationMs % UNIT_SIZES[name] === 0) ?? 'seconds';
  return { key: `setup.rules.amount.${unit}`, params: { amount: durationMs / UNIT_SIZES[unit] } };
}

/** The parameters `min` and `max` of a label that states the limits of `draft`. */
export function getLimitParameters(draft: NumberDraft): Record<string, LabelParameter> {
  const { min, max } = draft;
  if (draft.kind === 'integer') return { min, max };
  return { min: getDurationLabel(min, getUnits(draft)), max: getDurationLabel(max, getUnits(draft)) };
}

export function getNumberError(draft: NumberDraft): Label | null {
  const value = parseNumberDraft(draft);
  if ((value >= draft.min && value <= draft.max) || (value === 0 && draft.canBeOff)) return null;
  const key = `setup.rules.error.${draft.kind}${draft.canBeOff ? 'OrOff' : ''}`;
  return { key, params: getLimitParameters(draft) };
}

/** `baseRules` supplies the rules that the sport does not show, and replaces an invalid value in a hidden field. */
export function validateRuleDrafts(sport: SportDef, baseRules: Rules, drafts: RuleDrafts): DraftValidation {
  const { rulesSchema } = sport.engine;
  const rules = { ...baseRules, ...mapValues(drafts, parseRuleDraft) };
  const activeNames = sport.ruleSchema.filter((name) => isRuleActive(sport, rules, name));
  const invalidNames = sport.ruleSchema.filter(
    (name) => !rulesSchema.shape[name]?.safeParse(rules[name]).success,
  );
  if (invalidNames.some((name) => activeNames.includes(name)))
    return { rules: null, activeNames, conflicts: {} };
  for (const name of invalidNames) rules[name] = baseRules[name];
  const result = rulesSchema.safeParse(rules);
  const conflicts = Object.fromEntries(
    (result.error?.issues ?? []).map((issue) => [String(issue.path[0]), { key: issue.message }]),
  );
  return { rules: result.data ?? null, activeNames, conflicts };
}
