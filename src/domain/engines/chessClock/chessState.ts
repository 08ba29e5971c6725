import { incrementItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import { getOpponentIndex } from '../../core/sides';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, getFormPair, getFormValue } from '../scoreFormRows';
import { WHITE_INDEX } from './chessRules';

export const createChessLabel = createLabelFactory('chessClock');

const MAX_FORM_MOVE_COUNT = 999;

export interface ChessState {
  /** The side to move. */
  activeSideIndex: number;
  /** The moves that each side has completed. */
  moveCounts: number[];
  flaggedSideIndex: number | null;
  /** The recorded result, which overrides a flag. A draw has a null `winnerSideIndex`. */
  result: { winnerSideIndex: number | null } | null;
}

export function createChessState(): ChessState {
  return { activeSideIndex: WHITE_INDEX, moveCounts: [0, 0], flaggedSideIndex: null, result: null };
}

export function isGameOver(state: ChessState): boolean {
  return state.result !== null || state.flaggedSideIndex !== null;
}

export function getChessForm(state: ChessState): ScoreFormRow[] {
  return [
    {
      id: 'moveCounts',
      label: createChessLabel('form.moveCounts'),
      kind: 'perSide',
      min: 0,
      max: MAX_FORM_MOVE_COUNT,
      values: state.moveCounts,
    },
    {
      id: 'activeSide',
      label: createChessLabel('form.activeSide'),
      kind: 'side',
      min: 0,
      max: 1,
      values: [state.activeSideIndex],
    },
  ];
}

export function validateChessEvent(state: ChessState, event: MatchEvent): Label | null {
  if (event.type === 'reset' || event.type === 'clock_stop') return null;
  if (state.result !== null) return createChessLabel('rejection.gameOver');
  if (event.type === 'game_result' || event.type === 'clock_adjust') return null;
  if (state.flaggedSideIndex !== null) {
    return createChessLabel('rejection.flagged', undefined, state.flaggedSideIndex);
  }
  if (event.type === 'set_score' && !areFormValuesValid(event, getChessForm(state))) {
    return createChessLabel('rejection.invalidForm');
  }
  const needsTurn = event.type === 'move' || event.type === 'flag';
  return needsTurn && event.sideIndex !== state.activeSideIndex
    ? createChessLabel('rejection.notYourTurn', undefined, state.activeSideIndex)
    : null;
}

/** The side whose time a `clock_adjust` sets: its `sideIndex`, or else the side to move. */
export function getAdjustedSideIndex(state: ChessState, event: MatchEvent): number {
  return event.sideIndex ?? state.activeSideIndex;
}

export function applyChessEvent(state: ChessState, event: MatchEvent): ChessState {
  switch (event.type) {
    case 'move':
      return {
        ...state,
        moveCounts: incrementItem(state.moveCounts, state.activeSideIndex),
        activeSideIndex: getOpponentIndex(state.activeSideIndex),
      };
    case 'flag':
      return { ...state, flaggedSideIndex: state.activeSideIndex };
    case 'clock_adjust': {
      const liftsFlag = getAdjustedSideIndex(state, event) === state.flaggedSideIndex && event.value !== 0;
      return liftsFlag ? { ...state, flaggedSideIndex: null } : state;
    }
    case 'game_result':
      return { ...state, result: { winnerSideIndex: event.sideIndex ?? null } };
    case 'set_score':
      return {
        ...state,
        moveCounts: getFormPair(event, 'moveCounts'),
        activeSideIndex: getFormValue(event, 'activeSide'),
      };
    case 'reset':
      return createChessState();
    default:
      return state;
  }
}
