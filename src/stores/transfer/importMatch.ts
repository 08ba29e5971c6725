import { replayMatch } from '../../domain/match/replay';
import { writeMissingCrests } from '../../fileFormats/crests';
import type { MatchFileContent } from '../../fileFormats/matchFile';
import { loadMatchFile } from '../../fileFormats/onDemand';
import type { DataStores } from '../dataStores';
import type { Services } from '../services';

interface ImportedMatch {
  matchId: string;
  /** False when the device already had this copy. */
  isNew: boolean;
}

/** Stores a read-only copy of `content`. Rejects, with nothing stored, when a crest cannot be written. */
export async function importMatch(
  { adapters }: Services,
  stores: DataStores,
  content: MatchFileContent,
): Promise<ImportedMatch> {
  const { match, events, crests } = loadMatchFile().createImportedCopy(content);
  if (await stores.matches.getState().readMatch(match.id)) return { matchId: match.id, isNew: false };
  try {
    await writeMissingCrests(adapters.files, crests);
  } catch (error) {
    await stores.teams.getState().releaseCrests([...crests.keys()]);
    throw error;
  }
  stores.matches.getState().addMatch(replayMatch(match, events));
  return { matchId: match.id, isNew: true };
}
