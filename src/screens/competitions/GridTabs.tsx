import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { GridState } from '../../domain/competitions/grid';
import { paginateItems } from '../../domain/competitions/pagination';
import { createResultTables } from '../../domain/competitions/resultTable';
import { createRange, getItem } from '../../domain/core/arrays';
import { RankingHeading, RankingRow } from '../../listItems/competitions/RankingRow';
import { SheetHeading, SheetRow } from '../../listItems/competitions/SheetRow';
import { tableStyles } from '../../listItems/competitions/tableStyles';
import { useTranslator } from '../../translations/TranslatorContext';
import { CompetitionList, useContentWidth } from './CompetitionList';

const MIN_COLUMN_WIDTH = 54;
/** The list's own header has index 0. */
const STICKY_HEADING = [1];

interface TabProps {
  state: GridState;
  header: ReactNode;
}

export function RankingTab({
  state,
  header,
  onOpen,
}: TabProps & { onOpen?: (participantIndex: number) => void }): ReactElement {
  const table = useMemo(() => getItem(createResultTables(state), 0), [state]);
  return (
    <CompetitionList
      header={header}
      isTable
      data={table.rows}
      initialNumToRender={14}
      keyExtractor={(row) => String(row.participantIndex)}
      renderItem={({ item, index }) => (
        <>
          {index === 0 && <RankingHeading table={table} />}
          <RankingRow
            row={item}
            team={getItem(state.competition.participants, item.participantIndex).teamSnapshot}
            isLast={index === table.rows.length - 1}
            onPress={onOpen}
          />
        </>
      )}
    />
  );
}

/** The newest round comes first, next to the totals. Participants that do not fit are on further pages. */
export function SheetTab({
  state,
  header,
  onOpen,
}: TabProps & { onOpen: (roundIndex: number) => void }): ReactElement {
  const { translate, formatScores } = useTranslator();
  const maxColumnCount = Math.max(2, Math.floor(useContentWidth() / MIN_COLUMN_WIDTH));
  const participantCount = state.competition.participants.length;
  const pages = useMemo(
    () => paginateItems(createRange(participantCount), maxColumnCount),
    [participantCount, maxColumnCount],
  );
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const participantIndexes = getItem(pages, Math.min(chosenPageIndex, pages.length - 1));
  const pageChips = pages.map((page, pageIndex) => (
    <Chip
      key={pageIndex}
      label={translate('competitions.sheet.players', {
        range: formatScores([getItem(page, 0) + 1, getItem(page, page.length - 1) + 1]),
      })}
      isSelected={page === participantIndexes}
      onPress={() => setChosenPageIndex(pageIndex)}
      testID={`sheet-page-${pageIndex}`}
    />
  ));
  const items = useMemo(
    () => ['heading' as const, ...createRange(state.roundCount).reverse()],
    [state.roundCount],
  );
  const columnProps = { state, participantIndexes };
  return (
    <CompetitionList
      header={
        <>
          {header}
          {pages.length > 1 && <ChipRow>{pageChips}</ChipRow>}
        </>
      }
      isTable
      data={items}
      initialNumToRender={14}
      keyExtractor={String}
      stickyHeaderIndices={STICKY_HEADING}
      renderItem={({ item }) =>
        item === 'heading' ? (
          <SheetHeading {...columnProps} />
        ) : (
          <SheetRow {...columnProps} roundIndex={item} isLast={item === 0} onPress={onOpen} />
        )
      }
      ListFooterComponent={
        state.roundCount === 0 ? (
          <View style={[tableStyles.row, tableStyles.lastRow]}>
            <AppText isCentered style={tableStyles.emptyRow}>
              {translate('competitions.sheet.empty')}
            </AppText>
          </View>
        ) : (
          <AppText variant="caption">{translate('competitions.sheet.tip')}</AppText>
        )
      }
    />
  );
}
