import * as z from 'zod';
import { idSchema } from '../core/fieldSchemas';
import { twoSidedIndexSchema } from '../core/sides';
import { MAX_PARTICIPANT_COUNT, MAX_ROUND_COUNT } from './competitionRules';

export const MAX_RESULT_SCORE = 9999;
export const MAX_ADJUSTMENT = 99;
/** The largest magnitude of a cell, in points or milliseconds. */
const MAX_CELL_VALUE = 999_999_999;

const seqSchema = z.int().min(1);
const participantIndexSchema = z
  .int()
  .min(0)
  .max(MAX_PARTICIPANT_COUNT - 1);
const scoreSchema = z.int().min(0).max(MAX_RESULT_SCORE);

const enteredResultSchema = z.object({
  /** Null for a forfeit, and when only the winner is known. */
  scores: z.tuple([scoreSchema, scoreSchema]).nullable(),
  winnerSideIndex: twoSidedIndexSchema.nullable(),
  isForfeit: z.boolean(),
});

/** What an entry takes out of the competition, and its undo brings back. */
const invalidationSchema = z.object({
  fixtureIds: z.array(idSchema).max(MAX_PARTICIPANT_COUNT),
  matchIds: z.array(idSchema),
});

const commonFields = { seq: seqSchema, invalidates: invalidationSchema.optional() };

export const entrySchema = z.discriminatedUnion('type', [
  /** A result typed by hand. A null `result` deletes the fixture's result. */
  z.object({
    ...commonFields,
    type: z.literal('result'),
    fixtureId: idSchema,
    result: enteredResultSchema.nullable(),
  }),
  /** Who advances from a linked knockout match that ended level. */
  z.object({
    ...commonFields,
    type: z.literal('decider'),
    fixtureId: idSchema,
    matchId: idSchema,
    winnerSideIndex: twoSidedIndexSchema,
  }),
  /** Replaces the participant's points adjustment. */
  z.object({
    ...commonFields,
    type: z.literal('adjustment'),
    participantIndex: participantIndexSchema,
    points: z.int().min(-MAX_ADJUSTMENT).max(MAX_ADJUSTMENT),
  }),
  /** Cells of a score sheet or leaderboard. A null `value` empties the cell. */
  z.object({
    ...commonFields,
    type: z.literal('cells'),
    cells: z
      .array(
        z.object({
          participantIndex: participantIndexSchema,
          roundIndex: z
            .int()
            .min(0)
            .max(MAX_ROUND_COUNT - 1),
          value: z.number().min(-MAX_CELL_VALUE).max(MAX_CELL_VALUE).nullable(),
        }),
      )
      .min(1)
      .max(MAX_ROUND_COUNT),
  }),
  /** Ends a score sheet or leaderboard until its next `cells` entry. */
  z.object({ ...commonFields, type: z.literal('finish') }),
  z.object({ ...commonFields, type: z.literal(['undo', 'redo']), targetSeq: seqSchema }),
]);

export type Entry = z.infer<typeof entrySchema>;
export type EnteredResult = z.infer<typeof enteredResultSchema>;
export type Cell = Extract<Entry, { type: 'cells' }>['cells'][number];

type WithoutSeq<Variant> = Variant extends Entry ? Omit<Variant, 'seq'> : never;
/** An entry before it has a position in the log. */
export type EntryAction = WithoutSeq<Entry>;
