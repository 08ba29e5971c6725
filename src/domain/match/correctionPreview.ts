import type { Label } from '../core/label';
import { recordCorrection, type Correction } from './corrections';
import type { MatchSession } from './session';

export interface CorrectionPreview {
  session: MatchSession;
  rejection: Label | null;
  /** How many more later events the rules would forbid than they do now. */
  uncountedEventCount: number;
}

function countRejectedSteps(session: MatchSession): number {
  return session.steps.filter((step) => step.rejection !== null).length;
}

/** What `correction` would do, for the operator to see before confirming. */
export function previewCorrection(
  session: MatchSession,
  correction: Correction,
  nowMs: number,
): CorrectionPreview {
  const result = recordCorrection(session, correction, { nowMs, createId: () => 'preview' });
  return {
    ...result,
    uncountedEventCount: Math.max(0, countRejectedSteps(result.session) - countRejectedSteps(session)),
  };
}

/**
 * For each period that has events, the last event, before which a missed one is inserted. A `period_start` is
 * no anchor, because an event before it counts in the previous period.
 */
export function listPeriodAnchors(session: MatchSession): { periodIndex: number; seq: number }[] {
  const steps = session.steps.filter(({ event }) => event.type !== 'period_start');
  const lastSeqs = new Map(steps.map(({ event }) => [event.periodIndex, event.seq]));
  return [...lastSeqs].map(([periodIndex, seq]) => ({ periodIndex, seq }));
}
