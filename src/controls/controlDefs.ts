import type { BoardLayout } from '../domain/sports/sportDef';
import type { ControlDef } from './controlDef';
import { timedPeriodsControls } from './timedPeriods/timedPeriodsControls';
import { americanFootballControls } from './timedPeriods/americanFootballControls';
import { rallySetsControls } from './rallySets/rallySetsControls';
import { tennisControls } from './tennis/tennisControls';
import { dartsControls } from './darts/dartsControls';
import { backgammonControls, petanqueControls, snookerControls } from './frames/framesControls';
import { cricketControls } from './cricket/cricketControls';
import { baseballControls } from './baseball/baseballControls';
import { judoControls } from './judo/judoControls';
import { chessClockControls } from './chessClock/chessClockControls';
import { raceControls } from './race/raceControls';
import { intervalTimerControls } from './intervalTimer/intervalTimerControls';

export const CONTROL_DEFS: Record<BoardLayout, ControlDef> = {
  timedPeriods: timedPeriodsControls,
  americanFootball: americanFootballControls,
  rallySets: rallySetsControls,
  tennis: tennisControls,
  darts: dartsControls,
  snooker: snookerControls,
  petanque: petanqueControls,
  backgammon: backgammonControls,
  cricket: cricketControls,
  baseball: baseballControls,
  judo: judoControls,
  chessClock: chessClockControls,
  race: raceControls,
  intervalTimer: intervalTimerControls,
};
