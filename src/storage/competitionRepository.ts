import * as z from 'zod';
import { competitionSchema, type Competition } from '../domain/competitions/competition';
import { createRange } from '../domain/core/arrays';
import type { RecordStorage } from './records';

const ENTRIES_PER_PAGE = 50;

const COMPETITION_PREFIX = 'competition:';
const getPagePrefix = (competitionId: string): string => `competitionEntries:${competitionId}:`;

/** `competitionSchema` validates the header and the entries once they are joined. */
const pageSchema = z.array(z.unknown());
const headerRecordSchema = z.looseObject({
  pageCount: z.int().min(0).max(100_000).default(0),
  /** The entries after the last page. */
  entries: pageSchema,
});

/** The id of the competition whose header record has `key`; null for any other key. */
export function parseCompetitionId(key: string): string | null {
  return key.startsWith(COMPETITION_PREFIX) ? key.slice(COMPETITION_PREFIX.length) : null;
}

interface CompetitionRepository {
  /** Leaves out, and reports, each competition that is unreadable. */
  readCompetitions(): Promise<Competition[]>;
  /** Writes new full pages of entries, then the header record that commits them. */
  writeCompetition(competition: Competition): Promise<void>;
  deleteCompetition(competitionId: string): Promise<void>;
}

export function createCompetitionRepository(records: RecordStorage): CompetitionRepository {
  const committedPageCounts = new Map<string, number>();

  async function readCompetition(key: string): Promise<Competition | null> {
    const [header] = await records.readRecords([key], headerRecordSchema);
    if (!header) return null;
    const pagePrefix = getPagePrefix(key.slice(COMPETITION_PREFIX.length));
    const pageKeys = createRange(header.pageCount).map((pageIndex) => pagePrefix + pageIndex);
    const pages = await records.readRecords(pageKeys, pageSchema);
    const { data } = competitionSchema.safeParse({
      ...header,
      entries: [...pages.flat(), ...header.entries],
    });
    if (!data) {
      records.reportUnreadable(key);
      return null;
    }
    committedPageCounts.set(data.id, header.pageCount);
    return data;
  }

  return {
    async readCompetitions() {
      const competitions = await Promise.all(
        (await records.listKeys(COMPETITION_PREFIX)).map(readCompetition),
      );
      return competitions.filter((competition) => competition !== null);
    },

    async writeCompetition(competition) {
      const { id, entries } = competition;
      const pageCount = Math.floor(entries.length / ENTRIES_PER_PAGE);
      for (let pageIndex = committedPageCounts.get(id) ?? 0; pageIndex < pageCount; pageIndex++) {
        const start = pageIndex * ENTRIES_PER_PAGE;
        await records.writeRecord(
          getPagePrefix(id) + pageIndex,
          entries.slice(start, start + ENTRIES_PER_PAGE),
        );
      }
      const newestEntries = entries.slice(pageCount * ENTRIES_PER_PAGE);
      await records.writeRecord(COMPETITION_PREFIX + id, {
        ...competition,
        entries: newestEntries,
        pageCount,
      });
      committedPageCounts.set(id, pageCount);
    },

    async deleteCompetition(competitionId) {
      await records.removeRecords([COMPETITION_PREFIX + competitionId]);
      committedPageCounts.delete(competitionId);
      await records.removeRecords(await records.listKeys(getPagePrefix(competitionId)));
    },
  };
}
