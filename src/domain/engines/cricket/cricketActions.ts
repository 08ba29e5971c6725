import * as z from 'zod';
import type { MatchAction } from '../../core/events';
import { setScoreActionSchema } from '../scoreFormRows';
import { BYE_KINDS, CALLS, DISMISSALS } from './delivery';

export const PENALTY_RUNS = 5;
const MAX_EVENT_RUNS = 20;

/** `period_end` closes an innings early, and `period_start` starts the next innings or a super over. */
export const cricketActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal(['score', 'wicket']),
    value: z.int().min(0).max(MAX_EVENT_RUNS),
    detail: z
      .object({
        call: z.enum(CALLS).optional(),
        byeKind: z.enum(BYE_KINDS).optional(),
        dismissal: z.enum(DISMISSALS).optional(),
        isPenalty: z.boolean().optional(),
      })
      .optional(),
  }),
  z.object({
    type: z.literal(['bat_first', 'bowler', 'retired_out', 'retired_not_out', 'period_start', 'period_end']),
  }),
  setScoreActionSchema,
]);

/** Penalty runs to `sideIndex`, which can be the fielding side. They are not a delivery. */
export function createPenaltyAction(sideIndex: number, runs = PENALTY_RUNS): MatchAction {
  return { type: 'score', sideIndex, value: runs, detail: { isPenalty: true } };
}
