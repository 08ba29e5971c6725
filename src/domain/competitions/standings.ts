import { getItem } from '../core/arrays';
import { rankItems } from '../core/ranking';
import type { LeagueScoring, TieBreak } from './competitionRules';
import type { Fixture, FixtureResult } from './fixture';

const FORM_LENGTH = 5;

export type Outcome = 'won' | 'drawn' | 'lost';

interface Tally extends Record<Outcome, number> {
  participantIndex: number;
  played: number;
  scored: number;
  conceded: number;
  /** Includes `adjustment`. */
  points: number;
  adjustment: number;
  /** The latest outcomes in round order, oldest first. */
  form: Outcome[];
}

export interface StandingsRow extends Tally {
  rank: number;
}

type PlayedFixture = Pick<Fixture, 'slots' | 'result'>;

function getOutcome(result: FixtureResult, sideIndex: number): Outcome {
  if (result.winnerSideIndex === null) return 'drawn';
  return result.winnerSideIndex === sideIndex ? 'won' : 'lost';
}

function getCountedScore(result: FixtureResult, sideIndex: number, scoring: LeagueScoring): number {
  if (result.isForfeit) return result.winnerSideIndex === sideIndex ? scoring.forfeitScore : 0;
  return result.scores?.[sideIndex] ?? 0;
}

function isDecidedInLastSet({ scores }: FixtureResult): boolean {
  return scores !== null && Math.min(...scores) > 0 && Math.max(...scores) - Math.min(...scores) === 1;
}

function getPoints(result: FixtureResult, outcome: Outcome, scoring: LeagueScoring): number {
  if (outcome === 'drawn') return scoring.pointsDraw;
  if (result.isForfeit && outcome === 'lost') return scoring.pointsForfeit;
  if (scoring.hasSetPoints && isDecidedInLastSet(result)) {
    return outcome === 'won' ? scoring.pointsDecidingSetWin : scoring.pointsDecidingSetLoss;
  }
  return outcome === 'won' ? scoring.pointsWin : scoring.pointsLoss;
}

function addResult(tally: Tally, result: FixtureResult, sideIndex: number, scoring: LeagueScoring): void {
  const outcome = getOutcome(result, sideIndex);
  tally.played += 1;
  tally[outcome] += 1;
  tally.scored += getCountedScore(result, sideIndex, scoring);
  tally.conceded += getCountedScore(result, 1 - sideIndex, scoring);
  tally.points += getPoints(result, outcome, scoring);
  tally.form.push(outcome);
}

/** One tally for each of `members`, in order, from the fixtures between two of them. */
function createTallies(
  members: readonly number[],
  fixtures: readonly PlayedFixture[],
  scoring: LeagueScoring,
  adjustments?: ReadonlyMap<number, number>,
): Tally[] {
  const tallies = new Map<Fixture['slots'][number], Tally>();
  for (const participantIndex of members) {
    const adjustment = adjustments?.get(participantIndex) ?? 0;
    const counts = { played: 0, won: 0, drawn: 0, lost: 0, scored: 0, conceded: 0 };
    tallies.set(participantIndex, { participantIndex, ...counts, points: adjustment, adjustment, form: [] });
  }
  for (const { slots, result } of fixtures) {
    const home = tallies.get(slots[0]);
    const away = tallies.get(slots[1]);
    if (!result || !home || !away) continue;
    addResult(home, result, 0, scoring);
    addResult(away, result, 1, scoring);
  }
  return [...tallies.values()];
}

export function isHeadToHead(tieBreak: TieBreak): boolean {
  return tieBreak.startsWith('headToHead');
}

/** Higher is better. For a head-to-head `tieBreak`, `tally` must come from the tied participants' own table. */
export function getTieBreakValue(tieBreak: TieBreak, tally: Tally): number {
  switch (tieBreak) {
    case 'difference':
    case 'headToHeadDifference':
      return tally.scored - tally.conceded;
    case 'scored':
    case 'headToHeadScored':
      return tally.scored;
    case 'ratio':
      return tally.scored === tally.conceded ? 1 : tally.scored / tally.conceded;
    case 'wins':
      return tally.won;
    case 'headToHeadPoints':
      return tally.points;
  }
}

/** Orders by the first position at which the sort keys differ, highest first. */
export function compareSortKeys(
  first: { sortKeys: readonly number[] },
  second: { sortKeys: readonly number[] },
): number {
  const index = first.sortKeys.findIndex((value, keyIndex) => value !== second.sortKeys[keyIndex]);
  if (index === -1) return 0;
  return getItem(first.sortKeys, index) > getItem(second.sortKeys, index) ? -1 : 1;
}

/** The tally of each participant against those who are level with it on points and on `earlierTieBreaks`. */
function createHeadToHeadTallies(
  tallies: readonly Tally[],
  earlierTieBreaks: readonly TieBreak[],
  fixtures: readonly PlayedFixture[],
  scoring: LeagueScoring,
): Tally[] {
  const levelKeys = new Map<Fixture['slots'][number], string>(
    tallies.map((tally) => [
      tally.participantIndex,
      [tally.points, ...earlierTieBreaks.map((tieBreak) => getTieBreakValue(tieBreak, tally))].join(),
    ]),
  );
  return createTallies(
    tallies.map((tally) => tally.participantIndex),
    fixtures.filter(({ slots }) => levelKeys.get(slots[0]) === levelKeys.get(slots[1])),
    scoring,
  );
}

/** The table of `members`, top first. `fixtures` is in round order. Rows that no tie-break separates share a rank. */
export function computeStandings(
  members: readonly number[],
  fixtures: readonly PlayedFixture[],
  scoring: LeagueScoring,
  adjustments: ReadonlyMap<number, number>,
): StandingsRow[] {
  const { tieBreaks } = scoring;
  const tallies = createTallies(members, fixtures, scoring, adjustments);
  const headToHeadIndex = tieBreaks.findIndex(isHeadToHead);
  const headToHeadTallies =
    headToHeadIndex === -1
      ? []
      : createHeadToHeadTallies(tallies, tieBreaks.slice(0, headToHeadIndex), fixtures, scoring);

  const candidates = tallies.map((tally, index) => ({
    tally,
    sortKeys: [
      tally.points,
      ...tieBreaks.map((tieBreak) =>
        getTieBreakValue(tieBreak, isHeadToHead(tieBreak) ? getItem(headToHeadTallies, index) : tally),
      ),
    ],
  }));
  return rankItems(candidates, compareSortKeys).map(({ item: { tally }, rank }) => ({
    ...tally,
    form: tally.form.slice(-FORM_LENGTH),
    rank,
  }));
}
