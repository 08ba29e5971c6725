import type { LineUpPlayer, Match, MatchSide } from '../match/match';
import type { SportDef } from '../sports/sportDef';
import { comparePlayers, getRoster } from './roster';
import type { SideDraft } from './sideDraft';
import type { Player } from './team';

/** False for a side that is one person. */
export function isTeamSide(sport: SportDef, { teamId, playerId }: SideDraft): boolean {
  return playerId === undefined && (sport.sides.kind === 'team' || teamId !== undefined);
}

/** The roster of the side's saved team. Empty for any other side. */
export function listSidePlayers(
  { sideIndex, teamId }: Pick<MatchSide, 'sideIndex' | 'teamId'>,
  players: readonly Player[],
): LineUpPlayer[] {
  const roster = teamId === undefined ? [] : getRoster(players, teamId);
  return roster.map(({ id, name, number }) => ({
    playerId: id,
    playerSnapshot: { name, number },
    sideIndex,
  }));
}

/** The rosters of `sides` without the players in `absentIds`. */
export function createLineUp(
  sides: readonly MatchSide[],
  players: readonly Player[],
  absentIds: readonly string[],
): LineUpPlayer[] {
  return sides
    .flatMap((side) => listSidePlayers(side, players))
    .filter(({ playerId }) => !absentIds.includes(playerId));
}

/** Each player of `lists` once, in shirt-number order. A later list gives the snapshot. */
export function mergePlayers(...lists: (readonly LineUpPlayer[])[]): LineUpPlayer[] {
  const playersById = new Map(lists.flat().map((player) => [player.playerId, player]));
  return [...playersById.values()].sort((first, second) =>
    comparePlayers(first.playerSnapshot, second.playerSnapshot),
  );
}

/** Removes `player` from the line-up, or adds one who is not in it. */
export function toggleLineUpPlayer(match: Match, player: LineUpPlayer): Match {
  const { lineUp = [] } = match;
  const otherPlayers = lineUp.filter(({ playerId }) => playerId !== player.playerId);
  return { ...match, lineUp: otherPlayers.length < lineUp.length ? otherPlayers : [...lineUp, player] };
}
