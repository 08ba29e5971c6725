import type { MatchEvent } from '../core/events';
import type { Label } from '../core/label';
import { findEntry } from '../core/undo';
import type { EventDescription } from '../engines/engine';
import { getEndReason } from './outcome';
import type { MatchSession, ReplayStep } from './session';

function describeTarget(session: MatchSession, targetSeq: number | undefined): Label | string {
  const target = findEntry(session.events, targetSeq);
  return target ? describeEvent(session, target).title : '';
}

/** Describes any event of the log. Pass its `step`, where it has one, for a description that includes its effect. */
export function describeEvent(session: MatchSession, event: MatchEvent, step?: ReplayStep): EventDescription {
  switch (event.type) {
    case 'clock_start':
      return { category: 'clock', title: { key: 'match.event.clockStart' } };
    case 'clock_stop':
      return { category: 'clock', title: { key: 'match.event.clockStop' } };
    case 'clock_adjust': {
      const key = event.sideIndex === undefined ? 'match.event.clockAdjust' : 'match.event.sideClockAdjust';
      return {
        category: 'clock',
        title: { key, params: { reading: { durationMs: event.value ?? 0 } }, sideIndex: event.sideIndex },
      };
    }
    case 'match_end':
      return {
        category: 'other',
        title: { key: `match.event.end.${getEndReason(event)}`, sideIndex: event.sideIndex },
      };
    case 'undo':
      return {
        category: 'other',
        title: { key: 'match.event.undo', params: { event: describeTarget(session, event.targetSeq) } },
      };
    case 'redo': {
      const restoredSeq = findEntry(session.events, event.targetSeq)?.targetSeq;
      return {
        category: 'other',
        title: { key: 'match.event.redo', params: { event: describeTarget(session, restoredSeq) } },
      };
    }
    default:
      return session.sport.engine.getEventLabel(
        event,
        session.rules,
        step?.rejection === null ? step : undefined,
      );
  }
}
