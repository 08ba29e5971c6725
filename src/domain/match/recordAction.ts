import { appendItem } from '../core/arrays';
import { createClockSnapshot, stopClock, type ClockState } from '../core/clock';
import type { MatchAction, MatchEvent } from '../core/events';
import type { Label } from '../core/label';
import { MAX_CLOCK_READING_MS } from '../engines/clockEvents';
import { createEvent, updateMatchState } from './appendEvent';
import { isInProgress } from './match';
import { createReplayStep } from './replay';
import type { ActionEnvironment, ActionResult, MatchSession, ReplayStep } from './session';

export const NOT_IN_PROGRESS: Label = { key: 'match.rejection.notInProgress' };

function validateNewEvent(session: MatchSession, event: MatchEvent): Label | null {
  const { engine } = session.sport;
  if (!isInProgress(session.match)) return NOT_IN_PROGRESS;
  if (event.type === 'match_end') return null;
  if (event.type.startsWith('clock_') && !session.hasGameClock) return { key: 'match.rejection.noClock' };
  if (event.type === 'clock_start' && session.clock.running) return { key: 'match.rejection.clockRunning' };
  if (event.type === 'clock_stop' && !session.clock.running) return { key: 'match.rejection.clockStopped' };
  // An import would refuse such a reading, which a clock left stopped for days can reach.
  if (event.type === 'clock_adjust' && (event.value ?? 0) > MAX_CLOCK_READING_MS)
    return { key: 'match.rejection.readingTooLarge' };
  return (
    engine.validateEvent(session.state, event, session.rules) ??
    engine.validateAgainstClock?.(session, event) ??
    null
  );
}

function getNextClock(session: MatchSession, step: ReplayStep): ClockState {
  const { clock, rules, sport } = session;
  if (step.event.type === 'match_end') return stopClock(clock, step.event.wallTime);
  return sport.engine.getNextClockState?.(clock, step.event, rules, step) ?? clock;
}

/** Undoing an automatic event or `match_end` leaves the clock stopped, so that it cannot expire again at once. */
function getClockBefore(clock: ClockState, event: MatchEvent): ClockState {
  const leavesClockStopped = event.isAutomatic === true || event.type === 'match_end';
  return createClockSnapshot(leavesClockStopped ? stopClock(clock, event.wallTime) : clock, event.wallTime);
}

function appendLiveEvent(session: MatchSession, newEvent: MatchEvent): MatchSession {
  const step = createReplayStep(session.sport.engine, session.state, newEvent, session.rules);
  const clock = getNextClock(session, step);
  const event =
    clock === session.clock
      ? newEvent
      : { ...newEvent, clockBefore: getClockBefore(session.clock, newEvent) };
  const events = appendItem(session.events, event);
  const steps = appendItem(session.steps, { ...step, event });
  return updateMatchState({ ...session, events, steps, state: step.after }, clock);
}

/** Logs each expiry that is due, at its computed instant. Returns `session` itself when none is. */
export function applyExpiries(session: MatchSession, environment: ActionEnvironment): MatchSession {
  let current = session;
  while (isInProgress(current.match) && current.clock.running) {
    const expiry = current.sport.engine.getExpiryEvent?.(current, environment.nowMs);
    if (!expiry) break;
    const event = createEvent(current, expiry.action, { ...environment, nowMs: Math.round(expiry.epochMs) });
    current = appendLiveEvent(current, { ...event, isAutomatic: true });
  }
  return current;
}

/** Why `action` would be refused at `nowMs`, or null. Control disables a button for this reason. */
export function validateAction(session: MatchSession, action: MatchAction, nowMs: number): Label | null {
  return validateNewEvent(session, createEvent(session, action, { nowMs, createId: () => '' }));
}

/** Applies due expiries, then logs `action` unless the rules forbid it. */
export function recordAction(
  session: MatchSession,
  action: MatchAction,
  environment: ActionEnvironment,
): ActionResult {
  const current = applyExpiries(session, environment);
  const event = createEvent(current, action, environment);
  const rejection = validateNewEvent(current, event);
  return { session: rejection ? current : appendLiveEvent(current, event), rejection };
}
