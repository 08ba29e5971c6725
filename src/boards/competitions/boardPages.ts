import { getPodium, splitBracket, type Bracket } from '../../domain/competitions/bracket';
import type { CompetitionState } from '../../domain/competitions/competitionState';
import { isSettled, type Fixture, type Round } from '../../domain/competitions/fixture';
import { paginateItems } from '../../domain/competitions/pagination';
import { createResultTables, type ResultRow, type ResultTable } from '../../domain/competitions/resultTable';
import { getCurrentRoundIndex, type TournamentState } from '../../domain/competitions/tournament';
import { getItem } from '../../domain/core/arrays';

/** A shared image holds three rounds: eight names in its first column. */
export const BOARD_BRACKET_DEPTH = 3;
/** The TV shows two rounds at a time, which leaves its names 8% of the height. */
const LIVE_BRACKET_DEPTH = 2;
/** A round that needs more sections than this is listed as fixtures, which takes a third of the pages. */
const MAX_LIVE_SECTION_COUNT = 8;

export interface BracketSection {
  rounds: Round[];
  /** Present in the section that holds the final. */
  thirdPlaceFixture: Fixture | null;
}

export type BoardPage =
  | { type: 'table'; table: ResultTable; rows: ResultRow[] }
  | { type: 'bracket'; section: BracketSection }
  | { type: 'fixtures'; state: TournamentState; fixtures: Fixture[] }
  | { type: 'podium'; participantIndexes: number[] };

export function createTablePages(state: CompetitionState, maxRowCount: number): BoardPage[] {
  return createResultTables(state).flatMap((table) =>
    paginateItems(table.rows, maxRowCount).map((rows): BoardPage => ({ type: 'table', table, rows })),
  );
}

export function createFixturePages(
  state: TournamentState,
  fixtures: readonly Fixture[],
  maxRowCount: number,
): BoardPage[] {
  return paginateItems(fixtures, maxRowCount).map((pageFixtures) => ({
    type: 'fixtures',
    state,
    fixtures: pageFixtures,
  }));
}

function createSections(bracket: Bracket, firstRoundIndex: number, depth: number): BracketSection[] {
  const hasFinal = firstRoundIndex + depth >= bracket.rounds.length;
  const thirdPlaceFixture = hasFinal ? bracket.thirdPlaceFixture : null;
  return splitBracket(bracket, firstRoundIndex, depth).map((rounds) => ({ rounds, thirdPlaceFixture }));
}

function getClosingRoundIndex(bracket: Bracket, depth: number): number {
  return Math.max(0, bracket.rounds.length - depth);
}

/** Sections of at most `depth` rounds that together hold every fixture. The last one ends in the final. */
export function createAllSections(bracket: Bracket, depth: number): BracketSection[] {
  const sections: BracketSection[] = [];
  for (let roundIndex = 0; roundIndex < bracket.rounds.length; roundIndex += depth) {
    const firstRoundIndex = Math.min(roundIndex, getClosingRoundIndex(bracket, BOARD_BRACKET_DEPTH));
    sections.push(...createSections(bracket, firstRoundIndex, depth));
  }
  return sections;
}

/** The round in play and the next, or no page while the league stage is in play. */
function createBracketPages(state: TournamentState, maxRowCount: number): BoardPage[] {
  const { bracket } = state;
  if (!bracket) return [];
  const roundIndex = getCurrentRoundIndex(state) - (state.rounds.length - bracket.rounds.length);
  if (roundIndex < 0) return [];
  const firstRoundIndex = Math.min(roundIndex, getClosingRoundIndex(bracket, LIVE_BRACKET_DEPTH));
  const sections = createSections(bracket, firstRoundIndex, LIVE_BRACKET_DEPTH);
  if (sections.length <= MAX_LIVE_SECTION_COUNT)
    return sections.map((section) => ({ type: 'bracket', section }));
  const { fixtures } = getItem(bracket.rounds, firstRoundIndex);
  return createFixturePages(
    state,
    fixtures.filter(({ slots }) => !slots.includes('bye')),
    maxRowCount,
  );
}

/** The pages through which the TV and the fullscreen board cycle. There is at least one. */
export function createBoardPages(state: CompetitionState, maxRowCount: number): BoardPage[] {
  if (state.type === 'grid') return createTablePages(state, maxRowCount);
  const bracketPages = createBracketPages(state, maxRowCount);
  const podium = state.bracket ? getPodium(state.bracket) : [];
  const upcomingFixtures = state.competition.schedule
    ? state.fixtures.filter((fixture) => !isSettled(fixture))
    : [];
  return [
    ...(podium.length > 0 ? [{ type: 'podium', participantIndexes: podium } as const] : []),
    ...(bracketPages.length > 0 ? bracketPages : createTablePages(state, maxRowCount)),
    ...createFixturePages(state, upcomingFixtures.slice(0, maxRowCount), maxRowCount),
  ];
}
