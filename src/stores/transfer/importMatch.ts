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

/**
 * Stores a read-only copy of `content`, or gives an existing copy the video alignment that it lacks.
 * Rejects, with nothing stored, when a crest cannot be written.
 */
export async function importMatch(
  { adapters }: Services,
  stores: DataStores,
  content: MatchFileContent,
): Promise<ImportedMatch> {
  const { match, events, crests, legacyId } = loadMatchFile().createImportedCopy(content);
  const { readMatch, addMatch } = stores.matches.getState();
  const existing = (legacyId === undefined ? null : await readMatch(legacyId)) ?? (await readMatch(match.id));
  if (existing) {
    const { videoStartEpochMs } = match;
    if (videoStartEpochMs !== undefined && existing.match.videoStartEpochMs === undefined)
      addMatch({ ...existing, match: { ...existing.match, videoStartEpochMs } });
    return { matchId: existing.match.id, isNew: false };
  }
  try {
    await writeMissingCrests(adapters.files, crests);
  } catch (error) {
    await stores.teams.getState().releaseCrests([...crests.keys()]);
    throw error;
  }
  addMatch(replayMatch(match, events));
  return { matchId: match.id, isNew: true };
}
