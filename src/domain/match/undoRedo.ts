import { appendItem } from '../core/arrays';
import { createClockSnapshot, restoreClockSnapshot, type ClockState } from '../core/clock';
import type { MatchEvent } from '../core/events';
import { findEntry, findRedoTarget, findUndoTarget } from '../core/undo';
import { createEvent, updateMatchState } from './appendEvent';
import { applyExpiries, NOT_IN_PROGRESS } from './recordAction';
import { createReplayStep, isRetroactive, replayMatch } from './replay';
import type { ActionEnvironment, ActionResult, MatchSession } from './session';

/** The event that Undo takes back. */
export function getUndoTarget(session: MatchSession): MatchEvent | undefined {
  return findUndoTarget(session.events, session.undoneBy);
}

/** The event that Redo brings back. */
export function getRedoTarget(session: MatchSession): MatchEvent | undefined {
  return findEntry(session.events, findRedoTarget(session.events)?.targetSeq);
}

/** Equals `replayMatch` with `event` appended, without the replay when only the last step changes. */
function appendReversal(session: MatchSession, event: MatchEvent): MatchSession {
  const events = appendItem(session.events, event);
  const target = findEntry(events, event.targetSeq);
  const lastStep = session.steps.at(-1);
  if (event.type === 'undo' && target && lastStep?.event.seq === target.seq && !isRetroactive(target)) {
    const undoneBy = new Map(session.undoneBy).set(target.seq, event);
    return { ...session, events, undoneBy, steps: session.steps.slice(0, -1), state: lastStep.before };
  }
  const restored = event.type === 'redo' ? findEntry(events, target?.targetSeq) : undefined;
  if (restored && !isRetroactive(restored) && restored.seq > (getUndoTarget(session)?.seq ?? 0)) {
    const undoneBy = new Map(session.undoneBy);
    undoneBy.delete(restored.seq);
    const step = createReplayStep(session.sport.engine, session.state, restored, session.rules);
    return { ...session, events, undoneBy, steps: appendItem(session.steps, step), state: step.after };
  }
  return replayMatch(session.match, events);
}

interface Reversal {
  type: 'undo' | 'redo';
  targetSeq: number;
  /** The clock to continue from; absent to leave the clock unchanged. */
  clockSnapshot?: ClockState;
}

export function recordReversal(
  session: MatchSession,
  reversal: Reversal,
  environment: ActionEnvironment,
): MatchSession {
  const { type, targetSeq, clockSnapshot } = reversal;
  const event = { ...createEvent(session, { type }, environment), targetSeq };
  if (!clockSnapshot) return updateMatchState(appendReversal(session, event), session.clock);
  const clockBefore = createClockSnapshot(session.clock, environment.nowMs);
  const clock = restoreClockSnapshot(clockSnapshot, environment.nowMs);
  return updateMatchState(appendReversal(session, { ...event, clockBefore }), clock);
}

function isEditable({ match }: MatchSession): boolean {
  return match.source === 'local' && match.state !== 'abandoned';
}

/** Takes back the last live event. On an ended match that is `match_end`, so the match reopens. */
export function undoLastEvent(session: MatchSession, environment: ActionEnvironment): ActionResult {
  if (!isEditable(session)) return { session, rejection: NOT_IN_PROGRESS };
  const current = applyExpiries(session, environment);
  const target = getUndoTarget(current);
  if (!target) return { session: current, rejection: { key: 'match.rejection.nothingToUndo' } };
  const reversal: Reversal = { type: 'undo', targetSeq: target.seq, clockSnapshot: target.clockBefore };
  return { session: recordReversal(current, reversal, environment), rejection: null };
}

export function redoLastUndo(session: MatchSession, environment: ActionEnvironment): ActionResult {
  if (!isEditable(session)) return { session, rejection: NOT_IN_PROGRESS };
  const current = applyExpiries(session, environment);
  const target = findRedoTarget(current.events);
  if (!target) return { session: current, rejection: { key: 'match.rejection.nothingToRedo' } };
  const reversal: Reversal = { type: 'redo', targetSeq: target.seq, clockSnapshot: target.clockBefore };
  return { session: recordReversal(current, reversal, environment), rejection: null };
}
