import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { NoResults } from '../../components/NoResults';
import { SearchField } from '../../components/SearchField';
import { sharedStyles } from '../../components/sharedStyles';
import { searchItems } from '../../domain/core/textSearch';
import { getSport } from '../../domain/sports/catalog';
import { sortPlayerTotals, type SportTotals, type TotalsSortKey } from '../../domain/teams/playerTotals';
import { PlayerTotalCard, type TotalColumn } from '../../listItems/PlayerTotalCard';
import { spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

/** The players of one sport, searchable and sortable by any of its tallies. */
export function SportTotalsList({
  totals,
  sportChips,
}: {
  totals: SportTotals;
  sportChips: ReactNode;
}): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const [query, setQuery] = useState('');
  const [chosenKey, setChosenKey] = useState<TotalsSortKey | null>(null);
  const engineId = getSport(totals.sportId).engine.id;
  const matchesColumn: TotalColumn = { key: 'matchCount', name: translate('teams.stats.matches') };
  const tallyColumns = totals.tallyNames.map((name): TotalColumn => ({
    key: `tally:${name}`,
    name: translateLabel({ key: `${engineId}.tally.${name}` }),
  }));
  const sortOptions = [
    ...tallyColumns,
    matchesColumn,
    { key: 'name' as const, name: translate('teams.name') },
  ];
  const sortKey = (sortOptions.find(({ key }) => key === chosenKey) ?? tallyColumns[0] ?? matchesColumn).key;
  const sortedTotals = useMemo(() => sortPlayerTotals(totals.players, sortKey), [totals, sortKey]);

  const header = (
    <View style={styles.header}>
      {sportChips}
      <SearchField
        placeholder={translate('teams.stats.search')}
        value={query}
        onChangeText={setQuery}
        testID="stats-search"
      />
      <ChipRow>
        <AppText variant="label" style={styles.sortLabel}>
          {translate('teams.stats.sortBy')}
        </AppText>
        {sortOptions.map(({ key, name }) => (
          <Chip
            key={key}
            label={name}
            isSelected={key === sortKey}
            onPress={() => setChosenKey(key)}
            testID={`sort-${key}`}
          />
        ))}
      </ChipRow>
    </View>
  );
  return (
    <FlatList
      data={searchItems(
        sortedTotals,
        query,
        (total) => `${total.playerSnapshot.name} ${total.teamSnapshot.name}`,
      )}
      keyExtractor={(total) => total.playerId}
      renderItem={({ item }) => (
        <PlayerTotalCard total={item} columns={[matchesColumn, ...tallyColumns]} sortKey={sortKey} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoResults />}
      ListFooterComponent={<AppText variant="caption">{translate('teams.stats.note')}</AppText>}
      contentContainerStyle={sharedStyles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  sortLabel: { alignSelf: 'center' },
});
