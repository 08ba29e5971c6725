import { updateMatchState } from './appendEvent';
import { applyExpiries, recordAction } from './recordAction';
import type { ActionEnvironment, MatchSession } from './session';
import { undoLastEvent } from './undoRedo';

/** Stops a running clock and marks the match abandoned. */
export function abandonMatch(session: MatchSession, environment: ActionEnvironment): MatchSession {
  const current = applyExpiries(session, environment);
  const stopped = current.clock.running
    ? recordAction(current, { type: 'clock_stop' }, environment).session
    : current;
  return { ...stopped, match: { ...stopped.match, state: 'abandoned' } };
}

/** Puts an ended or abandoned local match back in progress. Returns `session` itself for any other match. */
export function reopenMatch(session: MatchSession, environment: ActionEnvironment): MatchSession {
  if (session.match.source !== 'local') return session;
  if (session.match.state === 'ended') return undoLastEvent(session, environment).session;
  return session.match.state === 'abandoned' ? updateMatchState(session, session.clock) : session;
}
