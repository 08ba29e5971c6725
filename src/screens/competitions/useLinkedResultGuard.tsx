import { useState, type ReactNode } from 'react';
import { isTournament, type Tournament } from '../../domain/competitions/competition';
import type { Fixture } from '../../domain/competitions/fixture';
import { findFixturesDependingOnMatch } from '../../domain/competitions/invalidation';
import { resolveTournament } from '../../domain/competitions/tournament';
import { InvalidationDialog } from '../../modals/competitions/InvalidationDialog';
import { findCompetition } from '../../stores/competitionsStore';
import { useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';

interface LinkedResultGuard {
  /** Calls `proceed` at once, or after confirmation when changing the match's result invalidates a later one. */
  guardResultChange(matchId: string, proceed: () => void): void;
  /** Render it inside the screen. */
  guardDialog: ReactNode;
}

interface PendingChange {
  competition: Tournament;
  fixtures: Fixture[];
  proceed: () => void;
}

export function useLinkedResultGuard(): LinkedResultGuard {
  const { competitions, matches, toast } = useStores();
  const { translate } = useTranslator();
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);

  function checkLaterResults(competition: Tournament, matchId: string, proceed: () => void): void {
    const { summaries } = matches.getState();
    const fixtures = findFixturesDependingOnMatch(
      resolveTournament(competition, summaries),
      summaries,
      matchId,
    );
    if (fixtures.length === 0) proceed();
    else setPendingChange({ competition, fixtures, proceed });
  }

  function guardResultChange(matchId: string, proceed: () => void): void {
    const { summaries, loadAllSummaries } = matches.getState();
    const competitionId = summaries.find((summary) => summary.id === matchId)?.competitionId;
    const competition = findCompetition(competitions.getState(), competitionId);
    if (!competition || !isTournament(competition)) return proceed();
    loadAllSummaries().then(
      () => checkLaterResults(competition, matchId, proceed),
      () => toast.getState().showToast(translate('setup.history.loadFailed'), 'danger'),
    );
  }

  const guardDialog = pendingChange && (
    <InvalidationDialog
      competition={pendingChange.competition}
      fixtures={pendingChange.fixtures}
      onConfirm={() => {
        setPendingChange(null);
        pendingChange.proceed();
      }}
      onCancel={() => setPendingChange(null)}
    />
  );
  return { guardResultChange, guardDialog };
}
