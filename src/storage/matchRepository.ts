import * as z from 'zod';
import { createRange } from '../domain/core/arrays';
import { matchEventSchema, type MatchEvent } from '../domain/core/events';
import { isInProgress, matchSchema, type MatchHeader } from '../domain/match/match';
import { replayMatch } from '../domain/match/replay';
import type { MatchSession } from '../domain/match/session';
import { createMatchSummary, matchSummarySchema, type MatchSummary } from '../domain/match/summary';
import type { RecordStorage } from './records';

export const EVENTS_PER_PAGE = 50;

/** Checks a value against `schema` without copying it, for the records that are read by the thousand. */
function createCheckingSchema<Data>(schema: z.ZodType<Data>): z.ZodType<Data> {
  const compiledSchema = z.compile(schema);
  return z.custom<Data>((value) => z.validate(compiledSchema, value));
}

const pageSchema = createCheckingSchema(z.array(matchEventSchema).length(EVENTS_PER_PAGE));
const storedSummarySchema = createCheckingSchema(matchSummarySchema);
const matchRecordSchema = z.object({
  match: matchSchema,
  pageCount: z.int().min(0).max(100_000),
  /** The events after the last page. */
  newestEvents: z.array(matchEventSchema),
});

const MATCH_PREFIX = 'match:';
const STALE_PREFIX = 'staleSummary:';
const SUMMARY_PREFIX = 'summary:';

const getMatchKey = (matchId: string): string => MATCH_PREFIX + matchId;
const getPagePrefix = (matchId: string): string => `events:${matchId}:`;
/** The padded creation time makes the keys sort by age, so launch can read the newest alone. */
const getSummaryKey = (match: MatchHeader): string =>
  `${SUMMARY_PREFIX}${String(match.createdAt).padStart(14, '0')}:${match.id}`;
const getLastKeyPart = (key: string): string => key.slice(key.lastIndexOf(':') + 1);

/** The id of the match whose match record or summary has `key`; null for any other key. */
export function parseMatchId(key: string): string | null {
  return key.startsWith(MATCH_PREFIX) || key.startsWith(SUMMARY_PREFIX) ? getLastKeyPart(key) : null;
}

interface MatchIndex {
  /** Matches in progress, and matches whose last save was interrupted. */
  staleMatchIds: string[];
  /** Matches without a match record, whose first save or deletion was interrupted. */
  incompleteMatchIds: string[];
  /** The keys of the summaries that are up to date, newest first. */
  summaryKeys: string[];
}

interface MatchRepository {
  readIndex(): Promise<MatchIndex>;
  readSummaries(summaryKeys: readonly string[]): Promise<MatchSummary[]>;
  /** Null when the match is missing or unreadable. */
  readMatch(matchId: string): Promise<MatchSession | null>;
  /** Writes the stale marker, new pages and the match record; then, unless in progress, a fresh summary. */
  writeMatch(session: MatchSession): Promise<void>;
  deleteMatch(matchId: string): Promise<void>;
}

export function createMatchRepository(records: RecordStorage): MatchRepository {
  const writtenPageCounts = new Map<string, number>();
  const markedMatchIds = new Set<string>();

  async function markSummaryStale(matchId: string): Promise<void> {
    if (markedMatchIds.has(matchId)) return;
    await records.writeRecord(STALE_PREFIX + matchId, true);
    markedMatchIds.add(matchId);
  }

  async function removeStaleMarker(matchId: string): Promise<void> {
    markedMatchIds.delete(matchId);
    await records.removeRecords([STALE_PREFIX + matchId]);
  }

  /** Writes the full pages that leave at least one page's worth of events, and returns their count. */
  async function writePages(matchId: string, events: readonly MatchEvent[]): Promise<number> {
    const pageCount = Math.max(0, Math.floor(events.length / EVENTS_PER_PAGE) - 1);
    for (let pageIndex = writtenPageCounts.get(matchId) ?? 0; pageIndex < pageCount; pageIndex++) {
      const start = pageIndex * EVENTS_PER_PAGE;
      await records.writeRecord(
        getPagePrefix(matchId) + pageIndex,
        events.slice(start, start + EVENTS_PER_PAGE),
      );
      writtenPageCounts.set(matchId, pageIndex + 1);
    }
    return pageCount;
  }

  async function readMatch(matchId: string): Promise<MatchSession | null> {
    const [record] = await records.readRecords([getMatchKey(matchId)], matchRecordSchema);
    if (!record) return null;
    const pageKeys = createRange(record.pageCount).map((pageIndex) => getPagePrefix(matchId) + pageIndex);
    const pages = await records.readRecords(pageKeys, pageSchema);
    const events = pages.flatMap((page) => page ?? []).concat(record.newestEvents);
    if (pages.includes(null) || events.some((event, index) => event.seq !== index + 1)) {
      records.reportUnreadable(getMatchKey(matchId));
      return null;
    }
    writtenPageCounts.set(matchId, record.pageCount);
    return replayMatch(record.match, events);
  }

  return {
    readMatch,

    async readIndex() {
      const keys = await records.listKeys('');
      const markedIds = keys.filter((key) => key.startsWith(STALE_PREFIX)).map(getLastKeyPart);
      const summaryKeys = keys.filter(
        (key) => key.startsWith(SUMMARY_PREFIX) && !markedIds.includes(getLastKeyPart(key)),
      );
      const hasMatchRecord = (matchId: string): boolean => keys.includes(getMatchKey(matchId));
      return {
        staleMatchIds: markedIds.filter(hasMatchRecord),
        incompleteMatchIds: markedIds.filter((matchId) => !hasMatchRecord(matchId)),
        summaryKeys: summaryKeys.sort().reverse(),
      };
    },

    async readSummaries(summaryKeys) {
      const storedSummaries = await records.readRecords(summaryKeys, storedSummarySchema);
      const summaries = storedSummaries.filter((summary) => summary !== null);
      for (const unreadableKey of summaryKeys.filter((_, index) => storedSummaries[index] === null)) {
        const session = await readMatch(getLastKeyPart(unreadableKey));
        if (session) summaries.push(createMatchSummary(session));
      }
      return summaries;
    },

    async writeMatch(session) {
      const { match, events } = session;
      await markSummaryStale(match.id);
      const pageCount = await writePages(match.id, events);
      await records.writeRecord(getMatchKey(match.id), {
        match,
        pageCount,
        newestEvents: events.slice(pageCount * EVENTS_PER_PAGE),
      });
      if (isInProgress(match)) return;
      await records.writeRecord(getSummaryKey(match), createMatchSummary(session));
      await removeStaleMarker(match.id);
    },

    async deleteMatch(matchId) {
      await markSummaryStale(matchId);
      await records.removeRecords([getMatchKey(matchId)]);
      writtenPageCounts.delete(matchId);
      const isPageOrSummary = (key: string): boolean =>
        key.startsWith(getPagePrefix(matchId)) ||
        (key.startsWith(SUMMARY_PREFIX) && getLastKeyPart(key) === matchId);
      await records.removeRecords((await records.listKeys('')).filter(isPageOrSummary));
      await removeStaleMarker(matchId);
    },
  };
}
