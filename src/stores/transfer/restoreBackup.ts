import type { Competition } from '../../domain/competitions/competition';
import type { Match } from '../../domain/match/match';
import type { MatchSession } from '../../domain/match/session';
import type { Backup, BackupManifest } from '../../fileFormats/backupFile';
import { writeMissingCrests } from '../../fileFormats/crests';
import { createDefaultSettings, type Settings } from '../../storage/settings';
import type { DataStores } from '../dataStores';
import type { Services } from '../services';
import { importMatch } from './importMatch';
import { createBackupCopies, planCompetitionMerge, type CompetitionMerge } from './mergeCompetitions';

export const RECORD_KINDS = ['matches', 'teams', 'players', 'competitions', 'presets'] as const;
export type RecordCounts = Record<(typeof RECORD_KINDS)[number], number>;

export interface RestoreResult {
  addedCounts: RecordCounts;
  /** The competitions whose version in the backup was added beside the device's. */
  copiedCompetitionNames: string[];
}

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

/**
 * Returns true when the device gained a match, or a later version of one. A new match of a competition in
 * `copyIds` is linked to the copy, so that it changes no result of the device's version.
 */
async function restoreMatch(
  services: Services,
  stores: DataStores,
  session: MatchSession,
  { crests }: Backup,
  copyIds: CompetitionMerge['copyIds'],
): Promise<boolean> {
  const { match, events } = session;
  const { readMatch, addMatch } = stores.matches.getState();
  const localSession = await readMatch(match.id);
  const videoStartEpochMs = localSession?.match.videoStartEpochMs ?? match.videoStartEpochMs;
  const lineUp = localSession?.match.lineUp ?? match.lineUp;
  if (localSession && includesLog(localSession, session)) {
    const localMatch = localSession.match;
    if (videoStartEpochMs === localMatch.videoStartEpochMs && lineUp === localMatch.lineUp) return false;
    addMatch({ ...localSession, match: { ...localMatch, videoStartEpochMs, lineUp } });
    return true;
  }
  if (localSession && !includesLog(session, localSession)) {
    // The match went on differently on two devices, so the backup's version becomes a read-only copy.
    return (await importMatch(services, stores, { match, events, crests })).isNew;
  }
  const competitionId =
    localSession?.match.competitionId ?? copyIds.get(match.competitionId ?? '') ?? match.competitionId;
  addMatch({ ...session, match: { ...match, videoStartEpochMs, lineUp, competitionId } });
  return true;
}

function restoreRecords(
  stores: DataStores,
  manifest: BackupManifest,
  competitions: readonly Competition[],
): Omit<RecordCounts, 'matches'> {
  const teamsState = stores.teams.getState();
  const presetsState = stores.presets.getState();
  const teams = listMissingItems(manifest.teams, teamsState.teams);
  const players = listMissingItems(manifest.players, teamsState.players);
  const presets = listMissingItems(manifest.presets, presetsState.presets);
  teams.forEach(teamsState.saveTeam);
  teamsState.savePlayers(players);
  presets.forEach(presetsState.savePreset);
  competitions.forEach(stores.competitions.getState().saveCompetition);
  return {
    teams: teams.length,
    players: players.length,
    presets: presets.length,
    competitions: competitions.length,
  };
}

/**
 * Merges `backup` into the device. Rejects at the first failed write; running it again adds the rest.
 * `onProgress` receives the fraction of the matches that is done.
 */
export async function restoreBackup(
  services: Services,
  stores: DataStores,
  backup: Backup,
  onProgress: (fraction: number) => void,
): Promise<RestoreResult> {
  const { matchIds, competitions, settings } = backup.manifest;
  async function flushSaves(): Promise<void> {
    if (!(await services.saveQueue.flush())) throw new Error('a write failed during the restore');
  }

  await flushSaves();
  await writeMissingCrests(services.adapters.files, backup.crests);
  const { competitions: localCompetitions, saveCompetition } = stores.competitions.getState();
  const { newerCompetitions, copyIds } = planCompetitionMerge(competitions, localCompetitions);
  const addedCounts = { ...restoreRecords(stores, backup.manifest, newerCompetitions), matches: 0 };
  const backupMatches: Match[] = [];
  for (const [index, matchId] of matchIds.entries()) {
    await flushSaves();
    onProgress(index / matchIds.length);
    const session = await backup.readMatch(matchId);
    backupMatches.push(session.match);
    if (await restoreMatch(services, stores, session, backup, copyIds)) addedCounts.matches++;
  }
  const copies = listMissingItems(
    createBackupCopies(competitions, copyIds, backupMatches),
    localCompetitions,
  );
  copies.forEach(saveCompetition);
  addedCounts.competitions += copies.length;
  await flushSaves();
  // Last, because a change of language reloads the app.
  const settingsState = stores.settings.getState();
  settingsState.updateSettings(getRestoredSettings(settings, settingsState.settings));
  await flushSaves();
  return { addedCounts, copiedCompetitionNames: copies.map(({ name }) => name) };
}
