import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../components/AdaptersContext';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { sharedStyles } from '../../components/sharedStyles';
import type { PlayerSnapshot } from '../../domain/core/events';
import type { Player } from '../../domain/teams/team';
import { NameListDialog } from '../../modals/NameListDialog';
import { PlayerDialog } from '../../modals/PlayerDialog';
import { useTranslator } from '../../translations/TranslatorContext';

type OpenDialog = { kind: 'paste' } | { kind: 'edit'; player?: Player } | { kind: 'delete'; player: Player };

interface PlayerDialogOptions {
  /** Undefined for the individual players. */
  teamId: string | undefined;
  roster: readonly Player[];
  /** Receives new and changed players. */
  onSave: (players: Player[]) => void;
  onDelete: (playerId: string) => void;
}

interface PlayerDialogs {
  /** Add player, and Paste a list. */
  addButtons: ReactElement;
  /** Render it inside the screen. */
  playerDialog: ReactElement | null;
  editPlayer: (player: Player) => void;
}

/** Adding, pasting, editing and deleting the players of a team, or the individual players. */
export function usePlayerDialogs({ teamId, roster, onSave, onDelete }: PlayerDialogOptions): PlayerDialogs {
  const { translate } = useTranslator();
  const { createId } = useAdapters();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  function savePlayers(entries: PlayerSnapshot[], playerId?: string): void {
    onSave(entries.map((entry) => ({ ...entry, id: playerId ?? createId(), teamId })));
    closeDialog();
  }

  function deletePlayer(player: Player): void {
    onDelete(player.id);
    closeDialog();
  }

  function renderDialog(): ReactElement | null {
    if (dialog === null) return null;
    if (dialog.kind === 'paste') {
      return (
        <NameListDialog
          title={translate('teams.nameList.open')}
          existingEntries={roster}
          onConfirm={savePlayers}
          onClose={closeDialog}
        />
      );
    }
    if (dialog.kind === 'delete') {
      return (
        <ConfirmDialog
          title={translate('teams.editor.deleteTitle', { name: dialog.player.name })}
          message={translate('teams.player.deleteMessage')}
          confirmLabel={translate('common.delete')}
          isDestructive
          onConfirm={() => deletePlayer(dialog.player)}
          onCancel={closeDialog}
        />
      );
    }
    const { player } = dialog;
    return (
      <PlayerDialog
        player={player}
        otherPlayers={roster.filter((other) => other !== player)}
        onSave={(entry) => savePlayers([entry], player?.id)}
        onDelete={() => player && setDialog({ kind: 'delete', player })}
        onClose={closeDialog}
      />
    );
  }

  const addButtons = (
    <View style={sharedStyles.row}>
      <Button
        variant="secondary"
        icon="account-plus"
        label={translate('teams.player.add')}
        onPress={() => setDialog({ kind: 'edit' })}
        style={sharedStyles.fill}
        testID="add-player-button"
      />
      <Button
        variant="secondary"
        icon="content-paste"
        label={translate('teams.nameList.open')}
        onPress={() => setDialog({ kind: 'paste' })}
        style={sharedStyles.fill}
        testID="paste-roster-button"
      />
    </View>
  );
  return {
    addButtons,
    playerDialog: renderDialog(),
    editPlayer: (player) => setDialog({ kind: 'edit', player }),
  };
}
