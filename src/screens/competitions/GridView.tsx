import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { sharedStyles } from '../../components/sharedStyles';
import type { Cell } from '../../domain/competitions/entry';
import {
  getNextRoundIndex,
  getValueKind,
  listAttemptCells,
  listRoundCells,
  type GridState,
} from '../../domain/competitions/grid';
import { NextStepCard, WinnerCard } from '../../listItems/competitions/NextStepCard';
import { CellsDialog, type CellField } from '../../modals/competitions/CellsDialog';
import { colors } from '../../theme/tokens';
import { formatGridRules, formatSlot } from '../../translations/competitionText';
import type { Translator } from '../../translations/translator';
import { useTranslator } from '../../translations/TranslatorContext';
import { RankingTab, SheetTab } from './GridTabs';
import type { RecordEntry } from './useEntryRecorder';

const SHEET_TABS = ['rounds', 'standings'] as const;

/** `index` is a round of a score sheet, or a participant of a leaderboard. */
function getDialogContent(
  state: GridState,
  index: number,
  translator: Translator,
): { title: string; fields: CellField[] } {
  const { competition } = state;
  const { translate } = translator;
  if (competition.kind === 'sheet') {
    return {
      title: translate('competitions.column.round', { number: index + 1 }),
      fields: listRoundCells(state, index).map((cell) => ({
        label: formatSlot(competition, cell.participantIndex, translator),
        cell,
      })),
    };
  }
  return {
    title: formatSlot(competition, index, translator),
    fields: listAttemptCells(state, index).map((cell) => ({
      label: translate('competitions.column.attempt', { number: cell.roundIndex + 1 }),
      cell,
    })),
  };
}

interface GridViewProps {
  state: GridState;
  notice: ReactNode;
  recordEntry: RecordEntry;
}

/** The body of a leaderboard's or a score sheet's screen. */
export function GridView({ state, notice, recordEntry }: GridViewProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const [sheetTab, setSheetTab] = useState<(typeof SHEET_TABS)[number]>('rounds');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { competition } = state;
  const isSheet = competition.kind === 'sheet';
  const nextRoundIndex = isSheet ? getNextRoundIndex(state) : null;
  const rulesText = formatGridRules(competition, translator);

  function saveCells(cells: Cell[]): void {
    setOpenIndex(null);
    if (cells.length > 0) recordEntry({ type: 'cells', cells });
  }

  const actions = [
    nextRoundIndex !== null && (
      <Button
        key="enter"
        variant="light"
        icon="plus"
        label={translate('competitions.sheet.enter')}
        onPress={() => setOpenIndex(nextRoundIndex)}
        style={sharedStyles.fill}
        testID="enter-next-button"
      />
    ),
    state.roundCount > 0 && (
      <Button
        key="finish"
        variant="secondary"
        icon="flag-checkered"
        label={translate('competitions.finish')}
        onPress={() => recordEntry({ type: 'finish' })}
        style={sharedStyles.fill}
        testID="finish-button"
      />
    ),
  ].filter(Boolean);
  const header = (
    <>
      {notice}
      {state.winnerIndexes.length > 0 ? (
        <WinnerCard state={state} detail={rulesText} />
      ) : (
        <NextStepCard caption={rulesText} actions={actions.length > 0 && actions}>
          <AppText variant={isSheet ? 'heading' : 'title'} color={colors.white}>
            {isSheet
              ? translate('competitions.column.round', {
                  number: (nextRoundIndex ?? state.roundCount - 1) + 1,
                })
              : translate('competitions.leaderboard.nextStep')}
          </AppText>
        </NextStepCard>
      )}
      {isSheet && (
        <SegmentedTabs
          options={SHEET_TABS.map((value) => ({ value, label: translate(`competitions.tab.${value}`) }))}
          value={sheetTab}
          onChange={setSheetTab}
        />
      )}
    </>
  );
  return (
    <>
      {isSheet && sheetTab === 'rounds' ? (
        <SheetTab state={state} header={header} onOpen={setOpenIndex} />
      ) : (
        <RankingTab state={state} header={header} onOpen={isSheet ? undefined : setOpenIndex} />
      )}
      {openIndex !== null && (
        <CellsDialog
          {...getDialogContent(state, openIndex, translator)}
          valueKind={getValueKind(competition)}
          onConfirm={saveCells}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
