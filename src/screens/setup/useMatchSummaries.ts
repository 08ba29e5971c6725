import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { isInProgress } from '../../domain/match/match';
import type { MatchSession } from '../../domain/match/session';
import { createMatchSummary, type MatchSummary } from '../../domain/match/summary';
import { useAppStore, useStores } from '../../stores/StoresContext';

const skipSubscription = () => () => undefined;

/** The matches in progress, newest first. A screen below Control does not render again on each event. */
export function useLiveSessions(): MatchSession[] {
  const { matches } = useStores();
  const subscribe = useIsFocused() ? matches.subscribe : skipSubscription;
  const sessions = useSyncExternalStore(subscribe, () => matches.getState().sessions);
  return useMemo(
    () =>
      Object.values(sessions)
        .filter(({ match }) => isInProgress(match))
        .sort((first, second) => second.match.createdAt - first.match.createdAt),
    [sessions],
  );
}

export interface AllSummaries {
  /** Newest first, with the current score of each match in progress. */
  summaries: readonly MatchSummary[];
  status: 'loading' | 'loaded' | 'failed';
  retryLoading: () => void;
}

/** Loads the summary of every stored match. */
export function useAllSummaries(): AllSummaries {
  const storedSummaries = useAppStore('matches', (state) => state.summaries);
  const hasAllSummaries = useAppStore('matches', (state) => state.hasAllSummaries);
  const loadAllSummaries = useAppStore('matches', (state) => state.loadAllSummaries);
  const liveSessions = useLiveSessions();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) loadAllSummaries().catch(() => setHasFailed(true));
  }, [hasFailed, loadAllSummaries]);

  const summaries = useMemo(() => {
    const liveSummaries = new Map(
      liveSessions.map((session) => [session.match.id, createMatchSummary(session)]),
    );
    return storedSummaries.map((summary) => liveSummaries.get(summary.id) ?? summary);
  }, [storedSummaries, liveSessions]);
  const retryLoading = useCallback(() => setHasFailed(false), []);
  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return { summaries, status: hasAllSummaries ? 'loaded' : pendingStatus, retryLoading };
}
