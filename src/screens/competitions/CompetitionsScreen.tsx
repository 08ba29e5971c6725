import { useCallback, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { toIconName } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { NoResults } from '../../components/NoResults';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { sharedStyles } from '../../components/sharedStyles';
import { getCompetitionBoard, getKind } from '../../domain/competitions/competition';
import { COMPETITION_BOARD_IDS } from '../../domain/core/boardIds';
import { searchItems } from '../../domain/core/textSearch';
import { CompetitionListItem } from '../../listItems/competitions/CompetitionListItem';
import { useAppStore } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import { SummariesStatus } from '../setup/SummariesStatus';
import { useAllSummaries } from '../setup/useMatchSummaries';

const MIN_SEARCHABLE_COUNT = 6;

export function CompetitionsScreen({ navigation }: ScreenProps<'Competitions'>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const competitions = useAppStore('competitions', (state) => state.competitions);
  const { summaries, ...loading } = useAllSummaries();
  const [query, setQuery] = useState('');
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const openCompetition = useCallback(
    (competitionId: string) => navigation.navigate('Competition', { competitionId }),
    [navigation],
  );

  const isEmpty = competitions.length === 0;
  const newButton = (
    <Button
      icon="plus"
      label={translate('competitions.new')}
      onPress={() => setIsChoosingKind(true)}
      style={!isEmpty && sharedStyles.fill}
      testID="new-competition-button"
    />
  );
  const emptyState = (
    <EmptyState
      icon="trophy-outline"
      title={translate('competitions.empty.title')}
      message={translate('competitions.empty.message')}
      action={newButton}
      testID="no-competitions"
    />
  );
  const isLoaded = loading.status === 'loaded';
  return (
    <Screen title={translate('competitions.title')} isScrollable={false} footer={!isEmpty && newButton}>
      <FlatList
        data={isLoaded ? searchItems(competitions, query, ({ name }) => name) : []}
        renderItem={({ item }) => (
          <CompetitionListItem competition={item} summaries={summaries} onPress={openCompetition} />
        )}
        ListHeaderComponent={
          competitions.length >= MIN_SEARCHABLE_COUNT || query !== '' ? (
            <SearchField
              placeholder={translate('competitions.search')}
              value={query}
              onChangeText={setQuery}
            />
          ) : null
        }
        ListEmptyComponent={
          isEmpty ? emptyState : isLoaded ? <NoResults /> : <SummariesStatus {...loading} />
        }
        contentContainerStyle={sharedStyles.content}
        keyboardShouldPersistTaps="handled"
      />
      {isChoosingKind && (
        <Dialog title={translate('competitions.new')} onClose={() => setIsChoosingKind(false)}>
          {COMPETITION_BOARD_IDS.map((boardId) => {
            const { icon, nameKey } = getCompetitionBoard(getKind(boardId));
            return (
              <MenuRow
                key={boardId}
                icon={toIconName(icon)}
                title={translateLabel({ key: nameKey })}
                caption={translate(`competitions.description.${boardId}`)}
                onPress={() => {
                  setIsChoosingKind(false);
                  navigation.navigate('CompetitionSetup', { boardId });
                }}
                testID={`new-${boardId}-button`}
              />
            );
          })}
        </Dialog>
      )}
    </Screen>
  );
}
