import { useEffect, useState } from 'react';
import type { MatchSession } from '../domain/match/session';
import { useAppStore, useStores } from '../stores/StoresContext';

/** The live session of `matchId`, loaded on demand. `isMissing` is true once it proves deleted or unreadable. */
export function useMatchSession(matchId: string): { session: MatchSession | undefined; isMissing: boolean } {
  const { matches } = useStores();
  const session = useAppStore('matches', (state) => state.sessions[matchId]);
  const [settledMatchId, setSettledMatchId] = useState<string | null>(session ? matchId : null);
  useEffect(() => {
    const markSettled = (): void => setSettledMatchId(matchId);
    matches.getState().openMatch(matchId).then(markSettled, markSettled);
  }, [matches, matchId]);
  return { session, isMissing: !session && settledMatchId === matchId };
}
