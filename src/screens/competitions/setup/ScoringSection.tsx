import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { SectionTitle } from '../../../components/SectionTitle';
import { sharedStyles } from '../../../components/sharedStyles';
import {
  leagueScoringSchema,
  TIE_BREAKS,
  type LeagueScoring,
  type TieBreak,
} from '../../../domain/competitions/competitionRules';
import { swapItems } from '../../../domain/competitions/draw';
import { LEAGUE_PRESETS } from '../../../domain/competitions/presets';
import { PresetChips } from '../../../listItems/competitions/PresetChips';
import { RuleFields } from '../../../listItems/competitions/RuleFields';
import { colors } from '../../../theme/tokens';
import { formatTieBreaks } from '../../../translations/competitionText';
import { useTranslator } from '../../../translations/TranslatorContext';
import { formStyles } from './formStyles';

const POINT_RULES = [
  'pointsWin',
  'pointsDraw',
  'pointsLoss',
  'hasSetPoints',
  'pointsDecidingSetWin',
  'pointsDecidingSetLoss',
  'pointsForfeit',
  'forfeitScore',
] as const;

interface TieBreakListProps {
  tieBreaks: TieBreak[];
  onChange: (tieBreaks: TieBreak[]) => void;
}

/** The tie-breaks in use, in order, then a chip that adds each of the others. */
function TieBreakList({ tieBreaks, onChange }: TieBreakListProps): ReactElement {
  const { translate } = useTranslator();
  const getName = (tieBreak: TieBreak): string => translate(`competitions.tieBreak.${tieBreak}`);
  return (
    <>
      <View>
        <AppText variant="title">{translate('competitions.setup.tieBreaks')}</AppText>
        {tieBreaks.map((tieBreak, index) => (
          <View key={tieBreak} style={styles.tieBreak}>
            <AppText
              variant="large"
              style={sharedStyles.fill}
            >{`${index + 1}. ${getName(tieBreak)}`}</AppText>
            <IconButton
              icon="arrow-up"
              color={colors.body}
              isDisabled={index === 0}
              accessibilityLabel={translate('competitions.setup.moveUp', { name: getName(tieBreak) })}
              onPress={() => onChange(swapItems(tieBreaks, index, index - 1))}
              testID={`tie-break-${tieBreak}-up`}
            />
            <IconButton
              icon="close"
              color={colors.body}
              accessibilityLabel={translate('competitions.setup.remove', { name: getName(tieBreak) })}
              onPress={() => onChange(tieBreaks.filter((other) => other !== tieBreak))}
              testID={`tie-break-${tieBreak}-remove`}
            />
          </View>
        ))}
      </View>
      <View style={sharedStyles.wrappingRow}>
        {TIE_BREAKS.filter((tieBreak) => !tieBreaks.includes(tieBreak)).map((tieBreak) => (
          <Chip
            key={tieBreak}
            icon="plus"
            label={getName(tieBreak)}
            onPress={() => onChange([...tieBreaks, tieBreak])}
            testID={`tie-break-${tieBreak}-add`}
          />
        ))}
      </View>
    </>
  );
}

interface ScoringSectionProps {
  scoring: LeagueScoring;
  onChange: (scoring: LeagueScoring) => void;
}

/** A league's presets with a summary of the points, or with every rule once Edit is pressed. */
export function ScoringSection({ scoring, onChange }: ScoringSectionProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const [isEditing, setIsEditing] = useState(false);
  const { tieBreaks, hasSetPoints, ...points } = scoring;
  const summary = [
    translate('competitions.setup.pointsSummary', points),
    ...(hasSetPoints ? [translate('competitions.setup.setPointsSummary', points)] : []),
    formatTieBreaks(scoring, translator),
  ];
  return (
    <>
      <SectionTitle title={translate('competitions.setup.points')} />
      <Card style={formStyles.card}>
        <PresetChips<LeagueScoring> presets={LEAGUE_PRESETS} rules={scoring} onChange={onChange} />
        {isEditing ? (
          <>
            <RuleFields
              schema={leagueScoringSchema}
              names={POINT_RULES}
              rules={scoring}
              onChange={onChange}
            />
            <TieBreakList
              tieBreaks={tieBreaks}
              onChange={(changed) => onChange({ ...scoring, tieBreaks: changed })}
            />
          </>
        ) : (
          <View style={sharedStyles.row}>
            <AppText style={sharedStyles.fill}>{summary.join(' ')}</AppText>
            <Button
              variant="text"
              label={translate('competitions.setup.editPoints')}
              onPress={() => setIsEditing(true)}
              testID="edit-points-button"
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ tieBreak: { flexDirection: 'row', alignItems: 'center' } });
