import {
  createClock,
  getEpochMsAtElapsed,
  getPlayedTimeMs,
  getRemainingMs,
  startTimer,
  type ClockState,
} from '../../core/clock';
import type { MatchEvent } from '../../core/events';
import { applyClockEvent } from '../clockEvents';
import type { EngineContext, Transition } from '../engine';
import type { IntervalRules } from './intervalRules';
import {
  createIntervalState,
  getWarningMs,
  isTimeUp,
  type IntervalPhase,
  type IntervalState,
} from './intervalState';

/** Null for the overrun, which counts up. */
function getPhaseDurationMs(phase: IntervalPhase, rules: IntervalRules): number | null {
  const durationsMs = {
    preparation: rules.preparationMs,
    round: rules.durationMs,
    rest: rules.restMs,
    overrun: null,
    finished: 0,
  };
  return durationsMs[phase];
}

export function createIntervalClock(rules: IntervalRules): ClockState {
  return createClock('down', getPhaseDurationMs(createIntervalState(rules).phase, rules));
}

/** A timer of `durationMs` for the phase of `state`, which runs on from `nowMs` if `clock` was running. */
function restartClock(
  clock: ClockState,
  state: IntervalState,
  durationMs: number | null,
  nowMs: number,
): ClockState {
  const nextClock = {
    ...createClock(durationMs === null ? 'up' : 'down', durationMs),
    periodIndex: state.roundIndex,
    earlierPeriodsMs: getPlayedTimeMs(clock, nowMs),
  };
  return clock.running && state.phase !== 'finished' ? startTimer(nextClock, nowMs) : nextClock;
}

export function getNextIntervalClock(
  clock: ClockState,
  event: MatchEvent,
  rules: IntervalRules,
  { before, after }: Transition<IntervalState>,
): ClockState {
  const nowMs = event.wallTime;
  const valueMs = event.value ?? 0;
  switch (event.type) {
    case 'period_end':
    case 'set_score':
      return restartClock(clock, after, getPhaseDurationMs(after.phase, rules), nowMs);
    case 'clock_adjust':
      return isTimeUp(after) ? clock : restartClock(clock, after, valueMs, nowMs);
    case 'time_added':
      return restartClock(
        clock,
        after,
        valueMs + (isTimeUp(before) ? 0 : getRemainingMs(clock, nowMs)),
        nowMs,
      );
    case 'reset':
      return createIntervalClock(rules);
    default:
      return applyClockEvent(clock, event);
  }
}

/** The instants at which the running round reaches its warning and each of `signalReadingsMs`. */
export function getIntervalSignals({
  rules,
  state,
  clock,
}: EngineContext<IntervalRules, IntervalState>): number[] {
  if (state.phase !== 'round') return [];
  const readingsMs = new Set([...rules.signalReadingsMs, getWarningMs(state, rules)]);
  return [...readingsMs]
    .filter((readingMs) => readingMs > 0)
    .map((readingMs) => (clock.durationMs ?? 0) - readingMs)
    .filter((elapsedMs) => elapsedMs >= clock.elapsedAtAnchorMs)
    .flatMap((elapsedMs) => getEpochMsAtElapsed(clock, elapsedMs) ?? []);
}
