import { createRange } from '../../core/arrays';
import type { BaseballRules } from './baseballRules';
import { EMPTY_BASES, type Bases } from './plays';

export const HOME_SIDE_INDEX = 0;
export const AWAY_SIDE_INDEX = 1;
/** A game that is level after this many innings is a draw. */
export const MAX_INNING_COUNT = 50;
/** The line score's mark for a bottom half that the home side did not need. */
export const UNPLAYED_HALF_MARK = 'X';

type GameEnding = 'final' | 'walkOff' | 'mercy';

export interface BaseballState {
  /** Half-innings from 0: an even index is a top half, in which the away side bats. */
  halfIndex: number;
  /** The runs of each half-inning up to the current one. */
  halfInningRuns: readonly number[];
  /** `runs`, `hits` and `errors` have one total for each side. */
  runs: readonly number[];
  hits: readonly number[];
  errors: readonly number[];
  ballCount: number;
  strikeCount: number;
  outCount: number;
  bases: Bases;
  /** Null until the game is decided. */
  ending: GameEnding | null;
}

export function createInitialState(): BaseballState {
  return {
    halfIndex: 0,
    halfInningRuns: [0],
    runs: [0, 0],
    hits: [0, 0],
    errors: [0, 0],
    ballCount: 0,
    strikeCount: 0,
    outCount: 0,
    bases: EMPTY_BASES,
    ending: null,
  };
}

export function isBottomHalf(halfIndex: number): boolean {
  return halfIndex % 2 === 1;
}

export function getInningNumber(halfIndex: number): number {
  return Math.floor(halfIndex / 2) + 1;
}

export function getBattingSideIndex(halfIndex: number): number {
  return isBottomHalf(halfIndex) ? HOME_SIDE_INDEX : AWAY_SIDE_INDEX;
}

export function getHalfIndex(inningIndex: number, sideIndex: number): number {
  return inningIndex * 2 + (sideIndex === HOME_SIDE_INDEX ? 1 : 0);
}

/** Each side's runs in the first `inningCount` innings; null for a half-inning that has not been played. */
export function getLineScore(state: BaseballState, inningCount: number): (number | null)[][] {
  return createRange(inningCount).map((inningIndex) =>
    [HOME_SIDE_INDEX, AWAY_SIDE_INDEX].map(
      (sideIndex) => state.halfInningRuns[getHalfIndex(inningIndex, sideIndex)] ?? null,
    ),
  );
}

/** The scheduled innings, and the extra ones that have started. */
export function getListedInningCount(state: BaseballState, rules: BaseballRules): number {
  return Math.max(rules.inningCount, getInningNumber(state.halfIndex));
}
