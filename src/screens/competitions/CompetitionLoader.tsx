import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { resolveCompetition, type CompetitionState } from '../../domain/competitions/competitionState';
import type { MatchSummary } from '../../domain/match/summary';
import { findCompetition } from '../../stores/competitionsStore';
import { useAppStore } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import { SummariesStatus } from '../setup/SummariesStatus';
import { useAllSummaries } from '../setup/useMatchSummaries';

export interface LoadedCompetition {
  state: CompetitionState;
  summaries: readonly MatchSummary[];
}

interface CompetitionLoaderProps {
  competitionId: string;
  children: (loaded: LoadedCompetition) => ReactElement;
}

/** Renders `children` once every linked match is known, and until then a loading, error or missing state. */
export function CompetitionLoader({ competitionId, children }: CompetitionLoaderProps): ReactElement {
  const { translate } = useTranslator();
  const competition = useAppStore('competitions', (store) => findCompetition(store, competitionId));
  const { summaries, ...loading } = useAllSummaries();
  const isLoaded = loading.status === 'loaded';
  const state = useMemo(
    () => (competition && isLoaded ? resolveCompetition(competition, summaries) : null),
    [competition, isLoaded, summaries],
  );
  if (state) return children({ state, summaries });
  return (
    <Screen title={competition?.name ?? translate('competitions.title')}>
      {competition ? (
        <SummariesStatus {...loading} />
      ) : (
        <EmptyState
          icon="file-alert-outline"
          title={translate('competitions.missing.title')}
          message={translate('competitions.missing.message')}
        />
      )}
    </Screen>
  );
}
