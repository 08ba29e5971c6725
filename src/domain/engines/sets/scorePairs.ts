import { getItem, incrementItem } from '../../core/arrays';
import { getLeaderIndex } from '../../core/sides';

/** One value for each of the two sides. */
export type ScorePair = readonly number[];

export const ZERO_PAIR: ScorePair = [0, 0];

/** A side wins on reaching `target` with a lead of two, or on reaching `cap` with any lead. */
export interface WinCondition {
  target: number;
  /** Infinity when a lead of two is always required. */
  cap: number;
}

export function isSameScore(first: ScorePair, second: ScorePair): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** How far side 0 leads side 1. */
export function getLead(scores: ScorePair): number {
  return getItem(scores, 0) - getItem(scores, 1);
}

export function getWinnerIndex(scores: ScorePair, { target, cap }: WinCondition): number | null {
  const lead = getLead(scores);
  if (lead === 0) return null;
  const leaderIndex = lead > 0 ? 0 : 1;
  const leaderScore = getItem(scores, leaderIndex);
  return leaderScore >= cap || (leaderScore >= target && Math.abs(lead) >= 2) ? leaderIndex : null;
}

/** True when play can reach `scores` and continues from there. */
export function isOpenScore(scores: ScorePair, condition: WinCondition): boolean {
  return getWinnerIndex(scores, condition) === null && Math.max(...scores) < condition.cap;
}

/** True when play can reach `scores` and ends there: 26-24 is final, and 27-24 is not reachable. */
export function isFinalScore(scores: ScorePair, condition: WinCondition): boolean {
  const winnerIndex = getWinnerIndex(scores, condition);
  return winnerIndex !== null && isOpenScore(incrementItem(scores, winnerIndex, -1), condition);
}

/** Returns `winCounts` with one more win for the leader of `scores`. */
export function addWin(winCounts: ScorePair, scores: ScorePair): ScorePair {
  const winnerIndex = getLeaderIndex(scores);
  return winnerIndex === null ? winCounts : incrementItem(winCounts, winnerIndex);
}
