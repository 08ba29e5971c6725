import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { useStableCallback } from '../../components/useStableCallback';
import { createTeamSide, type SideDraft } from '../../domain/teams/sideDraft';
import { useStores } from '../../stores/StoresContext';
import type { AppNavigation } from '../navigation';
import type { SideChoice } from './defaultSides';

interface EditedSide {
  sideIndex: number;
  teamId: string;
  colorPrimary: string;
}

/**
 * Returns a function that opens the Team Editor on a side, as a new team when the side has none.
 * `onChange` receives the side once the editor saves its team, or null once it deletes it.
 */
export function useSideTeamEditor(
  onChange: (sideIndex: number, choice: SideChoice) => void,
): (sideIndex: number, side: SideDraft) => void {
  const navigation = useNavigation<AppNavigation>();
  const { createId } = useAdapters();
  const teamsStore = useStores().teams;
  const [editedSide, setEditedSide] = useState<EditedSide | null>(null);
  const changeSide = useStableCallback(onChange);

  useEffect(() => {
    if (!editedSide) return undefined;
    return teamsStore.subscribe((state, previousState) => {
      const team = state.teams.find(({ id }) => id === editedSide.teamId);
      const previousTeam = previousState.teams.find(({ id }) => id === editedSide.teamId);
      if (team === previousTeam) return;
      if (!team) return changeSide(editedSide.sideIndex, null);
      // The colour chosen for this match, as for an away kit, stays unless the team's own colour changed.
      const { colorPrimary } = team.colorPrimary === previousTeam?.colorPrimary ? editedSide : team;
      changeSide(editedSide.sideIndex, createTeamSide({ ...team, colorPrimary }));
    });
  }, [editedSide, teamsStore, changeSide]);

  return (sideIndex, { teamId = createId(), teamSnapshot }) => {
    setEditedSide({ sideIndex, teamId, colorPrimary: teamSnapshot.colorPrimary });
    navigation.navigate('TeamEditor', { teamId, newTeam: teamSnapshot });
  };
}
