import { useMemo, type ReactElement } from 'react';
import type { DisplaySize } from '../../adapters/adapters';
import { CompetitionBoard } from '../../boards/competitions/CompetitionBoard';
import { resolveCompetition } from '../../domain/competitions/competitionState';
import { findCompetition } from '../../stores/competitionsStore';
import { useAppStore } from '../../stores/StoresContext';

interface ExternalCompetitionBoardProps {
  competitionId: string;
  size: DisplaySize;
}

/** A competition's board on the TV. The screen that puts it there has loaded every match summary. */
export function ExternalCompetitionBoard({
  competitionId,
  size,
}: ExternalCompetitionBoardProps): ReactElement | null {
  const competition = useAppStore('competitions', (store) => findCompetition(store, competitionId));
  const summaries = useAppStore('matches', (store) => store.summaries);
  const state = useMemo(
    () => competition && resolveCompetition(competition, summaries),
    [competition, summaries],
  );
  if (!state) return null;
  return <CompetitionBoard state={state} width={size.width} height={size.height} testID="external-board" />;
}
