import { getRemainingMs, type Timer } from '../domain/core/clock';
import { useTimedValue } from './useClockReading';

/** True while `timer` has at most `warningMs` left. A `warningMs` of 0 is true only at zero. */
export function useIsTimeLow(timer: Timer, warningMs: number): boolean {
  return useTimedValue((nowMs) => getRemainingMs(timer, nowMs) <= warningMs, timer.running);
}
