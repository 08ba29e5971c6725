import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { ChoiceChips } from '../../components/ChoiceChips';
import { SwitchRow } from '../../components/SwitchRow';
import { getRuleField, type RuleField } from '../../domain/engines/ruleFields';
import { createNumberDraft, getNumberError, parseNumberDraft } from '../../domain/sports/ruleDraft';
import { useTranslator } from '../../translations/TranslatorContext';
import { NumberRuleField } from '../rules/NumberRuleField';

interface IntegerFieldProps {
  rule: string;
  field: RuleField & { kind: 'integer' | 'duration' };
  /** NaN while the text is not a number. */
  value: number;
  onChange: (value: number) => void;
}

/** Keeps the typed text for as long as it stands for `value`. */
export function IntegerField({ rule, field, value, onChange }: IntegerFieldProps): ReactElement {
  const { translateLabel } = useTranslator();
  const [typedDraft, setTypedDraft] = useState(() => createNumberDraft(field, value));
  const isCurrent = Object.is(parseNumberDraft(typedDraft), value);
  return (
    <NumberRuleField
      name={translateLabel({ key: `competitions.rule.${rule}` })}
      draft={isCurrent ? { ...field, parts: typedDraft.parts } : createNumberDraft(field, value)}
      onChange={(draft) => {
        setTypedDraft(draft);
        onChange(parseNumberDraft(draft));
      }}
      testID={`rule-${rule}`}
    />
  );
}

interface RuleFieldsProps<Rules extends Record<string, unknown>> {
  schema: z.ZodObject<Record<keyof Rules, z.ZodType>>;
  /** The rules to show, in order. Each name is `competitions.rule.<rule>`. */
  names: readonly (keyof Rules & string)[];
  rules: Rules;
  onChange: (rules: Rules) => void;
}

/** The form fields of integer, boolean and choice rules, from their declarations. */
export function RuleFields<Rules extends Record<string, unknown>>({
  schema,
  names,
  rules,
  onChange,
}: RuleFieldsProps<Rules>): ReactElement {
  const { translateLabel } = useTranslator();

  function renderField(rule: keyof Rules & string): ReactElement | null {
    const field = getRuleField(schema.shape[rule]);
    const value = rules[rule];
    const name = translateLabel({ key: `competitions.rule.${rule}` });
    const setValue = (newValue: unknown): void => onChange({ ...rules, [rule]: newValue });
    const testID = `rule-${rule}`;
    if (field.kind === 'boolean') {
      return <SwitchRow key={rule} title={name} value={value === true} onChange={setValue} testID={testID} />;
    }
    if (field.kind === 'choice') {
      const options = field.choices.map((choice) => ({
        value: choice,
        label: translateLabel({ key: `competitions.choice.${rule}.${choice}` }),
      }));
      return (
        <ChoiceChips
          key={rule}
          label={name}
          options={options}
          value={String(value)}
          onChange={setValue}
          testID={testID}
        />
      );
    }
    if (field.kind !== 'integer') return null;
    const isInactive = field.dependsOn !== undefined && !rules[field.dependsOn];
    // An invalid value stays in view, because it stops the form from being saved.
    if (isInactive && getNumberError(createNumberDraft(field, Number(value))) === null) return null;
    return <IntegerField key={rule} rule={rule} field={field} value={Number(value)} onChange={setValue} />;
  }

  return <>{names.map(renderField)}</>;
}
