import { MINUTE_MS, SECOND_MS } from '../core/durations';
import { chessClockEngine } from '../engines/chessClock/chessClockEngine';
import type { ChessRules } from '../engines/chessClock/chessRules';
import { defineSport, TWO_PLAYERS, type SportDef } from './sportDef';

function createTimeRules(minutes: number, incrementSeconds: number): Partial<ChessRules> {
  return { initialTimeMs: minutes * MINUTE_MS, incrementMs: incrementSeconds * SECOND_MS };
}

export const CHESS_CLOCK_SPORTS: SportDef[] = [
  defineSport({
    id: 'chess',
    category: 'timing',
    icon: 'chess-knight',
    engine: chessClockEngine,
    boardLayout: 'chessClock',
    ruleSchema: [
      'initialTimeMs',
      'incrementMs',
      'timingMode',
      'stages',
      'hasTimeOdds',
      'blackInitialTimeMs',
      'blackIncrementMs',
      'blackWinsDraw',
      'lowTimeWarningMs',
      'soundsLowTimeWarning',
      'showTenths',
    ],
    defaultRules: {
      initialTimeMs: 15 * MINUTE_MS,
      incrementMs: 10 * SECOND_MS,
      timingMode: 'fischer',
      stages: [],
      hasTimeOdds: false,
      blackInitialTimeMs: 15 * MINUTE_MS,
      blackIncrementMs: 10 * SECOND_MS,
      blackWinsDraw: false,
      lowTimeWarningMs: 30 * SECOND_MS,
      soundsLowTimeWarning: false,
      showTenths: true,
    },
    presets: [
      { id: 'rapid15', rules: {} },
      { id: 'bullet1', rules: { ...createTimeRules(1, 0), lowTimeWarningMs: 10 * SECOND_MS } },
      { id: 'blitz3', rules: createTimeRules(3, 2) },
      { id: 'blitz5', rules: createTimeRules(5, 0) },
      { id: 'rapid10', rules: createTimeRules(10, 0) },
      { id: 'rapid25', rules: createTimeRules(25, 10) },
      { id: 'standard90', rules: createTimeRules(90, 30) },
      {
        id: 'classical',
        rules: { ...createTimeRules(90, 30), stages: [{ afterMove: 40, addedTimeMs: 30 * MINUTE_MS }] },
      },
      {
        id: 'armageddon',
        rules: {
          ...createTimeRules(5, 0),
          hasTimeOdds: true,
          blackInitialTimeMs: 4 * MINUTE_MS,
          blackIncrementMs: 0,
          blackWinsDraw: true,
        },
      },
    ],
    sides: {
      ...TWO_PLAYERS,
      defaults: [
        { nameKey: 'chessClock.side.white', color: '#F4F4F5' },
        { nameKey: 'chessClock.side.black', color: '#3F3F46' },
      ],
    },
  }),
];
