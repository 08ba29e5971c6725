import { getRemainingMs } from '../domain/core/clock';
import type { BreakCountdown } from '../domain/engines/engine';
import { isInProgress } from '../domain/match/match';
import type { MatchSession } from '../domain/match/session';
import { useTimedValue } from './useClockReading';

/** The timeout or interval that is counting down now. Renders the caller again only when it expires. */
export function useBreakCountdown({ match, sport, state, rules }: MatchSession): BreakCountdown | null {
  const countdown = (isInProgress(match) && sport.engine.getBreakCountdown?.(state, rules)) || null;
  const isCounting = useTimedValue(
    (nowMs) => countdown !== null && getRemainingMs(countdown.timer, nowMs) > 0,
    countdown !== null,
  );
  return isCounting ? countdown : null;
}
