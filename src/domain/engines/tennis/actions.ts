import * as z from 'zod';
import type { MatchAction } from '../../core/events';
import { setScoreActionSchema } from '../scoreFormRows';

const POINT_TYPES = ['ace', 'doubleFault'] as const;
type PointType = (typeof POINT_TYPES)[number];

export const tennisActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('score'),
    value: z.literal(1),
    detail: z.object({ pointType: z.enum(POINT_TYPES).optional() }).optional(),
  }),
  z.object({ type: z.literal('serve_change'), value: z.literal([0, 1]).optional() }),
  z.object({ type: z.literal(['fault', 'let', 'warm_up', 'break_end']) }),
  setScoreActionSchema,
]);

/** A point that `sideIndex` won. After a double fault that is the receiver. */
export function createPointAction(sideIndex: number, pointType?: PointType): MatchAction {
  const action = { type: 'score', sideIndex, value: 1 };
  return pointType ? { ...action, detail: { pointType } } : action;
}

export function getPointType(action: MatchAction): PointType | undefined {
  return POINT_TYPES.find((pointType) => pointType === action.detail?.pointType);
}
