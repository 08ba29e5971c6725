import type { EngineId } from '../../src/domain/engines/engine';
import type { ActionGenerator } from './actionGenerator';
import { timedPeriodsActions } from './timedPeriodsActions';
import { rallySetsActions } from './rallySetsActions';
import { tennisActions } from './tennisActions';
import { dartsActions } from './dartsActions';
import { framesActions } from './framesActions';
import { cricketActions } from './cricketActions';
import { baseballActions } from './baseballActions';
import { judoActions } from './judoActions';
import { chessClockActions } from './chessClockActions';
import { raceActions } from './raceActions';
import { intervalTimerActions } from './intervalTimerActions';

export const ACTION_GENERATORS: Record<EngineId, ActionGenerator> = {
  timedPeriods: timedPeriodsActions,
  rallySets: rallySetsActions,
  tennis: tennisActions,
  darts: dartsActions,
  frames: framesActions,
  cricket: cricketActions,
  baseball: baseballActions,
  judo: judoActions,
  chessClock: chessClockActions,
  race: raceActions,
  intervalTimer: intervalTimerActions,
};
