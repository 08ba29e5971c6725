import * as z from 'zod';
import { getExpiryEpochMs, setReading, startTimer, stopClock, type ClockState } from '../core/clock';
import { DAY_MS } from '../core/durations';
import type { MatchEvent } from '../core/events';
import type { ExpiryEvent } from './engine';

export const MAX_CLOCK_READING_MS = 7 * DAY_MS;

/** The `actionSchema` members for the events that start, stop and adjust a clock. */
export const CLOCK_ACTION_SCHEMAS = [
  z.object({ type: z.literal(['clock_start', 'clock_stop']) }),
  z.object({
    type: z.literal('clock_adjust'),
    value: z.number().min(0).max(MAX_CLOCK_READING_MS),
  }),
] as const;

/** The effect of `clock_start`, `clock_stop`, `clock_adjust` (`value` is the reading) and `period_end`. */
export function applyClockEvent(clock: ClockState, event: MatchEvent): ClockState {
  switch (event.type) {
    case 'clock_start':
      return startTimer(clock, event.wallTime);
    case 'clock_stop':
    case 'period_end':
      return stopClock(clock, event.wallTime);
    case 'clock_adjust':
      return setReading(clock, event.value ?? 0, event.wallTime);
    default:
      return clock;
  }
}

/** A `period_end` at the instant at which the running `clock` reached its length, once `nowMs` is past it. */
export function getPeriodExpiry(clock: ClockState, nowMs: number): ExpiryEvent | null {
  const epochMs = getExpiryEpochMs(clock);
  return epochMs !== null && epochMs <= nowMs ? { action: { type: 'period_end' }, epochMs } : null;
}
