import { getPlayedTimeMs, getReadingMs, type ClockState } from '../core/clock';
import type { EventTiming, MatchAction, MatchEvent } from '../core/events';
import type { Match } from './match';
import type { ActionEnvironment, MatchSession } from './session';

function getEventTiming(session: MatchSession, action: MatchAction, nowMs: number): EventTiming {
  const { clock, hasGameClock, match } = session;
  const sinceStartMs = Math.max(0, nowMs - match.createdAt);
  const timing = {
    gameClockMs: hasGameClock ? getReadingMs(clock, nowMs) : sinceStartMs,
    playedTimeMs: hasGameClock ? getPlayedTimeMs(clock, nowMs) : sinceStartMs,
    periodIndex: session.sport.engine.getPeriodIndex?.(session.state, session.rules) ?? clock.periodIndex,
  };
  return session.sport.engine.getEventTiming?.(session, action, timing, nowMs) ?? timing;
}

/** The event that `action` becomes as the next entry of the log. */
export function createEvent(
  session: MatchSession,
  action: MatchAction,
  environment: ActionEnvironment,
): MatchEvent {
  return {
    ...action,
    id: environment.createId(),
    matchId: session.match.id,
    seq: session.events.length + 1,
    wallTime: environment.nowMs,
    ...getEventTiming(session, action, environment.nowMs),
  };
}

/** The live `match_end` event, if any. Nothing can be recorded after it. */
export function findEndEvent(session: MatchSession): MatchEvent | undefined {
  const lastEvent = session.steps.at(-1)?.event;
  return lastEvent?.type === 'match_end' ? lastEvent : undefined;
}

/** Sets `clock`, and the match state that follows from it and from `session.steps`. */
export function updateMatchState(session: MatchSession, clock: ClockState): MatchSession {
  const endedAt = findEndEvent(session)?.wallTime;
  const liveState = session.hasGameClock && !clock.running ? 'paused' : 'running';
  const match: Match = {
    ...session.match,
    clock,
    endedAt,
    state: endedAt === undefined ? liveState : 'ended',
  };
  return { ...session, match, clock };
}
