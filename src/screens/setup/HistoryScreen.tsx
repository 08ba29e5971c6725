import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { toIconName } from '../../components/Icon';
import { NoResults } from '../../components/NoResults';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { sharedStyles } from '../../components/sharedStyles';
import type { SportId } from '../../domain/core/boardIds';
import { isInProgress } from '../../domain/match/match';
import type { MatchSummary } from '../../domain/match/summary';
import { getSport } from '../../domain/sports/catalog';
import { MatchCard } from '../../listItems/MatchCard';
import { NoMatchesCard } from '../../listItems/NoMatchesCard';
import { MatchMenuDialog } from '../../modals/MatchMenuDialog';
import { useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme/tokens';
import { createMatchSearch } from '../../translations/boardSearch';
import { useTranslator } from '../../translations/TranslatorContext';
import { useLinkedResultGuard } from '../competitions/useLinkedResultGuard';
import { SummariesStatus } from './SummariesStatus';
import { useAllSummaries } from './useMatchSummaries';
import type { ScreenProps } from '../navigation';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { matches, toast } = useStores();
  const { guardResultChange, guardDialog } = useLinkedResultGuard();
  const { summaries, ...loading } = useAllSummaries();
  const [query, setQuery] = useState('');
  const [chosenSportId, setChosenSportId] = useState<SportId | null>(null);
  const [menuSummary, setMenuSummary] = useState<MatchSummary | null>(null);
  const deferredQuery = useDeferredValue(query);
  const sportIds = useMemo(() => [...new Set(summaries.map((summary) => summary.sportId))], [summaries]);
  const sportId = sportIds.find((id) => id === chosenSportId);
  const searchMatches = useMemo(() => createMatchSearch(summaries), [summaries]);
  const foundSummaries = useMemo(
    () =>
      searchMatches(deferredQuery).filter((summary) => sportId === undefined || summary.sportId === sportId),
    [searchMatches, deferredQuery, sportId],
  );
  const openMatch = useCallback(
    (summary: MatchSummary) =>
      navigation.navigate(isInProgress(summary) ? 'Control' : 'MatchReport', { matchId: summary.id }),
    [navigation],
  );

  async function reopenMatch(matchId: string): Promise<void> {
    try {
      await matches.getState().reopenMatch(matchId);
      navigation.navigate('Control', { matchId });
    } catch {
      toast.getState().showToast(translate('match.missing.title'), 'danger');
    }
  }

  function deleteMatch(matchId: string): void {
    matches.getState().deleteMatch(matchId);
    toast.getState().showToast(translate('setup.history.deleted'));
  }

  // Below the recent matches, which are already loaded, a failure would be out of sight.
  const hasFailed = loading.status === 'failed';
  const header = (
    <View style={styles.header}>
      {hasFailed && <SummariesStatus {...loading} />}
      <SearchField
        placeholder={translate('setup.history.search')}
        value={query}
        onChangeText={setQuery}
        testID="history-search"
      />
      {sportIds.length > 1 && (
        <ChipRow>
          <Chip
            label={translate('setup.picker.all')}
            isSelected={sportId === undefined}
            onPress={() => setChosenSportId(null)}
          />
          {sportIds.map(getSport).map(({ id, nameKey, icon }) => (
            <Chip
              key={id}
              icon={toIconName(icon)}
              label={translateLabel({ key: nameKey })}
              isSelected={id === sportId}
              onPress={() => setChosenSportId(id)}
              testID={`history-sport-${id}`}
            />
          ))}
        </ChipRow>
      )}
      {loading.status === 'loaded' && foundSummaries.length > 0 && (
        <AppText variant="caption" testID="history-count">
          {translate('setup.history.count', { count: foundSummaries.length })}
        </AppText>
      )}
    </View>
  );
  const emptyState =
    summaries.length > 0 ? (
      <NoResults />
    ) : (
      <NoMatchesCard
        action={
          <Button
            icon="plus"
            label={translate('setup.home.newMatch')}
            onPress={() => navigation.navigate('NewMatch')}
          />
        }
      />
    );
  return (
    <Screen title={translate('setup.history.title')} isScrollable={false} testID="history-screen">
      <FlatList
        data={foundSummaries}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          <MatchCard summary={item} onPress={openMatch} onOpenMenu={setMenuSummary} />
        )}
        ListHeaderComponent={summaries.length > 0 || hasFailed ? header : null}
        ListEmptyComponent={loading.status === 'loaded' ? emptyState : null}
        ListFooterComponent={hasFailed ? null : <SummariesStatus {...loading} />}
        contentContainerStyle={sharedStyles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {menuSummary && (
        <MatchMenuDialog
          summary={menuSummary}
          onOpenReport={() => navigation.navigate('MatchReport', { matchId: menuSummary.id })}
          onReopen={() => guardResultChange(menuSummary.id, () => void reopenMatch(menuSummary.id))}
          onPlayAgain={() =>
            navigation.navigate('MatchSetup', { sportId: menuSummary.sportId, fromMatchId: menuSummary.id })
          }
          onDelete={() => guardResultChange(menuSummary.id, () => deleteMatch(menuSummary.id))}
          onClose={() => setMenuSummary(null)}
        />
      )}
      {guardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
