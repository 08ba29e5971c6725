import type { MatchSummary } from '../match/summary';
import type { EntryAction } from './entry';
import { appendEntry } from './entryLog';
import type { Fixture } from './fixture';
import { isLinkedMatch } from './fixtureRecords';
import { resolveTournament, type TournamentState } from './tournament';

/** The played or live fixtures of `before` whose pairing no longer exists in `after`. */
export function findInvalidatedFixtures(before: TournamentState, after: TournamentState): Fixture[] {
  const isKnockout = (fixture: Fixture): boolean => fixture.stage === 'knockout';
  const remainingIds = new Set(after.fixtures.filter(isKnockout).map((fixture) => fixture.id));
  return before.fixtures
    .filter(isKnockout)
    .filter((fixture) => !remainingIds.has(fixture.id) && (fixture.result || fixture.matchId));
}

/** The later fixtures that lose their result when the linked match `matchId` is reopened or deleted. */
export function findFixturesDependingOnMatch(
  state: TournamentState,
  summaries: readonly MatchSummary[],
  matchId: string,
): Fixture[] {
  const otherSummaries = summaries.filter((summary) => summary.id !== matchId);
  return findInvalidatedFixtures(state, resolveTournament(state.competition, otherSummaries));
}

export interface EntryPlan {
  /** The requested action, with everything that it takes out recorded in `invalidates`. */
  action: EntryAction;
  /** The later fixtures that lose their result. The organiser confirms these first. */
  invalidatedFixtures: Fixture[];
}

/** Works out what `action` would invalidate. A typed result also replaces its own fixture's linked matches. */
export function planEntry(
  state: TournamentState,
  summaries: readonly MatchSummary[],
  action: EntryAction,
): EntryPlan {
  const linkedMatches = summaries.filter((summary) => isLinkedMatch(summary, state.competition));

  function addInvalidation(fixtures: readonly Fixture[]): EntryAction {
    const fixtureIds = fixtures.map((fixture) => fixture.id);
    const affectedIds = action.type === 'result' ? [action.fixtureId, ...fixtureIds] : fixtureIds;
    const matchIds = linkedMatches
      .filter(({ fixtureId = '' }) => affectedIds.includes(fixtureId))
      .map(({ id }) => id);
    return fixtureIds.length + matchIds.length === 0
      ? action
      : { ...action, invalidates: { fixtureIds, matchIds } };
  }

  const directAction = addInvalidation([]);
  if (!state.bracket) return { action: directAction, invalidatedFixtures: [] };
  const nextState = resolveTournament(appendEntry(state.competition, directAction), summaries);
  const invalidatedFixtures = findInvalidatedFixtures(state, nextState);
  // An undo or redo is never live, so it cannot carry an invalidation. Its opposite restores the pairings.
  const isHistoryStep = action.type === 'undo' || action.type === 'redo';
  return { action: isHistoryStep ? action : addInvalidation(invalidatedFixtures), invalidatedFixtures };
}
