import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { Notice } from '../../components/Notice';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import { TextField } from '../../components/TextField';
import { useDraft } from '../../components/useDraft';
import type { Competition } from '../../domain/competitions/competition';
import type { EntryAction } from '../../domain/competitions/entry';
import type { Fixture } from '../../domain/competitions/fixture';
import { createResultDraft, evaluateResultDraft } from '../../domain/competitions/resultDraft';
import { getItem, replaceItem } from '../../domain/core/arrays';
import { SIDE_INDEXES } from '../../domain/core/sides';
import { colors, spacing } from '../../theme/tokens';
import { formatFixtureStage } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';

interface ResultDialogProps {
  competition: Competition;
  /** Both of its participants are known. */
  fixture: Fixture;
  onRecord: (action: EntryAction) => void;
  onPlay: (fixture: Fixture) => void;
  onOpenReport: (matchId: string) => void;
  onClose: () => void;
}

/** Enters, corrects or deletes the result of a fixture. */
export function ResultDialog({
  competition,
  fixture,
  onRecord,
  onPlay,
  onOpenReport,
  onClose,
}: ResultDialogProps): ReactElement {
  const translator = useTranslator();
  const { translate, translateLabel } = translator;
  const { draft, setDraft, hasChanges } = useDraft(() => createResultDraft(fixture));
  const [showsErrors, setShowsErrors] = useState(false);
  const { scoreErrors, needsWinner, isValid, action } = evaluateResultDraft(fixture, draft);
  const teams = fixture.slots.map((slot) => getItem(competition.participants, Number(slot)).teamSnapshot);
  const { matchId, result } = fixture;
  const hasTypedScore = draft.scoreTexts.some((text) => text !== '');
  const winnerQuestion = draft.isForfeit ? 'forfeitWinner' : hasTypedScore ? 'decider' : 'winnerOnly';

  function saveResult(): void {
    if (!isValid) setShowsErrors(true);
    else if (action) onRecord(action);
    else onClose();
  }

  function renderScoreField(sideIndex: number): ReactElement {
    const team = getItem(teams, sideIndex);
    const error = showsErrors ? scoreErrors[sideIndex] : null;
    return (
      <View key={sideIndex} style={styles.scoreField}>
        <View style={sharedStyles.row}>
          <TeamBadge team={team} size={32} />
          <AppText variant="title" style={sharedStyles.fill}>
            {team.name}
          </AppText>
          <TextField
            label={translate('competitions.result.scoreOf', { name: team.name })}
            isLabelHidden
            isCentered
            isInvalid={Boolean(error)}
            value={draft.scoreTexts[sideIndex]}
            onChangeText={(text) =>
              setDraft({ ...draft, scoreTexts: replaceItem(draft.scoreTexts, sideIndex, text) })
            }
            keyboardType="number-pad"
            maxLength={6}
            autoFocus={sideIndex === 0 && fixture.status === 'ready'}
            selectTextOnFocus
            style={styles.scoreInput}
            testID={`result-score-${sideIndex}`}
          />
        </View>
        {error && (
          <AppText role="alert" variant="caption" color={colors.danger} testID={`result-error-${sideIndex}`}>
            {translateLabel(error)}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Dialog
      title={formatFixtureStage(fixture, translator)}
      onClose={onClose}
      hasChanges={hasChanges}
      actions={
        <DialogActions confirmLabel={translate('common.save')} onConfirm={saveResult} onCancel={onClose} />
      }
      testID="result-dialog"
    >
      <SegmentedTabs
        options={[
          { value: 'score', label: translate('competitions.result.score') },
          { value: 'forfeit', label: translate('competitions.status.forfeit') },
        ]}
        value={draft.isForfeit ? 'forfeit' : 'score'}
        onChange={(mode) => setDraft({ ...draft, isForfeit: mode === 'forfeit' })}
        testID="result-mode"
      />
      {!draft.isForfeit && SIDE_INDEXES.map(renderScoreField)}
      {needsWinner && (
        <ChoiceChips
          label={translate(`competitions.result.${winnerQuestion}`)}
          options={SIDE_INDEXES.map((value) => ({ value, label: getItem(teams, value).name }))}
          value={draft.winnerSideIndex}
          onChange={(winnerSideIndex) => setDraft({ ...draft, winnerSideIndex })}
          testID="result-winner"
        />
      )}
      {showsErrors && needsWinner && draft.winnerSideIndex === null && (
        <Notice tone="danger" message={translate('competitions.error.winner')} testID="result-winner-error" />
      )}
      {matchId !== undefined && action?.type === 'result' && (
        <Notice tone="warning" message={translate('competitions.result.replacesMatch')} />
      )}
      <View style={sharedStyles.wrappingRow}>
        {!result && (
          <Button
            variant="text"
            icon="play"
            label={translate(matchId ? 'competitions.resume' : 'competitions.result.playInstead')}
            onPress={() => onPlay(fixture)}
            testID="result-play-button"
          />
        )}
        {result && matchId !== undefined && (
          <Button
            variant="text"
            icon="file-document-outline"
            label={translate('competitions.result.report')}
            onPress={() => onOpenReport(matchId)}
            testID="result-report-button"
          />
        )}
        {result && (
          <Button
            variant="text"
            icon="delete-outline"
            label={translate('competitions.result.delete')}
            onPress={() => onRecord({ type: 'result', fixtureId: fixture.id, result: null })}
            testID="result-delete-button"
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ scoreField: { gap: spacing.xs }, scoreInput: { width: 88 } });
