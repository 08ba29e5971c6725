import { getItem, incrementItem, sumItems } from '../../core/arrays';
import { getOpponentIndex } from '../../core/sides';
import type { PlayBreak } from '../sets/breaks';
import { getWinnerIndex, ZERO_PAIR, type ScorePair, type WinCondition } from '../sets/scorePairs';
import {
  GAME_POINT_COUNT,
  getGameCondition,
  getSetCondition,
  getSetFormat,
  getTiebreakCondition,
  isAmericano,
  type SetFormat,
  type TennisRules,
} from './rules';

export interface CompletedSet {
  games: ScorePair;
  /** Absent when no tie-break was played, or its score was not entered. */
  tiebreak?: ScorePair;
}

export interface TennisState {
  /** Rallies won in the current game, tie-break or Americano match. */
  points: ScorePair;
  games: ScorePair;
  completedSets: readonly CompletedSet[];
  setWinCounts: ScorePair;
  /** The side that served, or will serve, the first point of the current game. */
  gameServerIndex: number;
  /** For each side, the partner who takes its first serve turn from the start of the current game. */
  serverPlayerIndexes: readonly number[];
  /** True after a fault on the first serve of the current point. */
  isSecondServe: boolean;
  /** True after an odd number of changes of ends. */
  areEndsSwapped: boolean;
  /** What the last point calls for. The next serve clears it. */
  cue: 'changeEnds' | null;
  playBreak: PlayBreak | null;
}

type Stake = 'breakPoint' | 'setPoint' | 'matchPoint';

/** The calls for 0 to 3 points, then for the advantage. */
export const POINT_CALLS = ['0', '15', '30', '40', 'AD'] as const;
const FORTY = GAME_POINT_COUNT - 1;

export function createInitialState(): TennisState {
  return {
    points: ZERO_PAIR,
    games: ZERO_PAIR,
    completedSets: [],
    setWinCounts: ZERO_PAIR,
    gameServerIndex: 0,
    serverPlayerIndexes: ZERO_PAIR,
    isSecondServe: false,
    areEndsSwapped: false,
    cue: null,
    playBreak: null,
  };
}

export function isMatchDecided(
  state: Pick<TennisState, 'points' | 'setWinCounts'>,
  rules: TennisRules,
): boolean {
  return isAmericano(rules)
    ? sumItems(state.points) >= rules.americanoPoints
    : Math.max(...state.setWinCounts) >= rules.setsToWin;
}

export function hasPlayStarted({ points, games, completedSets, isSecondServe }: TennisState): boolean {
  return isSecondServe || completedSets.length + sumItems(games) + sumItems(points) > 0;
}

/** The index of the set in play, or of the last set once the match is decided. */
export function getSetIndex(state: TennisState, rules: TennisRules): number {
  return Math.max(0, state.completedSets.length - (isMatchDecided(state, rules) ? 1 : 0));
}

/** The format of the current set while its tie-break is in play, or null. */
export function getActiveTiebreak(
  { games, completedSets }: Pick<TennisState, 'games' | 'completedSets'>,
  rules: TennisRules,
): SetFormat | null {
  if (isAmericano(rules) || games[0] !== games[1]) return null;
  const format = getSetFormat(completedSets.length, rules);
  return games[0] === format.tiebreakAtGames ? format : null;
}

export function getPointsCondition(tiebreak: SetFormat | null, rules: TennisRules): WinCondition {
  return tiebreak ? getTiebreakCondition(tiebreak) : getGameCondition(rules);
}

export function winsSet(state: TennisState, games: ScorePair, rules: TennisRules): boolean {
  return (
    getWinnerIndex(games, getSetCondition(getSetFormat(state.completedSets.length, rules), rules)) !== null
  );
}

/** For each side of a regular game, the index of its call in `POINT_CALLS`. */
export function getCallIndexes(points: ScorePair): number[] {
  const extraDeuceCount = Math.max(0, Math.min(...points) - FORTY);
  return points.map((score) => score - extraDeuceCount);
}

export function getPointTexts(state: TennisState, rules: TennisRules): string[] {
  if (isAmericano(rules) || getActiveTiebreak(state, rules)) return state.points.map(String);
  return getCallIndexes(state.points).map((callIndex) => getItem(POINT_CALLS, callIndex));
}

/** 1 at the first 40-40 of a regular game, 2 at the second, and 0 at any other score. */
export function getDeuceNumber(state: TennisState, rules: TennisRules): number {
  const { points } = state;
  if (isAmericano(rules) || getActiveTiebreak(state, rules) || points[0] !== points[1]) return 0;
  return Math.max(0, getItem(points, 0) - FORTY + 1);
}

/** True when the next point wins the game or tie-break for either side. */
export function isDecidingPoint(state: TennisState, rules: TennisRules): boolean {
  const { cap } = getPointsCondition(getActiveTiebreak(state, rules), rules);
  return !isAmericano(rules) && state.points.every((score) => score > 0 && score === cap - 1);
}

/** The most that `sideIndex` wins with the next point. Holding serve alone is not announced. */
export function getStake(state: TennisState, sideIndex: number, rules: TennisRules): Stake | null {
  if (isAmericano(rules) || isMatchDecided(state, rules)) return null;
  const condition = getPointsCondition(getActiveTiebreak(state, rules), rules);
  if (getWinnerIndex(incrementItem(state.points, sideIndex), condition) === null) return null;
  if (winsSet(state, incrementItem(state.games, sideIndex), rules)) {
    return getItem(state.setWinCounts, sideIndex) + 1 === rules.setsToWin ? 'matchPoint' : 'setPoint';
  }
  return sideIndex === getOpponentIndex(state.gameServerIndex) ? 'breakPoint' : null;
}
