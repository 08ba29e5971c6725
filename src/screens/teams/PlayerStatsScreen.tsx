import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { toIconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import type { SportId } from '../../domain/core/boardIds';
import { getSport } from '../../domain/sports/catalog';
import { getPlayerTotals } from '../../domain/teams/playerTotals';
import { useAppStore } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import { SummariesStatus } from '../setup/SummariesStatus';
import { useAllSummaries } from '../setup/useMatchSummaries';
import { SportTotalsList } from './SportTotalsList';

export function PlayerStatsScreen({ navigation }: ScreenProps<'PlayerStats'>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { summaries, ...loading } = useAllSummaries();
  const players = useAppStore('teams', (state) => state.players);
  const allTotals = useMemo(() => getPlayerTotals(summaries, players), [summaries, players]);
  const [chosenSportId, setChosenSportId] = useState<SportId | null>(null);
  const totals = allTotals.find(({ sportId }) => sportId === chosenSportId) ?? allTotals[0];
  const title = translate('teams.stats.title');

  if (loading.status !== 'loaded' || !totals) {
    const newMatchButton = (
      <Button
        icon="plus"
        label={translate('setup.home.newMatch')}
        onPress={() => navigation.navigate('NewMatch')}
      />
    );
    return (
      <Screen title={title}>
        <SummariesStatus {...loading} />
        {loading.status === 'loaded' && (
          <EmptyState
            icon="chart-bar"
            title={translate('teams.stats.emptyTitle')}
            message={translate('teams.stats.emptyMessage')}
            action={newMatchButton}
            testID="no-player-stats"
          />
        )}
      </Screen>
    );
  }
  const sportChips = (
    <ChipRow>
      {allTotals
        .map(({ sportId }) => getSport(sportId))
        .map(({ id, nameKey, icon }) => (
          <Chip
            key={id}
            icon={toIconName(icon)}
            label={translateLabel({ key: nameKey })}
            isSelected={id === totals.sportId}
            onPress={() => setChosenSportId(id)}
            testID={`stats-sport-${id}`}
          />
        ))}
    </ChipRow>
  );
  return (
    <Screen title={title} isScrollable={false} testID="player-stats-screen">
      <SportTotalsList totals={totals} sportChips={sportChips} />
    </Screen>
  );
}
