import { memo, type ComponentType, type ReactElement } from 'react';
import type { MatchSession } from '../domain/match/session';
import type { BoardLayout } from '../domain/sports/sportDef';
import { getBoardTheme } from '../theme/boardThemes';
import type { BoardProps } from './boardProps';
import { TimedPeriodsBoard } from './timedPeriods/TimedPeriodsBoard';
import { AmericanFootballBoard } from './timedPeriods/AmericanFootballBoard';
import { RallySetsBoard } from './rallySets/RallySetsBoard';
import { TennisBoard } from './tennis/TennisBoard';
import { DartsBoard } from './darts/DartsBoard';
import { SnookerBoard } from './frames/SnookerBoard';
import { PetanqueBoard } from './frames/PetanqueBoard';
import { BackgammonBoard } from './frames/BackgammonBoard';
import { CricketBoard } from './cricket/CricketBoard';
import { BaseballBoard } from './baseball/BaseballBoard';
import { JudoBoard } from './judo/JudoBoard';
import { ChessClockBoard } from './chessClock/ChessClockBoard';
import { RaceBoard } from './race/RaceBoard';
import { IntervalTimerBoard } from './intervalTimer/IntervalTimerBoard';
import { BoardCanvas, type BoardCanvasProps } from './parts/BoardCanvas';
import { getSafeArea } from './parts/rect';

const BOARD_COMPONENTS: Record<BoardLayout, ComponentType<BoardProps<never, never>>> = {
  timedPeriods: TimedPeriodsBoard,
  americanFootball: AmericanFootballBoard,
  rallySets: RallySetsBoard,
  tennis: TennisBoard,
  darts: DartsBoard,
  snooker: SnookerBoard,
  petanque: PetanqueBoard,
  backgammon: BackgammonBoard,
  cricket: CricketBoard,
  baseball: BaseballBoard,
  judo: JudoBoard,
  chessClock: ChessClockBoard,
  race: RaceBoard,
  intervalTimer: IntervalTimerBoard,
};

export interface MatchBoardProps extends Omit<BoardCanvasProps, 'theme'> {
  session: MatchSession;
}

/** The board of any match, fitted to `width` and `height`: the preview, the fullscreen board and the TV. */
export const MatchBoard = memo(function MatchBoard({
  session,
  ...canvasProps
}: MatchBoardProps): ReactElement {
  // A sport's `boardLayout` names the board that reads its engine's rules and state.
  const Board = BOARD_COMPONENTS[session.sport.boardLayout] as ComponentType<BoardProps>;
  return (
    <BoardCanvas {...canvasProps} theme={getBoardTheme(session.match.themeId)}>
      <Board session={session} area={getSafeArea(canvasProps.width, canvasProps.height)} />
    </BoardCanvas>
  );
});
