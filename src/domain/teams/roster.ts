import type { PlayerSnapshot } from '../core/events';
import { MAX_SHIRT_NUMBER } from '../core/fieldSchemas';
import type { Player } from './team';

const NO_NUMBER_POSITION = MAX_SHIRT_NUMBER + 1;

/** By shirt number, then by name. Players without a number come last. */
export function comparePlayers(first: PlayerSnapshot, second: PlayerSnapshot): number {
  const difference = (first.number ?? NO_NUMBER_POSITION) - (second.number ?? NO_NUMBER_POSITION);
  return difference || first.name.localeCompare(second.name);
}

/** The players of the team with `teamId`, or the individual players when `teamId` is undefined. */
export function getRoster(players: readonly Player[], teamId: string | undefined): Player[] {
  return players.filter((player) => player.teamId === teamId).sort(comparePlayers);
}

/** The players of each team by its id, unsorted. */
export function groupPlayersByTeam(players: readonly Player[]): Map<string | undefined, Player[]> {
  const rosters = new Map<string | undefined, Player[]>();
  for (const player of players) {
    const roster = rosters.get(player.teamId) ?? [];
    rosters.set(player.teamId, roster);
    roster.push(player);
  }
  return rosters;
}
