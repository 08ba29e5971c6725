import * as z from 'zod';
import { SPORT_IDS } from '../core/boardIds';
import { clockStateSchema } from '../core/clock';
import { MAX_SIDE_COUNT, playerSnapshotSchema } from '../core/events';
import { colorSchema, crestFileNameSchema, epochMsSchema, idSchema, nameSchema } from '../core/fieldSchemas';
import { getSport } from '../sports/catalog';

const teamSnapshotSchema = z.object({
  name: nameSchema,
  colorPrimary: colorSchema,
  colorSecondary: colorSchema,
  crestFileName: crestFileNameSchema.optional(),
});

export const matchSideSchema = z.object({
  sideIndex: z.int().min(0),
  /** The saved team that plays on this side. */
  teamId: idSchema.optional(),
  /** The saved individual player who is this side. */
  playerId: idSchema.optional(),
  teamSnapshot: teamSnapshotSchema,
});

export const lineUpPlayerSchema = z.object({
  playerId: idSchema,
  playerSnapshot: playerSnapshotSchema,
  sideIndex: z.int(),
});

/** The fields that a match and its summary share. */
export const matchHeaderSchema = z.object({
  id: idSchema,
  sportId: z.enum(SPORT_IDS),
  sides: z.array(matchSideSchema).max(MAX_SIDE_COUNT),
  state: z.enum(['setup', 'running', 'paused', 'ended', 'abandoned']),
  createdAt: epochMsSchema,
  endedAt: epochMsSchema.optional(),
  competitionId: idSchema.optional(),
  fixtureId: idSchema.optional(),
  source: z.enum(['local', 'imported']),
});

export const matchSchema = matchHeaderSchema
  .extend({
    rulesSnapshot: z.record(z.string(), z.unknown()),
    themeId: idSchema,
    playerCreditOn: z.boolean(),
    clock: clockStateSchema,
    /** The wall time at position 0:00 of the organiser's recording. */
    videoStartEpochMs: epochMsSchema.optional(),
    /** The team players who took part. A credited player took part whether listed or not. */
    lineUp: z.array(lineUpPlayerSchema).optional(),
  })
  .superRefine((match, context) => {
    const { engine, sides } = getSport(match.sportId);
    if (!engine.rulesSchema.safeParse(match.rulesSnapshot).success) {
      context.addIssue({
        code: 'custom',
        path: ['rulesSnapshot'],
        message: 'rulesSnapshot does not match the schema of sportId',
      });
    }
    const isCountAllowed = match.sides.length >= sides.minCount && match.sides.length <= sides.maxCount;
    if (!isCountAllowed || match.sides.some((side, index) => side.sideIndex !== index)) {
      context.addIssue({ code: 'custom', path: ['sides'], message: 'sides has a wrong length or sideIndex' });
    }
  });

export type TeamSnapshot = z.infer<typeof teamSnapshotSchema>;
export type MatchSide = z.infer<typeof matchSideSchema>;
export type LineUpPlayer = z.infer<typeof lineUpPlayerSchema>;
export type MatchHeader = z.infer<typeof matchHeaderSchema>;
export type Match = z.infer<typeof matchSchema>;

/** True for a match that Home offers to resume. */
export function isInProgress(match: MatchHeader): boolean {
  return match.source === 'local' && (match.state === 'running' || match.state === 'paused');
}

export function getSideNames(match: Pick<MatchHeader, 'sides'>): string[] {
  return match.sides.map((side) => side.teamSnapshot.name);
}
