import * as z from 'zod';
import type { MatchAction } from '../../core/events';
import { setScoreActionSchema } from '../scoreFormRows';
import { MAX_PLAYER_COUNT, type RallyRules } from './rules';
import { COURTS } from './serve';
import { canScore, type RallyState } from './state';

/** A referee's decision that awards the rally: a stroke to its winner, or no let to the opponent. */
export const RALLY_DECISIONS = ['stroke', 'noLet'] as const;
type RallyDecision = (typeof RALLY_DECISIONS)[number];

const playerIndexSchema = z
  .int()
  .min(0)
  .max(MAX_PLAYER_COUNT - 1);

export const rallyActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('score'),
    value: z.literal([0, 1]),
    detail: z.object({ decision: z.enum(RALLY_DECISIONS).optional() }).optional(),
  }),
  z.object({
    type: z.literal('serve_change'),
    detail: z
      .object({
        serverPlayerIndex: playerIndexSchema,
        receiverPlayerIndex: playerIndexSchema,
        court: z.enum(COURTS),
        serverNumber: z.literal([1, 2]),
      })
      .partial()
      .optional(),
  }),
  z.object({ type: z.literal(['timeout', 'let', 'deciding_point', 'warm_up', 'break_end']) }),
  setScoreActionSchema,
]);

/**
 * A rally that `sideIndex` won. `value` is 0 when it only takes the serve under side-out scoring, so that the
 * values in the log add up to the score. Replay derives the effect from the serve, not from `value`.
 */
export function createRallyAction(
  state: RallyState,
  sideIndex: number,
  rules: RallyRules,
  decision?: RallyDecision,
): MatchAction {
  const action = { type: 'score', sideIndex, value: canScore(state, sideIndex, rules) ? 1 : 0 };
  return decision ? { ...action, detail: { decision } } : action;
}
