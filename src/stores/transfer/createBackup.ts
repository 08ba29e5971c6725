import { listCrestFileNames, listSideCrestFileNames, readStoredCrests } from '../../fileFormats/crests';
import { FileError } from '../../fileFormats/fileError';
import { loadBackupFile } from '../../fileFormats/onDemand';
import type { DataStores } from '../dataStores';
import type { Services } from '../services';

export interface CreatedBackup {
  bytes: Uint8Array;
  /** Matches that are unreadable on this device, or that restore would refuse. */
  skippedMatchCount: number;
}

/** Everything in `stores` as one file. Throws `FileError` when it exceeds the limits of a backup. */
export async function createBackup({ adapters }: Services, stores: DataStores): Promise<CreatedBackup> {
  const writer = loadBackupFile().createBackupWriter();
  await stores.matches.getState().loadAllSummaries();
  const { summaries, readMatch } = stores.matches.getState();

  async function tryAddMatch(matchId: string): Promise<boolean> {
    const session = await readMatch(matchId);
    if (!session) return false;
    try {
      await writer.addMatch(session);
      return true;
    } catch (error) {
      if (error instanceof FileError && error.reason !== 'tooLarge') return false;
      throw error;
    }
  }

  let skippedMatchCount = 0;
  for (const { id } of summaries) {
    if (!(await tryAddMatch(id))) skippedMatchCount++;
  }

  const { teams, players } = stores.teams.getState();
  const { competitions } = stores.competitions.getState();
  const sides = [
    ...summaries.flatMap((summary) => summary.sides),
    ...competitions.flatMap((competition) => competition.participants),
  ];
  const crestFileNames = new Set([...listCrestFileNames(teams), ...listSideCrestFileNames(sides)]);
  const records = {
    createdAt: adapters.time.getNowMs(),
    settings: stores.settings.getState().settings,
    teams: [...teams],
    players: [...players],
    presets: [...stores.presets.getState().presets],
    competitions: [...competitions],
  };
  const bytes = await writer.finish(records, await readStoredCrests(adapters.files, [...crestFileNames]));
  return { bytes, skippedMatchCount };
}
