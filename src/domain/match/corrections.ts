import { appendItem } from '../core/arrays';
import type { EventTiming, MatchAction, MatchEvent } from '../core/events';
import type { Label } from '../core/label';
import { findEntry, isLiveEntry } from '../core/undo';
import { createEvent, updateMatchState } from './appendEvent';
import { describeEvent } from './describeEvent';
import { isInProgress } from './match';
import { applyExpiries, NOT_IN_PROGRESS } from './recordAction';
import { findAnchorEvent, findStep, replayMatch } from './replay';
import type { ActionEnvironment, ActionResult, MatchSession } from './session';
import { recordReversal } from './undoRedo';

/** A change to an earlier part of the log. None changes the clock. */
export type Correction =
  | { kind: 'undo'; seq: number }
  | { kind: 'replace'; seq: number; action: MatchAction }
  | { kind: 'insertBefore'; seq: number; action: MatchAction };

const NOT_CORRECTABLE: Label = { key: 'match.rejection.notCorrectable' };

/** True for a live score, foul or timeout of a match in progress. */
export function isCorrectable(session: MatchSession, event: MatchEvent): boolean {
  if (!isInProgress(session.match) || !isLiveEntry(event, session.undoneBy)) return false;
  const { category } = describeEvent(session, event);
  return category === 'score' || category === 'foul' || category === 'timeout';
}

/** The event whose timing a missed event before `target` takes. Before a `period_start` it is in the previous period. */
function findTimingSource({ steps }: MatchSession, target: MatchEvent): MatchEvent {
  if (target.type !== 'period_start') return target;
  return steps[steps.findIndex(({ event }) => event.seq === target.seq) - 1]?.event ?? target;
}

function recordRetroactiveEvent(
  session: MatchSession,
  action: MatchAction,
  timing: EventTiming,
  position: Pick<MatchEvent, 'replacesSeq' | 'insertBeforeSeq'>,
  environment: ActionEnvironment,
): ActionResult {
  const { gameClockMs, playedTimeMs, periodIndex } = timing;
  const event = {
    ...createEvent(session, action, environment),
    gameClockMs,
    playedTimeMs,
    periodIndex,
    ...position,
  };
  const corrected = replayMatch(session.match, appendItem(session.events, event));
  const rejection = findStep(corrected, event.seq)?.rejection ?? null;
  return { session: rejection ? session : updateMatchState(corrected, session.clock), rejection };
}

/** Applies due expiries, then logs `correction` unless the rules forbid it at its position. */
export function recordCorrection(
  session: MatchSession,
  correction: Correction,
  environment: ActionEnvironment,
): ActionResult {
  if (!isInProgress(session.match)) return { session, rejection: NOT_IN_PROGRESS };
  const current = applyExpiries(session, environment);
  const target = findEntry(current.events, correction.seq);
  if (!target) return { session: current, rejection: NOT_CORRECTABLE };
  if (correction.kind === 'insertBefore') {
    const insertBeforeSeq = findAnchorEvent(current.events, target).seq;
    const timing = findTimingSource(current, target);
    return recordRetroactiveEvent(current, correction.action, timing, { insertBeforeSeq }, environment);
  }
  if (!isCorrectable(current, target)) return { session: current, rejection: NOT_CORRECTABLE };
  if (correction.kind === 'replace') {
    return recordRetroactiveEvent(
      current,
      correction.action,
      target,
      { replacesSeq: target.seq },
      environment,
    );
  }
  return {
    session: recordReversal(current, { type: 'undo', targetSeq: target.seq }, environment),
    rejection: null,
  };
}
