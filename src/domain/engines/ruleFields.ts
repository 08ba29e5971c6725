import * as z from 'zod';

export type Rules = Record<string, unknown>;

interface CommonOptions {
  /** Another rule of the same engine. The editor and the report hide this rule while that one is 0 or false. */
  dependsOn?: string;
}

interface RangeOptions extends CommonOptions {
  min: number;
  max: number;
  /** The value 0 is allowed besides `min`..`max`, and reads as "off". */
  canBeOff?: boolean;
}

interface LengthOptions extends CommonOptions {
  minLength: number;
  maxLength: number;
}

/** How the Rules Editor and the report present a rule. A duration's value and limits are milliseconds. */
export type RuleField =
  | ({ kind: 'integer' | 'duration' } & RangeOptions)
  | ({ kind: 'boolean' } & CommonOptions)
  | ({ kind: 'choice'; choices: readonly string[] } & CommonOptions)
  | ({ kind: 'list'; item: RuleField } & LengthOptions)
  | ({ kind: 'table'; columns: Record<string, RuleField> } & LengthOptions);

const ruleFields = new WeakMap<z.ZodType, RuleField>();

function declareRule<Schema extends z.ZodType>(schema: Schema, field: RuleField): Schema {
  ruleFields.set(schema, field);
  return schema;
}

/** The presentation of a schema that one of this module's functions created. */
export function getRuleField(schema: z.ZodType): RuleField {
  const field = ruleFields.get(schema);
  if (field === undefined) throw new Error(`schema of type ${schema.type} was not created by ruleFields.ts`);
  return field;
}

function createRangeRule(kind: 'integer' | 'duration', options: RangeOptions): z.ZodType<number> {
  const isInRange = (value: number): boolean =>
    (value >= options.min && value <= options.max) || (value === 0 && options.canBeOff === true);
  return declareRule(z.int().refine(isInRange), { kind, ...options });
}

export function createIntegerRule(options: RangeOptions): z.ZodType<number> {
  return createRangeRule('integer', options);
}

/** For a rule that version 1 records lack. They were played without it, so an absent value reads as "off". */
export function createAddedIntegerRule(
  options: Pick<RangeOptions, 'min' | 'max'>,
): z.ZodOptional<z.ZodType<number>> {
  const schema = createIntegerRule({ ...options, canBeOff: true });
  return declareRule(schema.optional(), getRuleField(schema));
}

export function createDurationRule(options: RangeOptions): z.ZodType<number> {
  return createRangeRule('duration', options);
}

export function createBooleanRule(options: CommonOptions = {}): z.ZodType<boolean> {
  return declareRule(z.boolean(), { kind: 'boolean', ...options });
}

export function createChoiceRule<const Choice extends string>(
  choices: readonly Choice[],
  options: CommonOptions = {},
): z.ZodType<Choice> {
  return declareRule(z.literal(choices), { kind: 'choice', choices, ...options });
}

/** Several values of one rule, such as the lengths of the intervals. */
export function createListRule<Item>(item: z.ZodType<Item>, options: LengthOptions): z.ZodType<Item[]> {
  const schema = z.array(item).min(options.minLength).max(options.maxLength);
  return declareRule(schema, { kind: 'list', item: getRuleField(item), ...options });
}

/** Several rows of named rules, such as the stages of a chess game. */
export function createTableRule<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  options: LengthOptions,
): z.ZodArray<z.ZodObject<Shape>> {
  const columns = Object.fromEntries(Object.entries(shape).map(([name, rule]) => [name, getRuleField(rule)]));
  const schema = z.array(z.object(shape)).min(options.minLength).max(options.maxLength);
  return declareRule(schema, { kind: 'table', columns, ...options });
}
