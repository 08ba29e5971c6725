import { createRange } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { getFoulScopeIndex } from './fouls';
import {
  getHalfIndex,
  getLastPeriodIndex,
  getPeriodDurationMs,
  getReadingOffsetMs,
  getStage,
  isBeforeHalfTime,
} from './periods';
import { hasAddedTime, type TimedPeriodsRules } from './rules';
import { alternateCentrePass } from './scoring';
import { createShotClock, type Break, type TimedPeriodsState } from './state';
import { getTimeoutScopeIndex } from './timeouts';

export function applyPeriodEnd(
  state: TimedPeriodsState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const isHalfTime = isBeforeHalfTime(state.periodIndex, rules);
  const interval: Break = {
    kind: isHalfTime ? 'halfTime' : 'interval',
    startEpochMs: event.wallTime,
    durationMs: isHalfTime ? rules.halfTimeMs : rules.intervalMs,
  };
  return {
    ...state,
    isPeriodEnded: true,
    playClock: null,
    activeBreak: interval.durationMs > 0 ? interval : null,
  };
}

/** Opens the period at `periodIndex`, and clears each count whose scope it leaves. */
export function enterPeriod(
  state: TimedPeriodsState,
  periodIndex: number,
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const isSameScope = (getScopeIndex: typeof getHalfIndex): boolean =>
    getScopeIndex(periodIndex, rules) === getScopeIndex(state.periodIndex, rules);
  const scoredPeriodCount = getStage(periodIndex, rules) === 'shootOut' ? periodIndex : periodIndex + 1;
  const sides = state.sides.map((side) => ({
    ...side,
    periodScores: createRange(scoredPeriodCount).map((index) => side.periodScores[index] ?? 0),
    foulCount: isSameScope(getFoulScopeIndex) ? side.foulCount : 0,
    timeoutCount: isSameScope(getTimeoutScopeIndex) ? side.timeoutCount : 0,
    halfTimeoutCount: isSameScope(getHalfIndex) ? side.halfTimeoutCount : 0,
    finalTimeoutCount: 0,
    shootOutAttempts: [],
    hasHadOvertimePossession: periodIndex > rules.periodCount && side.hasHadOvertimePossession,
  }));
  const startsWithKickOff =
    rules.downCount > 0 && (!isSameScope(getHalfIndex) || periodIndex === rules.periodCount);
  return {
    ...state,
    sides,
    periodIndex,
    periodStartPlayedTimeMs: playedTimeMs,
    isPeriodEnded: false,
    addedMinutes: 0,
    possessionSideIndex: startsWithKickOff ? null : alternateCentrePass(state, rules),
    conversionSideIndex: startsWithKickOff || rules.downCount === 0 ? null : state.conversionSideIndex,
    shotClock: createShotClock(playedTimeMs, rules.shotClockMs),
    playClock: null,
    activeBreak: null,
  };
}

export function applyPeriodStart(
  state: TimedPeriodsState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  if (state.periodIndex >= getLastPeriodIndex(rules)) return state;
  return enterPeriod(state, state.periodIndex + 1, event.playedTimeMs, rules);
}

/** The time into the period at which the clock shows `readingMs`. */
export function getElapsedAtReading(
  readingMs: number,
  periodIndex: number,
  rules: TimedPeriodsRules,
): number {
  const durationMs = getPeriodDurationMs(periodIndex, rules);
  if (durationMs !== null && !rules.countsUp) return durationMs - readingMs;
  return readingMs - getReadingOffsetMs(periodIndex, rules);
}

/** Reopens a period that has time again. A countdown that would exceed its length restarts at its length. */
export function applyClockAdjust(
  state: TimedPeriodsState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const elapsedMs = Math.max(0, getElapsedAtReading(event.value ?? 0, state.periodIndex, rules));
  const playedTimeMs = state.periodStartPlayedTimeMs + elapsedMs;
  const limitStart = <Countdown extends { startPlayedTimeMs: number }>(countdown: Countdown): Countdown =>
    countdown.startPlayedTimeMs > playedTimeMs && countdown.startPlayedTimeMs <= event.playedTimeMs
      ? { ...countdown, startPlayedTimeMs: playedTimeMs }
      : countdown;
  const adjusted = {
    ...state,
    shotClock: limitStart(state.shotClock),
    sides: state.sides.map((side) => ({ ...side, suspensions: side.suspensions.map(limitStart) })),
  };
  const hasTimeLeft =
    hasAddedTime(rules) || elapsedMs < (getPeriodDurationMs(state.periodIndex, rules) ?? Infinity);
  return state.isPeriodEnded && hasTimeLeft
    ? { ...adjusted, isPeriodEnded: false, activeBreak: null }
    : adjusted;
}
