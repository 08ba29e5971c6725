import { getItem, incrementItem, replaceItem, sumItems } from '../../core/arrays';
import { getOpponentIndex } from '../../core/sides';
import { createBreak, type PlayBreak } from '../sets/breaks';
import { getWinnerIndex, ZERO_PAIR, type ScorePair } from '../sets/scorePairs';
import { isAmericano, type SetFormat, type TennisRules } from './rules';
import { getActiveTiebreak, getPointsCondition, isMatchDecided, winsSet, type TennisState } from './state';

const TIEBREAK_ENDS_POINT_COUNT = 6;
const SHORT_TIEBREAK_ENDS_POINT_COUNT = 4;

function createServeClock(epochMs: number, rules: TennisRules): PlayBreak | null {
  return createBreak({ key: 'tennis.break.serveClock' }, epochMs, rules.serveClockMs);
}

/** Ends the point: sets the cue and the break that follow it, unless it decided the match. */
function endPoint(
  state: TennisState,
  changesEnds: boolean,
  playBreak: PlayBreak | null,
  rules: TennisRules,
): TennisState {
  if (isMatchDecided(state, rules)) return { ...state, isSecondServe: false, cue: null, playBreak: null };
  return {
    ...state,
    isSecondServe: false,
    areEndsSwapped: state.areEndsSwapped !== changesEnds,
    cue: changesEnds ? 'changeEnds' : null,
    playBreak,
  };
}

function isTiebreakEndsChange(points: ScorePair, tiebreak: SetFormat): boolean {
  const pointCount = sumItems(points);
  return tiebreak.hasShortTiebreak
    ? pointCount === SHORT_TIEBREAK_ENDS_POINT_COUNT
    : pointCount % TIEBREAK_ENDS_POINT_COUNT === 0;
}

/** A tie-break counts as one game, for the order of service and for the change of ends. */
function completeGame(
  state: TennisState,
  winnerIndex: number,
  tiebreak: ScorePair | undefined,
  epochMs: number,
  rules: TennisRules,
): TennisState {
  const { gameServerIndex, serverPlayerIndexes } = state;
  const games = incrementItem(state.games, winnerIndex);
  const gameCount = sumItems(games);
  const changesEnds = gameCount % 2 === 1;
  const nextGame = {
    ...state,
    points: ZERO_PAIR,
    games,
    gameServerIndex: getOpponentIndex(gameServerIndex),
    serverPlayerIndexes: replaceItem(
      serverPlayerIndexes,
      gameServerIndex,
      1 - getItem(serverPlayerIndexes, gameServerIndex),
    ),
  };
  if (winsSet(state, games, rules)) {
    const nextSet = {
      ...nextGame,
      games: ZERO_PAIR,
      completedSets: [...state.completedSets, tiebreak ? { games, tiebreak } : { games }],
      setWinCounts: incrementItem(state.setWinCounts, winnerIndex),
    };
    return endPoint(
      nextSet,
      changesEnds,
      createBreak({ key: 'tennis.break.setBreak' }, epochMs, rules.setBreakMs),
      rules,
    );
  }
  // The change of ends after the first game of a set has no rest.
  const playBreak = changesEnds
    ? createBreak({ key: 'tennis.break.changeover' }, epochMs, gameCount > 1 ? rules.changeoverMs : 0)
    : createServeClock(epochMs, rules);
  return endPoint(nextGame, changesEnds, playBreak, rules);
}

/** The state after `winnerIndex` won a point at `epochMs`. */
export function applyPoint(
  state: TennisState,
  winnerIndex: number,
  epochMs: number,
  rules: TennisRules,
): TennisState {
  const points = incrementItem(state.points, winnerIndex);
  const tiebreak = getActiveTiebreak(state, rules);
  if (!isAmericano(rules) && getWinnerIndex(points, getPointsCondition(tiebreak, rules)) !== null) {
    return completeGame(state, winnerIndex, tiebreak ? points : undefined, epochMs, rules);
  }
  const changesEnds = tiebreak !== null && isTiebreakEndsChange(points, tiebreak);
  return endPoint(
    { ...state, points },
    changesEnds,
    changesEnds ? null : createServeClock(epochMs, rules),
    rules,
  );
}
