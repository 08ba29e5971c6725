import { getItem, replaceItem, sumItems } from '../../core/arrays';
import type { MatchAction } from '../../core/events';
import { isAmericano, type TennisRules } from './rules';
import { getActiveTiebreak, isDecidingPoint, type TennisState } from './state';

interface TennisServe {
  sideIndex: number;
  /** The partner who serves. Always 0 in singles. */
  playerIndex: number;
  /** At a deciding point the receiver chooses the court. */
  court: 'right' | 'left' | 'receiversChoice';
}

/** How often the serve has changed sides within the current game. */
function countServeTurns(state: TennisState, rules: TennisRules): number {
  const pointCount = sumItems(state.points);
  if (isAmericano(rules)) return Math.floor(pointCount / rules.americanoServesPerTurn);
  const tiebreak = getActiveTiebreak(state, rules);
  if (!tiebreak) return 0;
  if (!tiebreak.hasShortTiebreak) return Math.floor((pointCount + 1) / 2);
  // The server of the previous point also serves a short tie-break's deciding point.
  return Math.floor((isDecidingPoint(state, rules) ? pointCount - 1 : pointCount) / 2);
}

export function getServe(state: TennisState, rules: TennisRules): TennisServe {
  const turnCount = countServeTurns(state, rules);
  const sideIndex = (state.gameServerIndex + turnCount) % 2;
  const playerIndex = rules.isDoubles
    ? (getItem(state.serverPlayerIndexes, sideIndex) + Math.floor(turnCount / 2)) % 2
    : 0;
  if (isDecidingPoint(state, rules)) return { sideIndex, playerIndex, court: 'receiversChoice' };
  return { sideIndex, playerIndex, court: sumItems(state.points) % 2 === 0 ? 'right' : 'left' };
}

/** Without `playerIndex`, the side keeps its order of partners. */
export function createServeAction(sideIndex: number, playerIndex?: number): MatchAction {
  return { type: 'serve_change', sideIndex, value: playerIndex };
}

/** Shifts the order of service so that `sideIndex`, and its partner `playerIndex` if given, serves the next point. */
export function assignServe(
  state: TennisState,
  sideIndex: number,
  playerIndex: number | undefined,
  rules: TennisRules,
): TennisState {
  const turnCount = countServeTurns(state, rules);
  const serverPlayerIndexes =
    playerIndex === undefined
      ? state.serverPlayerIndexes
      : replaceItem(state.serverPlayerIndexes, sideIndex, (playerIndex + Math.floor(turnCount / 2)) % 2);
  return {
    ...state,
    gameServerIndex: (sideIndex + turnCount) % 2,
    serverPlayerIndexes,
    isSecondServe: false,
  };
}
