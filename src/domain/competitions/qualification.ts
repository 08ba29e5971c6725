import { createRange, getItem } from '../core/arrays';
import type { LeagueScoring } from './competitionRules';
import { createSeededDraw, swapItems, type Draw } from './draw';
import { compareSortKeys, getTieBreakValue, isHeadToHead, type StandingsRow } from './standings';

interface Qualifier {
  participantIndex: number;
  groupIndex: number;
}

/** Averages per match, because groups can differ in size. Participants of different groups have not met. */
function getCrossGroupKeys(row: StandingsRow, scoring: LeagueScoring): number[] {
  const matchCount = Math.max(1, row.played);
  const tieBreakKeys = scoring.tieBreaks
    .filter((tieBreak) => !isHeadToHead(tieBreak))
    .map((tieBreak) => getTieBreakValue(tieBreak, row) / (tieBreak === 'ratio' ? 1 : matchCount));
  return [row.points / matchCount, ...tieBreakKeys];
}

/** The best `qualifierCount` rows in seed order: all group winners, then all runners-up, and so on. */
export function selectQualifiers(
  tables: readonly (readonly StandingsRow[])[],
  qualifierCount: number,
  scoring: LeagueScoring,
): Qualifier[] {
  return tables
    .flatMap((rows, groupIndex) =>
      rows.map((row, rowIndex) => ({
        qualifier: { participantIndex: row.participantIndex, groupIndex },
        sortKeys: [-rowIndex, ...getCrossGroupKeys(row, scoring)],
      })),
    )
    .sort(compareSortKeys)
    .slice(0, qualifierCount)
    .map(({ qualifier }) => qualifier);
}

/**
 * Seeds `qualifiers`, whose count is a power of two. A first-round pair from one group exchanges its lower seed
 * with the nearest pair that has nobody from that group. Such a pair exists whenever there are several groups.
 */
export function createQualifierDraw(qualifiers: readonly Qualifier[]): Draw {
  let seeds = qualifiers.slice();
  const pairIndexes = createRange(seeds.length / 2);
  const getLowerSeedIndex = (pairIndex: number): number => seeds.length - 1 - pairIndex;
  const getGroupIndexes = (pairIndex: number): number[] =>
    [pairIndex, getLowerSeedIndex(pairIndex)].map((seedIndex) => getItem(seeds, seedIndex).groupIndex);

  for (const pairIndex of pairIndexes) {
    const { groupIndex } = getItem(seeds, pairIndex);
    if (getGroupIndexes(pairIndex).some((index) => index !== groupIndex)) continue;
    const [otherPairIndex] = pairIndexes
      .filter((index) => !getGroupIndexes(index).includes(groupIndex))
      .sort((first, second) => Math.abs(first - pairIndex) - Math.abs(second - pairIndex));
    if (otherPairIndex === undefined) continue;
    seeds = swapItems(seeds, getLowerSeedIndex(pairIndex), getLowerSeedIndex(otherPairIndex));
  }
  return createSeededDraw(seeds.map((qualifier) => qualifier.participantIndex));
}
