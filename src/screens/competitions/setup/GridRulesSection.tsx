import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import type { GridCompetition } from '../../../domain/competitions/competition';
import {
  leaderboardRulesSchema,
  sheetRulesSchema,
  type SheetRules,
} from '../../../domain/competitions/competitionRules';
import { changeLeaderboardRules } from '../../../domain/competitions/createCompetition';
import { SHEET_PRESETS } from '../../../domain/competitions/presets';
import { PresetChips } from '../../../listItems/competitions/PresetChips';
import { RuleFields } from '../../../listItems/competitions/RuleFields';
import { useTranslator } from '../../../translations/TranslatorContext';
import { formStyles } from './formStyles';

interface GridRulesSectionProps {
  competition: GridCompetition;
  /** Entered points cannot become times, so the kind of value is fixed from then on. */
  isStarted: boolean;
  onChange: (competition: GridCompetition) => void;
}

export function GridRulesSection({ competition, isStarted, onChange }: GridRulesSectionProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <>
      <SectionTitle title={translate('setup.rules.title')} />
      <Card style={formStyles.card}>
        {competition.kind === 'sheet' ? (
          <>
            <PresetChips<SheetRules>
              presets={SHEET_PRESETS}
              rules={competition.rules}
              onChange={(rules) => onChange({ ...competition, rules })}
            />
            <RuleFields
              schema={sheetRulesSchema}
              names={['order', 'totalLimit', 'roundLimit']}
              rules={competition.rules}
              onChange={(rules) => onChange({ ...competition, rules })}
            />
          </>
        ) : (
          <RuleFields
            schema={leaderboardRulesSchema}
            names={isStarted ? ['order', 'aggregate'] : ['valueKind', 'order', 'aggregate']}
            rules={competition.rules}
            onChange={(rules) => onChange(changeLeaderboardRules(competition, rules))}
          />
        )}
      </Card>
    </>
  );
}
