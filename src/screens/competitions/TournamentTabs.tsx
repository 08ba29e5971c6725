import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createAllSections } from '../../boards/competitions/boardPages';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import type { Bracket } from '../../domain/competitions/bracket';
import { getGroupLabel, type Fixture } from '../../domain/competitions/fixture';
import { createResultTables } from '../../domain/competitions/resultTable';
import { getCurrentRoundIndex, type TournamentState } from '../../domain/competitions/tournament';
import { getItem } from '../../domain/core/arrays';
import { BracketCard } from '../../listItems/competitions/BracketCard';
import { FixtureCard, type FixtureActions } from '../../listItems/competitions/FixtureCard';
import { getColumnWidths, LeagueHeading, LeagueRow } from '../../listItems/competitions/LeagueRow';
import { RoundTabs } from '../../listItems/competitions/RoundTabs';
import { spacing } from '../../theme/tokens';
import {
  formatBooking,
  formatFixtureStage,
  formatNames,
  formatQualification,
  formatTieBreaks,
  joinCaptions,
} from '../../translations/competitionText';
import { formatTimeOfDay } from '../../translations/formatClock';
import { useTranslator } from '../../translations/TranslatorContext';
import { CompetitionList, useContentWidth } from './CompetitionList';

/** Sixteen entrants to a section, as on a printed draw. */
const PHONE_BRACKET_DEPTH = 4;

interface TabProps {
  state: TournamentState;
  header: ReactNode;
}

/** One round at a time. It follows the round in play until the organiser picks one. */
export function MatchesTab({ state, header, ...actions }: TabProps & FixtureActions): ReactElement {
  const translator = useTranslator();
  const { translate, translateLabel } = translator;
  const [chosenRoundIndex, setChosenRoundIndex] = useState<number | null>(null);
  const roundIndex = Math.min(chosenRoundIndex ?? getCurrentRoundIndex(state), state.rounds.length - 1);
  const { fixtures, restingIndexes } = getItem(state.rounds, roundIndex);
  const hasThirdPlaceFixture = fixtures[0] === state.bracket?.thirdPlaceFixture;
  const getCaption = (fixture: Fixture): string =>
    joinCaptions([
      fixture.groupIndex !== undefined && translateLabel(getGroupLabel(fixture.groupIndex)),
      hasThirdPlaceFixture && translateLabel(fixture.roundLabel),
      formatBooking(state, fixture, translator),
    ]);
  const restingNames = formatNames(state.competition, restingIndexes);
  return (
    <CompetitionList
      header={
        <>
          {header}
          <RoundTabs rounds={state.rounds} selectedIndex={roundIndex} onSelect={setChosenRoundIndex} />
        </>
      }
      data={fixtures}
      renderItem={({ item }) => (
        <FixtureCard competition={state.competition} fixture={item} caption={getCaption(item)} {...actions} />
      )}
      ListFooterComponent={
        restingNames === '' ? null : (
          <Notice message={translate('competitions.resting', { names: restingNames })} />
        )
      }
    />
  );
}

/** Every fixture, under a heading for each time slot. */
export function ScheduleTab({ state, header, ...actions }: TabProps & FixtureActions): ReactElement {
  const translator = useTranslator();
  const { bookings, fixtures } = state;

  function renderFixture(fixture: Fixture, index: number): ReactElement {
    const { startEpochMs = 0, courtIndex = 0 } = bookings.get(fixture.id) ?? {};
    const isFirstOfSlot = bookings.get(fixtures[index - 1]?.id ?? '')?.startEpochMs !== startEpochMs;
    const date = <AppText variant="caption">{translator.formatDate(startEpochMs)}</AppText>;
    const caption = joinCaptions([
      translator.translate('competitions.court', { number: courtIndex + 1 }),
      formatFixtureStage(fixture, translator),
    ]);
    return (
      <View style={styles.titledItem}>
        {isFirstOfSlot && <SectionTitle title={formatTimeOfDay(startEpochMs)} action={date} />}
        <FixtureCard competition={state.competition} fixture={fixture} caption={caption} {...actions} />
      </View>
    );
  }

  return (
    <CompetitionList
      header={header}
      data={fixtures}
      renderItem={({ item, index }) => renderFixture(item, index)}
    />
  );
}

export function TableTab({
  state,
  header,
  onAdjust,
}: TabProps & { onAdjust: (participantIndex: number) => void }): ReactElement {
  const translator = useTranslator();
  const { competition } = state;
  const items = useMemo(
    () =>
      createResultTables(state).flatMap((table) => {
        const widths = getColumnWidths(table);
        return table.rows.map((row) => ({ table, row, widths }));
      }),
    [state],
  );
  const notes =
    competition.kind === 'league'
      ? [
          formatQualification(competition.format, translator),
          formatTieBreaks(competition.scoring, translator),
          state.bracket && translator.translate('competitions.qualification.tie'),
          translator.translate('competitions.adjustment.tip'),
        ]
      : [];
  return (
    <CompetitionList
      header={header}
      isTable
      data={items}
      initialNumToRender={12}
      keyExtractor={({ row }) => String(row.participantIndex)}
      renderItem={({ item }) => (
        <>
          {item.row === item.table.rows[0] && <LeagueHeading table={item.table} widths={item.widths} />}
          <LeagueRow
            {...item}
            team={getItem(competition.participants, item.row.participantIndex).teamSnapshot}
            onPress={onAdjust}
          />
        </>
      )}
      ListFooterComponent={<AppText variant="caption">{notes.filter(Boolean).join('\n')}</AppText>}
    />
  );
}

export function BracketTab({
  state,
  header,
  bracket,
  onOpen,
}: TabProps & Pick<FixtureActions, 'onOpen'> & { bracket: Bracket }): ReactElement {
  const { translate } = useTranslator();
  const width = useContentWidth();
  const sections = useMemo(() => createAllSections(bracket, PHONE_BRACKET_DEPTH), [bracket]);
  const getTitle = (index: number): string =>
    index === sections.length - 1
      ? translate('competitions.finalRounds')
      : translate('competitions.section', { number: index + 1, total: sections.length - 1 });
  return (
    <CompetitionList
      header={header}
      data={sections}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      renderItem={({ item, index }) => (
        <View style={styles.titledItem}>
          {sections.length > 1 && <SectionTitle title={getTitle(index)} />}
          <BracketCard competition={state.competition} section={item} width={width} onOpen={onOpen} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ titledItem: { gap: spacing.sm } });
