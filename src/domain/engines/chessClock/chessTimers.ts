import { getItem, replaceItem } from '../../core/arrays';
import {
  createClock,
  createTimer,
  getElapsedMs,
  getEpochMsAtElapsed,
  getExpiryEpochMs,
  getRemainingMs,
  startTimer,
  stopClock,
  stopTimer,
  type ClockState,
  type Timer,
} from '../../core/clock';
import type { MatchAction, MatchEvent } from '../../core/events';
import type { EngineContext, ExpiryEvent, Transition } from '../engine';
import { BLACK_INDEX, getStageTimeMs, getTimeControl, WHITE_INDEX, type ChessRules } from './chessRules';
import { getAdjustedSideIndex, type ChessState } from './chessState';

type ChessContext = EngineContext<ChessRules, ChessState>;

/**
 * A side's timer covers one turn: `durationMs` is the time that the side had when the turn began, and the
 * elapsed time is what the turn has used. A delay is a negative elapsed time.
 */
function createTurnTimer(rules: ChessRules, sideIndex: number, remainingMs: number): Timer {
  const timer = createTimer('down', remainingMs);
  const { incrementMs } = getTimeControl(rules, sideIndex);
  const hasDelay = rules.timingMode === 'delay' && incrementMs > 0;
  return hasDelay ? { ...timer, elapsedAtAnchorMs: -incrementMs } : timer;
}

/** The top-level timer counts the length of the game, and runs whenever a side's timer does. */
export function createChessClock(rules: ChessRules): ClockState {
  const perSide = [WHITE_INDEX, BLACK_INDEX].map((sideIndex) =>
    createTurnTimer(rules, sideIndex, getTimeControl(rules, sideIndex).initialTimeMs),
  );
  return { ...createClock('up', null), perSide, activeSideIndex: WHITE_INDEX };
}

/** An imported clock without `perSide` reads as no time left. */
export function getSideTimer(clock: ClockState, sideIndex: number): Timer {
  return clock.perSide?.[sideIndex] ?? createTimer('down', 0);
}

/** The countdown of the delay that is left in this turn, or null when the side has no delay. */
export function getDelayTimer({ rules, clock }: ChessContext, sideIndex: number): Timer | null {
  const { incrementMs } = getTimeControl(rules, sideIndex);
  if (rules.timingMode !== 'delay' || incrementMs === 0) return null;
  const timer = getSideTimer(clock, sideIndex);
  return { ...timer, durationMs: incrementMs, elapsedAtAnchorMs: timer.elapsedAtAnchorMs + incrementMs };
}

/** A press starts the opponent's clock, as the lever of a real one does. On the side's own turn it is a move. */
export function getPressAction({ state, clock }: ChessContext, sideIndex: number): MatchAction {
  return clock.running || sideIndex === state.activeSideIndex
    ? { type: 'move', sideIndex }
    : { type: 'clock_start' };
}

function setSideTimer(clock: ClockState, sideIndex: number, timer: Timer): ClockState {
  return { ...clock, perSide: replaceItem(clock.perSide ?? [], sideIndex, timer) };
}

/** Makes `activeSideIndex` the only side whose timer can run; it runs when the top-level timer does. */
function activateSide(clock: ClockState, activeSideIndex: number, nowMs: number): ClockState {
  const perSide = clock.perSide?.map((timer, sideIndex) =>
    clock.running && sideIndex === activeSideIndex ? startTimer(timer, nowMs) : stopTimer(timer, nowMs),
  );
  return { ...clock, perSide, activeSideIndex };
}

function getEarnedTimeMs(rules: ChessRules, sideIndex: number, usedMs: number): number {
  const { incrementMs } = getTimeControl(rules, sideIndex);
  if (rules.timingMode === 'fischer') return incrementMs;
  return rules.timingMode === 'bronstein' ? Math.min(incrementMs, usedMs) : 0;
}

function completeMove(
  clock: ClockState,
  rules: ChessRules,
  { before, after }: Transition<ChessState>,
  nowMs: number,
): ClockState {
  const moverIndex = before.activeSideIndex;
  const timer = getSideTimer(clock, moverIndex);
  const remainingMs =
    getRemainingMs(timer, nowMs) +
    getEarnedTimeMs(rules, moverIndex, getElapsedMs(timer, nowMs)) +
    getStageTimeMs(rules, getItem(after.moveCounts, moverIndex));
  const creditedClock = setSideTimer(clock, moverIndex, createTurnTimer(rules, moverIndex, remainingMs));
  return activateSide(startTimer(creditedClock, nowMs), after.activeSideIndex, nowMs);
}

/** Keeps the turn's elapsed time, on which a Bronstein refund and a delay depend. */
function adjustSideTimer(clock: ClockState, sideIndex: number, readingMs: number, nowMs: number): ClockState {
  const timer = getSideTimer(clock, sideIndex);
  const usedMs = Math.max(0, getElapsedMs(timer, nowMs));
  return setSideTimer(clock, sideIndex, { ...timer, durationMs: usedMs + readingMs });
}

export function getNextChessClock(
  clock: ClockState,
  event: MatchEvent,
  rules: ChessRules,
  transition: Transition<ChessState>,
): ClockState {
  const nowMs = event.wallTime;
  switch (event.type) {
    case 'move':
      return completeMove(clock, rules, transition, nowMs);
    case 'clock_start':
      return activateSide(startTimer(clock, nowMs), transition.after.activeSideIndex, nowMs);
    case 'set_score':
      return activateSide(clock, transition.after.activeSideIndex, nowMs);
    case 'clock_adjust':
      return adjustSideTimer(clock, getAdjustedSideIndex(transition.before, event), event.value ?? 0, nowMs);
    case 'reset':
      return createChessClock(rules);
    case 'clock_stop':
    case 'flag':
    case 'game_result':
      return stopClock(clock, nowMs);
    default:
      return clock;
  }
}

export function getFlagExpiry({ state, clock }: ChessContext, nowMs: number): ExpiryEvent | null {
  const epochMs = getExpiryEpochMs(getSideTimer(clock, state.activeSideIndex));
  if (epochMs === null || epochMs > nowMs) return null;
  return { action: { type: 'flag', sideIndex: state.activeSideIndex }, epochMs };
}

/** The instant in this turn at which the running side falls to `lowTimeWarningMs`, where the rules sound it. */
export function getLowTimeSignals({ rules, state, clock }: ChessContext): number[] {
  if (!rules.soundsLowTimeWarning || rules.lowTimeWarningMs === 0) return [];
  const timer = getSideTimer(clock, state.activeSideIndex);
  const warningElapsedMs = (timer.durationMs ?? 0) - rules.lowTimeWarningMs;
  const epochMs = getEpochMsAtElapsed(timer, warningElapsedMs);
  return epochMs !== null && warningElapsedMs > Math.max(0, timer.elapsedAtAnchorMs) ? [epochMs] : [];
}
