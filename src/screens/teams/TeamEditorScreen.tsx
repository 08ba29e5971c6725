import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useAdapters } from '../../components/AdaptersContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { HeaderButton } from '../../components/HeaderButton';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { sharedStyles } from '../../components/sharedStyles';
import { getItem } from '../../domain/core/arrays';
import { comparePlayers, getRoster } from '../../domain/teams/roster';
import type { Player, Team } from '../../domain/teams/team';
import { PlayerRow } from '../../listItems/PlayerRow';
import { useStores } from '../../stores/StoresContext';
import { colors, spacing, TEAM_COLORS } from '../../theme/tokens';
import { getNameError } from '../../translations/nameError';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { TeamDetailsCard } from './TeamDetailsCard';
import { usePlayerDialogs } from './usePlayerDialogs';

/** Successive teams get different colours. */
function createBlankTeam(id: string, nowMs: number, teamCount: number): Team {
  const colorPrimary = getItem(TEAM_COLORS, teamCount % TEAM_COLORS.length);
  return { id, name: '', colorPrimary, colorSecondary: colors.white, createdAt: nowMs, updatedAt: nowMs };
}

/** Edits a copy of the team and its roster. Nothing is stored before Save. */
export function TeamEditorScreen({ route }: ScreenProps<'TeamEditor'>): ReactElement {
  const { teamId, newTeam } = route.params;
  const translator = useTranslator();
  const { translate } = translator;
  const { createId, time } = useAdapters();
  const stores = useStores();
  const [initial] = useState(() => {
    const { teams, players } = stores.teams.getState();
    const savedTeam = teams.find(({ id }) => id === teamId);
    const team = savedTeam ?? {
      ...createBlankTeam(teamId ?? createId(), time.getNowMs(), teams.length),
      ...newTeam,
    };
    return { team, roster: getRoster(players, team.id), isSaved: savedTeam !== undefined };
  });
  const [team, setTeam] = useState(initial.team);
  const [roster, setRoster] = useState(initial.roster);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const listRef = useRef<FlatList<Player>>(null);
  const nameError = getNameError(team.name, translator);
  const { discardDialog, closeScreen } = useDiscardGuard(
    !shallow(team, initial.team) || !shallow(roster, initial.roster),
  );
  const { addButtons, playerDialog, editPlayer } = usePlayerDialogs({
    teamId: team.id,
    roster,
    onSave: (players) =>
      setRoster(
        [...roster.filter(({ id }) => !players.some((player) => player.id === id)), ...players].sort(
          comparePlayers,
        ),
      ),
    onDelete: (playerId) => setRoster(roster.filter(({ id }) => id !== playerId)),
  });

  function saveTeam(): void {
    setIsSubmitted(true);
    if (nameError !== null) return listRef.current?.scrollToOffset({ offset: 0 });
    stores.teams.getState().saveTeam({ ...team, name: team.name.trim(), updatedAt: time.getNowMs() });
    stores.teams.getState().replaceRoster(team.id, roster);
    closeScreen();
  }

  function deleteTeam(): void {
    stores.teams.getState().deleteTeam(team.id);
    closeScreen();
  }

  const header = (
    <View style={styles.header}>
      <TeamDetailsCard
        team={team}
        nameError={isSubmitted ? nameError : null}
        onChange={(changes) => setTeam((current) => ({ ...current, ...changes }))}
      />
      <SectionTitle
        title={translate('teams.editor.roster')}
        action={
          roster.length > 0 && <Pill label={translate('teams.playerCount', { count: roster.length })} />
        }
      />
      {addButtons}
    </View>
  );
  const deleteButton = (
    <HeaderButton
      icon="trash-can-outline"
      accessibilityLabel={translate('teams.editor.delete')}
      onPress={() => setIsConfirmingDeletion(true)}
      testID="delete-team-button"
    />
  );
  return (
    <Screen
      title={translate(initial.isSaved ? 'teams.editor.editTitle' : 'teams.list.newTeam')}
      actions={initial.isSaved && deleteButton}
      footer={
        <Button
          label={translate('teams.editor.save')}
          onPress={saveTeam}
          style={sharedStyles.fill}
          testID="save-team-button"
        />
      }
      isScrollable={false}
      testID="team-editor-screen"
    >
      <FlatList
        ref={listRef}
        data={roster}
        keyExtractor={(player) => player.id}
        renderItem={({ item, index }) => (
          <PlayerRow player={item} onPress={() => editPlayer(item)} testID={`player-row-${index}`} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<AppText isCentered>{translate('teams.editor.rosterHint')}</AppText>}
        contentContainerStyle={[sharedStyles.content, styles.list]}
        keyboardShouldPersistTaps="handled"
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={translate('teams.editor.deleteTitle', { name: initial.team.name })}
          message={translate('teams.editor.deleteMessage')}
          confirmLabel={translate('common.delete')}
          isDestructive
          onConfirm={deleteTeam}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      {playerDialog}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.xs },
  list: { gap: spacing.sm },
});
