import type { MatchSummary } from '../match/summary';
import type { EntryAction } from './entry';
import { appendEntry } from './entryLog';
import type { Fixture } from './fixture';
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

function addInvalidation(action: EntryAction, fixtures: readonly Fixture[]): EntryAction {
  if (fixtures.length === 0) return action;
  const fixtureIds = fixtures.map((fixture) => fixture.id);
  const matchIds = fixtures.flatMap((fixture) => fixture.matchId ?? []);
  return { ...action, invalidates: { fixtureIds, matchIds } };
}

/** Works out what `action` would invalidate. A typed result also replaces its own fixture's linked match. */
export function planEntry(
  state: TournamentState,
  summaries: readonly MatchSummary[],
  action: EntryAction,
): EntryPlan {
  const replacedFixtures =
    action.type === 'result'
      ? state.fixtures.filter((fixture) => fixture.id === action.fixtureId && fixture.matchId)
      : [];
  const directAction = addInvalidation(action, replacedFixtures);
  if (!state.bracket) return { action: directAction, invalidatedFixtures: [] };

  const nextState = resolveTournament(appendEntry(state.competition, directAction), summaries);
  const invalidatedFixtures = findInvalidatedFixtures(state, nextState);
  // An undo or redo is never live, so it cannot carry an invalidation. Its opposite restores the pairings.
  if (action.type === 'undo' || action.type === 'redo') return { action, invalidatedFixtures };
  return {
    action: addInvalidation(action, [...replacedFixtures, ...invalidatedFixtures]),
    invalidatedFixtures,
  };
}
