import type { MatchSession } from '../../domain/match/session';
import type { Player } from '../../domain/teams/team';
import { useAppStore } from '../../stores/StoresContext';

/** Returns a function that lists the saved players of a side's team. */
export function useSideRoster({ match }: MatchSession): (sideIndex: number) => Player[] {
  const players = useAppStore('teams', (state) => state.players);
  return (sideIndex) => {
    const teamId = match.sides[sideIndex]?.teamId;
    return teamId === undefined ? [] : players.filter((player) => player.teamId === teamId);
  };
}
