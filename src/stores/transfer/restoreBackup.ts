import { competitionSchema, type Competition } from '../../domain/competitions/competition';
import type { MatchSession } from '../../domain/match/session';
import type { Backup, BackupManifest } from '../../fileFormats/backupFile';
import { writeMissingCrests } from '../../fileFormats/crests';
import { createDefaultSettings, type Settings } from '../../storage/settings';
import type { DataStores } from '../dataStores';
import type { Services } from '../services';
import { importMatch } from './importMatch';

export const RECORD_KINDS = ['matches', 'teams', 'players', 'competitions', 'presets'] as const;
export type RecordCounts = Record<(typeof RECORD_KINDS)[number], number>;

export function countBackupRecords({
  matchIds,
  teams,
  players,
  competitions,
  presets,
}: BackupManifest): RecordCounts {
  return {
    matches: matchIds.length,
    teams: teams.length,
    players: players.length,
    competitions: competitions.length,
    presets: presets.length,
  };
}

function listMissingItems<Item extends { id: string }>(
  backupItems: readonly Item[],
  localItems: readonly Item[],
): Item[] {
  const localIds = new Set(localItems.map(({ id }) => id));
  return backupItems.filter(({ id }) => !localIds.has(id));
}

/** True when the log of `session` starts with the whole log of `earlier`. */
function includesLog(session: MatchSession, earlier: MatchSession): boolean {
  return earlier.events.every(({ id, playerId }, index) => {
    const event = session.events[index];
    return event?.id === id && (playerId === undefined || event.playerId === playerId);
  });
}

/** True when `competition` differs from `earlier` only by further entries. */
function continuesCompetition(competition: Competition, earlier: Competition): boolean {
  const entries = competition.entries.slice(0, earlier.entries.length);
  return (
    competition.entries.length > entries.length &&
    JSON.stringify({ ...competition, entries }) === JSON.stringify(competitionSchema.parse(earlier))
  );
}

/** The backup's value of each setting that is still at its default on this device. */
function getRestoredSettings(
  backupSettings: BackupManifest['settings'],
  localSettings: Settings,
): Partial<Settings> {
  const defaults = createDefaultSettings(localSettings.installId);
  const isAtDefault = (name: keyof Settings): boolean => localSettings[name] === defaults[name];
  return Object.fromEntries(
    Object.entries(backupSettings).filter(([name]) => isAtDefault(name as keyof Settings)),
  );
}

/** Returns true when the device gained a match, or a later version of one. */
async function restoreMatch(
  services: Services,
  stores: DataStores,
  session: MatchSession,
  backup: Backup,
): Promise<boolean> {
  const { readMatch, addMatch } = stores.matches.getState();
  const localSession = await readMatch(session.match.id);
  if (localSession && includesLog(localSession, session)) return false;
  if (localSession && !includesLog(session, localSession)) {
    // The match went on differently on two devices, so the backup's version becomes a read-only copy.
    const content = { match: session.match, events: session.events, crests: backup.crests };
    return (await importMatch(services, stores, content)).isNew;
  }
  const videoStartEpochMs = localSession?.match.videoStartEpochMs ?? session.match.videoStartEpochMs;
  addMatch({ ...session, match: { ...session.match, videoStartEpochMs } });
  return true;
}

function restoreRecords(stores: DataStores, manifest: BackupManifest): Omit<RecordCounts, 'matches'> {
  const teamsState = stores.teams.getState();
  const presetsState = stores.presets.getState();
  const competitionsState = stores.competitions.getState();
  const teams = listMissingItems(manifest.teams, teamsState.teams);
  const players = listMissingItems(manifest.players, teamsState.players);
  const presets = listMissingItems(manifest.presets, presetsState.presets);
  const competitions = manifest.competitions.filter((competition) => {
    const localCompetition = competitionsState.competitions.find(({ id }) => id === competition.id);
    return !localCompetition || continuesCompetition(competition, localCompetition);
  });
  teams.forEach(teamsState.saveTeam);
  teamsState.savePlayers(players);
  presets.forEach(presetsState.savePreset);
  competitions.forEach(competitionsState.saveCompetition);
  return {
    teams: teams.length,
    players: players.length,
    presets: presets.length,
    competitions: competitions.length,
  };
}

/**
 * Merges `backup` into the device and returns what it added. Rejects at the first failed write; running it
 * again adds the rest. `onProgress` receives the fraction of the matches that is done.
 */
export async function restoreBackup(
  services: Services,
  stores: DataStores,
  backup: Backup,
  onProgress: (fraction: number) => void,
): Promise<RecordCounts> {
  const { matchIds, settings } = backup.manifest;
  async function flushSaves(): Promise<void> {
    if (!(await services.saveQueue.flush())) throw new Error('a write failed during the restore');
  }

  await flushSaves();
  await writeMissingCrests(services.adapters.files, backup.crests);
  const counts = { ...restoreRecords(stores, backup.manifest), matches: 0 };
  for (const [index, matchId] of matchIds.entries()) {
    await flushSaves();
    onProgress(index / matchIds.length);
    if (await restoreMatch(services, stores, await backup.readMatch(matchId), backup)) counts.matches++;
  }
  await flushSaves();
  // Last, because a change of language reloads the app.
  const settingsState = stores.settings.getState();
  settingsState.updateSettings(getRestoredSettings(settings, settingsState.settings));
  await flushSaves();
  return counts;
}
