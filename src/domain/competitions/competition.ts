import * as z from 'zod';
import { getItem } from '../core/arrays';
import { SPORT_IDS, type CompetitionBoardId } from '../core/boardIds';
import { epochMsSchema, idSchema, nameSchema } from '../core/fieldSchemas';
import { matchSideSchema } from '../match/match';
import { COMPETITION_BOARDS, getSport } from '../sports/catalog';
import type { BoardDef } from '../sports/sportDef';
import {
  getMaxGroupCount,
  leaderboardRulesSchema,
  leagueFormatSchema,
  leagueScoringSchema,
  MAX_PARTICIPANT_COUNT,
  scheduleSchema,
  sheetRulesSchema,
} from './competitionRules';
import { isValidDraw } from './draw';
import { entrySchema } from './entry';

/** Entries and fixtures refer to a participant by its index. The snapshot outlives the saved team or player. */
const participantSchema = matchSideSchema.omit({ sideIndex: true });

const commonFields = {
  id: idSchema,
  name: nameSchema,
  themeId: idSchema,
  createdAt: epochMsSchema,
  participants: z.array(participantSchema).max(MAX_PARTICIPANT_COUNT),
  /** Append-only. The entry at index `i` has `seq` `i + 1`. */
  entries: z
    .array(z.compile(entrySchema))
    .refine((entries) => entries.every((entry, index) => entry.seq === index + 1)),
  /** Present on the copy of a backup's version. `matchIds` count in it whatever their `competitionId`. */
  backupCopy: z.object({ matchIds: z.array(idSchema) }).optional(),
};

const tournamentFields = {
  ...commonFields,
  sportId: z.enum(SPORT_IDS),
  /** The rules with which Play starts a linked match. */
  matchRules: z.record(z.string(), z.unknown()),
  playerCreditOn: z.boolean(),
  hasThirdPlaceMatch: z.boolean(),
  schedule: scheduleSchema.optional(),
};

const variantsSchema = z.discriminatedUnion('kind', [
  z.object({
    ...tournamentFields,
    kind: z.literal('league'),
    format: leagueFormatSchema,
    scoring: leagueScoringSchema,
  }),
  z.object({
    ...tournamentFields,
    kind: z.literal('knockout'),
    drawMethod: z.enum(['seeded', 'random', 'manual']),
    /** Participant indexes of the first round in adjacent pairs; null is a bye. */
    draw: z.array(z.int().nullable()).max(MAX_PARTICIPANT_COUNT),
  }),
  z.object({ ...commonFields, kind: z.literal('leaderboard'), rules: leaderboardRulesSchema }),
  z.object({ ...commonFields, kind: z.literal('sheet'), rules: sheetRulesSchema }),
]);

export type Competition = z.infer<typeof variantsSchema>;
export type CompetitionKind = Competition['kind'];
export type Participant = z.infer<typeof participantSchema>;
export type League = Extract<Competition, { kind: 'league' }>;
export type Knockout = Extract<Competition, { kind: 'knockout' }>;
export type Leaderboard = Extract<Competition, { kind: 'leaderboard' }>;
type ScoreSheet = Extract<Competition, { kind: 'sheet' }>;
/** A competition of fixtures. */
export type Tournament = League | Knockout;
/** A competition of values by participant and round. */
export type GridCompetition = Leaderboard | ScoreSheet;

export function getKind(boardId: CompetitionBoardId): CompetitionKind {
  return boardId === 'scoreSheet' ? 'sheet' : boardId;
}

export function getBoardId(kind: CompetitionKind): CompetitionBoardId {
  return kind === 'sheet' ? 'scoreSheet' : kind;
}

/** The picker entry of `kind`, with its name and icon. */
export function getCompetitionBoard(kind: CompetitionKind): BoardDef {
  const boardIndex = COMPETITION_BOARDS.findIndex(({ id }) => id === getBoardId(kind));
  return getItem(COMPETITION_BOARDS, boardIndex);
}

export function isTournament(competition: Competition): competition is Tournament {
  return competition.kind === 'league' || competition.kind === 'knockout';
}

export function getMinParticipantCount(competition: Competition): number {
  return isTournament(competition) ? 2 : 1;
}

/** The name of the first field that contradicts another field, or null. */
function findInconsistentField(competition: Competition): string | null {
  const participantCount = competition.participants.length;
  if (participantCount < getMinParticipantCount(competition)) return 'participants';
  if (!isTournament(competition)) return null;
  const { engine, sides } = getSport(competition.sportId);
  if (sides.minCount > 2 || sides.maxCount < 2) return 'sportId';
  if (!engine.rulesSchema.safeParse(competition.matchRules).success) return 'matchRules';
  if (competition.kind === 'knockout') return isValidDraw(competition.draw, participantCount) ? null : 'draw';
  if (competition.format.groupCount > getMaxGroupCount(participantCount)) return 'groupCount';
  return competition.format.qualifierCount > participantCount ? 'qualifierCount' : null;
}

export const competitionSchema = variantsSchema.superRefine((competition, context) => {
  const field = findInconsistentField(competition);
  if (field !== null) {
    context.addIssue({ code: 'custom', path: [field], message: `${field} contradicts the other fields` });
  }
});

export function getParticipantNames(competition: Competition): string[] {
  return competition.participants.map((participant) => participant.teamSnapshot.name);
}
