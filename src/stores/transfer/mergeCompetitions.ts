import { competitionSchema, type Competition } from '../../domain/competitions/competition';
import { isLinkedMatch } from '../../domain/competitions/fixtureRecords';
import type { Match } from '../../domain/match/match';
import { createImportId } from '../../fileFormats/checksum';
import { loadZipArchive } from '../../fileFormats/onDemand';

export interface CompetitionMerge {
  /** Those that the device lacks, or has with fewer entries. */
  newerCompetitions: Competition[];
  /** For each competition that changed differently on the device, the id of its copy, by its own id. */
  copyIds: Map<string, string>;
}

/** True when `competition` equals `earlier`, or differs from it only by further entries. */
function includesCompetition(competition: Competition, earlier: Competition): boolean {
  const entries = competition.entries.slice(0, earlier.entries.length);
  // Parsing puts the keys of both in the same order.
  const serialize = (value: Competition): string => JSON.stringify(competitionSchema.parse(value));
  return serialize({ ...competition, entries }) === serialize(earlier);
}

/** A copy's id derives from its content, so restoring the same backup again adds no second copy. */
export function planCompetitionMerge(
  backupCompetitions: readonly Competition[],
  localCompetitions: readonly Competition[],
): CompetitionMerge {
  const merge: CompetitionMerge = { newerCompetitions: [], copyIds: new Map() };
  for (const competition of backupCompetitions) {
    const localCompetition = localCompetitions.find(({ id }) => id === competition.id);
    if (localCompetition && includesCompetition(localCompetition, competition)) continue;
    if (!localCompetition || includesCompetition(competition, localCompetition)) {
      merge.newerCompetitions.push(competition);
    } else {
      merge.copyIds.set(competition.id, createImportId(loadZipArchive().encodeJson(competition)));
    }
  }
  return merge;
}

/** The backup's version of each competition in `copyIds`, with the matches that count in it in the backup. */
export function createBackupCopies(
  backupCompetitions: readonly Competition[],
  copyIds: CompetitionMerge['copyIds'],
  backupMatches: readonly Match[],
): Competition[] {
  return backupCompetitions.flatMap((competition) => {
    const id = copyIds.get(competition.id);
    if (id === undefined) return [];
    const matchIds = backupMatches
      .filter((match) => isLinkedMatch(match, competition))
      .map((match) => match.id);
    return { ...competition, id, backupCopy: { matchIds } };
  });
}
