import { createAppStores, loadAppStores } from '../../src/stores/appStores';
import { BACKUP_LIMITS } from '../../src/fileFormats/fileLimits';
import { FakeDevice } from '../fakes/FakeDevice';
import { createExternalFile } from '../fakes/FakeFiles';
import { CompetitionDriver } from './CompetitionDriver';
import { createPng } from './createPng';
import { createSetup, START_EPOCH_MS } from './MatchDriver';
import { playBasketballGame } from './playBasketballGame';
import { createTeamRecords, createTeamSides, DANA, HAWKS, LIONS, OMAR } from './savedTeams';
import { seedStorage, type StorageSeed } from './seedStorage';

interface DeviceSeed extends StorageSeed {
  crests?: Record<string, Uint8Array>;
}

const LIONS_WITH_CREST = { ...LIONS, crestFileName: 'lions.png' };

/** One record of every kind, a crest, and settings that differ from the defaults. */
export function createFullSeed(): DeviceSeed {
  const { rules } = createSetup('tennis', { rules: { setsToWin: 3 } });
  const preset = { id: 'final', sportId: 'tennis', name: 'Club final', rules, createdAt: START_EPOCH_MS };
  const league = new CompetitionDriver('league', 4).playFixtures(2).competition;
  return {
    matches: [playBasketballGame(createTeamSides(LIONS_WITH_CREST, HAWKS)).session],
    settings: { sound: false, usageStatsOn: false },
    records: {
      ...createTeamRecords([LIONS_WITH_CREST, HAWKS], [DANA, OMAR]),
      [`preset:${preset.id}`]: preset,
      [`competition:${league.id}`]: league,
    },
    crests: { 'lions.png': createPng(LIONS.colorPrimary) },
  };
}

export async function createSeededDevice({ crests = {}, ...seed }: DeviceSeed = {}) {
  const device = new FakeDevice();
  await seedStorage(device.storage, seed);
  for (const [fileName, bytes] of Object.entries(crests))
    await device.files.writeFile('crests', fileName, bytes);
  return device;
}

/** The app's stores on `device`, without a user interface. */
export async function launchStores(device = new FakeDevice()) {
  const stores = createAppStores(device.createAdapters());
  await loadAppStores(stores);
  await stores.saveQueue.flush();
  const { transfer } = stores;

  async function openFile(bytes: Uint8Array, limits = BACKUP_LIMITS) {
    await transfer.getState().openFile(createExternalFile(bytes), limits);
    await stores.saveQueue.flush();
    return transfer.getState().importStatus;
  }

  async function restoreFile(bytes: Uint8Array) {
    const status = await openFile(bytes);
    if (status.kind === 'backupOpened') await transfer.getState().restoreBackup(status.backup);
    return transfer.getState().importStatus;
  }

  const createBackupBytes = async () => (await transfer.getState().createBackup()).bytes;
  return { ...stores, device, openFile, restoreFile, createBackupBytes };
}

export async function launchSeededStores(seed: DeviceSeed) {
  return launchStores(await createSeededDevice(seed));
}

/** Everything that a backup covers, as a new launch on `device` reads it. */
export async function readDeviceContent(device: FakeDevice) {
  const { matches, teams, presets, competitions, settings } = await launchStores(device);
  const sortById = <Item extends { id: string }>(items: readonly Item[]) =>
    [...items].sort((first, second) => first.id.localeCompare(second.id));
  await matches.getState().loadAllSummaries();
  const { summaries, readMatch } = matches.getState();
  const sessions = await Promise.all(sortById(summaries).map(({ id }) => readMatch(id)));
  return {
    matches: sessions.map((session) => ({ match: session!.match, events: session!.events })),
    teams: sortById(teams.getState().teams),
    players: sortById(teams.getState().players),
    presets: sortById(presets.getState().presets),
    competitions: sortById(competitions.getState().competitions),
    settings: { ...settings.getState().settings, installId: undefined },
    files: new Map(device.files.contents),
  };
}

/** The raw bytes of storage and files, for showing that nothing was written. */
export function readRawContent({ storage, files }: FakeDevice) {
  return { items: new Map(storage.items), files: new Map(files.contents) };
}
