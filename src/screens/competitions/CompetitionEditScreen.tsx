import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isTournament, type Competition } from '../../domain/competitions/competition';
import { hasStarted } from '../../domain/competitions/competitionState';
import type { Fixture } from '../../domain/competitions/fixture';
import { findInvalidatedFixtures } from '../../domain/competitions/invalidation';
import { resolveTournament } from '../../domain/competitions/tournament';
import { useStores } from '../../stores/StoresContext';
import type { AppNavigation, ScreenProps } from '../navigation';
import { CompetitionLoader, type LoadedCompetition } from './CompetitionLoader';
import { CompetitionForm } from './setup/CompetitionForm';

function CompetitionSettingsForm({ state, summaries }: LoadedCompetition): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { competitions, display } = useStores();
  const { competition } = state;
  const isStarted = hasStarted(competition, summaries);

  function saveChanges(edited: Competition): void {
    // Undone entries refer to participants by index, so they cannot be redone once those may have moved.
    competitions.getState().saveCompetition(isStarted ? edited : { ...edited, entries: [] });
    navigation.goBack();
  }

  function deleteCompetition(): void {
    // Leaves this editor and the competition's screen under it.
    navigation.pop(2);
    if (display.getState().source?.id === competition.id) display.getState().showBoard(null);
    competitions.getState().deleteCompetition(competition.id);
  }

  function findLostFixtures(edited: Competition): Fixture[] {
    if (state.type !== 'tournament' || !isTournament(edited) || !isStarted) return [];
    return findInvalidatedFixtures(state, resolveTournament(edited, summaries));
  }

  return (
    <CompetitionForm
      initialCompetition={competition}
      editing={{ isStarted, findLostFixtures, onDelete: deleteCompetition }}
      onSubmit={saveChanges}
    />
  );
}

export function CompetitionEditScreen({ route }: ScreenProps<'CompetitionEdit'>): ReactElement {
  return (
    <CompetitionLoader competitionId={route.params.competitionId}>
      {(loaded) => <CompetitionSettingsForm {...loaded} />}
    </CompetitionLoader>
  );
}
