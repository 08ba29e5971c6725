import * as z from 'zod';
import { CLOCK_ACTION_SCHEMAS } from '../clockEvents';
import {
  MAX_DOWN_COUNT,
  MAX_FIELD_LENGTH_YARDS,
  MAX_SCORE_VALUE,
  MAX_SHORT_CLOCK_MS,
  PENALTY_KINDS,
  SCORE_KINDS,
} from './rules';
import { MAX_FORM_VALUE } from './scoreForm';

const MAX_ADDED_MINUTES = 30;

const yardsSchema = z.int().min(1).max(MAX_FIELD_LENGTH_YARDS);

export const actionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal([
      'foul',
      'timeout',
      'possession',
      'penalty_corner',
      'conversion_miss',
      'break_end',
      'shot_clock_hold',
      'shot_clock_resume',
      'shoot_out_timer',

      'period_end',
    ]),
  }),
  z.object({
    type: z.literal('score'),
    value: z.int().min(1).max(MAX_SCORE_VALUE),
    detail: z
      .object({ scoreType: z.literal(SCORE_KINDS).optional(), isOwnGoal: z.boolean().optional() })
      .optional(),
  }),
  z.object({ type: z.literal('penalty'), detail: z.object({ penaltyType: z.literal(PENALTY_KINDS) }) }),
  /** `value` is the `seq` of the suspension. */
  z.object({ type: z.literal(['suspension_end', 'suspension_extend']), value: z.int().min(1) }),
  ...CLOCK_ACTION_SCHEMAS,
  z.object({
    type: z.literal('period_start'),
    detail: z.object({ isClockStopped: z.boolean().optional() }).optional(),
  }),
  z.object({ type: z.literal('added_time'), value: z.int().min(0).max(MAX_ADDED_MINUTES) }),
  /** `value` is the new reading. A `play_clock` of 0 clears it. */
  z.object({
    type: z.literal(['shot_clock_reset', 'play_clock']),
    value: z.int().min(0).max(MAX_SHORT_CLOCK_MS),
  }),
  /** `value` is 1 for a goal and 0 for a miss. */
  z.object({ type: z.literal('shoot_out'), value: z.literal([0, 1]) }),
  /** `value` is the yards gained. */
  z.object({
    type: z.literal('play'),
    value: z.int().min(-MAX_FIELD_LENGTH_YARDS).max(MAX_FIELD_LENGTH_YARDS),
    detail: z.object({ isPenalty: z.boolean().optional() }).optional(),
  }),
  z.object({
    type: z.literal('drive_set'),
    detail: z.object({
      down: z.int().min(1).max(MAX_DOWN_COUNT),
      distanceYards: yardsSchema,
      ballYards: yardsSchema,
    }),
  }),
  z.object({
    type: z.literal('set_score'),
    detail: z.record(z.string(), z.array(z.int().min(0).max(MAX_FORM_VALUE).nullable()).length(2)),
  }),
]);
