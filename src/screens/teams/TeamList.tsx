import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoResults } from '../../components/NoResults';
import { SearchField } from '../../components/SearchField';
import { sharedStyles } from '../../components/sharedStyles';
import { searchItems } from '../../domain/core/textSearch';
import { groupPlayersByTeam } from '../../domain/teams/roster';
import { TeamCard } from '../../listItems/TeamCard';
import { useAppStore } from '../../stores/StoresContext';
import { spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { AppNavigation } from '../navigation';

export function TeamList(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { translate } = useTranslator();
  const teams = useAppStore('teams', (state) => state.teams);
  const players = useAppStore('teams', (state) => state.players);
  const rosters = useMemo(() => groupPlayersByTeam(players), [players]);
  const [query, setQuery] = useState('');
  const foundTeams = searchItems(teams, query, (team) =>
    [team, ...(rosters.get(team.id) ?? [])].map(({ name }) => name).join(' '),
  );

  const newTeamButton = (
    <Button
      icon="plus"
      label={translate('teams.list.newTeam')}
      onPress={() => navigation.navigate('TeamEditor', {})}
      testID="new-team-button"
    />
  );
  const header = (
    <View style={styles.header}>
      {newTeamButton}
      <SearchField
        placeholder={translate('teams.list.search')}
        value={query}
        onChangeText={setQuery}
        testID="team-search"
      />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="account-group"
      title={translate('teams.list.emptyTitle')}
      message={translate('teams.list.emptyMessage')}
      action={newTeamButton}
      testID="no-teams"
    />
  );
  return (
    <FlatList
      data={foundTeams}
      keyExtractor={(team) => team.id}
      renderItem={({ item }) => (
        <TeamCard
          team={item}
          playerCount={rosters.get(item.id)?.length ?? 0}
          onPress={() => navigation.navigate('TeamEditor', { teamId: item.id })}
        />
      )}
      ListHeaderComponent={teams.length > 0 ? header : null}
      ListEmptyComponent={teams.length > 0 ? <NoResults /> : emptyState}
      contentContainerStyle={sharedStyles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
