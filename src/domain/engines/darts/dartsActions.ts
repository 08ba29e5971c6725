import * as z from 'zod';
import type { MatchAction } from '../../core/events';
import { setScoreActionSchema } from '../scoreFormRows';
import { DARTS_PER_VISIT, MAX_VISIT_TOTAL, RINGS, type Dart } from './dartboard';

/** A `score` with `detail.ring` is one dart; without it, a whole visit. `value` is the points in both cases. */
export const dartsActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('score'),
    value: z.int().min(0).max(MAX_VISIT_TOTAL),
    detail: z
      .object({ ring: z.enum(RINGS).optional(), dartCount: z.int().min(1).max(DARTS_PER_VISIT).optional() })
      .optional(),
  }),
  z.object({ type: z.literal(['bust', 'first_thrower']) }),
  setScoreActionSchema,
]);

export function createDartAction(sideIndex: number, dart: Dart): MatchAction {
  return { type: 'score', sideIndex, value: dart.points, detail: { ring: dart.ring } };
}

/** `dartCount` is below 3 only for a checkout. */
export function createVisitAction(
  sideIndex: number,
  total: number,
  dartCount = DARTS_PER_VISIT,
): MatchAction {
  return { type: 'score', sideIndex, value: total, detail: { dartCount } };
}

/** The dart of a `score` action, or null for a visit total. */
export function readDart(action: MatchAction): Dart | null {
  const ring = RINGS.find((candidate) => candidate === action.detail?.ring);
  return ring ? { ring, points: action.value ?? 0 } : null;
}

export function readDartCount(action: MatchAction): number {
  return Number(action.detail?.dartCount ?? DARTS_PER_VISIT);
}
