import type { MatchEvent } from '../../core/events';
import { getHalfIndex, isInFinalWindow } from './periods';
import type { TimedPeriodsRules } from './rules';
import { getSide, updateSide, type TimedPeriodsState } from './state';

/** Periods with the same index share one allowance of timeouts. */
export function getTimeoutScopeIndex(periodIndex: number, rules: TimedPeriodsRules): number {
  if (rules.timeoutScope === 'match') return 0;
  if (rules.timeoutScope === 'period' || periodIndex >= rules.periodCount) return periodIndex;
  return rules.timeoutScope === 'half' ? getHalfIndex(periodIndex, rules) : 0;
}

export function getTimeoutAllowance(periodIndex: number, rules: TimedPeriodsRules): number {
  if (rules.timeoutCount === 0 || rules.timeoutScope === 'match') return rules.timeoutCount;
  if (periodIndex >= rules.periodCount) return rules.overtimeTimeoutCount;
  const isSecondHalf = rules.timeoutScope === 'half' && getHalfIndex(periodIndex, rules) === 1;
  return isSecondHalf && rules.secondHalfTimeoutCount > 0 ? rules.secondHalfTimeoutCount : rules.timeoutCount;
}

function isInFinalTimeoutWindow(
  state: TimedPeriodsState,
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): boolean {
  const isLimited = rules.finalTimeoutLimit > 0 && state.periodIndex < rules.periodCount;
  return isLimited && isInFinalWindow(state, playedTimeMs, rules.finalTimeoutWindowMs, rules);
}

/** The timeouts that the side may still take at `playedTimeMs`, under every limit that applies then. */
export function getRemainingTimeoutCount(
  state: TimedPeriodsState,
  sideIndex: number,
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): number {
  const side = getSide(state, sideIndex);
  const hasHalfLimit = rules.halfTimeoutLimit > 0 && state.periodIndex < rules.periodCount;
  const remainingCount = Math.min(
    getTimeoutAllowance(state.periodIndex, rules) - side.timeoutCount,
    hasHalfLimit ? rules.halfTimeoutLimit - side.halfTimeoutCount : Infinity,
    isInFinalTimeoutWindow(state, playedTimeMs, rules)
      ? rules.finalTimeoutLimit - side.finalTimeoutCount
      : Infinity,
  );
  return Math.max(0, remainingCount);
}

export function applyTimeout(
  state: TimedPeriodsState,
  sideIndex: number,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const side = getSide(state, sideIndex);
  const isFinal = isInFinalTimeoutWindow(state, event.playedTimeMs, rules);
  const charged = updateSide(state, sideIndex, {
    timeoutCount: side.timeoutCount + 1,
    halfTimeoutCount: side.halfTimeoutCount + 1,
    finalTimeoutCount: side.finalTimeoutCount + (isFinal ? 1 : 0),
  });
  // A missed timeout is already over, and the log has no `clock_start` that would end its countdown.
  if (event.insertBeforeSeq !== undefined) return charged;
  return {
    ...charged,
    playClock: null,
    activeBreak: {
      kind: 'timeout',
      sideIndex,
      startEpochMs: event.wallTime,
      durationMs: rules.timeoutDurationMs,
    },
  };
}
