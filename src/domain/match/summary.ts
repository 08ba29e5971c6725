import * as z from 'zod';
import { lineUpPlayerSchema, matchHeaderSchema } from './match';
import { END_REASONS, getMatchOutcome } from './outcome';
import { getPlayerLines } from './playerCredit';
import type { MatchSession } from './session';

/** What Home, History, Player Stats and competitions read in place of a match's log. */
export const matchSummarySchema = matchHeaderSchema.extend({
  scores: z.array(z.number()),
  scoreTexts: z.array(z.string()),
  winnerSideIndex: z.int().nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  playerLines: z.array(lineUpPlayerSchema.extend({ tallies: z.record(z.string(), z.number()) })),
});

export type MatchSummary = z.infer<typeof matchSummarySchema>;

export function createMatchSummary(session: MatchSession): MatchSummary {
  const { id, sportId, sides, state, createdAt, endedAt, competitionId, fixtureId, source } = session.match;
  const { scores, scoreTexts, winnerSideIndex, endReason } = getMatchOutcome(session);
  const header = { id, sportId, sides, state, createdAt, endedAt, competitionId, fixtureId, source };
  return { ...header, scores, scoreTexts, winnerSideIndex, endReason, playerLines: getPlayerLines(session) };
}
