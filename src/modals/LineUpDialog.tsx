import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { sharedStyles } from '../components/sharedStyles';
import type { LineUpPlayer } from '../domain/match/match';
import { PlayerRow } from '../listItems/PlayerRow';
import { colors, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

interface LineUpDialogProps {
  teamName: string;
  players: readonly LineUpPlayer[];
  playingIds: readonly string[];
  /** Players who were credited with an event, and so cannot be unticked. */
  creditedIds?: readonly string[];
  onToggle: (player: LineUpPlayer) => void;
  onEditRoster?: () => void;
  onClose: () => void;
}

/** Ticks the players of one side who take part in a match. Each tap applies at once. */
export function LineUpDialog({
  teamName,
  players,
  playingIds,
  creditedIds = [],
  onToggle,
  onEditRoster,
  onClose,
}: LineUpDialogProps): ReactElement {
  const { translate } = useTranslator();

  function renderPlayer(player: LineUpPlayer): ReactElement {
    const isCredited = creditedIds.includes(player.playerId);
    const isPlaying = isCredited || playingIds.includes(player.playerId);
    const checkbox = (
      <Icon
        name={isPlaying ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isPlaying && !isCredited ? colors.primary : colors.caption}
      />
    );
    return (
      <Pressable
        key={player.playerId}
        role="checkbox"
        aria-checked={isPlaying}
        disabled={isCredited}
        onPress={() => onToggle(player)}
        style={({ pressed }) => pressed && sharedStyles.pressed}
        testID={`line-up-player-${player.playerId}`}
      >
        <PlayerRow player={player.playerSnapshot} trailing={checkbox} />
      </Pressable>
    );
  }

  const actions = (
    <>
      {onEditRoster && (
        <Button
          variant="secondary"
          label={translate('teams.editor.editTitle')}
          onPress={onEditRoster}
          style={sharedStyles.fill}
          testID="edit-roster-button"
        />
      )}
      <Button
        label={translate('common.done')}
        onPress={onClose}
        style={sharedStyles.fill}
        testID="confirm-button"
      />
    </>
  );
  return (
    <Dialog title={teamName} onClose={onClose} actions={actions} testID="line-up-dialog">
      <AppText>
        {translate(creditedIds.length > 0 ? 'teams.lineUp.creditedHint' : 'teams.lineUp.hint')}
      </AppText>
      <View style={styles.list}>{players.map(renderPlayer)}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
