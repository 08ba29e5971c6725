import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Notice } from '../../../components/Notice';
import type { League } from '../../../domain/competitions/competition';
import {
  getMaxGroupCount,
  leagueFormatSchema,
  QUALIFIER_COUNTS,
  type LeagueFormat,
} from '../../../domain/competitions/competitionRules';
import { IntegerField, RuleFields } from '../../../listItems/competitions/RuleFields';
import { formatQualification } from '../../../translations/competitionText';
import { useTranslator } from '../../../translations/TranslatorContext';

interface LeagueFormatFieldsProps {
  league: League;
  onChange: (league: League) => void;
}

export function LeagueFormatFields({ league, onChange }: LeagueFormatFieldsProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const { format } = league;
  const participantCount = league.participants.length;
  const setFormat = (changes: Partial<LeagueFormat>): void =>
    onChange({ ...league, format: { ...format, ...changes } });
  const qualifierOptions = QUALIFIER_COUNTS.filter(
    (count) => count <= Math.max(participantCount, format.qualifierCount),
  ).map((count) => ({
    value: count,
    label: count === 0 ? translate('competitions.setup.noKnockout') : String(count),
  }));
  const qualification = formatQualification(format, translator);
  return (
    <>
      <RuleFields
        schema={leagueFormatSchema}
        names={['isDoubleRoundRobin']}
        rules={format}
        onChange={setFormat}
      />
      <IntegerField
        rule="groupCount"
        field={{ kind: 'integer', min: 1, max: getMaxGroupCount(participantCount) }}
        value={format.groupCount}
        onChange={(groupCount) => setFormat({ groupCount })}
      />
      <ChoiceChips
        label={translate('competitions.rule.qualifierCount')}
        options={qualifierOptions}
        value={format.qualifierCount}
        onChange={(qualifierCount) => setFormat({ qualifierCount })}
        testID="rule-qualifierCount"
      />
      {format.qualifierCount > participantCount ? (
        <Notice tone="danger" message={translate('competitions.error.qualifierCount')} />
      ) : (
        qualification !== '' && <AppText testID="qualification-summary">{qualification}</AppText>
      )}
    </>
  );
}
