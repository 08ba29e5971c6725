import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import type { EntryAction } from '../../domain/competitions/entry';
import { planEntry, type EntryPlan } from '../../domain/competitions/invalidation';
import { InvalidationDialog } from '../../modals/competitions/InvalidationDialog';
import { useStores } from '../../stores/StoresContext';
import type { LoadedCompetition } from './CompetitionLoader';

/** Saves `action`, after a question when it invalidates later results. `onRecorded` runs unless that is declined. */
export type RecordEntry = (action: EntryAction, onRecorded?: () => void) => void;

interface EntryRecorder {
  recordEntry: RecordEntry;
  /** Render it inside the screen. */
  confirmationDialog: ReactNode;
}

type PendingEntry = EntryPlan & { onRecorded?: () => void };

export function useEntryRecorder({ state, summaries }: LoadedCompetition): EntryRecorder {
  const { competitions } = useStores();
  const { haptics } = useAdapters();
  const [pendingEntry, setPendingEntry] = useState<PendingEntry | null>(null);

  function commitEntry({ action, onRecorded }: PendingEntry): void {
    competitions.getState().recordEntry(state.competition.id, action);
    haptics.playFeedback('tap');
    setPendingEntry(null);
    onRecorded?.();
  }

  const recordEntry: RecordEntry = (action, onRecorded) => {
    const plan =
      state.type === 'tournament' ? planEntry(state, summaries, action) : { action, invalidatedFixtures: [] };
    if (plan.invalidatedFixtures.length === 0) commitEntry({ ...plan, onRecorded });
    else setPendingEntry({ ...plan, onRecorded });
  };

  const confirmationDialog = pendingEntry && (
    <InvalidationDialog
      competition={state.competition}
      fixtures={pendingEntry.invalidatedFixtures}
      onConfirm={() => commitEntry(pendingEntry)}
      onCancel={() => setPendingEntry(null)}
    />
  );
  return { recordEntry, confirmationDialog };
}
