import { createRange, getItem } from '../core/arrays';
import type { MatchSummary } from '../match/summary';
import { getPlayingRounds, getPodium, resolveBracket, type Bracket } from './bracket';
import type { League, Tournament } from './competition';
import type { Draw } from './draw';
import { isSettled, type Fixture, type Round, type Slot } from './fixture';
import { collectFixtureRecords, resolveFixture, type FixtureRecords } from './fixtureRecords';
import { createQualifierDraw, selectQualifiers } from './qualification';
import { createGroups, createRoundRobin } from './roundRobin';
import { createBookings, type Booking } from './schedule';
import { computeStandings, type StandingsRow } from './standings';

/** Everything that a league or knockout shows, computed from its entries and its linked matches. */
export interface TournamentState {
  type: 'tournament';
  competition: Tournament;
  /** One table for each group; none in a knockout. */
  tables: StandingsRow[][];
  /** The participants that the current tables send to the knockout. */
  qualifiedIndexes: ReadonlySet<number>;
  bracket: Bracket | null;
  /** The league rounds, then the knockout rounds. */
  rounds: Round[];
  /** In playing order: by booking when there is a schedule, otherwise by round. */
  fixtures: Fixture[];
  /** By fixture id. Empty without a schedule. */
  bookings: ReadonlyMap<string, Booking>;
  /** Empty until the title is decided. Several when a table's first rank is shared. */
  winnerIndexes: number[];
  isFinished: boolean;
}

type Stages = Pick<TournamentState, 'tables' | 'qualifiedIndexes' | 'bracket'> & { leagueRounds: Round[] };

function convertDrawToSlots(draw: Draw): Slot[] {
  return draw.map((participantIndex) => participantIndex ?? 'bye');
}

function resolveLeagueRounds(league: League, groups: number[][], records: FixtureRecords): Round[] {
  const rounds: Round[] = [];
  groups.forEach((members, index) => {
    const groupIndex = groups.length > 1 ? index : undefined;
    createRoundRobin(members, league.format.isDoubleRoundRobin).forEach(
      ({ pairs, restingMember }, roundIndex) => {
        const roundLabel = { key: 'competitions.round.league', params: { number: roundIndex + 1 } };
        const round = (rounds[roundIndex] ??= { label: roundLabel, fixtures: [], restingIndexes: [] });
        if (restingMember !== null) round.restingIndexes.push(restingMember);
        for (const slots of pairs) {
          const id = `l-${slots[0]}-${slots[1]}`;
          round.fixtures.push(
            resolveFixture({ id, stage: 'league', roundLabel, groupIndex, slots }, records),
          );
        }
      },
    );
  });
  return rounds;
}

function resolveLeagueStages(league: League, records: FixtureRecords): Stages {
  const { groupCount, qualifierCount } = league.format;
  const groups = createGroups(league.participants.length, groupCount);
  const leagueRounds = resolveLeagueRounds(league, groups, records);
  const fixtures = leagueRounds.flatMap((round) => round.fixtures);
  const tables = groups.map((members) =>
    computeStandings(members, fixtures, league.scoring, records.adjustments),
  );
  if (qualifierCount === 0) return { leagueRounds, tables, qualifiedIndexes: new Set(), bracket: null };

  const qualifiers = selectQualifiers(tables, qualifierCount, league.scoring);
  const slots = fixtures.every(isSettled)
    ? convertDrawToSlots(createQualifierDraw(qualifiers))
    : createRange(qualifierCount).map((): Slot => 'undecided');
  return {
    leagueRounds,
    tables,
    qualifiedIndexes: new Set(qualifiers.map((qualifier) => qualifier.participantIndex)),
    bracket: resolveBracket(slots, league.hasThirdPlaceMatch, records),
  };
}

function resolveStages(tournament: Tournament, records: FixtureRecords): Stages {
  if (tournament.kind === 'league') return resolveLeagueStages(tournament, records);
  const bracket = resolveBracket(convertDrawToSlots(tournament.draw), tournament.hasThirdPlaceMatch, records);
  return { leagueRounds: [], tables: [], qualifiedIndexes: new Set(), bracket };
}

function getWinnerIndexes({ bracket, tables }: Stages, isFinished: boolean): number[] {
  if (bracket) return getPodium(bracket).slice(0, 1);
  if (!isFinished) return [];
  return tables.flatMap((rows) => rows.filter((row) => row.rank === 1).map((row) => row.participantIndex));
}

/** `summaries` may hold any matches; only those linked to `tournament` count. */
export function resolveTournament(
  tournament: Tournament,
  summaries: readonly MatchSummary[],
): TournamentState {
  const stages = resolveStages(tournament, collectFixtureRecords(tournament, summaries));
  const { tables, qualifiedIndexes, bracket, leagueRounds } = stages;
  const rounds = bracket ? [...leagueRounds, ...getPlayingRounds(bracket)] : leagueRounds;
  const fixtures = rounds.flatMap((round) => round.fixtures).filter((fixture) => fixture.status !== 'bye');
  const bookings = tournament.schedule
    ? createBookings(rounds, tournament.schedule)
    : new Map<string, Booking>();
  if (tournament.schedule) {
    const getStartEpochMs = (fixture: Fixture): number => bookings.get(fixture.id)?.startEpochMs ?? 0;
    fixtures.sort((first, second) => getStartEpochMs(first) - getStartEpochMs(second));
  }
  const isFinished = fixtures.every(isSettled);
  return {
    type: 'tournament',
    competition: tournament,
    tables,
    qualifiedIndexes,
    bracket,
    rounds,
    fixtures,
    bookings,
    winnerIndexes: getWinnerIndexes(stages, isFinished),
    isFinished,
  };
}

/** The fixture that the organiser attends to next: a missing decider, a live match, or the first playable one. */
export function findNextFixture({ fixtures }: TournamentState): Fixture | undefined {
  return (
    fixtures.find((fixture) => fixture.status === 'needsDecider') ??
    fixtures.find((fixture) => fixture.status === 'live') ??
    fixtures.find((fixture) => fixture.status === 'ready')
  );
}

/** The index of the first round with a fixture to play, or of the last round. */
export function getCurrentRoundIndex({ rounds }: TournamentState): number {
  const roundIndex = rounds.findIndex((round) => !round.fixtures.every(isSettled));
  return roundIndex === -1 ? rounds.length - 1 : roundIndex;
}

export function getCurrentRound(state: TournamentState): Round {
  return getItem(state.rounds, getCurrentRoundIndex(state));
}
