import * as z from 'zod';
import { epochMsSchema } from '../core/fieldSchemas';
import { createBooleanRule, createChoiceRule, createIntegerRule } from '../engines/ruleFields';

export const MAX_PARTICIPANT_COUNT = 128;
const MAX_GROUP_COUNT = 26;
/** The number of rounds on a score sheet, and of attempts on a leaderboard. */
export const MAX_ROUND_COUNT = 500;
export const QUALIFIER_COUNTS = [0, 2, 4, 8, 16, 32, 64] as const;

export const TIE_BREAKS = [
  'difference',
  'scored',
  'ratio',
  'wins',
  'headToHeadPoints',
  'headToHeadDifference',
  'headToHeadScored',
] as const;

const createPointsRule = (dependsOn?: string): z.ZodType<number> =>
  createIntegerRule({ min: 0, max: 99, dependsOn });
const createOrderRule = (): z.ZodType<'highest' | 'lowest'> => createChoiceRule(['highest', 'lowest']);

export const leagueScoringSchema = z.object({
  pointsWin: createPointsRule(),
  pointsDraw: createPointsRule(),
  pointsLoss: createPointsRule(),
  /** When true, a match that went to a deciding set gives the next two values in place of a win and a loss. */
  hasSetPoints: createBooleanRule(),
  pointsDecidingSetWin: createPointsRule('hasSetPoints'),
  pointsDecidingSetLoss: createPointsRule('hasSetPoints'),
  /** The points of the side that forfeits. */
  pointsForfeit: createIntegerRule({ min: -9, max: 99 }),
  /** A forfeit counts as this score against 0. */
  forfeitScore: createIntegerRule({ min: 0, max: 999 }),
  tieBreaks: z.array(z.enum(TIE_BREAKS)).refine((tieBreaks) => new Set(tieBreaks).size === tieBreaks.length),
});

export const leagueFormatSchema = z.object({
  isDoubleRoundRobin: createBooleanRule(),
  groupCount: createIntegerRule({ min: 1, max: MAX_GROUP_COUNT }),
  /** The size of the knockout that follows the tables; 0 for none. */
  qualifierCount: z.literal(QUALIFIER_COUNTS),
});

export const scheduleSchema = z.object({
  courtCount: createIntegerRule({ min: 1, max: MAX_PARTICIPANT_COUNT / 2 }),
  startEpochMs: epochMsSchema,
  slotMinutes: createIntegerRule({ min: 1, max: 24 * 60 }),
});

export const leaderboardRulesSchema = z.object({
  valueKind: createChoiceRule(['points', 'time']),
  order: createOrderRule(),
  aggregate: createChoiceRule(['total', 'best']),
});

export const sheetRulesSchema = z.object({
  order: createOrderRule(),
  /** The game ends when a total reaches it; 0 for no limit. */
  totalLimit: createIntegerRule({ min: 1, max: 999_999, canBeOff: true }),
  /** The game ends when this many rounds are complete; 0 for no limit. */
  roundLimit: createIntegerRule({ min: 1, max: MAX_ROUND_COUNT, canBeOff: true }),
});

/** Each group needs two participants. */
export function getMaxGroupCount(participantCount: number): number {
  return Math.max(1, Math.min(MAX_GROUP_COUNT, Math.floor(participantCount / 2)));
}

export type TieBreak = (typeof TIE_BREAKS)[number];
export type LeagueScoring = z.infer<typeof leagueScoringSchema>;
export type LeagueFormat = z.infer<typeof leagueFormatSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type SheetRules = z.infer<typeof sheetRulesSchema>;
