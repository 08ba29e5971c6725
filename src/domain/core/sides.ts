import * as z from 'zod';

/** The side indexes of a two-sided match. */
export const SIDE_INDEXES = [0, 1] as const;
export const twoSidedIndexSchema = z.literal(SIDE_INDEXES);

/** True when `value` is one of `SIDE_INDEXES`. */
export function isSideIndex(value: number | null | undefined): value is number {
  return value === 0 || value === 1;
}

/** The other side of a two-sided match. */
export function getOpponentIndex(sideIndex: number): number {
  return 1 - sideIndex;
}

/** The index of the single highest score, or null when the highest score is shared. */
export function getLeaderIndex(scores: readonly number[]): number | null {
  const highestScore = Math.max(...scores);
  const leaderIndex = scores.indexOf(highestScore);
  return leaderIndex !== -1 && leaderIndex === scores.lastIndexOf(highestScore) ? leaderIndex : null;
}
