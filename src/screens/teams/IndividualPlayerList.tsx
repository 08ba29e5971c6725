import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { NoResults } from '../../components/NoResults';
import { SearchField } from '../../components/SearchField';
import { sharedStyles } from '../../components/sharedStyles';
import { searchItems } from '../../domain/core/textSearch';
import { getRoster } from '../../domain/teams/roster';
import { PlayerRow } from '../../listItems/PlayerRow';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { usePlayerDialogs } from './usePlayerDialogs';

export function IndividualPlayerList(): ReactElement {
  const { translate } = useTranslator();
  const { savePlayers, deletePlayers } = useStores().teams.getState();
  const players = useAppStore('teams', (state) => state.players);
  const roster = useMemo(() => getRoster(players, undefined), [players]);
  const [query, setQuery] = useState('');
  const { addButtons, playerDialog, editPlayer } = usePlayerDialogs({
    teamId: undefined,
    roster,
    onSave: savePlayers,
    onDelete: (playerId) => deletePlayers([playerId]),
  });

  const header = (
    <View style={styles.header}>
      {roster.length === 0 && (
        <EmptyState
          icon="account"
          title={translate('teams.individuals.emptyTitle')}
          message={translate('teams.individuals.emptyMessage')}
          testID="no-players"
        />
      )}
      {addButtons}
      {roster.length > 0 && (
        <SearchField
          placeholder={translate('teams.search')}
          value={query}
          onChangeText={setQuery}
          testID="player-search"
        />
      )}
    </View>
  );
  return (
    <>
      <FlatList
        data={searchItems(roster, query, (player) => player.name)}
        keyExtractor={(player) => player.id}
        renderItem={({ item, index }) => (
          <PlayerRow player={item} onPress={() => editPlayer(item)} testID={`player-row-${index}`} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={roster.length > 0 ? <NoResults /> : null}
        contentContainerStyle={[sharedStyles.content, styles.list]}
        keyboardShouldPersistTaps="handled"
      />
      {playerDialog}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.xs },
  list: { gap: spacing.sm },
});
