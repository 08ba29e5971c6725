import { act, screen } from '@testing-library/react-native';
import { createMatchFile } from '../../src/fileFormats/matchFile';
import { FakeDevice } from '../fakes/FakeDevice';
import { createExternalFile } from '../fakes/FakeFiles';
import {
  advanceTime,
  launchApp,
  pressButtons,
  readStoredMatches,
  relaunchApp,
  startNewMatch,
  typeText,
} from '../support/appHarness';
import { CompetitionDriver, createCompetitionSeed } from '../support/CompetitionDriver';
import { MatchDriver } from '../support/MatchDriver';
import { createTeamRecords, endMatch, LIONS } from '../support/savedTeams';
import {
  createFullSeed,
  createSeededDevice,
  launchSeededStores,
  readDeviceContent,
  readRawContent,
} from '../support/transferDevice';
import { pressToShareFile, waitForTransfer } from '../support/waitForTransfer';

const waitForElement = (testId: string) => waitForTransfer(() => screen.getByTestId(testId));
const readLogTitles = () => screen.getAllByTestId(/^log-title-/).map((title) => title.props.children);

async function createIncomingFile() {
  const { match, events } = endMatch(
    new MatchDriver('basketball').recordActions({ type: 'score', sideIndex: 1, value: 3 }),
  );
  return createExternalFile(await createMatchFile({ match, events, crests: new Map() }));
}

async function openIncomingFile() {
  const device = await launchApp(new FakeDevice({ launchFile: await createIncomingFile() }));
  await waitForElement('report-score');
  return device;
}

describe('a match file', () => {
  test('opens on another device as a report with the same score and log', async () => {
    const sender = await startNewMatch('basketball');
    await pressButtons('score-button-0-3', 'score-button-1-2', 'score-button-1-1', 'undo-button');
    await pressButtons('more-button', 'menu-end-match', 'confirm-button', 'report-tab-log');
    const sentTitles = readLogTitles();
    await pressButtons('share-button');
    const { bytes } = await pressToShareFile(sender, 'share-matchFile-button');
    screen.unmount();

    await launchApp(new FakeDevice({ pickedFile: createExternalFile(bytes) }));
    await pressButtons('import-button');
    expect(await waitForElement('report-score')).toHaveTextContent('3 – 2');
    expect(screen.getByTestId('read-only-notice')).toBeOnTheScreen();
    await pressButtons('report-tab-log');
    expect(readLogTitles()).toEqual(sentTitles);
  });

  test('opens when it launches the app', async () => {
    await launchApp(new FakeDevice({ launchFile: await createIncomingFile() }));
    expect(await waitForElement('report-score')).toHaveTextContent('0 – 3');
  });

  test('opens over a match in progress, and leaves that match as it was', async () => {
    const device = await startNewMatch('basketball');
    await pressButtons('score-button-0-2');
    const [localSession] = await readStoredMatches(device);
    const file = await createIncomingFile();
    act(() => device.receiveFile(file));
    expect(await waitForElement('report-score')).toHaveTextContent('0 – 3');
    expect((await readStoredMatches(device))[0]).toEqual(localSession);
  });

  test('offers nothing that changes its log', async () => {
    await openIncomingFile();
    expect(screen.queryAllByTestId(/^report-(reopen|resume)-button$/)).toEqual([]);
  });

  test('can be lined up with a video', async () => {
    await openIncomingFile();
    await pressButtons('report-tab-log', 'log-entry-1', 'video-here-button');
    typeText('video-position-minutes', '2');
    typeText('video-position-seconds', '30');
    await pressButtons('confirm-button');
    expect(screen.getByTestId('log-video-1')).toHaveTextContent(/2:30/);
  });

  test('can be deleted from its report', async () => {
    const device = await openIncomingFile();
    await pressButtons('report-delete-button', 'confirm-button');
    expect(await readStoredMatches(device)).toEqual([]);
  });
});

describe('a corrupt file', () => {
  const createCorruptFile = async () =>
    createExternalFile((await (await createIncomingFile()).readBytes()).slice(0, 200));

  test('shows the cause and stores nothing', async () => {
    const device = await launchApp(new FakeDevice({ pickedFile: await createCorruptFile() }));
    const contentBefore = readRawContent(device);
    await pressButtons('import-button');
    expect(await waitForElement('import-result-dialog')).toHaveTextContent(
      /This file can't be opened.*damaged/,
    );
    expect(readRawContent(device)).toEqual(contentBefore);
  });

  test('is not tried again at the next launch', async () => {
    const device = await launchApp(new FakeDevice({ launchFile: await createCorruptFile() }));
    await waitForElement('import-result-dialog');
    await relaunchApp(device);
    await advanceTime(device, 1000);
    expect(screen.queryAllByTestId(/^(import-result-dialog|progress-overlay)$/)).toEqual([]);
  });
});

describe('a backup', () => {
  async function openBackupOnNewDevice() {
    const oldDevice = await launchApp(await createSeededDevice(createFullSeed()));
    const expectedContent = await readDeviceContent(oldDevice);
    await pressButtons('settings-button');
    const { bytes } = await pressToShareFile(oldDevice, 'share-backup-button');
    screen.unmount();
    const device = await launchApp(new FakeDevice({ pickedFile: createExternalFile(bytes) }));
    await pressButtons('settings-button', 'restore-backup-button');
    await waitForElement('restore-dialog');
    return { device, expectedContent };
  }

  test('moves everything to another device', async () => {
    const { device, expectedContent } = await openBackupOnNewDevice();
    await pressButtons('confirm-button');
    expect(await waitForElement('import-result-dialog')).toHaveTextContent(/Backup restored/);
    expect(await readDeviceContent(device)).toEqual(expectedContent);
  });

  test('says which competition it kept in two versions', async () => {
    const createSeed = (name: string) => createCompetitionSeed(new CompetitionDriver('league', 4, { name }));
    const bytes = await (await launchSeededStores(createSeed('Winter Cup'))).createBackupBytes();
    await launchApp(new FakeDevice({ launchFile: createExternalFile(bytes) }), createSeed('Spring Cup'));
    await waitForElement('restore-dialog');
    await pressButtons('confirm-button');
    expect(await waitForElement('kept-both-notice')).toHaveTextContent(/Winter Cup/);
  });

  test('adds nothing when its restore is cancelled', async () => {
    const { device } = await openBackupOnNewDevice();
    await pressButtons('cancel-button');
    expect(await readStoredMatches(device)).toEqual([]);
  });
});

test('Settings shows the storage used', async () => {
  const device = await createSeededDevice({
    records: createTeamRecords([{ ...LIONS, crestFileName: 'large.png' }]),
    crests: { 'large.png': new Uint8Array(3 * 1024 * 1024) },
  });
  await launchApp(device);
  await pressButtons('settings-button');
  expect(screen.getByTestId('storage-used')).toHaveTextContent('3.0 MB');
});
