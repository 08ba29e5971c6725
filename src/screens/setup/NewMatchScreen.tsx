import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { useWindowSize } from '../../components/WindowSizeProvider';
import { COMPETITION_BOARD_IDS, type BoardId, type CompetitionBoardId } from '../../domain/core/boardIds';
import { BOARDS } from '../../domain/sports/catalog';
import type { BoardDef } from '../../domain/sports/sportDef';
import { BoardTile } from '../../listItems/BoardTile';
import { sizes, spacing } from '../../theme/tokens';
import { searchBoards } from '../../translations/boardSearch';
import { useTranslator } from '../../translations/TranslatorContext';
import { useRecentSports } from './useRecentSports';
import type { ScreenProps } from '../navigation';

const GROUPS = ['team', 'racket', 'timing', 'competition'] as const;
const MIN_TILE_WIDTH = 112;
type Group = (typeof GROUPS)[number];

function getGroup({ category }: BoardDef): Group {
  return category === 'target' ? 'racket' : category;
}

function isCompetitionBoard(boardId: BoardId): boardId is CompetitionBoardId {
  return COMPETITION_BOARD_IDS.some((id) => id === boardId);
}

export function NewMatchScreen({ navigation }: ScreenProps<'NewMatch'>): ReactElement {
  const { translate } = useTranslator();
  const recentSports = useRecentSports();
  const [query, setQuery] = useState('');
  const [chosenGroup, setChosenGroup] = useState<Group | null>(null);
  const contentWidth = Math.min(useWindowSize().width, sizes.content);
  const columnCount = Math.max(
    2,
    Math.floor(contentWidth / (MIN_TILE_WIDTH * useWindowDimensions().fontScale)),
  );
  const isSearching = query.trim() !== '';
  const boards = searchBoards(query).filter(
    (board) => isSearching || chosenGroup === null || getGroup(board) === chosenGroup,
  );

  function openBoard(boardId: BoardId): void {
    if (isCompetitionBoard(boardId)) navigation.navigate('CompetitionSetup', { boardId });
    else navigation.navigate('MatchSetup', { sportId: boardId });
  }

  const recentSection = {
    title: translate('setup.picker.recent'),
    boards: isSearching || chosenGroup !== null ? [] : recentSports,
    testIdPrefix: 'recent-board',
  };
  const groupSections = GROUPS.map((group) => ({
    title: translate(`setup.picker.group.${group}`),
    boards: boards.filter((board) => getGroup(board) === group),
    testIdPrefix: 'sport',
  }));
  const sections = [recentSection, ...groupSections].filter((section) => section.boards.length > 0);

  return (
    <Screen title={translate('setup.home.newMatch')} testID="new-match-screen">
      <SearchField
        placeholder={translate('setup.picker.search', { total: BOARDS.length })}
        value={query}
        onChangeText={setQuery}
        testID="board-search"
      />
      {!isSearching && (
        <ChipRow>
          <Chip
            label={translate('setup.picker.all')}
            isSelected={chosenGroup === null}
            onPress={() => setChosenGroup(null)}
            testID="group-all"
          />
          {GROUPS.map((group) => (
            <Chip
              key={group}
              label={translate(`setup.picker.group.${group}`)}
              isSelected={group === chosenGroup}
              onPress={() => setChosenGroup(group)}
              testID={`group-${group}`}
            />
          ))}
        </ChipRow>
      )}
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <SectionTitle title={section.title} />
          <View style={styles.grid}>
            {section.boards.map((board) => (
              <BoardTile
                key={board.id}
                board={board}
                columnCount={columnCount}
                onPress={() => openBoard(board.id)}
                testID={`${section.testIdPrefix}-${board.id}`}
              />
            ))}
          </View>
        </View>
      ))}
      {boards.length === 0 && (
        <EmptyState
          icon="magnify"
          title={translate('setup.picker.noResultsTitle')}
          message={translate('setup.picker.noResultsMessage')}
          action={
            <Button
              variant="secondary"
              label={translate('setup.picker.useGeneral')}
              onPress={() => openBoard('general')}
            />
          }
          testID="no-results"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
