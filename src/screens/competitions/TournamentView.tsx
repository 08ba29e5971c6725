import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useStableCallback } from '../../components/useStableCallback';
import { canEnterResult, type Fixture } from '../../domain/competitions/fixture';
import { createLinkedMatchSetup } from '../../domain/competitions/linkedMatch';
import type { TournamentState } from '../../domain/competitions/tournament';
import { NextFixtureCard } from '../../listItems/competitions/NextFixtureCard';
import { AdjustmentDialog } from '../../modals/competitions/AdjustmentDialog';
import { ResultDialog } from '../../modals/competitions/ResultDialog';
import { useStores } from '../../stores/StoresContext';
import { formatSlot } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';
import type { AppNavigation } from '../navigation';
import { BracketTab, MatchesTab, ScheduleTab, TableTab } from './TournamentTabs';
import type { RecordEntry } from './useEntryRecorder';

type Tab = 'matches' | 'table' | 'bracket' | 'schedule';

function listTabs({ tables, bracket, competition }: TournamentState): Tab[] {
  return [
    'matches',
    ...(tables.length > 0 ? (['table'] as const) : []),
    ...(bracket ? (['bracket'] as const) : []),
    ...(competition.schedule ? (['schedule'] as const) : []),
  ];
}

interface TournamentViewProps {
  state: TournamentState;
  notice: ReactNode;
  recordEntry: RecordEntry;
}

/** The body of a league's or a knockout's screen. */
export function TournamentView({ state, notice, recordEntry }: TournamentViewProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const translator = useTranslator();
  const { matches } = useStores();
  const [chosenTab, setChosenTab] = useState<Tab>('matches');
  const [openFixtureId, setOpenFixtureId] = useState<string | null>(null);
  const [adjustedIndex, setAdjustedIndex] = useState<number | null>(null);
  const { competition, bracket } = state;
  const tabs = listTabs(state);
  const tab = tabs.includes(chosenTab) ? chosenTab : 'matches';
  const openFixture = state.fixtures.find(
    (fixture) => fixture.id === openFixtureId && canEnterResult(fixture),
  );
  const adjustedRow = state.tables.flat().find((row) => row.participantIndex === adjustedIndex);

  function closeDialog(): void {
    setOpenFixtureId(null);
    setAdjustedIndex(null);
  }

  const onOpen = useStableCallback((fixture: Fixture) => setOpenFixtureId(fixture.id));
  const onPlay = useStableCallback((fixture: Fixture) => {
    // The second tap of a double tap arrives after Control has taken the focus.
    if (!navigation.isFocused()) return;
    closeDialog();
    const matchId =
      fixture.matchId ?? matches.getState().startMatch(createLinkedMatchSetup(competition, fixture));
    navigation.navigate('Control', { matchId });
  });

  const header = (
    <>
      {notice}
      <NextFixtureCard state={state} onOpen={onOpen} onPlay={onPlay} />
      <SegmentedTabs
        options={tabs.map((value) => ({ value, label: translator.translate(`competitions.tab.${value}`) }))}
        value={tab}
        onChange={setChosenTab}
      />
    </>
  );
  const tabProps = { state, header };
  return (
    <>
      {tab === 'matches' && <MatchesTab {...tabProps} onOpen={onOpen} onPlay={onPlay} />}
      {tab === 'table' && <TableTab {...tabProps} onAdjust={setAdjustedIndex} />}
      {tab === 'bracket' && bracket && <BracketTab {...tabProps} bracket={bracket} onOpen={onOpen} />}
      {tab === 'schedule' && <ScheduleTab {...tabProps} onOpen={onOpen} onPlay={onPlay} />}
      {openFixture && (
        <ResultDialog
          competition={competition}
          fixture={openFixture}
          onRecord={(action) => recordEntry(action, closeDialog)}
          onPlay={onPlay}
          onOpenReport={(matchId) => {
            closeDialog();
            navigation.navigate('MatchReport', { matchId });
          }}
          onClose={closeDialog}
        />
      )}
      {adjustedRow && (
        <AdjustmentDialog
          name={formatSlot(competition, adjustedRow.participantIndex, translator)}
          points={adjustedRow.adjustment}
          onConfirm={(points) =>
            points === adjustedRow.adjustment
              ? closeDialog()
              : recordEntry(
                  { type: 'adjustment', participantIndex: adjustedRow.participantIndex, points },
                  closeDialog,
                )
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}
