import { createStore, type StoreApi } from 'zustand';
import type { MatchAction } from '../domain/core/events';
import type { Label } from '../domain/core/label';
import { recordCorrection, type Correction } from '../domain/match/corrections';
import { createMatch, type MatchSetup } from '../domain/match/createMatch';
import { abandonMatch, reopenMatch } from '../domain/match/lifecycle';
import { isInProgress, type LineUpPlayer } from '../domain/match/match';
import { creditPlayer, type CreditedPlayer } from '../domain/match/playerCredit';
import { applyExpiries, NOT_IN_PROGRESS, recordAction } from '../domain/match/recordAction';
import type { ActionEnvironment, ActionResult, MatchSession } from '../domain/match/session';
import { createMatchSummary, type MatchSummary } from '../domain/match/summary';
import { redoLastUndo, undoLastEvent } from '../domain/match/undoRedo';
import { createLineUp, toggleLineUpPlayer } from '../domain/teams/lineUp';
import type { Player } from '../domain/teams/team';
import { createMatchRepository } from '../storage/matchRepository';
import type { Services } from './services';

/** How many summaries launch reads. */
export const RECENT_SUMMARY_COUNT = 20;

interface MatchesState {
  /** Every match in progress, and each other match that `openMatch` loaded, by id. */
  sessions: Readonly<Record<string, MatchSession>>;
  /**
   * Newest first; only the most recent until `loadAllSummaries`. The entry of a match in progress is not
   * updated on each event, so read its score from `sessions`.
   */
  summaries: readonly MatchSummary[];
  hasAllSummaries: boolean;

  load(): Promise<void>;
  loadAllSummaries(): Promise<void>;
  /** Reads a match without keeping it in `sessions`. Null when it is missing or unreadable. */
  readMatch(matchId: string): Promise<MatchSession | null>;
  /** Loads a match into `sessions`. Null when it is missing or unreadable. */
  openMatch(matchId: string): Promise<MatchSession | null>;
  /** Returns the id of the new match. With player credit on, its line-up is each roster without `absentIds`. */
  startMatch(setup: MatchSetup, absentIds?: readonly string[]): string;
  /** Stores an imported or restored match. Its id must be unused, or its log must extend the stored one. */
  addMatch(session: MatchSession): void;
  deleteMatch(matchId: string): void;
  abandonMatch(matchId: string): void;
  reopenMatch(matchId: string): Promise<void>;

  /** These four return why the action changed nothing, or null. */
  recordAction(matchId: string, action: MatchAction): Label | null;
  recordCorrection(matchId: string, correction: Correction): Label | null;
  undoEvent(matchId: string): Label | null;
  redoEvent(matchId: string): Label | null;

  applyExpiries(matchId: string): void;
  creditPlayer(matchId: string, seq: number, player: CreditedPlayer): void;
  toggleLineUpPlayer(matchId: string, player: LineUpPlayer): void;
  setVideoStart(matchId: string, videoStartEpochMs: number | undefined): void;
}

export type MatchesStore = StoreApi<MatchesState>;

/** `preferred` wins where both lists have the same match. */
function mergeSummaries(preferred: readonly MatchSummary[], others: readonly MatchSummary[]): MatchSummary[] {
  const preferredIds = new Set(preferred.map((summary) => summary.id));
  return [...preferred, ...others.filter((summary) => !preferredIds.has(summary.id))].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
}

export function createMatchesStore(
  { adapters, records, saveQueue }: Services,
  getPlayers: () => readonly Player[],
): MatchesStore {
  const repository = createMatchRepository(records);
  const getEnvironment = (): ActionEnvironment => ({
    nowMs: adapters.time.getNowMs(),
    createId: adapters.createId,
  });
  /** Added matches that are not in `sessions` and whose save has not succeeded yet. */
  const unsavedSessions = new Map<string, MatchSession>();
  /** Storage has a deleted match until its deletion is saved, and a read in flight can still return it. */
  const deletedMatchIds = new Set<string>();
  let unreadSummaryKeys: string[] = [];

  return createStore<MatchesState>((set, get) => {
    function saveSession(session: MatchSession): void {
      saveQueue.scheduleSave(`match:${session.match.id}`, async () => {
        await repository.writeMatch(session);
        unsavedSessions.delete(session.match.id);
      });
    }

    function saveDeletion(matchId: string): void {
      saveQueue.scheduleSave(`match:${matchId}`, () => repository.deleteMatch(matchId));
    }

    function commitSession(session: MatchSession): void {
      const { sessions, summaries } = get();
      const previous = sessions[session.match.id];
      if (session === previous) return;
      const staysInProgress =
        previous !== undefined && isInProgress(previous.match) && isInProgress(session.match);
      set({
        sessions: { ...sessions, [session.match.id]: session },
        summaries: staysInProgress ? summaries : mergeSummaries([createMatchSummary(session)], summaries),
      });
      saveSession(session);
    }

    function updateSession(
      matchId: string,
      update: (session: MatchSession, environment: ActionEnvironment) => MatchSession,
    ): void {
      const session = get().sessions[matchId];
      if (session) commitSession(update(session, getEnvironment()));
    }

    function runAction(
      matchId: string,
      run: (session: MatchSession, environment: ActionEnvironment) => ActionResult,
    ): Label | null {
      const session = get().sessions[matchId];
      if (!session) return NOT_IN_PROGRESS;
      const result = run(session, getEnvironment());
      commitSession(result.session);
      return result.rejection;
    }

    return {
      sessions: {},
      summaries: [],
      hasAllSummaries: false,

      async load() {
        const { staleMatchIds, incompleteMatchIds, summaryKeys } = await repository.readIndex();
        incompleteMatchIds.forEach(saveDeletion);
        const [summaries, staleSessions] = await Promise.all([
          repository.readSummaries(summaryKeys.slice(0, RECENT_SUMMARY_COUNT)),
          Promise.all(staleMatchIds.map(repository.readMatch)),
        ]);
        unreadSummaryKeys = summaryKeys.slice(RECENT_SUMMARY_COUNT);
        const sessions = staleSessions.filter((session) => session !== null);
        set({
          sessions: Object.fromEntries(sessions.map((session) => [session.match.id, session])),
          summaries: mergeSummaries(sessions.map(createMatchSummary), summaries),
          hasAllSummaries: unreadSummaryKeys.length === 0,
        });
        for (const session of sessions) {
          if (isInProgress(session.match)) get().applyExpiries(session.match.id);
          else saveSession(session);
        }
      },

      async loadAllSummaries() {
        if (get().hasAllSummaries) return;
        const storedSummaries = await repository.readSummaries(unreadSummaryKeys);
        if (get().hasAllSummaries) return;
        const olderSummaries = storedSummaries.filter(({ id }) => !deletedMatchIds.has(id));
        set({ summaries: mergeSummaries(get().summaries, olderSummaries), hasAllSummaries: true });
      },

      async readMatch(matchId) {
        const session =
          get().sessions[matchId] ?? unsavedSessions.get(matchId) ?? (await repository.readMatch(matchId));
        return deletedMatchIds.has(matchId) ? null : session;
      },

      async openMatch(matchId) {
        const session = await get().readMatch(matchId);
        if (session && !get().sessions[matchId]) {
          const summaries = mergeSummaries(get().summaries, [createMatchSummary(session)]);
          set({ sessions: { ...get().sessions, [matchId]: session }, summaries });
        }
        return get().sessions[matchId] ?? null;
      },

      startMatch(setup, absentIds = []) {
        const lineUp = setup.playerCreditOn ? createLineUp(setup.sides, getPlayers(), absentIds) : undefined;
        const session = createMatch({ ...setup, lineUp }, getEnvironment());
        commitSession(session);
        return session.match.id;
      },

      addMatch(session) {
        deletedMatchIds.delete(session.match.id);
        if (isInProgress(session.match) || get().sessions[session.match.id]) return commitSession(session);
        unsavedSessions.set(session.match.id, session);
        set({ summaries: mergeSummaries([createMatchSummary(session)], get().summaries) });
        saveSession(session);
      },

      deleteMatch(matchId) {
        const { [matchId]: _deletedSession, ...sessions } = get().sessions;
        unsavedSessions.delete(matchId);
        deletedMatchIds.add(matchId);
        set({ sessions, summaries: get().summaries.filter((summary) => summary.id !== matchId) });
        saveDeletion(matchId);
        // Older matches move up on Home. History reports a read failure and offers Retry.
        get()
          .loadAllSummaries()
          .catch(() => undefined);
      },

      abandonMatch: (matchId) => updateSession(matchId, abandonMatch),

      async reopenMatch(matchId) {
        await get().openMatch(matchId);
        updateSession(matchId, reopenMatch);
      },

      recordAction: (matchId, action) =>
        runAction(matchId, (session, environment) => recordAction(session, action, environment)),
      recordCorrection: (matchId, correction) =>
        runAction(matchId, (session, environment) => recordCorrection(session, correction, environment)),
      undoEvent: (matchId) => runAction(matchId, undoLastEvent),
      redoEvent: (matchId) => runAction(matchId, redoLastUndo),
      applyExpiries: (matchId) => updateSession(matchId, applyExpiries),
      creditPlayer: (matchId, seq, player) =>
        updateSession(matchId, (session) => creditPlayer(session, seq, player)),
      toggleLineUpPlayer: (matchId, player) =>
        updateSession(matchId, (session) => ({
          ...session,
          match: toggleLineUpPlayer(session.match, player),
        })),
      setVideoStart: (matchId, videoStartEpochMs) =>
        updateSession(matchId, (session) => ({ ...session, match: { ...session.match, videoStartEpochMs } })),
    };
  });
}
