import { useIsTimeLow } from '../../components/useIsTimeLow';
import type { Timer } from '../../domain/core/clock';
import type { ChessRules } from '../../domain/engines/chessClock/chessRules';
import { isGameOver, type ChessState } from '../../domain/engines/chessClock/chessState';
import { getDelayTimer, getSideTimer } from '../../domain/engines/chessClock/chessTimers';
import type { MatchSession } from '../../domain/match/session';

interface ChessSide {
  timer: Timer;
  /** Present while the side's turn has some delay left. */
  delayTimer: Timer | null;
  isActive: boolean;
  isTimeLow: boolean;
  isFlagged: boolean;
}

/** What the board and Control show about one player. The caller renders again when a warning or delay threshold passes. */
export function useChessSide(session: MatchSession<ChessRules, ChessState>, sideIndex: number): ChessSide {
  const { rules, state, clock } = session;
  const timer = getSideTimer(clock, sideIndex);
  const isActive = state.activeSideIndex === sideIndex && !isGameOver(state);
  const delayTimer = isActive ? getDelayTimer(session, sideIndex) : null;
  const isDelayOver = useIsTimeLow(delayTimer ?? timer, 0);
  const isTimeLow = useIsTimeLow(timer, rules.lowTimeWarningMs);
  return {
    timer,
    delayTimer: isDelayOver ? null : delayTimer,
    isActive,
    isTimeLow,
    isFlagged: state.flaggedSideIndex === sideIndex,
  };
}
