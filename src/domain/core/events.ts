import * as z from 'zod';
import { clockStateSchema } from './clock';
import { epochMsSchema, idSchema, nameSchema, shirtNumberSchema } from './fieldSchemas';

export const MAX_SIDE_COUNT = 200;

export const playerSnapshotSchema = z.object({ name: nameSchema, number: shirtNumberSchema.optional() });

const detailValueSchema = z.union([
  z.string().max(64),
  z.number(),
  z.boolean(),
  z.array(z.number().nullable()).max(MAX_SIDE_COUNT),
]);
const seqSchema = z.int().min(1);

/** What the operator did. */
const matchActionSchema = z.object({
  /** In snake_case: `score`, `foul`, `timeout`, `clock_start`, or a type of one engine. */
  type: z.string().regex(/^[a-z][a-z_]{0,31}$/),
  sideIndex: z
    .int()
    .min(0)
    .max(MAX_SIDE_COUNT - 1)
    .optional(),
  value: z.number().optional(),
  /** Fields that one engine defines, such as a score type or a dart's ring. */
  detail: z.record(z.string().max(64), detailValueSchema).optional(),
  playerId: idSchema.optional(),
  playerSnapshot: playerSnapshotSchema.optional(),
});

const eventFieldsSchema = matchActionSchema.extend({
  id: idSchema,
  matchId: idSchema,
  /** 1-based position in the log. */
  seq: seqSchema,
  /** Epoch milliseconds. */
  wallTime: epochMsSchema,
  /** The reading on the board; without a game clock, the time since the match was created. */
  gameClockMs: z.number(),
  /** Elapsed game time, earlier periods included. */
  playedTimeMs: z.number(),
  periodIndex: z.int().min(0),
  /** On `undo`, the event that it takes back. On `redo`, the undo that it takes back. */
  targetSeq: seqSchema.optional(),
  /** On a correction, the event at whose position replay applies it. */
  replacesSeq: seqSchema.optional(),
  /** On a missed event, the event before which replay applies it. */
  insertBeforeSeq: seqSchema.optional(),
  /** Present when the event changed the clock. */
  clockBefore: clockStateSchema.optional(),
  /** True when an expiry produced the event. */
  isAutomatic: z.boolean().optional(),
});

/** Compiled, since a resume or an import validates every event of a log. */
export const matchEventSchema = z.compile(eventFieldsSchema);

export type PlayerSnapshot = z.infer<typeof playerSnapshotSchema>;
export type MatchAction = z.infer<typeof matchActionSchema>;
export type MatchEvent = z.infer<typeof matchEventSchema>;
export type EventTiming = Pick<MatchEvent, 'gameClockMs' | 'playedTimeMs' | 'periodIndex'>;

/** Clock, period and match-end events. They count in every replay, whatever was corrected before them. */
export const STRUCTURAL_EVENT_TYPES: ReadonlySet<string> = new Set([
  'clock_start',
  'clock_stop',
  'clock_adjust',
  'period_start',
  'period_end',
  'match_end',
]);
