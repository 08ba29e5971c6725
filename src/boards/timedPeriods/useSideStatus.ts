import { useAdapters } from '../../components/AdaptersContext';
import { useTimedValue } from '../../components/useClockReading';
import { getPlayedTimeMs } from '../../domain/core/clock';
import { getSide, type Suspension } from '../../domain/engines/timedPeriods/state';
import { getActiveSuspensions, getSuspensionEndMs } from '../../domain/engines/timedPeriods/suspensions';
import { getRemainingTimeoutCount } from '../../domain/engines/timedPeriods/timeouts';
import type { TimedSession } from './session';

/** The side's suspensions, the first to end first. Renders the caller again when one ends. */
export function useActiveSuspensions({ state, clock }: TimedSession, sideIndex: number): Suspension[] {
  const { time } = useAdapters();
  const listActive = (nowMs: number): Suspension[] =>
    getActiveSuspensions(state, sideIndex, getPlayedTimeMs(clock, nowMs));
  useTimedValue(
    (nowMs) => listActive(nowMs).length,
    clock.running && getSide(state, sideIndex).suspensions.length > 0,
  );
  return listActive(time.getNowMs()).sort(
    (first, second) => getSuspensionEndMs(first) - getSuspensionEndMs(second),
  );
}

/** Renders the caller again when the closing minutes lower the side's allowance. */
export function useRemainingTimeoutCount({ state, rules, clock }: TimedSession, sideIndex: number): number {
  return useTimedValue(
    (nowMs) => getRemainingTimeoutCount(state, sideIndex, getPlayedTimeMs(clock, nowMs), rules),
    clock.running && rules.finalTimeoutLimit > 0 && state.periodIndex === rules.periodCount - 1,
  );
}
