import { getExpiryEpochMs } from '../core/clock';
import type { MatchSession } from './session';

/** How far back in the log an expiry can be when its horn is still due. */
const RECENT_EVENT_COUNT = 5;

/** The epoch instants, past or future, at which the horn sounds: expiries, the end of a break, and engine signals. */
export function getHornTimes(session: MatchSession): number[] {
  const { engine } = session.sport;
  const expiryTimes = session.events
    .slice(-RECENT_EVENT_COUNT)
    .flatMap((event) => (event.isAutomatic ? [event.wallTime] : []));
  const breakCountdown = engine.getBreakCountdown?.(session.state, session.rules);
  const breakEndMs = breakCountdown ? getExpiryEpochMs(breakCountdown.timer) : null;
  return [
    ...expiryTimes,
    ...(breakEndMs === null ? [] : [breakEndMs]),
    ...(engine.getSignalTimes?.(session) ?? []),
  ];
}
