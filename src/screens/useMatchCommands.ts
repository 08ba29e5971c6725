import { useMemo } from 'react';
import { useAdapters } from '../components/AdaptersContext';
import type { MatchAction } from '../domain/core/events';
import type { Label } from '../domain/core/label';
import type { Correction } from '../domain/match/corrections';
import { getSideNames } from '../domain/match/match';
import { useStores } from '../stores/StoresContext';
import { useTranslator } from '../translations/TranslatorContext';

/** Each returns true when it was logged. */
interface MatchCommands {
  dispatchAction(action: MatchAction): boolean;
  dispatchCorrection(correction: Correction): boolean;
  undoEvent(): boolean;
  redoEvent(): boolean;
}

/** The operator's changes to one match, with a haptic, and a toast that gives the reason for a refusal. */
export function useMatchCommands(matchId: string): MatchCommands {
  const { haptics } = useAdapters();
  const { matches, toast } = useStores();
  const { translateLabel } = useTranslator();
  return useMemo(() => {
    function reportResult(rejection: Label | null): boolean {
      haptics.playFeedback(rejection ? 'warning' : 'tap');
      const session = matches.getState().sessions[matchId];
      if (rejection)
        toast.getState().showToast(translateLabel(rejection, session && getSideNames(session.match)));
      return rejection === null;
    }
    return {
      dispatchAction: (action) => reportResult(matches.getState().recordAction(matchId, action)),
      dispatchCorrection: (correction) =>
        reportResult(matches.getState().recordCorrection(matchId, correction)),
      undoEvent: () => reportResult(matches.getState().undoEvent(matchId)),
      redoEvent: () => reportResult(matches.getState().redoEvent(matchId)),
    };
  }, [haptics, matches, matchId, toast, translateLabel]);
}
