import type { MatchEvent } from '../core/events';
import { findEntry, isUndoOrRedo } from '../core/undo';
import { listEventsWithReplayedPeriods, sortInMatchOrder } from './replay';
import type { MatchSession, ReplayStep } from './session';

/** One event of the Log, with the entries that refer to it. */
export interface MatchLogEntry {
  event: MatchEvent;
  /** Absent when the event is undone or replaced. */
  step?: ReplayStep;
  /** The undos, redos and corrections of `event`, oldest first. */
  reversals: MatchEvent[];
}

function getReversedSeq(events: readonly MatchEvent[], event: MatchEvent): number | undefined {
  if (event.type === 'redo') return findEntry(events, event.targetSeq)?.targetSeq;
  return event.type === 'undo' ? event.targetSeq : event.replacesSeq;
}

/** Every event except undos and redos, in match order, oldest first. */
export function listLogEntries(session: MatchSession): MatchLogEntry[] {
  const events = listEventsWithReplayedPeriods(session);
  const stepsBySeq = new Map(session.steps.map((step) => [step.event.seq, step]));
  const entriesBySeq = new Map<number | undefined, MatchLogEntry>();
  for (const event of events) {
    if (!isUndoOrRedo(event))
      entriesBySeq.set(event.seq, { event, step: stepsBySeq.get(event.seq), reversals: [] });
    entriesBySeq.get(getReversedSeq(events, event))?.reversals.push(event);
  }
  return sortInMatchOrder(events, [...entriesBySeq.values()], (entry) => entry.event);
}
