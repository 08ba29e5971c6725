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
