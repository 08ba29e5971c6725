import {
  createClock,
  createWallCountdown,
  getEpochMsAtElapsed,
  getExpiryEpochMs,
  getReadingMs,
  startTimer,
  stopClock,
  type ClockState,
  type Timer,
} from '../../core/clock';
import type { EventTiming, MatchAction, MatchEvent } from '../../core/events';
import { applyClockEvent, getPeriodExpiry } from '../clockEvents';
import type { BreakCountdown, ExpiryEvent, Transition } from '../engine';
import { isMatchDecided, isWonOnScore } from './decision';
import {
  getPeriodDurationMs,
  getReadingOffsetMs,
  getStage,
  isBeforeHalfTime,
  isInFinalWindow,
} from './periods';
import { hasAddedTime, hasGameClock, type TimedPeriodsRules } from './rules';
import { getShotClockTimer } from './shotClock';
import type { TimedPeriodsContext, TimedPeriodsState } from './state';

/** The stopped clock at the start of a period. An untimed period counts up. */
export function createPeriodClock(
  periodIndex: number,
  earlierPeriodsMs: number,
  rules: TimedPeriodsRules,
): ClockState {
  const durationMs = getPeriodDurationMs(periodIndex, rules);
  return {
    ...createClock(rules.countsUp || durationMs === null ? 'up' : 'down', durationMs),
    readingOffsetMs: getReadingOffsetMs(periodIndex, rules),
    periodIndex,
    earlierPeriodsMs,
  };
}

/** A `period_start` belongs to the period that it opens. */
export function getEventTiming(
  { state, rules }: TimedPeriodsContext,
  action: MatchAction,
  timing: EventTiming,
): EventTiming {
  if (action.type !== 'period_start') return { ...timing, periodIndex: state.periodIndex };
  const periodIndex = state.periodIndex + 1;
  if (!hasGameClock(rules)) return { ...timing, periodIndex };
  return { ...timing, periodIndex, gameClockMs: getReadingMs(createPeriodClock(periodIndex, 0, rules), 0) };
}

/** False while the rules keep the clock running through fouls and scores. */
export function isStoppedClockPhase(
  state: TimedPeriodsState,
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): boolean {
  return !rules.isRunningClock || isInFinalWindow(state, playedTimeMs, rules.stoppedClockFinalMs, rules);
}

function stopsClock(state: TimedPeriodsState, event: MatchEvent, rules: TimedPeriodsRules): boolean {
  const isStoppedClock = isStoppedClockPhase(state, event.playedTimeMs, rules);
  switch (event.type) {
    case 'timeout':
      return true;
    case 'penalty_corner':
      return isStoppedClock;
    case 'foul':
    case 'penalty':
      return isStoppedClock && rules.foulStopsClock;
    case 'score': {
      const windowMs = rules.scoreStopsClockFinalMs;
      const isInWindow = windowMs === 0 || isInFinalWindow(state, event.playedTimeMs, windowMs, rules);
      return isStoppedClock && rules.scoreStopsClock && isInWindow;
    }
    default:
      return false;
  }
}

export function getNextClockState(
  clock: ClockState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
  { before, after }: Transition<TimedPeriodsState>,
): ClockState {
  if (!hasGameClock(rules)) return clock;
  if (after.periodIndex !== before.periodIndex) {
    if (getStage(after.periodIndex, rules) === 'shootOut')
      return { ...clock, periodIndex: after.periodIndex };
    const periodClock = createPeriodClock(after.periodIndex, after.periodStartPlayedTimeMs, rules);
    const startsRunning = event.type === 'period_start' && event.detail?.isClockStopped !== true;
    return startsRunning ? startTimer(periodClock, event.wallTime) : periodClock;
  }
  if (stopsClock(before, event, rules) || (event.type !== 'clock_adjust' && isWonOnScore(after, rules))) {
    return stopClock(clock, event.wallTime);
  }
  return applyClockEvent(clock, event);
}

export function getExpiryEvent({ clock, rules }: TimedPeriodsContext, nowMs: number): ExpiryEvent | null {
  return hasAddedTime(rules) ? null : getPeriodExpiry(clock, nowMs);
}

export function getBreakCountdown(state: TimedPeriodsState, rules: TimedPeriodsRules): BreakCountdown | null {
  if (state.activeBreak === null || isMatchDecided(state, rules)) return null;
  const { kind, sideIndex, startEpochMs, durationMs } = state.activeBreak;
  return {
    label: { key: `timedPeriods.break.${kind}`, sideIndex },
    timer: createWallCountdown(startEpochMs, durationMs),
  };
}

export function getPlayClockTimer({ playClock }: TimedPeriodsState): Timer | null {
  return playClock && createWallCountdown(playClock.startEpochMs, playClock.durationMs);
}

function getWarningEpochMs({ state, rules, clock }: TimedPeriodsContext): number | null {
  const endsHalf = isBeforeHalfTime(state.periodIndex, rules) || state.periodIndex >= rules.periodCount - 1;
  if (rules.warningMs === 0 || !endsHalf || clock.durationMs === null) return null;
  const elapsedMs = clock.durationMs - rules.warningMs;
  return elapsedMs > clock.elapsedAtAnchorMs ? getEpochMsAtElapsed(clock, elapsedMs) : null;
}

export function getSignalTimes(context: TimedPeriodsContext): number[] {
  const shotClock = getShotClockTimer(context);
  const hasShotTimeLeft =
    shotClock !== null && shotClock.elapsedAtAnchorMs < context.state.shotClock.durationMs;
  const shotClockEpochMs = hasShotTimeLeft ? getExpiryEpochMs(shotClock) : null;
  return [shotClockEpochMs, getWarningEpochMs(context)].filter((epochMs) => epochMs !== null);
}
