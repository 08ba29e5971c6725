import { useEffect, useState } from 'react';
import type { MatchSession } from '../domain/match/session';
import { useAppStore, useStores } from '../stores/StoresContext';

/** Why there is no session: `missing` for a deleted or damaged match, `failed` when storage could not be read. */
export interface MatchLoadState {
  status: 'loading' | 'missing' | 'failed';
  retryLoading: () => void;
}

/** The live session of `matchId`, loaded on demand. */
export function useMatchSession(matchId: string): { session: MatchSession | undefined } & MatchLoadState {
  const { matches } = useStores();
  const session = useAppStore('matches', (state) => state.sessions[matchId]);
  const [settledMatchId, setSettledMatchId] = useState<string | null>(session ? matchId : null);
  const [failedMatchId, setFailedMatchId] = useState<string | null>(null);
  const hasFailed = failedMatchId === matchId;

  useEffect(() => {
    if (hasFailed) return;
    matches
      .getState()
      .openMatch(matchId)
      .then(
        () => setSettledMatchId(matchId),
        () => setFailedMatchId(matchId),
      );
  }, [hasFailed, matches, matchId]);

  const statusAfterRead = settledMatchId === matchId ? 'missing' : 'loading';
  return {
    session,
    status: hasFailed ? 'failed' : statusAfterRead,
    retryLoading: () => setFailedMatchId(null),
  };
}
