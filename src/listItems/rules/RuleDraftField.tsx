import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { replaceItem } from '../../domain/core/arrays';
import { appendListItem, appendTableRow, type RuleDraft } from '../../domain/sports/ruleDraft';
import type { RuleNames } from '../../translations/ruleRows';
import { useTranslator } from '../../translations/TranslatorContext';
import { ChoiceRuleField } from './ChoiceRuleField';
import { NumberRuleField } from './NumberRuleField';
import { RuleFieldGroup } from './RuleFieldGroup';

interface RuleDraftFieldProps {
  names: RuleNames;
  draft: RuleDraft;
  onChange: (draft: RuleDraft) => void;
  testID: string;
}

/** The form field of a rule of any kind. */
export function RuleDraftField({ names, draft, onChange, testID }: RuleDraftFieldProps): ReactElement {
  const { translate } = useTranslator();
  const { name } = names;
  switch (draft.kind) {
    case 'integer':
    case 'duration':
      return <NumberRuleField name={name} draft={draft} onChange={onChange} testID={testID} />;
    case 'boolean':
      return (
        <SwitchRow
          title={name}
          value={draft.value}
          onChange={(value) => onChange({ ...draft, value })}
          testID={testID}
        />
      );
    case 'choice':
      return (
        <ChoiceRuleField
          names={names}
          choices={draft.choices}
          value={draft.value}
          onChange={(value) => onChange({ ...draft, value })}
          testID={testID}
        />
      );
    case 'list':
      return (
        <RuleFieldGroup
          name={name}
          items={draft.items}
          limits={draft}
          onAppend={() => onChange(appendListItem(draft))}
          onChange={(items) => onChange({ ...draft, items })}
          testID={testID}
          renderItem={(item, index) => (
            <RuleDraftField
              names={{ ...names, name: translate('setup.rules.item', { position: index + 1 }) }}
              draft={item}
              onChange={(newItem) => onChange({ ...draft, items: replaceItem(draft.items, index, newItem) })}
              testID={`${testID}-${index}`}
            />
          )}
        />
      );
    case 'table':
      return (
        <RuleFieldGroup
          name={name}
          items={draft.rows}
          limits={draft}
          onAppend={() => onChange(appendTableRow(draft))}
          onChange={(rows) => onChange({ ...draft, rows })}
          testID={testID}
          renderItem={(row, index) =>
            Object.entries(row).map(([column, cell]) => (
              <RuleDraftField
                key={column}
                names={names.getColumnNames(column)}
                draft={cell}
                onChange={(newCell) =>
                  onChange({ ...draft, rows: replaceItem(draft.rows, index, { ...row, [column]: newCell }) })
                }
                testID={`${testID}-${index}-${column}`}
              />
            ))
          }
        />
      );
  }
}
