import * as z from 'zod';
import { getRemainingMs } from '../../core/clock';
import { twoSidedIndexSchema } from '../../core/sides';
import { CLOCK_ACTION_SCHEMAS } from '../clockEvents';
import type { Engine } from '../engine';
import { setScoreActionSchema } from '../scoreFormRows';
import { describeChessEvent, getChessResult, getChessRulesSummary } from './chessResult';
import { chessRulesSchema, type ChessRules } from './chessRules';
import {
  applyChessEvent,
  createChessLabel,
  createChessState,
  getChessForm,
  validateChessEvent,
  type ChessState,
} from './chessState';
import {
  createChessClock,
  getFlagExpiry,
  getLowTimeSignals,
  getNextChessClock,
  getSideTimer,
} from './chessTimers';

export const chessClockEngine: Engine<ChessRules, ChessState> = {
  id: 'chessClock',
  rulesSchema: chessRulesSchema,
  actionSchema: z.discriminatedUnion('type', [
    ...CLOCK_ACTION_SCHEMAS,
    setScoreActionSchema,
    z.object({ type: z.literal(['move', 'flag']), sideIndex: twoSidedIndexSchema }),
    z.object({ type: z.literal('game_result'), sideIndex: twoSidedIndexSchema.optional() }),
    z.object({ type: z.literal('reset') }),
  ]),

  createInitialState: createChessState,
  validateEvent: validateChessEvent,
  applyEvent: applyChessEvent,

  getMatchResult: getChessResult,
  getRunningScore: (state, rules) => ({ scoreTexts: getChessResult(state, rules).scoreTexts, lead: null }),
  getPeriodLabel: () => createChessLabel('period'),
  getResultColumnIndex: () => -1,
  getEventLabel: describeChessEvent,
  getRulesSummary: getChessRulesSummary,
  getCorrectionChoices: () => [],
  getScoreForm: ({ state }) => getChessForm(state),

  createClock: createChessClock,
  getEventTiming: ({ state, clock }, _action, timing, nowMs) => ({
    ...timing,
    gameClockMs: getRemainingMs(getSideTimer(clock, state.activeSideIndex), nowMs),
  }),
  // Undoing a flag leaves the side to move at zero, where a move must not earn its increment.
  validateAgainstClock: ({ state, clock }, event) => {
    const timer = getSideTimer(clock, state.activeSideIndex);
    return event.type === 'move' && !timer.running && getRemainingMs(timer, event.wallTime) === 0
      ? createChessLabel('rejection.flagged', undefined, state.activeSideIndex)
      : null;
  },
  getNextClockState: getNextChessClock,
  getExpiryEvent: getFlagExpiry,
  getSignalTimes: getLowTimeSignals,
};
