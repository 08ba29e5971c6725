import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { NameField } from '../../../components/NameField';
import { sharedStyles } from '../../../components/sharedStyles';
import type { Participant } from '../../../domain/competitions/competition';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/competitions/competitionRules';
import { createPlayerSide, createTeamSide } from '../../../domain/teams/sideDraft';
import {
  SavedParticipantsDialog,
  type SavedParticipant,
} from '../../../modals/competitions/SavedParticipantsDialog';
import { NameListDialog } from '../../../modals/NameListDialog';
import { useAppStore } from '../../../stores/StoresContext';
import { colors, spacing } from '../../../theme/tokens';
import { useTranslator } from '../../../translations/TranslatorContext';
import { createNamedParticipant } from './participants';
import type { CompetitionDraft } from './useCompetitionDraft';

/** The saved teams, then the saved players, that are not among `participants`. */
function useSavedParticipants(participants: readonly Participant[]): SavedParticipant[] {
  const { translate } = useTranslator();
  const { teams, players } = useAppStore('teams', (state) => state);
  const savedTeams = teams.map((team) => ({
    id: team.id,
    participant: createTeamSide(team),
    caption: translate('competitions.setup.team'),
  }));
  const savedPlayers = players.map((player, index) => {
    const team = teams.find(({ id }) => id === player.teamId);
    return {
      id: player.id,
      participant: createPlayerSide(player, team ?? createNamedParticipant(player.name, index).teamSnapshot),
      caption: team?.name ?? translate('competitions.setup.player'),
    };
  });
  const usedIds = new Set(participants.map(({ teamId, playerId }) => teamId ?? playerId));
  return [...savedTeams, ...savedPlayers].filter(({ id }) => !usedIds.has(id));
}

/** The three ways to add participants: a typed name, a pasted list, and saved teams or players. */
export function AddParticipants({ draft }: { draft: CompetitionDraft }): ReactElement {
  const { translate } = useTranslator();
  const { participants } = draft;
  const [dialog, setDialog] = useState<'paste' | 'saved' | null>(null);
  const savedParticipants = useSavedParticipants(participants);
  const existingEntries = useMemo(
    () => participants.map(({ teamSnapshot: { name } }) => ({ name })),
    [participants],
  );
  const freeCount = MAX_PARTICIPANT_COUNT - participants.length;

  function addParticipants(added: Participant[]): void {
    draft.setParticipants([...participants, ...added]);
    setDialog(null);
  }

  const addButton = (
    <View style={styles.addButton}>
      <IconButton
        icon="plus"
        color={colors.primary}
        accessibilityLabel={translate('competitions.setup.add')}
        isDisabled={draft.newName.trim() === ''}
        onPress={draft.addNewName}
        testID="add-participant-button"
      />
    </View>
  );
  return (
    <>
      <NameField
        label={translate('competitions.setup.addName')}
        isLabelHidden
        placeholder={translate('competitions.setup.addName')}
        value={draft.newName}
        onChangeText={draft.setNewName}
        onSubmitEditing={draft.addNewName}
        submitBehavior={draft.newName === '' ? 'blurAndSubmit' : 'submit'}
        error={draft.newNameError}
        trailing={addButton}
        testID="participant-name-input"
      />
      <View style={sharedStyles.row}>
        <Button
          variant="secondary"
          icon="content-paste"
          label={translate('competitions.setup.paste')}
          onPress={() => setDialog('paste')}
          style={sharedStyles.fill}
          testID="paste-participants-button"
        />
        <Button
          variant="secondary"
          icon="account-group"
          label={translate('competitions.setup.saved')}
          accessibilityLabel={translate('competitions.setup.savedTitle')}
          onPress={() => setDialog('saved')}
          style={sharedStyles.fill}
          testID="saved-participants-button"
        />
      </View>
      {dialog === 'paste' && (
        <NameListDialog
          title={translate('competitions.setup.pasteTitle')}
          digitsBelongToName
          existingEntries={existingEntries}
          maxEntryCount={freeCount}
          onConfirm={(entries) =>
            addParticipants(
              entries.map(({ name }, index) => createNamedParticipant(name, participants.length + index)),
            )
          }
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'saved' && (
        <SavedParticipantsDialog
          candidates={savedParticipants}
          maxCount={freeCount}
          onConfirm={addParticipants}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ addButton: { marginEnd: -spacing.md } });
