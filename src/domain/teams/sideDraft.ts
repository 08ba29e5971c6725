import type { MatchSide, TeamSnapshot } from '../match/match';
import type { Player, Team } from './team';

/** A side of a match that has not started. */
export type SideDraft = Omit<MatchSide, 'sideIndex'>;

export function createTeamSide({ id, name, colorPrimary, colorSecondary, crestFileName }: Team): SideDraft {
  return { teamId: id, teamSnapshot: { name, colorPrimary, colorSecondary, crestFileName } };
}

/** A player has no colours, and takes those of `sideColors`. */
export function createPlayerSide(
  player: Player,
  sideColors: Pick<TeamSnapshot, 'colorPrimary' | 'colorSecondary'>,
): SideDraft {
  const { colorPrimary, colorSecondary } = sideColors;
  return { playerId: player.id, teamSnapshot: { name: player.name, colorPrimary, colorSecondary } };
}

/** A side of an earlier match with the current details of its team or player. A deleted one leaves its snapshot. */
export function refreshSide(side: MatchSide, teams: readonly Team[], players: readonly Player[]): SideDraft {
  const team = teams.find(({ id }) => id === side.teamId);
  if (team) return createTeamSide(team);
  const player = players.find(({ id }) => id === side.playerId);
  return player ? createPlayerSide(player, side.teamSnapshot) : { teamSnapshot: side.teamSnapshot };
}
