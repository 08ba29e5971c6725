import type { MatchSummary } from '../match/summary';
import { isTournament, type Competition } from './competition';
import { getLiveEntries } from './entryLog';
import { isLinkedMatch } from './fixtureRecords';
import { resolveGrid, type GridState } from './grid';
import { resolveTournament, type TournamentState } from './tournament';

export type CompetitionState = TournamentState | GridState;

export function resolveCompetition(
  competition: Competition,
  summaries: readonly MatchSummary[],
): CompetitionState {
  return isTournament(competition) ? resolveTournament(competition, summaries) : resolveGrid(competition);
}

/** Once true, participants keep their indexes and the format is fixed, because results refer to both. */
export function hasStarted(competition: Competition, summaries: readonly MatchSummary[]): boolean {
  return (
    getLiveEntries(competition).length > 0 || summaries.some((summary) => isLinkedMatch(summary, competition))
  );
}
