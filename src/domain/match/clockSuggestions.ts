import { getReadingMs, restoreClockSnapshot } from '../core/clock';
import type { MatchSession } from './session';

/** The reading that the clock would show had the operator not stopped it. Null unless the operator's stop is the latest change. */
export function getReadingWithoutStop(session: MatchSession, nowMs: number): number | null {
  const stop = session.steps.findLast((step) => step.event.clockBefore !== undefined)?.event;
  if (
    session.clock.running ||
    session.clock.perSide ||
    !stop?.clockBefore?.running ||
    stop.isAutomatic ||
    stop.type === 'period_end'
  )
    return null;
  return getReadingMs(restoreClockSnapshot(stop.clockBefore, stop.wallTime), nowMs);
}
