import type { SportId } from '../core/boardIds';
import type { PlayerSnapshot } from '../core/events';
import type { TeamSnapshot } from '../match/match';
import type { MatchSummary } from '../match/summary';
import type { Player } from './team';

export interface PlayerTotal {
  playerId: string;
  /** The saved player, or as in the newest match once deleted. */
  playerSnapshot: PlayerSnapshot;
  /** The side of the player's newest match. */
  teamSnapshot: TeamSnapshot;
  isIndividual: boolean;
  /** Matches in which the player was in the line-up, was credited with an event, or was a side. */
  matchCount: number;
  tallies: Record<string, number>;
}

export interface SportTotals {
  sportId: SportId;
  /** The tallies that any player has, `points` first. */
  tallyNames: string[];
  players: PlayerTotal[];
}

/** `matchCount` and `name`, or a tally as `tally:<name>`. */
export type TotalsSortKey = 'name' | 'matchCount' | `tally:${string}`;

/** The players with a line, and the individual players who were a side without being credited. */
function getAppearances(summary: MatchSummary): MatchSummary['playerLines'] {
  const uncreditedLines = summary.sides.flatMap(({ playerId, sideIndex, teamSnapshot }) =>
    playerId === undefined || summary.playerLines.some((line) => line.playerId === playerId)
      ? []
      : [{ playerId, playerSnapshot: { name: teamSnapshot.name }, sideIndex, tallies: {} }],
  );
  return summary.playerLines.concat(uncreditedLines);
}

function addMatch(totals: Map<string, PlayerTotal>, summary: MatchSummary): void {
  for (const { playerId, playerSnapshot, sideIndex, tallies } of getAppearances(summary)) {
    const side = summary.sides[sideIndex];
    if (!side) continue;
    const total = totals.get(playerId) ?? {
      playerId,
      playerSnapshot,
      teamSnapshot: side.teamSnapshot,
      isIndividual: side.playerId === playerId,
      matchCount: 0,
      tallies: {},
    };
    totals.set(playerId, total);
    total.matchCount += 1;
    for (const [name, amount] of Object.entries(tallies))
      total.tallies[name] = (total.tallies[name] ?? 0) + amount;
  }
}

function getTallyNames(players: PlayerTotal[]): string[] {
  const names = [...new Set(players.flatMap((player) => Object.keys(player.tallies)))];
  return names.sort((first, second) => Number(second === 'points') - Number(first === 'points'));
}

/** Totals over local matches for each sport that has players, the most recently played sport first. */
export function getPlayerTotals(
  summaries: readonly MatchSummary[],
  savedPlayers: readonly Player[] = [],
): SportTotals[] {
  const savedPlayersById = new Map(savedPlayers.map((player) => [player.id, player]));
  const totalsBySport = new Map<SportId, Map<string, PlayerTotal>>();
  const localSummaries = summaries.filter((summary) => summary.source === 'local');
  for (const summary of localSummaries.sort((first, second) => second.createdAt - first.createdAt)) {
    const totals = totalsBySport.get(summary.sportId) ?? new Map<string, PlayerTotal>();
    totalsBySport.set(summary.sportId, totals);
    addMatch(totals, summary);
  }
  return [...totalsBySport]
    .filter(([, totals]) => totals.size > 0)
    .map(([sportId, totals]) => {
      const players = [...totals.values()].map((total) => ({
        ...total,
        playerSnapshot: savedPlayersById.get(total.playerId) ?? total.playerSnapshot,
      }));
      return { sportId, tallyNames: getTallyNames(players), players };
    });
}

export function getTotalValue(player: PlayerTotal, key: Exclude<TotalsSortKey, 'name'>): number {
  return key === 'matchCount' ? player.matchCount : (player.tallies[key.slice('tally:'.length)] ?? 0);
}

/** Names ascending, or numbers descending with ties by name. */
export function sortPlayerTotals(players: readonly PlayerTotal[], key: TotalsSortKey): PlayerTotal[] {
  return players.slice().sort((first, second) => {
    const difference = key === 'name' ? 0 : getTotalValue(second, key) - getTotalValue(first, key);
    return difference || first.playerSnapshot.name.localeCompare(second.playerSnapshot.name);
  });
}
